import { Decimal } from "decimal.js"

import { UserFacingError } from "@/lib/errors"
import type { Answer } from "@/lib/records/schemas/calculatorSettings"

import {
  Arithmetic,
  MAX_EXPONENT,
  TOO_LARGE,
  TOO_SMALL,
  TooFewDigits,
  TooMuchWork,
} from "./scientific/arithmetic"
import { areExact, type Estimate } from "./scientific/estimate"
import { evaluate, type Scope } from "./scientific/evaluate"
import { parseExpression, type Term } from "./scientific/syntax"

const WORKING_DIGITS = [48, 120, 200, 400, 1000]
const Result = Decimal.clone({ precision: 32, toExpPos: 32, toExpNeg: -10 })

/** The value of an expression, to 32 significant digits. Throws the reason if it has none. */
export function evaluateExpression(text: string, angle: "deg" | "rad"): string {
  if (angle !== "deg" && angle !== "rad") throw new UserFacingError("Choose degrees or radians.")
  return resultOf(parseExpression(text, "."), { angle, answer: null })
}

export function resultOf(term: Term, scope: Scope): string {
  const value = new Result(solve(term, scope).value).toSD()
  if (Math.abs(value.e) > MAX_EXPONENT)
    throw new UserFacingError(value.e > 0 ? TOO_LARGE : TOO_SMALL)
  return value.toString()
}

/** The value to keep as Ans. It has digits to spare, so that after 1/3, Ans×3−1 is still 0. */
export function answerOf(term: Term, scope: Scope): Answer {
  const estimate = firstSure(term, scope, WORKING_DIGITS.slice(1)) ?? solve(term, scope)
  return { value: estimate.value.toString(), error: areExact(estimate) ? null : estimate.error }
}

function solve(term: Term, scope: Scope): Estimate {
  const estimate = firstSure(term, scope, WORKING_DIGITS)
  if (!estimate) throw new UserFacingError("That takes too many digits to work out reliably.")
  return estimate
}

/** Tries each working precision until one can vouch for every step. */
function firstSure(term: Term, scope: Scope, precisions: number[]): Estimate | null {
  for (const digits of precisions) {
    try {
      return evaluate(term, new Arithmetic(digits), scope)
    } catch (error) {
      if (error instanceof TooMuchWork) break
      if (!(error instanceof TooFewDigits)) throw error
    }
  }
  return null
}
