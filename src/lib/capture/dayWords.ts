import { dateInMonth, weekdayOf } from "@/lib/dates/calendar"
import { addDays, nextWeek } from "@/lib/dates/days"

import { anyOf, spanOf, type Span } from "./spans"
import type { NamedDay } from "./types"
import { GERMAN_MONTHS, GERMAN_WEEKDAYS, WEEKDAY } from "./words"

type Rule = [pattern: RegExp, read: (today: string, match: RegExpExecArray) => NamedDay]

const word = (source: string): RegExp =>
  new RegExp(`(?<![^\\s\\0,(])(?:${source})(?![^\\s\\0,.!)])`, "i")

const daysOn =
  (count: number) =>
  (today: string): NamedDay => ({ day: addDays(today, count) })

function weekday(today: string, number: number): NamedDay {
  return { day: addDays(today, number - weekdayOf(today)), cycle: "weekly" }
}

const FRIDAY = 5
// "The 3rd floor" and "month end report" name no day.
const ENDS_PHRASE = "(?= *(?:$|[^a-z ]|(?:at|to|for|about|in|rs)\\b))"
const DAY_OF_MONTH = new RegExp(
  "\\b(?:(?:due )?(?:on|by|before|due) (?:the )?|(?:(?:on )?[a-z]{3,6}day )?the |(?<=\\0 ?)|(?=\\w+ \\0))" +
    "(?:([1-9]|[12]\\d|3[01])(?:st|nd|rd|th)|(?:last day|end)(?= \\0)|(?<=\\0 (?:on )?(?:the )?)last day)(?: of (?:the|this) month|(?: of)? (next month))?" +
    ENDS_PHRASE,
  "i"
)

function dayOfMonth(today: string, [, date = "31", nextMonth]: RegExpExecArray): NamedDay {
  if (nextMonth) return { day: dateInMonth(today, 1, Number(date)) }
  // January has every day that a month can have.
  return { day: `${today.slice(0, 4)}-01-${date.padStart(2, "0")}`, cycle: "monthly" }
}

/** Where a name stands in a list of names that are told apart by their first letters. */
function placeIn(starts: string, name: string): number {
  return starts.split(" ").findIndex(start => name.toLowerCase().startsWith(start))
}

function dayNextWeek(today: string, [, before, after]: RegExpExecArray): NamedDay {
  return { day: addDays(nextWeek(today), placeIn("mo tu we th fr sa su", before ?? after)) }
}

function germanDate(today: string, [, date, month, year]: RegExpExecArray): NamedDay {
  const january = `${year ?? today.slice(0, 4)}-01-01`
  const day = dateInMonth(january, placeIn(GERMAN_MONTHS, month), Number(date))
  return { day, cycle: year ? undefined : "yearly" }
}

const EXACT: Rule[] = [
  [DAY_OF_MONTH, dayOfMonth],
  [word(`(${WEEKDAY}) (?:of )?next week|next week,? (?:on )?(${WEEKDAY})`), dayNextWeek],
  [word(`(0?[1-9]|[12]\\d|3[01])\\. ?(${anyOf(GERMAN_MONTHS)})(?: (20\\d\\d))?`), germanDate],
  [word("übermorgen|day after (?:tomo|tmrw?)"), daysOn(2)],
  // With a capital, it is a name.
  [new RegExp(word("tomo").source), daysOn(1)],
  [word("tomoz|tmw|2moro|tomorow|tommorr?ow|(?<!guten |heute |am )morgen"), daysOn(1)],
  [word("heute"), daysOn(0)],
  [word("y['’]?day|gestern"), daysOn(-1)],
  [word("vorgestern"), daysOn(-2)],
  [word("next week"), today => ({ day: nextWeek(today) })],
  [word("in a fortnight"), daysOn(14)],
  [word("(\\d\\d?) days? back"), (today, [, count]) => daysOn(-count)(today)],
  [
    word(anyOf(GERMAN_WEEKDAYS) + "(?!,? \\d\\d?\\.\\d\\d?\\.)"),
    (today, [name]) => weekday(today, placeIn(GERMAN_WEEKDAYS, name)),
  ],
]

/** These give way to a day named beside them, as in "EOD tomorrow". */
const ROUGH: Rule[] = [
  [word(`(?:eod|end of (?:the )?day)${ENDS_PHRASE}`), daysOn(0)],
  [word(`(?:eow|end of (?:the |this )?week)${ENDS_PHRASE}`), today => weekday(today, FRIDAY)],
  [
    word(`(?:eom|month[ -]end|end of (?:the |this )?month)${ENDS_PHRASE}`),
    today => ({ day: dateInMonth(today, 0, 31) }),
  ],
]
const NAMES_DAY = word(`${WEEKDAY}|tomorrow|tmrw?`)

/** A day in words that chrono doesn't read, or reads otherwise than the app's own chips. */
export function findDayWords(line: string, today: string): [Span, NamedDay] | undefined {
  for (const [pattern, read] of NAMES_DAY.test(line) ? EXACT : [...EXACT, ...ROUGH]) {
    const match = pattern.exec(line)
    if (match) return [spanOf(match), read(today, match)]
  }
  return undefined
}
