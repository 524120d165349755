import { daysBetween } from "@/lib/dates/calendar"
import type { DateFormat } from "@/lib/dates/format"

export const billWords = {
  expense: { name: "Bill", done: "Paid" },
  income: { name: "Regular income", done: "Received" },
  transfer: { name: "Regular transfer", done: "Moved" },
} as const

/** "Due today", "Due Fri 5 Mar". */
export function describeDueDay(day: string, today: string, format: DateFormat): string {
  const isNear = Math.abs(daysBetween(today, day)) <= 1
  return `Due ${isNear ? format.day(day).toLowerCase() : format.day(day)}`
}
