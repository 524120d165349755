import { addDays, dayOf, timeOf } from "./days"

const STYLES = {
  day: { weekday: "short", day: "numeric", month: "short" },
  fullDay: { day: "numeric", month: "short", year: "numeric" },
  longDay: { weekday: "long", day: "numeric", month: "long" },
  month: { month: "long" },
  shortMonth: { month: "short" },
  fullMonth: { month: "long", year: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const formatters = new Map<string, Intl.DateTimeFormat>()

/** Dates in English, in the order and clock of the owner's country. */
export interface DateFormat {
  /** "Today", "Tomorrow", "Yesterday", "Fri 8 Jan", or with the year if it is another. */
  day(day: string): string
  /** "8 Jan 2027" */
  fullDay(day: string): string
  /** "Friday 8 January" */
  longDay(day: string): string
  /** "March", or with the year if it is another. */
  month(month: string): string
  /** "Mar" */
  shortMonth(month: string): string
  time(time: string): string
  /** "Tomorrow, 17:00", or the day alone. */
  dayAndTime(day: string, time: string | null): string
  instant(instant: Date | string): string
  /** The time if it is today, otherwise the day. */
  recent(instant: Date | string): string
}

export function createDateFormat(countryCode: string, today: string): DateFormat {
  const nearDays = {
    [today]: "Today",
    [addDays(today, 1)]: "Tomorrow",
    [addDays(today, -1)]: "Yesterday",
  }
  const isThisYear = (dayOrMonth: string): boolean => dayOrMonth.startsWith(today.slice(0, 4))

  // Wall-clock values go in and come out in one fixed zone, so no real zone can shift them.
  function show(style: keyof typeof STYLES, day: string, time = "12:00"): string {
    const key = countryCode + style
    const formatter =
      formatters.get(key) ??
      new Intl.DateTimeFormat(`en-${countryCode}`, { ...STYLES[style], timeZone: "UTC" })
    formatters.set(key, formatter)
    return formatter.format(new Date(`${day}T${time}:00Z`))
  }

  const format: DateFormat = {
    day: day => nearDays[day] ?? show(isThisYear(day) ? "day" : "fullDay", day),
    fullDay: day => show("fullDay", day),
    longDay: day => show("longDay", day),
    month: month => show(isThisYear(month) ? "month" : "fullMonth", `${month}-01`),
    shortMonth: month => show("shortMonth", `${month}-01`),
    time: time => show("time", today, time),
    dayAndTime: (day, time) =>
      time ? `${format.day(day)}, ${format.time(time)}` : format.day(day),
    instant: instant => format.dayAndTime(dayOf(instant), timeOf(instant)),
    recent: instant =>
      dayOf(instant) === today ? format.time(timeOf(instant)) : format.day(dayOf(instant)),
  }
  return format
}
