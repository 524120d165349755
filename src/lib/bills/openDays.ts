import { addDays, splitWallClock } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import type { Bill } from "@/lib/records/schemas/finance"
import { cached } from "@/lib/records/views"
import { originOf } from "@/lib/reminders/anchor"
import { countBefore, nthDay, type Repeat } from "@/lib/reminders/repeat"

import type { BillReminder } from "./terms"

// A bill's day is open until it is paid or skipped. That is kept as calendar days, apart from what
// has rung, so no clock or time zone can close a day or open it again.

type OpenDays = Pick<Bill, "closedUntil" | "owed">

const dayAt = (reminder: BillReminder, index: number): string | undefined =>
  reminder.repeat === "none" && index > 0
    ? undefined
    : nthDay(originOf(reminder), reminder.repeat, index)

const indexFrom = (reminder: BillReminder, day: string): number =>
  countBefore(originOf(reminder), reminder.repeat, day)

const openFrom = (firstDay: string, closedUntil: string | null): string =>
  closedUntil && closedUntil >= firstDay ? addDays(closedUntil, 1) : firstDay

const firstOpen = cached((reminder: BillReminder) => {
  const [firstDay] = splitWallClock(reminder.firstAt)
  const index = indexFrom(reminder, openFrom(firstDay, reminder.bill.closedUntil))
  return { index, day: dayAt(reminder, index) }
})

const knownCounts = cached((_reminder: BillReminder) => new Map<string, number>())

function countInSeries(reminder: BillReminder, lastDay: string): number {
  const { index, day } = firstOpen(reminder)
  if (!day || day > lastDay) return 0
  const known = knownCounts(reminder)
  const count = known.get(lastDay) ?? indexFrom(reminder, addDays(lastDay, 1)) - index
  known.set(lastDay, count)
  return count
}

export function oldestOpenDay(reminder: BillReminder): string | undefined {
  return reminder.bill.owed.at(0) ?? firstOpen(reminder).day
}

/** How many days are open up to and including `lastDay`. */
export function countDue(reminder: BillReminder, lastDay: string): number {
  return reminder.bill.owed.filter(day => day <= lastDay).length + countInSeries(reminder, lastDay)
}

/** Those days, or the oldest `limit` of them. */
export function dueDays(reminder: BillReminder, lastDay: string, limit = Infinity): string[] {
  const { index } = firstOpen(reminder)
  const inSeries = Array.from(
    { length: Math.min(limit, countInSeries(reminder, lastDay)) },
    (_, step) => nthDay(originOf(reminder), reminder.repeat, index + step)
  )
  return [...reminder.bill.owed.filter(day => day <= lastDay), ...inSeries].slice(0, limit)
}

/** The first open day after `today`. */
export function upcomingDay(reminder: BillReminder, today: string): string | undefined {
  const { index, day } = firstOpen(reminder)
  const due = countInSeries(reminder, today)
  return reminder.bill.owed.find(each => each > today) ?? (due ? dayAt(reminder, index + due) : day)
}

/** The open days once `day`, which is one of them, is closed. */
export function closing(reminder: BillReminder, day: string): OpenDays {
  const { closedUntil, owed } = reminder.bill
  return {
    closedUntil: closedUntil && closedUntil > day ? closedUntil : day,
    owed: (owed.includes(day) ? owed : dueDays(reminder, day)).filter(each => each !== day),
  }
}

/**
 * The open days of a bill whose next date becomes `date`. That replaces the `nextDay` of the bill
 * as it was; days that were due before it stay due, and closed days stay closed.
 */
export function startingOn(
  { date, repeat }: { date: string; repeat: Repeat },
  earlier: { reminder: BillReminder; nextDay: string } | undefined,
  today: string
): OpenDays {
  if (!earlier) return { closedUntil: null, owed: [] }
  const { reminder, nextDay } = earlier
  const { closedUntil } = reminder.bill
  const start = openFrom(date, closedUntil)
  if (repeat === "none" && start > date)
    throw new UserFacingError("That date is already paid or skipped. Choose a later one.")

  const wasOneOff = reminder.repeat === "none"
  const replaced = wasOneOff ? originOf(reminder) : nextDay
  // An overdue one-off that starts to repeat isn't being put off.
  const lastKept = wasOneOff && repeat !== "none" ? today : addDays(replaced, -1)
  return { closedUntil, owed: dueDays(reminder, lastKept).filter(day => day < start) }
}
