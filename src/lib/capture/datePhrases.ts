import type { ParsedResult } from "chrono-node/en"

import type { Country } from "@/lib/money/country"

import { parseDates } from "./calendar"
import { findFigures } from "./figures"
import { anyOf, blank, blankMatches, GAP } from "./spans"
import { APPOINTMENT, ERRAND, MONTH, UNIT, WEEKDAY } from "./words"

const LOOKALIKES = new RegExp(
  [
    // Time zones that are also words.
    `\\b${anyOf("amt art bot cast cat cot east eat get hat hay lint mart nut pet pt vet west wet wit")}\\b`,
    // Lengths of time, fractions, measures and signed amounts.
    `\\bfor (?:\\d+|an?|one|two|three|half an) ?(?:${UNIT}|[hdsw])\\b`,
    `\\b\\d/\\d+ ?(?:${UNIT}|of)\\b|\\b24/7\\b(?!/)`,
    "\\b\\d+(?= ?(?:kms?|kgs?|miles?|steps|people)\\b)",
    "(?<!\\S)[+-]\\d[\\d.,]*",
    "\\b(?:(?<!from )now|last[ -]minute|(?:black|good) friday|cyber monday)\\b",
    "\\b[a-z]+['’]s\\b",
  ].join("|"),
  "gi"
)
const DAY = "(?:[012]?\\d|3[01])(?:st|nd|rd|th)?"
const NUMBER = "\\d+(?:[.,]\\d+)*(?![\\d:.,]| ?[ap]\\.?m\\b)"
const BEFORE_DATE = new RegExp(`\\b${NUMBER}(?= ${MONTH} ${DAY}\\b(?![:.,]\\d| ?[ap]m))`, "gi")
const AFTER_DATE = new RegExp(
  `\\b((?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}),? )(${NUMBER})`,
  "gi"
)
const LONE_NUMBER = new RegExp(
  `(?<![^\\s\\0])(?=\\d)(?<!(?:\\b(?:at|by|around|before|until|till|${MONTH})|${MONTH} ${DAY},?) )${NUMBER}` +
    `(?![\\w/-]| (?:(?:of )?${MONTH}\\b|o.?clock|in the|(?:to|-) \\d|(?:min|minute|h|hr|hour|day|week|month|year)s?\\b))`,
  "gi"
)
const DOTTED_TIME = /^\d\d?\.[0-5][05]$/
const ARRANGES = new RegExp(`\\0|^(?!pay|buy|send)${ERRAND} `, "i")
// Left joined, as in "quiz night friday", chrono would take the night to be tonight.
const BETWEEN_PART_AND_DAY = new RegExp(
  `(?<=\\b(?:morning|afternoon|evening|night),?) (?=(?:on |next |this )?` +
    `(?:tomorrow|tmrw?|yesterday|${WEEKDAY}|(?:${DAY} )?${MONTH}|\\d+/\\d+)\\b)`,
  "gi"
)
const DOTTED_DATE = /\b(?:\d\d?\.\d\d?\.(?:\d\d){1,2}\b|\d\d?\.\d\d?\.(?= |$))/g

/** In "5 jan 40", chrono would take the amount for a year, and in "yesterday 15" for an hour. */
function withoutAmountsAtDates(text: string, now: Date, expectsTime: boolean): string {
  const isYear = (number: string): boolean => Math.abs(Number(number) - now.getFullYear()) <= 15
  const dayFirst = new RegExp(`\\bon ${DAY} ${MONTH}`, "i").test(text)
  const rest = text.replace(LONE_NUMBER, number =>
    expectsTime && DOTTED_TIME.test(number) ? number : GAP.repeat(number.length)
  )
  return (dayFirst ? rest : blankMatches(rest, BEFORE_DATE)).replace(
    AFTER_DATE,
    (whole, date: string, number: string) =>
      isYear(number) ? whole : date + GAP.repeat(number.length)
  )
}

const INTRODUCED = /\b(?:on|by|due|until|till|before|at|in the|this|next|last) $/i
const DOUBTFUL_DAY = /^\W*(?:sun|sat|wed|mon|weekend|weekday)\W*$/i
const PART_OF_DAY = /^\s*(?:morning|afternoon|evening|night|noon|midday|midnight)$/i

function isMeant({ index, text: phrase, start }: ParsedResult, text: string): boolean {
  if (!/^(?:19|2\d)\d\d$/.test(String(start.get("year")))) return false
  const before = text.slice(0, index + phrase.search(/\S/))
  const after = text.slice(index + phrase.length)
  const isIntroduced = INTRODUCED.test(before) || /\0\s*$/.test(before)
  if (PART_OF_DAY.test(phrase)) return isIntroduced
  if (DOUBTFUL_DAY.test(phrase)) {
    const isAcronym = phrase === phrase.toUpperCase() && text !== text.toUpperCase()
    const closesLine = /^[\s\d.,]*$/.test(after) && !/(?:^|\b(?:the|some|a|of|my) )$/i.test(before)
    return isIntroduced || (closesLine && !isAcronym)
  }
  if (/^(?:at )?\d+[.-]\d+$|^at \d+$/i.test(phrase)) {
    return /^at/i.test(phrase) && !new RegExp(`^ ?(?:%|${UNIT}\\b|each\\b|per\\b)`, "i").test(after)
  }
  const namesMonthOnly = start.isCertain("month") && !start.isCertain("day")
  return (
    !namesMonthOnly || /^(?:next|last) month/i.test(phrase) || /^in|ago|later|from/i.test(phrase)
  )
}

/** The dates and times in a typed line, without the words and numbers that only look like one. */
export function findDatePhrases(text: string, now: Date, country: Country): ParsedResult[] {
  const prices = findFigures(text, country).filter(({ currency, scale }) => currency ?? scale)
  const plain = [LOOKALIKES, BETWEEN_PART_AND_DAY]
    .reduce(blankMatches, prices.reduce(blank, text))
    .replace(DOTTED_DATE, date => date.replace(/\.$/, " ").replaceAll(".", "/"))
  const expectsTime = ARRANGES.test(text) || APPOINTMENT.test(text)
  return parseDates(withoutAmountsAtDates(plain, now, expectsTime), now, country.code).filter(
    result => isMeant(result, text)
  )
}
