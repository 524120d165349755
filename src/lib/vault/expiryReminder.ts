import { createDateFormat } from "@/lib/dates/format"
import { newId } from "@/lib/ids"
import { put, remove, type Change } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { HeldReminder } from "@/lib/records/schemas/vaultDoc"
import { catchUpTo, startingAt } from "@/lib/reminders/timing"

export function remindersOf({ reminders }: Records, docId: string): Reminder[] {
  return reminders.all().filter(reminder => reminder.linkedId === docId)
}

export function upcomingReminderOf(records: Records, docId: string): Reminder | undefined {
  return remindersOf(records, docId).find(reminder => reminder.status === "scheduled")
}

const titleStart = (name: string): string => `${name} expires on `

export function expiryTitle({ settings }: Records, name: string, expiresOn: string): string {
  return titleStart(name) + createDateFormat(settings.countryCode, expiresOn).fullDay(expiresOn)
}

/** A title that the owner has reworded stays as it is. */
export function titleAfterRename(title: string, oldName: string, newName: string): string {
  const start = titleStart(oldName)
  return title.startsWith(start) ? titleStart(newName) + title.slice(start.length) : title
}

/** One that the owner has made into a bill is about money by now, so it stays, unlinked. */
export function dropReminders(records: Records, docId: string): Change[] {
  return remindersOf(records, docId).map(reminder =>
    reminder.bill
      ? put("reminders", { ...reminder, linkedId: null })
      : remove("reminders", reminder.id)
  )
}

/** What it takes to set the document's reminder again after `dropReminders`. */
export function reminderToHold(records: Records, docId: string): HeldReminder | undefined {
  const reminder = upcomingReminderOf(records, docId)
  if (!reminder || reminder.bill) return undefined
  const { title, kind, firstAt, repeat, anchor = null } = reminder
  return { title, kind, firstAt, repeat, anchor }
}

export function addExpiryReminder(
  docId: string,
  { title, kind, firstAt, repeat, anchor }: HeldReminder,
  now: Date
): Change {
  const timing = startingAt(firstAt, repeat, anchor)
  return put("reminders", catchUpTo(now)({ ...timing, id: newId(), title, kind, linkedId: docId }))
}
