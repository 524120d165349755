import type { ParsedResult } from "chrono-node/en"

import { dayOf, timeOf } from "@/lib/dates/days"
import type { Country } from "@/lib/money/country"
import { nthOccurrence } from "@/lib/reminders/repeat"

import { findDatePhrases } from "./datePhrases"
import { blank, spanOf, type Span } from "./spans"
import type { CaptureRepeat } from "./types"
import { APPOINTMENT } from "./words"

/** A day as it was named, before it is known whether it lies ahead or behind. */
export interface NamedDay {
  day?: string
  /** How often such a day comes round: "Friday" weekly, "the 5th" monthly, "5 May" yearly. */
  cycle?: CaptureRepeat
}

export interface When extends NamedDay {
  time?: string
  /** The evening's reading of an hour given without am or pm. */
  laterTime?: string
  /** The time comes from a word such as "evening". */
  isRoughTime?: boolean
  /** "By Friday" can only lie ahead. */
  isDeadline: boolean
  /** The line with these words blanked. */
  rest: string
}

const LEAD_IN =
  /(?:\b(?:on|by|at|for|due|before|until|till|around|starting|from|in|the|coming) +|@ ?)+$/i
const DEADLINE = /^(?:by|due|before|until|till)\b/i
const DAY_OF_MONTH = new RegExp(
  "\\b(?:(?:due )?(?:on|by|before|due) (?:the )?|(?:(?:on )?[a-z]{3,6}day )?the |(?<=\\0 ?)|(?=\\w+ \\0))" +
    "(?:([1-9]|[12]\\d|3[01])(?:st|nd|rd|th)|last day(?= \\0)|(?<=\\0 (?:on )?(?:the )?)last day)(?: of (?:the|this) month|(?: of)? (next month))?" +
    "(?= *(?:$|[^a-z ]|(?:at|to|for|about|in|rs)\\b))",
  "i"
)
const PARTS_OF_DAY: [RegExp, string][] = [
  [/morning/i, "09:00"],
  [/afternoon/i, "15:00"],
  [/evening/i, "18:00"],
  [/night/i, "20:00"],
]
const EARLY = /\b(?:morning|wake|alarm|breakfast|jog|sunrise)\b/i
const LATE = /\b(?:afternoon|evening|(?:to)?night|dinner|party|drinks|movie|bed|sleep)\b/i

function timeIn({ start, text: phrase }: ParsedResult, line: string): Partial<When> | undefined {
  if (!start.isCertain("hour")) {
    const time = PARTS_OF_DAY.find(([part]) => part.test(phrase))?.[1]
    return time ? { time, isRoughTime: true } : undefined
  }
  const time = timeOf(start.date())
  const hour = start.date().getHours()
  const isPlain = start.isCertain("meridiem") || hour === 0 || hour > 11 || /\b0\d[:.]/.test(phrase)
  if (isPlain || EARLY.test(line)) return { time }
  const laterTime = `${hour + 12}${time.slice(2)}`
  if (hour <= 6 || LATE.test(line)) return { time: laterTime }
  return APPOINTMENT.test(line) ? { time } : { time, laterTime }
}

export function dayIn({ start, text: phrase }: ParsedResult): NamedDay | undefined {
  const day = dayOf(start.date())
  if (start.isCertain("month")) {
    return { day, cycle: start.isCertain("year") ? undefined : "yearly" }
  }
  if (!start.isCertain("weekday")) return /\bthis /i.test(phrase) ? { day } : undefined
  return { day, cycle: /\b(?:next|last|past)/i.test(phrase) ? undefined : "weekly" }
}

function spanWithLeadIn({ index, text: phrase }: ParsedResult, line: string): Span {
  const start = index + phrase.search(/\S/)
  return { start: LEAD_IN.exec(line.slice(0, start))?.index ?? start, end: index + phrase.length }
}

/** Chrono doesn't read a day without its month, such as "on the 5th". */
function readDayOfMonth([, number = "31", nextMonth]: RegExpExecArray, today: string): NamedDay {
  // January has every day that a month can have.
  const day = `${today.slice(0, 4)}-01-${number.padStart(2, "0")}`
  if (!nextMonth) return { day, cycle: "monthly" }
  return { day: dayOf(nthOccurrence(`${day}T12:00`, "monthly", Number(today.slice(5, 7)))) }
}

export function readWhen(line: string, now: Date, country: Country): When {
  const today = dayOf(now)
  const when: When = { isDeadline: false, rest: line }
  function take(span: Span, parts: Partial<When>): void {
    const isDeadline = when.isDeadline || DEADLINE.test(line.slice(span.start))
    Object.assign(when, parts, { isDeadline, rest: blank(when.rest, span) })
  }

  const dayOfMonth = DAY_OF_MONTH.exec(line)
  if (dayOfMonth) take(spanOf(dayOfMonth), readDayOfMonth(dayOfMonth, today))
  for (const phrase of findDatePhrases(when.rest, now, country)) {
    const day = dayIn(phrase)
    const time = timeIn(phrase, line)
    const addsTime = time && (!when.time || when.isRoughTime)
    if (day ? when.day : !addsTime && !time?.isRoughTime) continue
    take(spanWithLeadIn(phrase, line), { ...day, ...(addsTime && { isRoughTime: false, ...time }) })
  }
  return when
}
