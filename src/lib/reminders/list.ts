import { countDue } from "@/lib/bills/openDays"
import { isBill } from "@/lib/bills/terms"
import { dayOf } from "@/lib/dates/days"
import { compareText } from "@/lib/lists"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { Table } from "@/lib/records/table"
import { sortedView } from "@/lib/records/views"

import { catchUpTo, ringTime } from "./timing"

function soonestFirst(a: Reminder, b: Reminder): number {
  return compareText(ringTime(a), ringTime(b)) || compareText(a.id, b.id)
}

const inOrder = sortedView(soonestFirst)

export interface ReminderGroups {
  /** Soonest first. */
  upcoming: Reminder[]
  /** Latest first. */
  past: Reminder[]
}

/** Splits the reminders as `renew` leaves them. */
export function groupRenewed(
  reminders: Table<Reminder>,
  renew: (reminder: Reminder) => Reminder
): ReminderGroups {
  const stored = inOrder(reminders)
  const current = stored.map(renew)
  if (current.some((reminder, index) => reminder !== stored[index])) current.sort(soonestFirst)
  return {
    upcoming: current.filter(reminder => reminder.status === "scheduled"),
    past: current.filter(reminder => reminder.status !== "scheduled").reverse(),
  }
}

/** Goes by the clock, so it is right even where a ring couldn't be noted in storage. */
export function groupReminders(reminders: Table<Reminder>, now: Date): ReminderGroups {
  const present = now.toISOString()
  const catchUp = catchUpTo(now)
  return groupRenewed(reminders, reminder =>
    reminder.status === "scheduled" && ringTime(reminder) <= present ? catchUp(reminder) : reminder
  )
}

/** The soonest few for Home, where a bill that is due has a section of its own. */
export function nextReminders(reminders: Table<Reminder>, now: Date, count: number): Reminder[] {
  const today = dayOf(now)
  const next: Reminder[] = []
  for (const reminder of groupReminders(reminders, now).upcoming) {
    if (next.length === count) break
    if (!isBill(reminder) || countDue(reminder, today) === 0) next.push(reminder)
  }
  return next
}
