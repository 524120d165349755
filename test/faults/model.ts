// What the owner believes the app holds. It imports nothing from the app: things go by their names,
// refer to each other by name, and follow rules that are written here a second time.

export const FIRST_DAY = "2027-05-01"
/** The time of day never changes. */
export const NOW = "10:00"
export const PERIODS = { daily: 1, weekly: 7 }

const DAY_MS = 86_400_000
const REFERENCES = ["folder", "note", "reminder", "link", "category", "owner", "document"]

export const plusDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10)
export const daysFrom = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY_MS

export class Model {
  facts = new Map()

  static fresh() {
    return new Model()
      .set("settings", { kind: "settings", pin: null, appLock: false, country: "US" })
      .set("Cash", { kind: "account", opening: 0 })
  }

  copy() {
    return new Model().become(this)
  }

  become(other) {
    this.facts = new Map(other.facts)
    return this
  }

  get(name) {
    return this.facts.get(name)
  }

  all(kind, matches = _fact => true) {
    return [...this.facts.values()].filter(fact => fact.kind === kind && matches(fact))
  }

  set(name, fields) {
    this.facts.set(name, { ...this.get(name), ...fields, name })
    return this
  }

  /** Deletes a thing for good, with whatever makes no sense without it. */
  drop(name) {
    const gone = this.get(name)
    if (!this.facts.delete(name)) return
    for (const fact of this.facts.values()) {
      const field = REFERENCES.find(each => fact[each] === name)
      if (!field) continue
      const goesToo =
        ["attachment", "budget"].includes(fact.kind) || (field === "link" && gone.kind !== "entry")
      if (goesToo) this.drop(fact.name)
      else this.set(fact.name, { [field]: null })
    }
  }

  /** Each ring from now until the same time on `lastDay`. */
  rings(today, lastDay) {
    const days = Array.from({ length: daysFrom(today, lastDay) + 1 }, (_, n) => plusDays(today, n))
    return this.all("reminder", it => !it.silenced).flatMap(({ name, at, repeat }) => {
      const [firstDay, time] = at.split("T")
      const age = daysFrom(firstDay, today)
      return days
        .filter((_, n) => age + n === 0 || (age + n > 0 && (age + n) % PERIODS[repeat] === 0))
        .map(day => `${day}T${time}`)
        .filter(ring => ring > `${today}T${NOW}` && ring <= `${lastDay}T${NOW}`)
        .map(ring => `${name} at ${new Date(ring).getTime()}`)
    })
  }
}
