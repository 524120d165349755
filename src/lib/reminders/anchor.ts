import { addDays, dayOf, instantAt, splitWallClock } from "@/lib/dates/days"
import type { Reminder } from "@/lib/records/schemas/reminder"

import { countBefore, MAX_LEAD_DAYS, nthDay, occurrencesAfter, type Repeat } from "./repeat"

// A first ring doesn't always tell the rest: 28 February may stand for the 28th, for the 31st, or
// for the day before the 1st. An anchor says which.

export type Anchor = NonNullable<Reminder["anchor"]>
type Series = Pick<Reminder, "firstAt" | "repeat" | "anchor">

/** Enough to meet a February of 28 days and, in a yearly series, one of 29. */
const RINGS_COMPARED = { none: 0, daily: 0, weekly: 1, monthly: 24, yearly: 4 }

/** The day that a series is counted from. */
export function originOf({ firstAt, anchor }: Series): string {
  return anchor?.day ?? splitWallClock(firstAt)[0]
}

/** The first ring strictly after `after`, in the current time zone. */
export function ringAfter({ firstAt, repeat, anchor }: Series, after: Date): Date | undefined {
  const [firstDay, time] = splitWallClock(firstAt)
  if (!anchor || repeat === "none" || instantAt(firstDay, time) > after)
    return occurrencesAfter(firstAt, repeat, after, 1).at(0)

  const { day, daysBefore } = anchor
  const index = countBefore(day, repeat, addDays(dayOf(after), daysBefore))
  return [index, index + 1]
    .map(each => instantAt(addDays(nthDay(day, repeat, each), -daysBefore), time))
    .find(ring => ring > after)
}

/** Null where the first ring tells the rest, which lets the system repeat it by itself. */
export function neededAnchor(firstAt: string, repeat: Repeat, anchor: Anchor): Anchor | null {
  const [firstDay, time] = splitWallClock(firstAt)
  const isOwnDay = anchor.day === firstDay && anchor.daysBefore === 0
  if (isOwnDay || Math.abs(anchor.daysBefore) > MAX_LEAD_DAYS) return null
  const first = instantAt(firstDay, time)
  const plain = occurrencesAfter(firstAt, repeat, first, RINGS_COMPARED[repeat])
  const agrees = (ring: Date, index: number): boolean =>
    ringAfter({ firstAt, repeat, anchor }, plain[index - 1] ?? first)?.getTime() === ring.getTime()
  return plain.every(agrees) ? null : anchor
}
