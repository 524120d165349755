import { parseDates } from "../calendar"
import type { NamedDay } from "../types"
import { dayIn } from "../when"
import { MONTH } from "../words"

const YEAR = "(?:20\\d\\d|\\d\\d)(?![\\d:]|[.,]\\d)"
// Chrono sees only these, since reference numbers and run-on times mislead it.
const DATE = new RegExp(
  [
    "\\b20\\d\\d[-/.:]\\d\\d?[-/.:]\\d\\d?",
    "\\b\\d\\d?([-/.])\\d\\d?\\1(?:20)?\\d\\d(?!\\d)",
    `\\b\\d\\d?(?:st|nd|rd|th)?[-/ ]?${MONTH}(?![a-z])(?:[-/](?:20)?\\d\\d|,? ?${YEAR})?`,
    `\\b${MONTH} \\d\\d?(?:st|nd|rd|th)?\\b(?:,? 20\\d\\d)?`,
    "(?<=\\b(?:on|by) )\\d\\d?[-/]\\d\\d?(?![\\d/-])",
    "(?<=\\bon )\\d\\d?\\.\\d\\d?(?=\\.)",
    "\\b(?:yesterday|tomorrow)\\b",
  ].join("|"),
  "gi"
)
const MAX_DATES = 3

/** The days that a message names, in its own order. */
export function daysIn(text: string, now: Date, countryCode: string): NamedDay[] {
  return (text.match(DATE) ?? []).slice(0, MAX_DATES).flatMap(written => {
    const [result] = parseDates(written.replace(/[-.:]/g, "/"), now, countryCode)
    return (result && dayIn(result)) ?? []
  })
}
