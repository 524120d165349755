import { Decimal } from "decimal.js"

import { UserFacingError } from "@/lib/errors"
import type { Country } from "@/lib/money/country"
import { formatNumber } from "@/lib/money/format"
import { patchSettings, type Action } from "@/lib/records/changes"
import type { Answer, RecentResult } from "@/lib/records/schemas/calculatorSettings"
import { startOf } from "@/lib/text"

import { resultOf } from "../expression"
import { MAX_EXPRESSION_LENGTH, MAX_RECENT_RESULTS } from "../limits"
import { withBracketsClosed } from "./entry"
import type { Scope } from "./evaluate"
import { parseExpression, type Term } from "./syntax"
import { MalformedExpression } from "./tokens"

const Shown = Decimal.clone({ precision: 16, toExpPos: 16, toExpNeg: -10 })

/** What the display says about an expression. */
export type Readout =
  | ({ kind: "result"; term: Term } & RecentResult)
  | { kind: "malformed" | "refused"; message: string }

export function readoutOf(text: string, scope: Scope, country: Country): Readout {
  // The EE key types a capital E, which on its own would read as the constant.
  if (text.replace(/[\d.,]E[+−-]?\d+|E(?=xp|XP)/g, "").includes("E"))
    return { kind: "malformed", message: "E goes between a number and a power of ten, as in 5E3." }

  const closed = withBracketsClosed(text)
  try {
    const term = parseExpression(closed, country.decimalMark)
    return {
      kind: "result",
      term,
      result: resultOf(term, scope),
      expression: scope.answer ? withAnswerShown(closed, scope.answer, country) : closed,
      angle: /sin|cos|tan/i.test(closed) ? scope.angle : null,
    }
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error
    const kind = error instanceof MalformedExpression ? "malformed" : "refused"
    return { kind, message: error.message }
  }
}

function withAnswerShown(text: string, { value }: Answer, country: Country): string {
  return startOf(text.replace(/ans/gi, `(${plainResult(value, country)})`), MAX_EXPRESSION_LENGTH)
}

/** A whole number that the result holds in full keeps every digit; others show 16. */
function shownDigits(result: string): string[] {
  return (/^-?\d+$/.test(result) ? result : new Shown(result).toSD().toString()).split(/e\+?/)
}

/** "1,234.5" or "6.02E23". */
export function formatResult(result: string, country: Country): string {
  const [digits, ...exponent] = shownDigits(result)
  return [formatNumber(digits, country), ...exponent].join("E")
}

/** The same without grouping, to paste or to type on with. */
export function plainResult(result: string, country: Country): string {
  return shownDigits(result).join("E").replace(".", country.decimalMark)
}

export function describeCalculation({ expression, angle }: RecentResult): string {
  return angle ? `${expression} in ${angle === "deg" ? "degrees" : "radians"}` : expression
}

export function rememberResult(
  { expression, angle, result }: RecentResult,
  lastAnswer: Answer
): Action {
  return ({ settings }) => {
    const others = settings.recentResults.filter(
      recent => recent.expression !== expression || recent.angle !== angle
    )
    const recentResults = [{ expression, angle, result }, ...others].slice(0, MAX_RECENT_RESULTS)
    return [patchSettings({ recentResults, lastAnswer })]
  }
}
