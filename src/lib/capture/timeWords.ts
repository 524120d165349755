import { spanOf, type Span } from "./spans"
import type { NamedTime } from "./types"
import { APPOINTMENT, UNIT, WEEKDAY } from "./words"

const EARLY = /\b(?:morning|wake|alarm|breakfast|jog|sunrise)\b/i
const LATE = /\b(?:afternoon|evening|(?:to)?night|dinner|party|drinks|pub|movie|bed|sleep)\b/i

function clock(hour: number, minute: number): string {
  return [hour, minute].map(part => String(part).padStart(2, "0")).join(":")
}

/** An hour without am or pm, read by what the line is about. */
export function likelyTime(hour: number, minute: number, line: string): NamedTime {
  const time = clock(hour, minute)
  if (hour > 11 || EARLY.test(line)) return { time }
  const laterTime = clock(hour + 12, minute)
  if (hour <= 6 || LATE.test(line)) return { time: laterTime }
  return APPOINTMENT.test(line) ? { time } : { time, laterTime }
}

const HOUR = "(1[0-2]|[1-9])"
const FULL_HOUR = "(2[0-3]|[01]?\\d)"
const MINUTE = "([0-5]\\d)"
const TOMORROW = "(?:tomm?o\\w*|tmrw?)"
// Elsewhere, "10a" is a seat and "18h" a length of time.
const AFTER_DAY = `(?<=(?:\\b(?:at|um|today|heute|morgen|${TOMORROW}|${WEEKDAY})|\\0) )`
const AFTER_PART_OF_DAY = `(?<=(?:\\b${TOMORROW}|\\0|\\0 ${WEEKDAY}) (?:morning|afternoon|evening|night) )`

const phrase = (source: string): RegExp =>
  new RegExp(`(?<![^\\s\\0@])${source}(?![\\w:]|[.,]\\d| ${UNIT}\\b)`, "i")

type Reader = (match: RegExpExecArray, line: string) => NamedTime

const asWritten: Reader = ([, hour, minute = 0]) => ({ time: clock(+hour, +minute) })
const withLetter: Reader = ([, hour, minute, letter]) => ({
  time: clock((+hour % 12) + (/p/i.test(letter) ? 12 : 0), +minute),
})

const afterNoon: Reader = ([, hour, minute = 0]) => ({ time: clock((+hour % 12) + 12, +minute) })

const RULES: [RegExp, Reader][] = [
  [phrase(`(?:abend|nachmittag)s? (?:um )?${FULL_HOUR}(?:[.:]${MINUTE})? ?uhr`), afterNoon],
  [phrase(`${FULL_HOUR}(?:[.:]${MINUTE})? ?uhr`), asWritten],
  [phrase(`${AFTER_DAY}(?![1-6]h)${FULL_HOUR}h${MINUTE}?`), asWritten],
  [phrase(`${HOUR}:${MINUTE}([ap])(?!\\.m)`), withLetter],
  [phrase(`${AFTER_DAY}${HOUR}()([ap])(?!\\.m)`), withLetter],
  [
    phrase(`(?:half past|${AFTER_DAY}half) ${HOUR}`),
    ([, hour], line) => likelyTime(+hour, 30, line),
  ],
  [phrase(`quarter past ${HOUR}`), ([, hour], line) => likelyTime(+hour, 15, line)],
  [phrase(`quarter to ${HOUR}`), ([, hour], line) => likelyTime(+hour - 1, 45, line)],
  [phrase(`${AFTER_PART_OF_DAY}${HOUR}$`), ([, hour], line) => likelyTime(+hour, 0, line)],
  [
    phrase("(?<=(?:heute|morgen|tag|mittwoch) )abend(?!.*\\d)"),
    () => ({ time: "18:00", isRoughTime: true }),
  ],
]

/** A time in words that chrono doesn't read. */
export function findTimeWords(line: string): [Span, NamedTime] | undefined {
  for (const [pattern, read] of RULES) {
    const match = pattern.exec(line)
    if (match) return [spanOf(match), read(match, line)]
  }
  return undefined
}
