import { UserFacingError } from "@/lib/errors"

import { MAX_AMOUNT_MINOR, MAX_DECIMALS, moneyOf, toMoney, type StoredAmount } from "./amount"
import { countryOf, type Country } from "./country"
import { formatMoney } from "./format"
import { readNumeral, type Numeral } from "./numerals"

const CURRENCY_SIGN = /^(?:[$¢£¤¥֏৳฿៛\u20a0-\u20c1￥＄]|rs\.?)$/i
// A sign, a label, the number and another label; "/-" closes an amount in South Asia.
const LABELLED = /^([+\-−]?)(.*?)([+\-−]?[.,]?\p{Nd}(?:.*\p{Nd})?[.,]?)(.*?)(?:\/-)?$/u

/** The number in an amount as people write it: "₹ 1,200", "-$5", "12,50 €", "Rs. 500/-". */
export function withoutCurrency(text: string, country: Country): string {
  // The point of "Rs.500" ends the abbreviation and is no decimal mark.
  const spaced = text.trim().replace(/^([+\-−]?\p{L}+\/?\.)(?=\p{Nd})/u, "$1 ")
  const [, sign, before, number, after] = LABELLED.exec(spaced) ?? []
  const ownLabels = ["", country.currency, country.symbol, country.symbol.replace(/\.$/, "")]
  const isCurrency = (label: string): boolean =>
    CURRENCY_SIGN.test(label) || ownLabels.some(own => own.toLowerCase() === label.toLowerCase())
  return number && isCurrency(before.trim()) && isCurrency(after.trim()) ? sign + number : text
}

export interface AmountRules {
  /** The amount being edited. It may have more decimals than the country's currency. */
  existing?: StoredAmount
  /** Accepts zero and less, as for an opening balance. */
  signed?: boolean
}

const MAX_TEXT_LENGTH = 100

/** Reads typed text as an amount to store, or throws the reason it can't be one. */
export function parseStoredAmount(
  text: string,
  country: Country,
  { existing, signed }: AmountRules = {}
): StoredAmount {
  if (text.trim() === "") throw new UserFacingError("Enter an amount.")
  if (text.length > MAX_TEXT_LENGTH) throw new UserFacingError("That is too long to be an amount.")
  const numeral = readNumeral(withoutCurrency(text, country), country.decimalMark)
  const fraction = significantFraction(
    numeral,
    country,
    Math.max(country.decimals, existing?.decimals ?? 0)
  )
  const scaledTo = (decimals: number): bigint =>
    BigInt(numeral.whole + fraction.padEnd(decimals, "0")) * (numeral.negative ? -1n : 1n)
  if (existing && scaledTo(MAX_DECIMALS) === moneyOf(existing)) {
    return { amountMinor: existing.amountMinor, decimals: existing.decimals }
  }

  const decimals =
    existing && fraction.length > country.decimals ? existing.decimals : country.decimals
  const amountMinor = Number(scaledTo(decimals))
  if (amountMinor <= 0 && !signed) throw new UserFacingError("The amount must be more than zero.")
  if (Math.abs(amountMinor) > MAX_AMOUNT_MINOR) {
    throw new UserFacingError(
      `The amount can be at most ${formatMoney(toMoney(MAX_AMOUNT_MINOR, decimals), country)}.`
    )
  }
  return { amountMinor, decimals }
}

/** Typed text in minor units of the country's currency. Throws the reason if it is no amount. */
export function parseAmount(text: string, countryCode: string): number {
  return parseStoredAmount(text, countryOf(countryCode)).amountMinor
}

function significantFraction(
  { whole, fraction, ambiguous }: Numeral,
  country: Country,
  allowed: number
): string {
  // The zeros of "1.200" can't be dropped: it may well mean twelve hundred.
  const significant = ambiguous ? fraction : fraction.replace(/0+$/, "")
  if (significant.length <= allowed) return significant
  const rule = `${country.currency} amounts have ${allowed === 0 ? "no" : `at most ${allowed}`} decimals.`
  throw new UserFacingError(
    ambiguous ? `${rule} For ${whole}${fraction}, leave out the separator.` : rule
  )
}
