import type { Repeat } from "./repeat"

export const reminderKinds = ["personal", "appointment", "task", "finance"] as const

export type ReminderKind = (typeof reminderKinds)[number]

export const kindLabels: Record<ReminderKind, string> = {
  personal: "Personal",
  appointment: "Appointment",
  task: "Task",
  finance: "Finance",
}

export const repeatLabels: Record<Repeat, string> = {
  none: "Never",
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
  yearly: "Yearly",
}

/** The buttons on a notification. */
export const notificationButtons = [
  { action: "done", label: "Done" },
  { action: "snooze", label: "Snooze" },
] as const
