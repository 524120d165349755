import { messageFor } from "@/lib/errors"
import type { Country } from "@/lib/money/country"
import { readNumeral } from "@/lib/money/numerals"
import { parseAmount } from "@/lib/money/parse"

import { matchCurrency, type CurrencyMatch } from "@/lib/money/currencies"
import type { Span } from "./spans"
import type { Capture } from "./types"

/** A number that stands by itself, with the sign, currency and multiplier written beside it. */
export interface Figure extends Span {
  numeral: string
  sign?: string
  currency?: CurrencyMatch
  /** The power of ten that "k" or "lakh" adds. */
  scale: number
  written: string
  before: string
  after: string
}

// A date may follow an amount with only a comma between them.
const NUMERAL = /\p{Nd}+(?:[.,'’٫٬\u00a0\u202f](?!\d+[-/]\w+[-/]\d)\p{Nd}+)*/gu
const SPACED_NUMERAL = new RegExp(
  `\\d{1,3}(?: \\d{3})+(?:[.,]\\d+)?(?!\\d)|${NUMERAL.source}`,
  "gu"
)
const LABEL_BEFORE = /([a-z]{0,3}\p{Sc}|[\p{L}\p{M}]+\/?)(?:\s?[.:]{1,2})?\s*$/iu
const LABEL_AFTER = /^\s?(?:([A-Z]{0,3}\p{Sc}|F\sCFA|[\p{L}\p{M}]+)(?!\.?\d)|\/[-=])/u
const MULTIPLIER = /^(?:k|\s?(?:thousand|lakhs?|lacs?|million|crores?)|cr)\b/i
const SCALES: Record<string, number> = { k: 3, t: 3, l: 5, m: 6, c: 7 }
const CONTEXT_LENGTH = 80

function labelBefore(text: string, country: Country): [CurrencyMatch | undefined, number] {
  // A symbol such as "Bs.S" is more than one word.
  if (/[ .]./.test(country.symbol) && text.trimEnd().endsWith(country.symbol)) {
    return ["own", text.length - text.lastIndexOf(country.symbol)]
  }
  const [written = "", label = ""] = LABEL_BEFORE.exec(text.slice(-12)) ?? []
  const whole = matchCurrency(label, country)
  if (whole) return [whole, written.length]
  // A sign may be typed hard against the word before it.
  const sign = /\p{Sc}$/u.test(label) ? matchCurrency(label.slice(-1), country) : undefined
  return [sign, sign ? written.length - label.length + 1 : 0]
}

/** "95p" and "3€50", with the length of what follows the first digits. */
function smallChange(
  digits: string,
  after: string,
  country: Country
): { amount: Pick<Figure, "numeral" | "currency">; length: number } | undefined {
  if (country.currency === "GBP" && /^\d\d?$/.test(digits) && /^p\b(?!\.m)/.test(after))
    return { amount: { numeral: `0.${digits.padStart(2, "0")}`, currency: "own" }, length: 1 }
  if (!/^€\d\d\b(?![.,]\d)/.test(after)) return undefined
  const numeral = digits + country.decimalMark + after.slice(1, 3)
  return { amount: { numeral, currency: matchCurrency("€", country) }, length: 3 }
}

function figureAt(text: string, match: RegExpExecArray, country: Country): Figure | undefined {
  let numeral = match[0]
  let start = match.index
  let end = start + numeral.length
  const before = (): string => text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
  const after = (): string => text.slice(end, end + CONTEXT_LENGTH)

  if (/(?:^|[\s$€£]|[a-z]\.)\.$/.test(before()) && /^\d\d?$/.test(numeral)) {
    numeral = text.slice(--start, end)
  }
  const coins = smallChange(numeral, after(), country)
  if (coins && /(?:^|[\s\0])$/.test(before())) {
    end += coins.length
    const written = text.slice(start, end)
    return { start, end, ...coins.amount, scale: 0, written, before: before(), after: after() }
  }
  const innerSign = /[+−-]$/.exec(before())?.[0] ?? ""
  const [leading, length] = labelBefore(text.slice(0, start - innerSign.length), country)
  if (leading) start -= length + innerSign.length
  const outerSign = /(?:^|[\s\0:])(\+ ?|[−-])$/.exec(before())?.[1] ?? ""
  start -= outerSign.length

  // After two decimals, "CR" is a bank's mark for credit.
  const multiplier = /\.\d\dcr/i.test(numeral + after())
    ? ""
    : (MULTIPLIER.exec(after())?.[0] ?? "")
  end += multiplier.length
  const [suffix, label] = LABEL_AFTER.exec(after()) ?? []
  const trailing = label ? matchCurrency(label, country) : suffix ? "own" : undefined
  // In "card 1234 INR 500" the currency belongs to the second number.
  const labelsNext =
    label && /^\s\S+ ?\d[\d,.]*(?![\d/:a-z-])/i.test(after()) && /\d{4}$/.test(numeral)
  const closing = labelsNext ? undefined : trailing
  if (suffix && closing) end += suffix.length

  const isJoined =
    (!leading && /(?:[a-z#*_•]|[\w*][/-]|\d:|\.\.)$/i.test(before())) ||
    (!leading && !closing && /^(?:[a-z%°*]|[/:-]\w)/i.test(after()))
  if (isJoined) return undefined
  return {
    start,
    end,
    numeral,
    sign: outerSign.trim() || (leading && innerSign) || undefined,
    currency: closing === "foreign" ? closing : (leading ?? closing),
    scale: SCALES[multiplier.trim().charAt(0).toLowerCase()] ?? 0,
    written: text.slice(start, end),
    before: before(),
    after: after(),
  }
}

export function findFigures(text: string, country: Country): Figure[] {
  const pattern = /\s/.test(country.groupMark) ? SPACED_NUMERAL : NUMERAL
  return [...text.matchAll(pattern)].flatMap(match => figureAt(text, match, country) ?? [])
}

function multiplied({ numeral, scale }: Figure, { decimalMark }: Country): string {
  if (scale === 0) return numeral
  const { whole, fraction } = readNumeral(numeral, decimalMark)
  const digits = fraction.padEnd(scale + 1, "0")
  return whole + digits.slice(0, scale) + decimalMark + digits.slice(scale)
}

export function amountOf(
  figure: Figure,
  country: Country
): Pick<Capture, "amountMinor" | "amountProblem"> {
  if (figure.currency === "foreign") {
    return {
      amountProblem: `${figure.written} is in another currency. Enter the amount in ${country.currency}.`,
    }
  }
  try {
    return { amountMinor: parseAmount(multiplied(figure, country), country.code) }
  } catch (error) {
    return { amountProblem: messageFor(error, "That amount can’t be read.") }
  }
}
