import { UserFacingError } from "@/lib/errors"

import { MAX_AMOUNT_MINOR, MAX_DECIMALS, moneyOf, toMoney, type StoredAmount } from "./amount"
import { countryOf, type Country } from "./country"
import { matchCurrency } from "./currencies"
import { formatMoney } from "./format"
import { readNumeral, toAsciiDigits, type Numeral } from "./numerals"

// What means money in any country. The cent's sign is left out, since "50¢" isn't 50.
const MONEY_SIGN =
  /^(?:(?:[acs]|au|ca|mx|nt|nz|sg|us)?\$|[£¤¥֏৳฿៛\u20a0-\u20c1]|(?:rs|re|bs|s?fr|kr|tl|zl|lei|руб|р|грн|[\u0621-\u064a]\.[\u0621-\u064a])\.?|元|원|บาท)$/i
// A sign, a label, the number and another label.
const LABELLED = /^([+-]?)(.*?)([+-]?[.,]?\d(?:.*\d)?[.,]?)(.*)$/
// The dash of "500/-", "12,-" or "12:-" closes a whole amount, and is no minus.
const CLOSING_DASH = /(\d)(?: ?[/:]|([.,]))[-=]{1,2}(?=\D*$)/
// The point of "Rs.500" ends the abbreviation and is no decimal mark.
const ABBREVIATED = /^([+-]?)(\p{L}[\p{L}\p{M}]*\/?\.)(\d.*)$/u

function isCurrency(label: string, country: Country): boolean {
  const plain = label.trim().normalize("NFKC")
  return plain === "" || MONEY_SIGN.test(plain) || matchCurrency(plain, country) === "own"
}

function labelled(text: string, country: Country): string[] {
  const [, sign, label, rest] = ABBREVIATED.exec(text) ?? []
  if (!label) return LABELLED.exec(text) ?? []
  // "KD.500" may be half a dinar as well as five hundred.
  const mayBeFraction = /^\d+$/.test(rest) && rest.length <= country.decimals
  const takesPoint = /^(?:rs|kr)\.$/i.test(label) || label === country.symbol
  return (mayBeFraction && !takesPoint ? null : LABELLED.exec(`${sign}${label} ${rest}`)) ?? []
}

/** The number in an amount as people write it: "₹ 1,200", "-$5", "12,- €", "Rs. 500/-". */
export function withoutCurrency(text: string, country: Country): string {
  const tidy = toAsciiDigits(text).trim().replace(CLOSING_DASH, "$1$2")
  const [, sign, before, number, after] = labelled(tidy, country)
  // "5K" means thousands, even where "K5" is five of the currency.
  if (!number || (!country.symbolAfter && /^\s*[km]$/i.test(after))) return text
  return isCurrency(before, country) && isCurrency(after, country) ? sign + number : text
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
