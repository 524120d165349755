import { addDays, dayOf, instantAt, splitWallClock } from "@/lib/dates/days"
import { occurrencesAfter } from "@/lib/reminders/repeat"
import { MORNING, suggestedTime } from "@/lib/reminders/timing"

import type { Capture, CaptureRepeat, NamedDay } from "./types"
import type { When } from "./when"

export const END_OF_DAY = "23:59"
// A date this close ahead is a plan, and not a payment from almost a year ago.
const NEAR_DAYS = 14
// Enough days to hold one real occurrence, even of a 31st or a 29 February.
const LOOK_BACK = { daily: 1, weekly: 7, monthly: 62, yearly: 1461 }

/** The days on which a named day really falls, so "the 31st" is never the 30th. */
function daysOf(day: string, cycle: CaptureRepeat, time: string, after: Date): string[] {
  // The year 2000 had every date there is.
  const first = cycle === "weekly" ? addDays(day, -14) : `2000${day.slice(4)}`
  const days = occurrencesAfter(`${first}T${time}`, cycle, after, cycle === "weekly" ? 1 : 4).map(
    dayOf
  )
  return cycle === "weekly" ? days : days.filter(each => each.slice(8) === day.slice(8))
}

function comingDay({ day, cycle }: NamedDay, time: string, now: Date): string | undefined {
  return day && cycle ? daysOf(day, cycle, time, now)[0] : day
}

/** The day of a payment: the latest one that the words can mean. */
export function pastDay({ day, cycle }: NamedDay, now: Date): string {
  const today = dayOf(now)
  if (!day || !cycle) return day ?? today
  const since = instantAt(addDays(today, -LOOK_BACK[cycle]), END_OF_DAY)
  return daysOf(day, cycle, MORNING, since).findLast(each => each <= today) ?? today
}

export function liesAhead(when: When, now: Date): boolean {
  const today = dayOf(now)
  const day = comingDay(when, END_OF_DAY, now) ?? today
  if (when.isDeadline || day <= today) return when.isDeadline
  return !when.cycle || (when.cycle === "yearly" && day <= addDays(today, NEAR_DAYS))
}

/** When a task is due: the earliest moment still to come that the words can mean. */
export function dueAt(when: When, now: Date): Pick<Capture, "date" | "time"> {
  const { time, laterTime } = when
  if (!time) return { date: comingDay(when, END_OF_DAY, now) }
  const today = dayOf(now)
  const day = comingDay(when, time, now)
  if (day && day !== today) return { date: day, time }
  const timeToday = [time, laterTime].find(each => each && instantAt(today, each) > now)
  return timeToday ? { date: today, time: timeToday } : { date: day ?? addDays(today, 1), time }
}

type Ring = Pick<Capture, "date" | "time" | "repeatFrom">

function singleRing(when: When, now: Date): Ring {
  const { date, time = MORNING } = dueAt(when.cycle ? { time: MORNING, ...when } : when, now)
  const isStated = date !== dayOf(now) || (when.time && !when.isRoughTime)
  if (date && (isStated || instantAt(date, time) > now)) return { date, time }
  const [soonDay, soonTime] = splitWallClock(suggestedTime(now))
  return { date: soonDay, time: soonTime }
}

export function firstRing(when: When, repeat: CaptureRepeat | undefined, now: Date): Ring {
  if (!repeat) return singleRing(when, now)
  const time = when.time ?? MORNING
  const keepsDay = when.cycle === "monthly" && repeat === "monthly"
  const start = (keepsDay ? when.day : comingDay(when, time, now)) ?? dayOf(now)
  const date = dayOf(occurrencesAfter(`${start}T${time}`, repeat, now, 1)[0])
  const isShortMonth = repeat === "monthly" && date.slice(8) !== start.slice(8)
  const repeatFrom = isShortMonth ? pastDay({ ...when, day: start, cycle: repeat }, now) : undefined
  return { date, time, repeatFrom }
}
