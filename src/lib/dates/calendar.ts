import { DAY_MS } from "./days"

// Days are counted as UTC midnights, which no clock change moves and no time zone skips.

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"]

function midnight(day: string): Date {
  return new Date(`${day}T00:00:00Z`)
}

export function daysBetween(start: string, end: string): number {
  return (midnight(end).getTime() - midnight(start).getTime()) / DAY_MS
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(day: string): number {
  return midnight(day).getUTCDay()
}

export function weekdayName(day: string): string {
  return WEEKDAYS[weekdayOf(day)]
}

/** The day numbered `date`, `months` after the month of `day`, or that month's last if it is short. */
export function dateInMonth(day: string, months: number, date: number): string {
  const moved = midnight(day)
  moved.setUTCMonth(moved.getUTCMonth() + months + 1, 0)
  moved.setUTCDate(Math.min(date, moved.getUTCDate()))
  return moved.toISOString().split("T")[0]
}

/** "Today", "Tomorrow", "In 12 days". */
export function describeWait(days: number): string {
  return ["Today", "Tomorrow"][days] ?? `In ${days} days`
}
