import { dayOf, MINUTE_MS, splitWallClock, timeOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Reminder } from "@/lib/records/schemas/reminder"

import { occurrencesAfter, type Repeat } from "./repeat"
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
}

/** What a new task's or reminder's form can be opened with. */
export type PlanDraft = Partial<When & { title: string }>

export type ReminderFields = When & Pick<Reminder, "title" | "kind" | "linkedId">

/** A reminder as the owner edits it: a repeat shows its next date. Without one, the defaults. */
export function reminderFields(reminder: Reminder | undefined, now: Date): ReminderFields {
  if (!reminder) {
    const [date, time] = splitWallClock(suggestedTime(now))
    return { title: "", kind: "personal", linkedId: null, date, time, repeat: "none" }
  }
  const { title, kind, linkedId, repeat, firstAt, fireAt } = catchUpTo(now)(reminder)
  const time = repeat === "none" ? timeOf(fireAt) : splitWallClock(firstAt)[1]
  return { title, kind, linkedId, date: dayOf(fireAt), time, repeat }
}

export function isSameWhen(a: When, b: When): boolean {
  return a.date === b.date && a.time === b.time && a.repeat === b.repeat
}

/** Adds a reminder under `id`, or sets these fields of the one that has it. */
export function saveReminder(id: string, fields: Partial<ReminderFields>): Action {
  return ({ reminders, tasks, transactions }, now) => {
    const existing = reminders.get(id)
    const before = reminderFields(existing, now)
    const { title, kind, linkedId, ...when } = { ...before, ...fields }
    const isRelinked = linkedId !== before.linkedId
    if (isRelinked && linkedId && !tasks.get(linkedId) && !transactions.get(linkedId)) {
      throw new UserFacingError("What this reminder links to has been deleted.")
    }
    const timing = existing && isSameWhen(when, before) ? existing : newTiming(when, existing, now)
    const saved = { ...existing, ...timing, id, title, kind, linkedId }
    // Only a finished task keeps a reminder cancelled.
    if (isRelinked && saved.status === "cancelled") saved.status = "scheduled"
    return [put("reminders", catchUpTo(now)(saved))]
  }
}

function newTiming(
  { date, time, repeat }: When,
  existing: Reminder | undefined,
  now: Date
): Timing {
  const chosen = startingAt(`${date}T${time}`, repeat)
  if (hasPassed(chosen.firstAt, now)) throw new UserFacingError(TIME_HAS_PASSED)
  if (existing?.repeat !== repeat) return chosen
  // A new time of day, set in February, must not move "the 31st" to the 28th for good.
  const anchored = `${splitWallClock(existing.firstAt)[0]}T${time}`
  const next = occurrencesAfter(anchored, repeat, now, 1).at(0)
  return next?.toISOString() === chosen.fireAt ? { ...chosen, firstAt: anchored } : chosen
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
