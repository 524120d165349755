import { casual, GB, type ParsedResult } from "chrono-node/en"

// Where 3/4 is in March. Intl can't tell: English falls back to this order for most countries.
const MONTH_FIRST = new Set(
  "US AS GU MP PR UM VI FM MH PW PH CA PA CN JP KR KP TW MN HU LT".split(" ")
)

const NUMERIC_DATE = /\d[-/]\d/
const LEAP_DAY = /\b29(?:th)? (?:of )?feb|\bfeb\w* 29/i
const IN_A_LEAP_YEAR = new Date(2028, 1, 1)

/** Every date and time that chrono sees, with numeric dates in the country's order. */
export function parseDates(text: string, now: Date, countryCode: string): ParsedResult[] {
  // The British parser takes "Jan 12" for a year, so it reads numeric dates only.
  const parser = NUMERIC_DATE.test(text) && !MONTH_FIRST.has(countryCode) ? GB : casual
  return parser.parse(text, LEAP_DAY.test(text) ? IN_A_LEAP_YEAR : now)
}
