import type { Decimal } from "decimal.js"
import type { z } from "zod"

import { UserFacingError } from "@/lib/errors"
import { parsedText } from "@/lib/forms"
import type { Country } from "@/lib/money/country"
import { formatNumber } from "@/lib/money/format"
import { readNumeral } from "@/lib/money/numerals"
import { parseStoredAmount, withoutCurrency } from "@/lib/money/parse"

import { Exact } from "./numbers"

const MAX_FRACTION_DIGITS = 15
const MAX_TEXT_LENGTH = 100
// Turkish puts it before the number.
const PERCENT_SIGN = /^[%٪％]|[%٪％]$/

/** Turns a field's text into a number, or throws the reason. */
type Reader = (text: string) => Decimal

export function amountIn(country: Country, { orZero = false }: { orZero?: boolean } = {}): Reader {
  return text => {
    const { amountMinor, decimals } = parseStoredAmount(text, country, { signed: orZero })
    if (amountMinor < 0) throw new UserFacingError("The amount can’t be less than zero.")
    return new Exact(amountMinor).div(10 ** decimals)
  }
}

export function numberIn(country: Country, least: number, most: number): Reader {
  return text => {
    if (text.trim() === "") throw new UserFacingError("Enter a number.")
    if (text.length > MAX_TEXT_LENGTH) throw new UserFacingError("That number is too long.")
    const digits = withoutCurrency(text.trim().replace(PERCENT_SIGN, ""), country)
    const { negative, whole, fraction, ambiguous } = readNumeral(digits, country.decimalMark)
    const written = new Exact(`${negative ? "-" : ""}${whole}.${fraction}0`)
    // The phone's number pad may have only the other mark, and a rate of "8,125" can't mean thousands.
    const value = ambiguous && written.gt(most) && !fraction ? written.div(1000) : written
    if (value.decimalPlaces() > MAX_FRACTION_DIGITS)
      throw new UserFacingError(`Use at most ${MAX_FRACTION_DIGITS} decimals.`)
    if (value.gte(least) && value.lte(most)) return value
    const [from, to] = [least, most].map(limit => formatNumber(String(limit), country))
    throw new UserFacingError(`Enter a number from ${from} to ${to}.`)
  }
}

/** A field that may be left empty. */
export function optional(read: Reader): z.ZodType<Decimal | null, string> {
  return parsedText(text => (text.trim() === "" ? null : read(text)))
}

export function withOtherSign(text: string): string {
  const unsigned = text.replace(/^\s*[+\-−]?/, "")
  return /^\s*[-−]/.test(text) ? unsigned : `-${unsigned}`
}
