import { UserFacingError } from "@/lib/errors"
import type { AngleUnit, Answer } from "@/lib/records/schemas/calculatorSettings"

import type { Arithmetic } from "./arithmetic"
import { absolute, negative, NO_ERROR, type Estimate } from "./estimate"
import { exponential, factorial, naturalLog, power, squareRoot } from "./powers"
import type { Term } from "./syntax"
import { arcCosine, arcSine, arcTangent, cosine, sine, tangent } from "./trigonometry"

export interface Scope {
  angle: AngleUnit
  answer: Answer | null
}

const UNARY: Record<string, (math: Arithmetic, x: Estimate, unit: AngleUnit) => Estimate> = {
  brackets: (_, x) => x,
  plus: (_, x) => x,
  minus: (_, x) => negative(x),
  abs: (_, x) => absolute(x),
  percent: (math, x) => math.divide(x, math.exact(100)),
  factorial,
  sqrt: squareRoot,
  exp: exponential,
  ln: naturalLog,
  log: (math, x) => math.divide(naturalLog(math, x), naturalLog(math, math.exact(10))),
  sin: sine,
  cos: cosine,
  tan: tangent,
  asin: arcSine,
  acos: arcCosine,
  atan: arcTangent,
}

export function evaluate(term: Term, math: Arithmetic, scope: Scope): Estimate {
  if (term.kind === "number") return math.number(term.digits)
  if (term.kind === "constant") return constant(term.name, math, scope)
  if (term.kind === "unary")
    return UNARY[term.name](math, evaluate(term.operand, math, scope), scope.angle)

  const left = evaluate(term.left, math, scope)
  const right = evaluate(term.right, math, scope)
  if (term.operator === "^") return power(math, left, right)
  if (term.operator === "*") return math.multiply(left, right)
  if (term.operator === "/") return math.divide(left, right)
  // A percentage that is added or taken away is a share of what came before it.
  const change = isPercentage(term.right) ? math.multiply(left, right) : right
  return term.operator === "+" ? math.add(left, change) : math.subtract(left, change)
}

function isPercentage(term: Term): boolean {
  if (term.kind !== "unary") return false
  const isSign = term.name === "plus" || term.name === "minus"
  return isSign ? isPercentage(term.operand) : term.name === "percent"
}

function constant(name: string, math: Arithmetic, { answer }: Scope): Estimate {
  if (name === "pi") return math.pi()
  if (name === "e") return exponential(math, math.exact(1))
  if (!answer) throw new UserFacingError("Ans is empty until you calculate something.")
  return math.number(answer.value, answer.error ?? NO_ERROR)
}
