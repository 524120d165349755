import type { ParsedResult } from "chrono-node/en"

import { dayOf, timeOf } from "@/lib/dates/days"
import type { Country } from "@/lib/money/country"

import { findDatePhrases } from "./datePhrases"
import { findDayWords } from "./dayWords"
import { blank, type Span } from "./spans"
import { findTimeWords, likelyTime } from "./timeWords"
import type { NamedDay, NamedTime } from "./types"

export interface When extends NamedDay, NamedTime {
  /** "By Friday" can only lie ahead. */
  isDeadline: boolean
  /** The line with these words blanked. */
  rest: string
}

const LEAD_IN =
  /(?:\b(?:on|by|at|for|due|before|after|until|till|around|starting|from|in|the|coming|eod|bis|um|(?<!(?:^| )(?:i|\d\d?|\d\d?[:.]\d\d) )am) +|@ ?)+$/i
const DEADLINE = /^(?:by|due|before|until|till|bis)\b/i
const PARTS_OF_DAY: [RegExp, string][] = [
  [/morning/i, "09:00"],
  [/afternoon/i, "15:00"],
  [/evening/i, "18:00"],
  [/night/i, "20:00"],
]

function timeIn({ start, text: phrase }: ParsedResult, line: string): NamedTime | undefined {
  if (!start.isCertain("hour")) {
    const time = PARTS_OF_DAY.find(([part]) => part.test(phrase))?.[1]
    return time ? { time, isRoughTime: true } : undefined
  }
  const at = start.date()
  const isPlain = start.isCertain("meridiem") || at.getHours() === 0 || /\b0\d[:.]/.test(phrase)
  return isPlain ? { time: timeOf(at) } : likelyTime(at.getHours(), at.getMinutes(), line)
}

export function dayIn({ start, text: phrase }: ParsedResult): NamedDay | undefined {
  const day = dayOf(start.date())
  if (start.isCertain("month")) {
    return { day, cycle: start.isCertain("year") ? undefined : "yearly" }
  }
  if (!start.isCertain("weekday")) return /\bthis /i.test(phrase) ? { day } : undefined
  return { day, cycle: /\b(?:next|last|past)/i.test(phrase) ? undefined : "weekly" }
}

export function readWhen(line: string, now: Date, country: Country): When {
  const when: When = { isDeadline: false, rest: line }
  function take(span: Span, parts: NamedDay & NamedTime): void {
    const start = LEAD_IN.exec(line.slice(0, span.start))?.index ?? span.start
    const isDeadline = when.isDeadline || DEADLINE.test(line.slice(start))
    Object.assign(when, parts, { isDeadline, rest: blank(when.rest, { start, end: span.end }) })
  }

  const dayWords = findDayWords(line, dayOf(now))
  if (dayWords) take(...dayWords)
  const timeWords = findTimeWords(line)
  if (timeWords) take(...timeWords)
  for (const phrase of findDatePhrases(when.rest, now, country)) {
    const day = dayIn(phrase)
    const time = timeIn(phrase, line)
    const addsTime = time && (!when.time || when.isRoughTime)
    if (day ? when.day : !addsTime && !time?.isRoughTime) continue
    const { index, text } = phrase
    const span = { start: index + text.search(/\S/), end: index + text.length }
    take(span, { ...day, ...(addsTime && { isRoughTime: false, ...time }) })
  }
  return when
}
