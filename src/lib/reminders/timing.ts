import { DAY_MS, HOUR_MS, instantAt, splitWallClock, wallClockOf } from "@/lib/dates/days"
import type { Reminder } from "@/lib/records/schemas/reminder"

import { neededAnchor, ringAfter, type Anchor } from "./anchor"
import type { Repeat } from "./repeat"

export const TIME_HAS_PASSED = "That time has passed. Choose a later one."
/** When a reminder rings that was given a day but no time. */
export const MORNING = "09:00"

const instantOf = (wallClock: string): Date => instantAt(...splitWallClock(wallClock))

export function hasPassed(wallClock: string, now: Date): boolean {
  return instantOf(wallClock) <= now
}

/** What a form offers at first: the next full hour that is at least a quarter of an hour away. */
export function suggestedTime(now: Date): string {
  return `${wallClockOf(new Date(now.getTime() + 1.25 * HOUR_MS)).slice(0, -2)}00`
}

export type Timing = Omit<Reminder, "id" | "title" | "kind" | "linkedId" | "bill">

/** The fields of a reminder that starts afresh at a wall-clock time. */
export function startingAt(firstAt: string, repeat: Repeat, anchor?: Anchor | null): Timing {
  return {
    firstAt,
    anchor: anchor ? neededAnchor(firstAt, repeat, anchor) : null,
    fireAt: instantOf(firstAt).toISOString(),
    repeat,
    scheduledNotificationId: null,
    status: "scheduled",
    snoozedUntil: null,
    rungUntil: null,
  }
}

/** When it rings next, or rang last. */
export function ringTime({ fireAt, snoozedUntil, repeat }: Reminder): string {
  return snoozedUntil && (repeat === "none" || snoozedUntil < fireAt) ? snoozedUntil : fireAt
}

/**
 * Brings reminders up to the clock and the time zone, handing back the same record where nothing
 * changes. The phone doesn't report what it has rung, so the clock decides.
 */
export function catchUpTo(now: Date): (reminder: Reminder) => Reminder {
  const present = now.toISOString()
  // A clock that went back further than this was wrong, and what it rang is still to come.
  const plausible = new Date(now.getTime() + DAY_MS).toISOString()

  return reminder => {
    const { status: was, fireAt: planned, snoozedUntil: snooze } = reminder
    // Ticking a linked task pays nothing, so it doesn't silence a bill.
    if ((was === "cancelled" && !reminder.bill) || (was === "fired" && planned <= present))
      return reminder

    const known = reminder.rungUntil && reminder.rungUntil <= plausible ? reminder.rungUntil : ""
    const hasJustRung = (at: string | null): boolean => at !== null && at > known && at <= present
    const rungUntil = hasJustRung(planned) || hasJustRung(snooze) ? present : known || null
    const next = nextRing(reminder, known > present ? new Date(known) : now)
    const fireAt = next ?? planned
    const snoozedUntil = snooze && snooze > present && snooze !== next ? snooze : null
    const status = next || snoozedUntil ? "scheduled" : "fired"

    const isCurrent =
      fireAt === planned &&
      status === was &&
      snoozedUntil === snooze &&
      rungUntil === reminder.rungUntil
    return isCurrent ? reminder : { ...reminder, fireAt, status, snoozedUntil, rungUntil }
  }
}

function nextRing(reminder: Reminder, after: Date): string | undefined {
  const { firstAt, repeat, fireAt, bill } = reminder
  const planned = Date.parse(fireAt)
  // After travel a one-off moves to local time, unless that would ring it again or not at all.
  if (repeat === "none" && planned <= after.getTime()) return undefined
  // What was paid or skipped ahead of its time stays quiet.
  const closedUntil = bill?.closedUntil && `${bill.closedUntil}T23:59`
  if (repeat === "none" && closedUntil && closedUntil >= firstAt) return undefined
  const quietUntil = closedUntil && instantOf(closedUntil)
  const local = ringAfter(reminder, quietUntil && quietUntil > after ? quietUntil : after)
  return local && local.getTime() !== planned ? local.toISOString() : fireAt
}
