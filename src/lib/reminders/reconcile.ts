import { HOUR_MS } from "@/lib/dates/days"
import { put } from "@/lib/records/changes"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { RecordStore } from "@/lib/records/store"
import type { Table } from "@/lib/records/table"
import type { Services } from "@/lib/services"
import type { PendingNotification, ReminderServices } from "@/lib/services/reminders"

import { groupRenewed } from "./list"
import { readNotificationId } from "./notificationIds"
import { planNotifications } from "./plan"
import { catchUpTo } from "./timing"

// iOS holds 64, and silently drops the rest.
const MAX_PENDING = 60
const SPARE_ROOM = 4
const LATEST_ARRIVAL_MS = HOUR_MS

export type PlannerServices = ReminderServices & Pick<Services, "clock" | "telemetry">

export interface Outcome {
  /** When the next notification is due, if any is. */
  nextAt: Date | undefined
  hasFailed: boolean
}

const contentOf = ({ id, title, body }: PendingNotification): string => `${id}\n${title}\n${body}`

/**
 * Brings the phone's pending notifications in line with the records, then notes the result in
 * them. With `rearm`, those that the phone already lists are scheduled again too.
 */
export async function reconcile(
  store: RecordStore,
  { reminderScheduler: scheduler, notifications, clock, telemetry }: PlannerServices,
  { isAllowed, isExact, rearm }: { isAllowed: boolean; isExact: boolean; rearm: boolean }
): Promise<Outcome> {
  const pending = await notifications.pending()
  const records = store.records()
  const now = clock.now()
  const catchUp = catchUpTo(now)
  const isDamaged = store.state.getState().damaged.includes("reminders")

  // Left alone: what is due but still on its way, and what an unreadable page may have asked for.
  const spared = pending.filter(({ id }) => {
    const { reminderId, dueAt } = readNotificationId(id)
    const reminder = records.reminders.get(reminderId)
    return reminder ? isOnItsWay(catchUp(reminder), dueAt, now) : isDamaged
  })
  const room = Math.max(SPARE_ROOM, MAX_PENDING - spared.length)

  const touched = new Map<string, Reminder>()
  const { upcoming } = groupRenewed(records.reminders, stored => {
    const current = catchUp(stored)
    if (current !== stored || stored.scheduledNotificationId) touched.set(stored.id, current)
    return current
  })
  const planned = planNotifications(records, upcoming, now, { room, isExact })

  let hasFailed = false
  function fail(error: unknown): null {
    telemetry.recordError(error)
    hasFailed = true
    return null
  }
  const wanted = new Set([...planned, ...spared].map(contentOf))
  for (const notification of pending) {
    if (!wanted.has(contentOf(notification))) await scheduler.cancel(notification.id).catch(fail)
  }

  const armed = new Set(rearm ? [] : pending.map(contentOf))
  const nextIds = new Map<string, string | null>()
  for (const notification of isAllowed ? planned : []) {
    const { id, title, body, fireAt, repeat, reminderId } = notification
    const scheduledId = armed.has(contentOf(notification))
      ? id
      : await scheduler.schedule(title, fireAt, repeat, { id, body }).catch(fail)
    if (!nextIds.has(reminderId)) nextIds.set(reminderId, scheduledId)
  }

  // The notifications stand even if this can't be stored; the next pass writes it again.
  await noteOutcome(store, records.reminders, touched, nextIds).catch(telemetry.recordError)
  return { nextAt: planned.at(0)?.fireAt, hasFailed }
}

function isOnItsWay({ status, rungUntil }: Reminder, dueAt: number, now: Date): boolean {
  const lateness = now.getTime() - dueAt
  const isOwed = status !== "cancelled" && rungUntil !== null && dueAt <= Date.parse(rungUntil)
  return isOwed && lateness >= 0 && lateness <= LATEST_ARRIVAL_MS
}

async function noteOutcome(
  store: RecordStore,
  seen: Table<Reminder>,
  touched: Map<string, Reminder>,
  nextIds: Map<string, string | null>
): Promise<void> {
  const changed = [...new Set([...touched.keys(), ...nextIds.keys()])].flatMap(id => {
    const stored = seen.get(id)
    const current = touched.get(id) ?? stored
    const scheduledNotificationId = nextIds.get(id) ?? null
    const isSame = current === stored && stored?.scheduledNotificationId === scheduledNotificationId
    return current && !isSame ? [{ ...current, scheduledNotificationId }] : []
  })
  if (changed.length === 0) return
  await store.commit(
    // A reminder that was edited meanwhile is left to the pass that its edit has started.
    ({ reminders }) =>
      changed
        .filter(({ id }) => reminders.get(id) === seen.get(id))
        .map(reminder => put("reminders", reminder)),
    { upkeep: true }
  )
}
