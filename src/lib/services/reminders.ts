import type { Repeat } from "@/lib/reminders/repeat"

import type { Unsubscribe } from "./system"

export interface PendingNotification {
  /** Scheduling under the id of a pending notification replaces it. */
  id: string
  title: string
  body: string
}

export interface ReminderScheduler {
  /**
   * Gives the notification's id, or null without permission. The system's repeats have no start:
   * one rings whenever the clock next matches `fireAt`, even before that day.
   */
  schedule(
    title: string,
    fireAt: Date,
    repeat: Repeat,
    details?: Omit<PendingNotification, "title">
  ): Promise<string | null>
  cancel(id: string): Promise<void>
  /** Also denied while Android's channel for reminders is switched off. */
  permission(): Promise<"granted" | "denied">
}

export interface NotificationResponse {
  notificationId: string
  /** Tells one ring of a repeating notification from the next. */
  ring: number
  action: "open" | "done" | "snooze"
}

export interface NotificationCentre {
  /** Whether permission is missing and the system would still show its prompt. */
  canAsk(): Promise<boolean>
  /** Shows that prompt, and resolves once it is answered. */
  ask(): Promise<void>
  /** False while Android may ring up to an hour late. */
  isExact(): Promise<boolean>
  openSettings(page: "notifications" | "alarms"): Promise<void>
  /** On Android this is a saved list, which can outlive the alarms behind it. */
  pending(): Promise<PendingNotification[]>
  /** Also reports the tap that launched the app. One tap may be reported twice. */
  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe
}

export interface ReminderServices {
  reminderScheduler: ReminderScheduler
  notifications: NotificationCentre
}
