import { billWords } from "@/lib/bills/words"
import { findUnsteadyTimes } from "@/lib/dates/clockChanges"
import { dayOf, splitWallClock, wallClockOf } from "@/lib/dates/days"
import { createDateFormat, type DateFormat } from "@/lib/dates/format"
import type { Records } from "@/lib/records/collections"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { PendingNotification } from "@/lib/services/reminders"
import { describeDue, taskOwning } from "@/lib/tasks/reminder"

import { ringAfter } from "./anchor"
import { kindLabels } from "./labels"
import { oneOffId, seriesId } from "./notificationIds"
import { nthOccurrence, type Repeat } from "./repeat"
import { ringTime } from "./timing"

export const OPEN_THE_APP = "Open Pocketfold to keep your reminders coming."

/** How many one-offs stand in for a series that the system can't repeat by itself. */
const RUN_LENGTHS = { daily: 45, weekly: 13, monthly: 12, yearly: 4 }

export interface PlannedNotification extends PendingNotification {
  reminderId: string
  fireAt: Date
  repeat: Repeat
}

interface Ring {
  reminder: Reminder
  fireAt: Date
  /** Set where the system repeats it. */
  repeat?: Repeat
  body?: string
}

/**
 * The notifications that should be pending for the `upcoming` reminders, which come soonest first:
 * the nearest `room` of them. Wherever later ones are left out, the last asks to open the app.
 */
export function planNotifications(
  records: Records,
  upcoming: readonly Reminder[],
  now: Date,
  { room, isExact }: { room: number; isExact: boolean }
): PlannedNotification[] {
  // Setting a repeat again drops a ring that is running late, and the phone doesn't tell whether
  // one is. A one-off stays listed until it has arrived.
  const isUnsteady = isExact ? findUnsteadyTimes(now) : (): boolean => true
  const rings: Ring[] = []
  // One more than fits is gathered, which tells whether any are left out.
  const isTooLate = (fireAt: Date): boolean => rings.length > room && fireAt >= rings[room].fireAt
  const add = (ring: Ring): void => {
    rings.splice(rings.findLastIndex(other => other.fireAt <= ring.fireAt) + 1, 0, ring)
  }
  for (const reminder of upcoming) {
    if (isTooLate(new Date(ringTime(reminder)))) break
    const { snoozedUntil } = reminder
    if (snoozedUntil) add({ reminder, fireAt: new Date(snoozedUntil), body: "Snoozed" })
    for (const ring of ringsOf(reminder, now, isUnsteady)) {
      if (isTooLate(ring.fireAt)) break
      add(ring)
    }
  }
  if (rings.length > room) rings[room - 1].body = OPEN_THE_APP

  const format = createDateFormat(records.settings.countryCode, dayOf(now))
  return rings.slice(0, room).map(({ reminder, fireAt, repeat = "none", body }) => ({
    id: repeat === "none" ? oneOffId(reminder, fireAt) : seriesId(reminder),
    reminderId: reminder.id,
    title: reminder.title,
    body: body ?? describe(reminder, records, format),
    fireAt,
    repeat,
  }))
}

/** The line under the title. It can be read on a locked phone, so it gives no amount. */
function describe(reminder: Reminder, { tasks, vaultDocs }: Records, format: DateFormat): string {
  if (reminder.bill) return `${billWords[reminder.bill.type].name} due`
  if (vaultDocs.get(reminder.linkedId)) return "Document reminder"
  const task = taskOwning(reminder, tasks)
  return (task && describeDue(task, format)) ?? `${kindLabels[reminder.kind]} reminder`
}

function* ringsOf(
  reminder: Reminder,
  now: Date,
  isUnsteady: (time: string) => boolean
): Generator<Ring> {
  const { firstAt, repeat, rungUntil } = reminder
  let fireAt = new Date(reminder.fireAt)
  if (repeat === "none") {
    if (reminder.fireAt > (rungUntil ?? "")) yield { reminder, fireAt }
    return
  }

  // The system's repeats have no start date, and go astray in short months and at clock changes.
  const [day, time] = splitWallClock(firstAt)
  const wouldStartEarly = nthOccurrence(wallClockOf(fireAt), repeat, -1) > now
  const isDayScarce =
    (repeat === "monthly" && day.slice(8) > "28") || (repeat === "yearly" && day.endsWith("02-29"))
  if (!wouldStartEarly && !reminder.anchor && !isDayScarce && !isUnsteady(time)) {
    yield { reminder, fireAt, repeat }
    return
  }
  for (let left = RUN_LENGTHS[repeat]; left > 1; left--) {
    yield { reminder, fireAt }
    fireAt = ringAfter(reminder, fireAt) ?? fireAt
  }
  yield { reminder, fireAt, body: OPEN_THE_APP }
}
