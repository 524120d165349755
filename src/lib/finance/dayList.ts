import { joinLists } from "@/lib/lists"
import type { Transaction } from "@/lib/records/schemas/finance"

export interface DayHeading {
  type: "day"
  id: string
  date: string
  entries: readonly Transaction[]
}

/** Entries of one day mostly stand together, and a run is quicker to place than each of them. */
function sameDayRuns(entries: readonly Transaction[]): Transaction[][] {
  const runs: Transaction[][] = []
  const { length } = entries
  for (let start = 0, end = 0; start < length; start = end) {
    const { date } = entries[end++]
    while (end < length && entries[end].date === date) end++
    runs.push(entries.slice(start, end))
  }
  return runs
}

/** Each day's entries, oldest first. Sorting the days is far quicker than sorting the entries. */
export function byDay(entries: readonly Transaction[]): Transaction[][] {
  const days = new Map<string, Transaction[]>()
  for (const run of sameDayRuns(entries)) {
    const earlier = days.get(run[0].date)
    if (earlier) for (const entry of run) earlier.push(entry)
    else days.set(run[0].date, run)
  }
  return [...days.keys()].sort().map(date => days.get(date) ?? [])
}

/** A list starts with as many days as a month can have. */
export const FIRST_DAYS = 31
const SAMPLE_SIZE = 1000

/** The entries of the latest `count` days that have any, or of a few more. A sample sets the bar. */
export function latestDays(entries: readonly Transaction[], count: number): readonly Transaction[] {
  const stride = Math.ceil(entries.length / SAMPLE_SIZE)
  const sampled = new Set<string>()
  for (let index = 0; index < entries.length; index += stride) sampled.add(entries[index].date)
  const earliest = [...sampled].sort().at(-count)
  return earliest === undefined ? entries : entries.filter(entry => entry.date >= earliest)
}

/** Entries under a heading for each day, newest first. */
export function withDayHeadings(entries: readonly Transaction[]): (DayHeading | Transaction)[] {
  const parts: (DayHeading | Transaction)[][] = []
  for (const ofDay of byDay(entries)) {
    const { date } = ofDay[0]
    parts.push(ofDay, [{ type: "day", id: date, date, entries: ofDay }])
  }
  return joinLists(parts).reverse()
}
