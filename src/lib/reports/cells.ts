import { DAY_MS } from "@/lib/dates/days"
import type { CellObject } from "xlsx"

import type { Money } from "@/lib/money/amount"
import { toDecimalString } from "@/lib/money/format"
import { startOf } from "@/lib/text"

const SERIAL_OF_1970 = 25_569
// The built-in short date, which a spreadsheet shows in its own regional order.
const SHORT_DATE = "m/d/yy"
// Spreadsheets disagree about the serials of earlier days.
const FIRST_SAFE_DAY = "1900-03-01"
// Spreadsheets keep this many digits of a number, and round off the rest.
const EXACT_DIGITS = 15
const LONGEST_TEXT = 32_767
// Half an emoji or a non-character would make the whole file unreadable.
const NOT_XML = /[\ud800-\udfff\ufffe\uffff]/gu
const FORMAT_BY_DECIMALS: Record<number, string> = { 0: "#,##0", 2: "#,##0.00", 3: "#,##0.000" }

export const CELL_FORMATS = [SHORT_DATE, ...Object.values(FORMAT_BY_DECIMALS)]

export function textCell(text: string): CellObject | null {
  if (text === "") return null
  // In a workbook "_x0041_" means "A", unless its underscore is written that way too.
  const escaped = text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_")
  return { t: "s", v: startOf(escaped.replace(NOT_XML, "\ufffd"), LONGEST_TEXT) }
}

/** A whole-number serial, since `Date` cells drift with the time zone. */
export function dateCell(day: string): CellObject {
  if (day < FIRST_SAFE_DAY) return { t: "s", v: day }
  return { t: "n", v: Date.parse(day) / DAY_MS + SERIAL_OF_1970, z: SHORT_DATE }
}

/** A number, or text for a sum too long for a spreadsheet to hold exactly. */
export function moneyCell(value: Money, decimals: number): CellObject {
  const text = toDecimalString(value, decimals)
  const [whole, fraction = ""] = text.replace("-", "").split(".")
  if ((whole + fraction.replace(/0+$/, "")).length > EXACT_DIGITS) return { t: "s", v: text }
  return { t: "n", v: Number(text), z: FORMAT_BY_DECIMALS[fraction.length] }
}
