import dayjs from "dayjs"

import { DAY_MS, instantAt, splitWallClock } from "@/lib/dates/days"

export const repeats = ["none", "daily", "weekly", "monthly", "yearly"] as const

export type Repeat = (typeof repeats)[number]
type Recurring = Exclude<Repeat, "none">

const STEPS = {
  daily: { unit: "day", days: 1 },
  weekly: { unit: "week", days: 7 },
  monthly: { unit: "month", days: 365.2425 / 12 },
  yearly: { unit: "year", days: 365.2425 },
} as const

/** Counted from the first and never from the one before, so the 31st survives February. */
export function nthOccurrence(first: string, repeat: Recurring, index: number): Date {
  const [firstDay, time] = splitWallClock(first)
  const day = dayjs(instantAt(firstDay, "12:00")).add(index, STEPS[repeat].unit)
  return instantAt(`${day.year()}-${day.month() + 1}-${day.date()}`, time)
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
  let index = Math.max(0, Math.floor(elapsed / (STEPS[repeat].days * DAY_MS)))
  while (found.length < count) {
    const instant = nthOccurrence(first, repeat, index++)
    if (instant > (found.at(-1) ?? after)) found.push(instant)
  }
  return found
}
