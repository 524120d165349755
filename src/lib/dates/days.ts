import dayjs from "dayjs"

// Days (`YYYY-MM-DD`), months (`YYYY-MM`) and times (`HH:mm`) are wall-clock strings.

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export function dayOf(instant: Date | string): string {
  return dayjs(instant).format("YYYY-MM-DD")
}

export function timeOf(instant: Date | string): string {
  return dayjs(instant).format("HH:mm")
}

export function monthOf(day: string): string {
  return day.slice(0, 7)
}

/**
 * The instant of a wall-clock time in the current time zone. A time that a clock change skips comes
 * that much later, and one that it repeats is taken the first time.
 */
export function instantAt(day: string, time: string): Date {
  const [year, month, date] = day.split("-")
  return new Date(+year, +month - 1, +date, +time.slice(0, 2), +time.slice(3, 5))
}

/** A day and a time together: `YYYY-MM-DDTHH:mm`. */
export function wallClockOf(instant: Date | string): string {
  return dayjs(instant).format("YYYY-MM-DDTHH:mm")
}

export function splitWallClock(wallClock: string): [day: string, time: string] {
  return [wallClock.slice(0, 10), wallClock.slice(11, 16)]
}

// Counted in UTC, where no day is short, long or skipped.
export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().split("T")[0]
}

export function addMonths(month: string, count: number): string {
  return dayjs(`${month}-01T12:00`).add(count, "month").format("YYYY-MM")
}

export interface DayChoice {
  label: string
  value: string
}

/** The coming Monday, or the one after when that is tomorrow. */
export function nextWeek(today: string): string {
  return addDays(today, 8 - dayjs(today).day())
}

export function comingDays(today: string): DayChoice[] {
  return [
    { label: "Today", value: today },
    { label: "Tomorrow", value: addDays(today, 1) },
    { label: "Next week", value: nextWeek(today) },
  ]
}

export function recentDays(today: string): DayChoice[] {
  return [
    { label: "Today", value: today },
    { label: "Yesterday", value: addDays(today, -1) },
  ]
}
