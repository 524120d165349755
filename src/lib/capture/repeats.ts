import { anyOf, blank, spanOf } from "./spans"
import type { CaptureRepeat } from "./types"
import { GERMAN_WEEKDAYS, MONTH, WEEKDAY } from "./words"

export interface RepeatPhrase {
  repeat?: CaptureRepeat
  /** The line asks for a rhythm that a reminder can't keep. */
  isUnsupported?: boolean
  rest: string
}

const EVERY = "\\b(?:of )?(?:every|each)"
const PER = "(?<=\\d[^\\s\\w]?)(?: ?/ ?| per | a )"
const UNSUPPORTED = new RegExp(
  `${EVERY} (?:(?:other|alternate|second|third|first|last|few|two|three|four|six|\\d+(?:st|nd|rd|th)?) ` +
    `(?:(?:min|minute|hour|hr|day|week|month|year)s?|${WEEKDAY})|hour|weekday|fortnight|quarter|` +
    `${WEEKDAY}(?:,| and| &| to|/|-)? ?${WEEKDAY})\\b|\\bon weekdays\\b|\\btwice (?:a \\w+|daily)`,
  "i"
)

// A weekday or date stays in the line, to be read as the first day.
const PHRASES = Object.entries({
  daily: `${EVERY} day\\b|\\b(?:once a day|jeden tag)\\b|${EVERY}(?= (?:morning|afternoon|evening|night)\\b)`,
  weekly: `(?:${EVERY}|\\bonce a) week\\b|${EVERY}(?= (?:${WEEKDAY}|weekend)s?\\b)|(?<=\\bon [a-z]{3,6}day)s\\b|\\bjeden(?= ${anyOf(GERMAN_WEEKDAYS)})`,
  yearly: `(?:${EVERY}|\\bonce a) year\\b|${PER}(?:year|yr)\\b(?! ago)|${EVERY}(?= (?:\\d+\\w* (?:of )?${MONTH}\\b|${MONTH} \\d))`,
  monthly: `(?:${EVERY}|\\bonce a) month\\b|${PER}mo(?:nth)?\\b(?! ago)|${EVERY}(?= \\d\\d?(?:st|nd|rd|th)\\b)`,
}).map(([repeat, source]) => ({
  repeat: repeat as CaptureRepeat,
  pattern: new RegExp(source, "i"),
}))

const ADVERB = /\b(?:daily|everyday|weekly|monthly|yearly|annually)\b/i
const ENDS_CLAUSE = /^\s*(?:$|[\d,.]|(?:on|at|to|from|starting|by|in|before|after)\b)/i
const CLOCK_TIME = /\d ?[ap]m\b|\d:\d\d|\bat \d/i

export function readRepeat(line: string): RepeatPhrase {
  if (UNSUPPORTED.test(line)) return { isUnsupported: true, rest: line }
  for (const { repeat, pattern } of PHRASES) {
    const match = pattern.exec(line)
    if (match) return { repeat, rest: blank(line, spanOf(match)) }
  }

  const adverb = ADVERB.exec(line)
  if (!adverb) return { rest: line }
  const span = spanOf(adverb)
  const repeat = adverb[0]
    .toLowerCase()
    .replace("annually", "yearly")
    .replace("everyday", "daily") as CaptureRepeat
  if (ENDS_CLAUSE.test(line.slice(span.end))) return { repeat, rest: blank(line, span) }
  // "Daily standup at 9" repeats, where "send the weekly report" only describes.
  return { repeat: span.start === 0 && CLOCK_TIME.test(line) ? repeat : undefined, rest: line }
}
