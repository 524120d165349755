import { UserFacingError } from "@/lib/errors"
import type { DecimalMark } from "@/lib/money/country"
import { readNumeral, toAsciiDigits } from "@/lib/money/numerals"
import { startOf } from "@/lib/text"

/** An expression that doesn't read, which is usual while it is being typed. */
export class MalformedExpression extends UserFacingError {}

export interface Token {
  kind: "number" | "constant" | "function" | "sign" | "infix" | "postfix" | "open" | "close"
  text: string
}

const SYMBOLS: Record<string, Token> = {
  "+": { kind: "sign", text: "+" },
  "-": { kind: "sign", text: "-" },
  "*": { kind: "infix", text: "*" },
  "×": { kind: "infix", text: "*" },
  "/": { kind: "infix", text: "/" },
  "÷": { kind: "infix", text: "/" },
  "^": { kind: "infix", text: "^" },
  "!": { kind: "postfix", text: "!" },
  "%": { kind: "postfix", text: "%" },
  "(": { kind: "open", text: "(" },
  ")": { kind: "close", text: ")" },
  "√": { kind: "function", text: "sqrt" },
  π: { kind: "constant", text: "pi" },
}

// Thousands may be parted by a space, as in France, or an apostrophe, as in Switzerland.
const SPACED_THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:[\s']\d{3})+(?!\d)/g
const PIECE = /([\d.,]+)(e[+-]?\d+)?|([a-z]+)|\S/gu
const NAME = /a?(?:sin|cos|tan)|sqrt|ln|log|exp|abs|ans|pi|e/g
const CONSTANTS = ["pi", "e", "ans"]

export function tokensOf(text: string, mark: DecimalMark): Token[] {
  const joined = toAsciiDigits(text).replace(SPACED_THOUSANDS, number => number.replace(/\D/g, ""))
  const pieces = Array.from(joined.toLowerCase().matchAll(PIECE))
  return pieces.flatMap(([piece, digits, exponent = "", word]): Token[] => {
    if (digits) return [{ kind: "number", text: plainDigits(digits, mark) + exponent }]
    if (!word) return [SYMBOLS[piece] ?? refuseUnknown(piece)]
    const names: string[] = word.match(NAME) ?? []
    if (names.join("") !== word) refuseUnknown(word)
    return names.map(name => ({
      kind: CONSTANTS.includes(name) ? "constant" : "function",
      text: name,
    }))
  })
}

function refuseUnknown(piece: string): never {
  throw new MalformedExpression(`“${startOf(piece, 20)}” isn’t a number, operator or function.`)
}

function plainDigits(digits: string, mark: DecimalMark): string {
  const [whole, fraction = "", ...extra] = digits.split(mark)
  if (extra.length > 0 || !/\d/.test(digits))
    throw new MalformedExpression("A point or comma is out of place.")
  if (!/\D/.test(whole + fraction)) return `0${whole}.${fraction}0`

  const numeral = readNumeral(digits, mark)
  // "log(8,2)" must not pass for the logarithm of 8.2.
  if (mark === "." && !/,\d{3}$/.test(whole))
    throw new MalformedExpression("Use a point for decimals. A function takes one number.")
  return `${numeral.whole}.${numeral.fraction}0`
}
