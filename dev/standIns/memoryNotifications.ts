import { triggerFor, type Trigger } from "@/lib/reminders/trigger"
import type {
  NotificationCentre,
  NotificationResponse,
  PendingNotification,
  ReminderServices,
} from "@/lib/services/reminders"
import type { Clock } from "@/lib/services/system"

import { createSignal } from "./signal"

const SYSTEM_LIMIT = 64
const INEXACT_DELAY_MS = 5 * 60_000

export interface Alarm extends PendingNotification {
  trigger: Trigger
  /** Null once the alarm is lost, though the notification is still listed. */
  dueAt: number | null
}

export interface Delivered extends PendingNotification {
  dueAt: number
}

export interface NotificationSettings extends Pick<NotificationCentre, "ask" | "openSettings"> {
  permission(): "not asked" | "granted" | "denied"
  isInexact(): boolean
  failsScheduling(): boolean
}

export interface MemoryNotifications extends ReminderServices {
  /** Rings, in order, all that the clock has passed. */
  ringDue(): Delivered[]
  /** A tap with no listener waits for one, as at a cold start. */
  respond(notification: Delivered, action: NotificationResponse["action"]): void
  /** What a force-stop does on Android. */
  loseAlarms(): void
}

/** The phone's scheduler as a list, with its limits. It runs in a browser and in Node. */
export function createMemoryNotifications(
  clock: Pick<Clock, "now">,
  settings: NotificationSettings,
  list: { alarms: Alarm[] } = { alarms: [] }
): MemoryNotifications {
  const responses = createSignal<NotificationResponse>()
  let unheard: NotificationResponse | undefined
  const isAllowed = (): boolean => settings.permission() === "granted"
  const without = (id: string): Alarm[] => list.alarms.filter(alarm => alarm.id !== id)

  return {
    reminderScheduler: {
      async schedule(
        title,
        fireAt,
        repeat,
        { id, body } = { id: String(Math.random()), body: "" }
      ) {
        if (!isAllowed()) return null
        if (settings.failsScheduling()) throw new Error("Scheduling failed")
        const trigger = triggerFor(fireAt, repeat)
        const dueAt = nextMatch(trigger, clock.now().getTime())
        if (dueAt === null) throw new Error("The time has passed")
        list.alarms = [...without(id), { id, title, body, trigger, dueAt }]
          .sort((a, b) => (a.dueAt ?? 0) - (b.dueAt ?? 0))
          .slice(0, SYSTEM_LIMIT)
        return id
      },
      async cancel(id) {
        list.alarms = without(id)
      },
      permission: async () => (isAllowed() ? "granted" : "denied"),
    },
    notifications: {
      canAsk: async () => settings.permission() === "not asked",
      ask: settings.ask,
      isExact: async () => !settings.isInexact(),
      openSettings: settings.openSettings,
      pending: async () => list.alarms.map(({ id, title, body }) => ({ id, title, body })),
      onResponse(listener) {
        function hear(response: NotificationResponse): void {
          unheard = undefined
          listener(response)
        }
        // A phone may report the tap that launched the app twice.
        if (unheard) [unheard, unheard].forEach(hear)
        return responses.listen(hear)
      },
    },
    ringDue() {
      const until = clock.now().getTime() - (settings.isInexact() ? INEXACT_DELAY_MS : 0)
      const rung: Delivered[] = []
      const left = list.alarms.flatMap(({ trigger, dueAt, ...content }): Alarm[] => {
        while (dueAt !== null && dueAt <= until) {
          rung.push({ ...content, dueAt })
          dueAt = nextMatch(trigger, dueAt)
          if (dueAt === null) return []
        }
        return [{ ...content, trigger, dueAt }]
      })
      if (rung.length > 0) list.alarms = left
      return isAllowed() ? rung.sort((a, b) => a.dueAt - b.dueAt) : []
    },
    respond({ id, dueAt }, action) {
      unheard = { notificationId: id, ring: dueAt, action }
      responses.emit(unheard)
    },
    loseAlarms() {
      list.alarms = list.alarms.map(alarm => ({ ...alarm, dueAt: null }))
    },
  }
}

/** Like a phone's, a repeat has no start, and passes over a day or an hour that doesn't exist. */
function nextMatch(trigger: Trigger, after: number): number | null {
  if (trigger.type === "date") return trigger.date > after ? trigger.date : null
  const from = new Date(after)
  for (let day = from.getDate(); ; day++) {
    const at = new Date(from.getFullYear(), from.getMonth(), day, trigger.hour, trigger.minute)
    const isMatch =
      at.getHours() === trigger.hour &&
      (!("weekday" in trigger) || at.getDay() + 1 === trigger.weekday) &&
      (!("day" in trigger) || at.getDate() === trigger.day) &&
      (!("month" in trigger) || at.getMonth() === trigger.month)
    if (isMatch && at.getTime() > after) return at.getTime()
  }
}
