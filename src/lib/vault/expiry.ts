import dayjs from "dayjs"

import { daysBetween, describeWait } from "@/lib/dates/calendar"
import { dayOf } from "@/lib/dates/days"
import type { DateFormat } from "@/lib/dates/format"
import { hasPassed, MORNING, suggestedTime } from "@/lib/reminders/timing"

const SOON_DAYS = 30
const LEADS = [
  ["6 months before", 6, "month"],
  ["3 months before", 3, "month"],
  ["A month before", 1, "month"],
  ["A week before", 7, "day"],
  ["The day before", 1, "day"],
  ["On the day", 0, "day"],
] as const

/** Months keep their day where they can: a month before 31 March is the last of February. */
export function shiftDay(day: string, count: number, unit: "day" | "month" | "year"): string {
  return dayOf(dayjs(`${day}T12:00`).add(count, unit).toDate())
}

/** The wall-clock times still to come at which an expiry can be announced, earliest first. */
export function reminderChoices(expiresOn: string, now: Date): { label: string; at: string }[] {
  const choices = LEADS.map(([label, count, unit]) => ({
    label,
    at: `${shiftDay(expiresOn, -count, unit)}T${MORNING}`,
  })).filter(({ at }) => !hasPassed(at, now))
  const shortly = suggestedTime(now)
  return choices.length === 0 && shortly.startsWith(expiresOn)
    ? [{ label: "Later today", at: shortly }]
    : choices
}

/** A month ahead, or as early as is still possible. Null once it is too late. */
export function usualReminderTime(expiresOn: string, now: Date): string | null {
  const monthBefore = shiftDay(expiresOn, -1, "month")
  return reminderChoices(expiresOn, now).find(({ at }) => at >= monthBefore)?.at ?? null
}

export interface ExpiryStatus {
  text: string
  urgency: "expired" | "soon" | "later"
}

export function describeExpiry(expiresOn: string, today: string, format: DateFormat): ExpiryStatus {
  const days = daysBetween(today, expiresOn)
  if (days < 0) return { text: `Expired ${format.fullDay(expiresOn)}`, urgency: "expired" }
  if (days > SOON_DAYS) return { text: `Expires ${format.fullDay(expiresOn)}`, urgency: "later" }
  return { text: `Expires ${describeWait(days).toLowerCase()}`, urgency: "soon" }
}
