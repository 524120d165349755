import { countries, type DecimalMark } from "@/lib/money/country"
import { readNumeral, toAsciiDigits, type Numeral } from "@/lib/money/numerals"

import { readFlag, type Flag } from "./cellWords"

export interface Amount extends Numeral {
  /** From "CR" or "DR" in the same cell. */
  flag?: Flag
  hasPlus?: boolean
  currency?: string
}

const PLAIN = /^-?\d[\d.,]*$/
// Apps that add in floating point write 0.3 as 0.30000000000000004.
const FLOAT_NOISE = /^-?\d+\.\d{3}(?:0{5}|9{5})\d+$/
const EXPONENT = /^([+-]?)(\d)(?:[.,](\d+))?e([+-]?\d\d?)$/i
// "/-" and ",-" close a whole amount, and are no minus signs.
const LABELLED = /^(\D*?)([.,]?\d(?:[\d.,'\s]*\d)?)(?:[/.,]-+|\.)?(\D*)$/
const BLANK = /^(?:[-–—/.$£€₹\s]+|n\/?a|nil|null|none)$/i
const SIGNS_AND_SPACES = /[\s()+*△▲-]+/
const CURRENCY_SIGN = /^[a-z]{0,3}[$¢£¤¥\u20a0-\u20c1￥＄\\\ufffd]+[a-z]{0,2}$/
const ARABIC_ABBREVIATION = /^[\u0621-\u064a]\.[\u0621-\u064a]\.?$/
const CURRENCY_NAMES = new Set(
  [
    ...countries.flatMap(({ currency, symbol }) => [currency, symbol]),
    ..."rs tl kr fr sfr rmb nis lei kn hrk bgn лв руб р грн 円 元 원 บาท đ".split(" "),
  ].map(currencyKey)
)

export function currencyKey(label: string): string {
  return label.normalize("NFKC").toLowerCase().replaceAll(".", "")
}

export function isCurrency(label: string): boolean {
  if (CURRENCY_NAMES.has(label.toLowerCase())) return true
  const name = currencyKey(label)
  return CURRENCY_NAMES.has(name) || CURRENCY_SIGN.test(name) || ARABIC_ABBREVIATION.test(label)
}

/** Whether a cell is empty, or holds a dash or the like in place of a value. */
export function isBlank(cell: string): boolean {
  return cell === "" || BLANK.test(cell)
}

/** Reads "-12.50", "($1,200)", "12,50 €", "45.00 Dr" or "8,10-". Anything else is no amount. */
export function readAmount(cell: string, decimalMark: DecimalMark): Amount | undefined {
  if (cell === "" || cell.length > 48) return undefined
  if (FLOAT_NOISE.test(cell)) return numeralOf(Number(cell).toFixed(4), ".")
  if (PLAIN.test(cell)) return numeralOf(cell, decimalMark)
  const exponent = EXPONENT.exec(cell)
  if (exponent) return withExponent(exponent)

  // The point of "Rs.500" ends the abbreviation.
  const text = toAsciiDigits(cell.normalize("NFKC")).replace(
    /([a-z\u0621-\u064a]\/?)\.(?=\d)/i,
    "$1 "
  )
  const [, before, digits, after] = LABELLED.exec(text) ?? []
  if (!digits) return undefined
  const around = `${before} ${after}`
  const labels = around.split(SIGNS_AND_SPACES).filter(Boolean)
  if (!labels.every(label => isCurrency(label) || readFlag(label))) return undefined
  const numeral = numeralOf(digits, decimalMark)
  // "D" and "K" are also currency signs, but on a statement they mean debit and credit.
  const currency = labels.find(label => isCurrency(label) && !/^[dk]$/i.test(label))
  const flag = labels.find(label => label !== currency)
  return (
    numeral &&
    Object.assign(numeral, {
      negative: /[-△▲]/.test(around) || (before.includes("(") && after.includes(")")),
      hasPlus: around.includes("+"),
      flag: flag ? readFlag(flag) : undefined,
      currency,
    })
  )
}

/** The signed amount in minor units. Decimals past those asked for are the caller's to check. */
export function minorOf({ negative, whole, fraction }: Numeral, decimals: number): number {
  const minor = Number(whole + fraction.slice(0, decimals).padEnd(decimals, "0"))
  return negative ? -minor : minor
}

function numeralOf(digits: string, decimalMark: DecimalMark): Numeral | undefined {
  try {
    return readNumeral(digits, decimalMark)
  } catch {
    return undefined
  }
}

function withExponent([, sign, first, rest = "", power]: RegExpExecArray): Numeral | undefined {
  const zeros = "0".repeat(Math.abs(Number(power)))
  const digits = zeros + first + rest + zeros
  const point = zeros.length + 1 + Number(power)
  return numeralOf(`${sign}0${digits.slice(0, point)}.${digits.slice(point)}`, ".")
}
