import { startingOn } from "@/lib/bills/openDays"
import { isBill, termsOf, type BillTerms } from "@/lib/bills/terms"
import { dayOf, MINUTE_MS, splitWallClock, timeOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { withCheckedRoute } from "@/lib/finance/transactions"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Reminder } from "@/lib/records/schemas/reminder"

import { originOf } from "./anchor"
import { countBefore, nthDay, type Repeat } from "./repeat"
import {
  catchUpTo,
  hasPassed,
  startingAt,
  suggestedTime,
  TIME_HAS_PASSED,
  type Timing,
} from "./timing"

export const SNOOZE_MINUTES = 10

export interface When {
  date: string
  time: string
  repeat: Repeat
  /** The day to count the repeat from, when `date` is a short month's stand-in for it. */
  repeatFrom?: string
}

/** What a new task's or reminder's form can be opened with. */
export type PlanDraft = Partial<When & { title: string }>

export type ReminderFields = When &
  Pick<Reminder, "title" | "kind" | "linkedId"> & { bill?: BillTerms }

/** A reminder as the owner edits it: a repeat shows its next date. Without one, the defaults. */
export function reminderFields(reminder: Reminder | undefined, now: Date): ReminderFields {
  if (!reminder) {
    const [date, time] = splitWallClock(suggestedTime(now))
    return { title: "", kind: "personal", linkedId: null, date, time, repeat: "none" }
  }
  const { title, kind, linkedId, repeat, firstAt, fireAt, bill } = catchUpTo(now)(reminder)
  const time = repeat === "none" ? timeOf(fireAt) : splitWallClock(firstAt)[1]
  return { title, kind, linkedId, date: dayOf(fireAt), time, repeat, bill: bill ?? undefined }
}

export function isSameWhen(a: When, b: When): boolean {
  return a.date === b.date && a.time === b.time && a.repeat === b.repeat
}

/** Adds a reminder under `id`, or sets these fields of the one that has it. */
export function saveReminder(id: string, fields: Partial<ReminderFields>): Action {
  return (records, now) => {
    const { reminders, tasks, transactions, vaultDocs } = records
    const existing = reminders.get(id)
    const before = reminderFields(existing, now)
    const { title, kind, linkedId, bill: terms = before.bill, ...when } = { ...before, ...fields }
    const isRelinked = linkedId !== before.linkedId
    if (
      isRelinked &&
      linkedId &&
      ![tasks, transactions, vaultDocs].some(all => all.get(linkedId))
    ) {
      throw new UserFacingError("What this reminder links to has been deleted.")
    }
    const keepsTiming = existing && isSameWhen(when, before)
    const timing = keepsTiming ? existing : newTiming(when, existing, now)
    const saved: Reminder = { ...existing, ...timing, id, title, kind, linkedId }
    // Only a finished task keeps a reminder cancelled.
    if (isRelinked && saved.status === "cancelled") saved.status = "scheduled"
    if (terms) {
      const earlier = isBill(existing) ? { reminder: existing, nextDay: before.date } : undefined
      const days = (keepsTiming && existing.bill) || startingOn(when, earlier, dayOf(now))
      saved.bill = { ...days, ...withCheckedRoute(records, termsOf(terms)) }
      saved.kind = "finance"
    }
    return [put("reminders", catchUpTo(now)(saved))]
  }
}

function newTiming(
  { date, time, repeat, repeatFrom }: When,
  existing: Reminder | undefined,
  now: Date
): Timing {
  const firstAt = `${date}T${time}`
  if (hasPassed(firstAt, now)) throw new UserFacingError(TIME_HAS_PASSED)
  // A new time of day, set in February, must not move "the 31st" to the 28th for good.
  const day = repeatFrom ?? (existing?.repeat === repeat ? originOf(existing) : date)
  const isInSeries = nthDay(day, repeat, countBefore(day, repeat, date)) === date
  return startingAt(firstAt, repeat, isInSeries ? { day, daysBefore: 0 } : null)
}

/** Rings once more in a few minutes, and leaves the series as it is. */
export function snoozeReminder(id: string): Action {
  return ({ reminders }, now) => {
    const reminder = reminders.get(id)
    if (!reminder || reminder.status === "cancelled") return []
    const minute = Math.round(now.getTime() / MINUTE_MS) + SNOOZE_MINUTES
    const snoozedUntil = new Date(minute * MINUTE_MS).toISOString()
    return [put("reminders", catchUpTo(now)({ ...reminder, snoozedUntil, status: "scheduled" }))]
  }
}

export function endSnooze(id: string): Action {
  return ({ reminders }, now) => {
    const reminder = reminders.get(id)
    if (!reminder?.snoozedUntil) return []
    return [put("reminders", catchUpTo(now)({ ...reminder, snoozedUntil: null }))]
  }
}

export function deleteReminder(id: string): Action {
  return () => [remove("reminders", id)]
}
