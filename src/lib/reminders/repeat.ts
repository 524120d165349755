import { dateInMonth, daysBetween } from "@/lib/dates/calendar"
import { addDays, DAY_MS, instantAt, splitWallClock } from "@/lib/dates/days"

export const repeats = ["none", "daily", "weekly", "monthly", "yearly"] as const

export type Repeat = (typeof repeats)[number]
type Recurring = Exclude<Repeat, "none">

const AVERAGE_DAYS = { daily: 1, weekly: 7, monthly: 365.2425 / 12, yearly: 365.2425 }

/** How far a series of rings may lie from the days that it announces. */
export const MAX_LEAD_DAYS = 366

/** Counted from the first and never from the one before, so the 31st survives February. */
export function nthDay(firstDay: string, repeat: Repeat, index: number): string {
  if (repeat === "none") return firstDay
  if (repeat === "daily" || repeat === "weekly")
    return addDays(firstDay, index * AVERAGE_DAYS[repeat])
  return dateInMonth(firstDay, repeat === "yearly" ? index * 12 : index, Number(firstDay.slice(8)))
}

/** How many days of a series come before `day`, which is also the index of the next. */
export function countBefore(firstDay: string, repeat: Repeat, day: string): number {
  if (day <= firstDay) return 0
  if (repeat === "none") return 1
  let index = Math.floor(daysBetween(firstDay, day) / AVERAGE_DAYS[repeat])
  while (daysBetween(nthDay(firstDay, repeat, index), day) > 0) index++
  return index
}

export function nthOccurrence(first: string, repeat: Recurring, index: number): Date {
  const [firstDay, time] = splitWallClock(first)
  return instantAt(nthDay(firstDay, repeat, index), time)
}

/**
 * The next `count` instants strictly after `after`, in the current time zone, of a series that
 * starts at the wall-clock time `first` (`YYYY-MM-DDTHH:mm`).
 */
export function occurrencesAfter(
  first: string,
  repeat: Repeat,
  after: Date,
  count: number
): Date[] {
  const start = instantAt(...splitWallClock(first))
  const elapsed = after.getTime() - start.getTime()
  if (Number.isNaN(elapsed)) throw new RangeError("A series needs valid dates")
  if (repeat === "none") return elapsed < 0 && count > 0 ? [start] : []

  const found: Date[] = []
  // No series strays a whole step from its average pace, so this never starts too late.
  let index = Math.max(0, Math.floor(elapsed / (AVERAGE_DAYS[repeat] * DAY_MS)))
  while (found.length < count) {
    const instant = nthOccurrence(first, repeat, index++)
    if (instant > (found.at(-1) ?? after)) found.push(instant)
  }
  return found
}
