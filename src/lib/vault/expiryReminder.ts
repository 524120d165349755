import { createDateFormat } from "@/lib/dates/format"
import { newId } from "@/lib/ids"
import { put, type Change } from "@/lib/records/changes"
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

export function addExpiryReminder(
  docId: string,
  { title, firstAt, repeat }: HeldReminder,
  now: Date
): Change {
  const timing = startingAt(firstAt, repeat)
  return put(
    "reminders",
    catchUpTo(now)({ ...timing, id: newId(), title, kind: "personal", linkedId: docId })
  )
}
