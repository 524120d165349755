import { UserFacingError } from "@/lib/errors"

import type { DecimalMark } from "./country"

/** A number as exact digits. */
export interface Numeral {
  negative: boolean
  whole: string
  fraction: string
  /** True for text such as "1,234", which only the expected decimal mark could settle. */
  ambiguous: boolean
}

const MAX_LENGTH = 64

// The zero of each script: Arabic, Persian, nine Indic ones, Thai, Lao, Tibetan, Myanmar, Khmer, full-width.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
]
const ASCII_MARKS: Record<string, string> = {
  "\u066b": ".",
  "\u066c": "'",
  "．": ".",
  "，": ",",
  "\u060c": ",",
  "’": "'",
  "\u02bc": "'",
  "´": "'",
  "＋": "+",
  "－": "-",
  "−": "-",
  "–": "-",
}
// Text copied from other apps often carries marks of width and direction.
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g

/** Rewrites other scripts' digits, separators and minus signs in ASCII. */
export function toAsciiDigits(text: string): string {
  return text.replace(INVISIBLE, "").replace(/[\u0080-\uffff]/g, character => {
    const code = character.charCodeAt(0)
    const zero = ZEROS.find(start => code >= start && code < start + 10)
    return zero ? String(code - zero) : (ASCII_MARKS[character] ?? character)
  })
}

const SHAPE = /^([+-]?)\s*([\d.,][\d.,' \u00a0\u2000-\u200a\u202f\u3000]*)$/
const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/
const GROUPED = /^[1-9]\d{0,2}(\D)(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/

/**
 * Reads a number however it is grouped, with a point or a comma before the decimals.
 * `decimalMark` only settles text that reads both ways.
 */
export function readNumeral(text: string, decimalMark: DecimalMark): Numeral {
  const trimmed = text.trim()
  if (trimmed.length > MAX_LENGTH) throw new UserFacingError("That number is too long.")
  const [, sign, digits] = SHAPE.exec(toAsciiDigits(trimmed)) ?? []
  if (!digits || !/\d/.test(digits))
    throw new UserFacingError(`Use digits only, like 1250 or 12${decimalMark}50.`)

  const markAt = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","))
  const mark = digits.charAt(markAt)
  const ambiguous = ONE_MARK_THREE_DIGITS.test(digits)
  const hasDecimals = ambiguous
    ? mark === decimalMark
    : markAt >= 0 && digits.indexOf(mark) === markAt
  const whole = hasDecimals ? digits.slice(0, markAt) : digits
  const fraction = hasDecimals ? digits.slice(markAt + 1) : ""
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole.replace(/\s/g, " ")))) {
    throw new UserFacingError("The separators in that number are out of place.")
  }
  return { negative: sign === "-", whole: whole.replace(/^0+|\D/g, "") || "0", fraction, ambiguous }
}
