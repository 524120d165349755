import type { Reminder } from "@/lib/records/schemas/reminder"

// An id names its reminder and its time, so scheduling the same ring again can't double it.

export function oneOffId(reminder: Reminder, fireAt: Date): string {
  return `${reminder.id}@${fireAt.getTime()}`
}

export function seriesId({ id, repeat, firstAt }: Reminder): string {
  return `${id}@${repeat}${firstAt.replace(/\D/g, "")}`
}

/** `dueAt` is NaN for a series. */
export function readNotificationId(id: string): { reminderId: string; dueAt: number } {
  const mark = id.lastIndexOf("@")
  return { reminderId: id.slice(0, mark), dueAt: Number(id.slice(mark + 1)) }
}
