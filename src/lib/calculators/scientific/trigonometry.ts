import { UserFacingError } from "@/lib/errors"
import type { AngleUnit } from "@/lib/records/schemas/calculatorSettings"

import { TooFewDigits, type Arithmetic } from "./arithmetic"
import { negative, relativeError, type Estimate } from "./estimate"
import { squareRoot } from "./powers"

// decimal.js takes dozens of square roots for one inverse tangent.
const ARC_COST = { maxDigits: 160, weight: 3 }

/** An angle as right angles, from 0 to 3, and the radians left over, at most half of one. */
interface Turn {
  quarters: number
  rest: Estimate
}

function rightAngle(math: Arithmetic, unit: AngleUnit): Estimate {
  return unit === "deg" ? math.exact(90) : math.divide(math.pi(), math.exact(2))
}

function radiansIn(math: Arithmetic, unit: AngleUnit): Estimate {
  return unit === "deg" ? math.divide(math.pi(), math.exact(180)) : math.exact(1)
}

// Right angles come off in the angle's own unit, so that zeros and poles are exact.
function turnOf(math: Arithmetic, x: Estimate, unit: AngleUnit): Turn {
  const angle = unit === "deg" ? { ...x, value: x.value.mod(360) } : x
  const quarter = rightAngle(math, unit)
  const count = angle.value.div(quarter.value).round()
  if (count.e >= math.digits) throw new TooFewDigits()
  const rest = math.subtract(angle, math.multiply(math.exact(count), quarter))
  return {
    quarters: (count.mod(4).toNumber() + 4) % 4,
    rest: math.multiply(rest, radiansIn(math, unit)),
  }
}

function sineOf(math: Arithmetic, { quarters, rest }: Turn): Estimate {
  const isCosine = quarters % 2 === 1
  // decimal.js lengthens π by the length of the angle, so the angle is cut to the digits in use.
  const size = rest.value.isZero()
    ? math.exact(isCosine ? 1 : 0)
    : math.series(rest.value, relativeError(rest), x =>
        isCosine ? x.toSD().cos() : x.toSD().sin()
      )
  return quarters % 4 < 2 ? size : negative(size)
}

function cosineOf(math: Arithmetic, { quarters, rest }: Turn): Estimate {
  return sineOf(math, { quarters: quarters + 1, rest })
}

export function sine(math: Arithmetic, x: Estimate, unit: AngleUnit): Estimate {
  return sineOf(math, turnOf(math, x, unit))
}

export function cosine(math: Arithmetic, x: Estimate, unit: AngleUnit): Estimate {
  return cosineOf(math, turnOf(math, x, unit))
}

export function tangent(math: Arithmetic, x: Estimate, unit: AngleUnit): Estimate {
  const turn = turnOf(math, x, unit)
  const across = cosineOf(math, turn)
  if (across.value.isZero()) throw new UserFacingError("The tangent of that angle is undefined.")
  return math.divide(sineOf(math, turn), across)
}

export function arcTangent(math: Arithmetic, x: Estimate, unit: AngleUnit): Estimate {
  if (x.value.isZero()) return x
  const radians = math.series(x.value, relativeError(x), value => value.atan(), ARC_COST)
  return math.divide(radians, radiansIn(math, unit))
}

/** √(1 - x²), in a form that loses no digits near ±1. */
function otherSide(math: Arithmetic, x: Estimate): Estimate {
  const square = math.multiply(math.subtract(math.exact(1), x), math.add(math.exact(1), x))
  if (square.value.lt(0)) throw new UserFacingError("asin and acos take a number from −1 to 1.")
  return squareRoot(math, square)
}

export function arcSine(math: Arithmetic, x: Estimate, unit: AngleUnit): Estimate {
  const side = otherSide(math, x)
  if (!side.value.isZero()) return arcTangent(math, math.divide(x, side), unit)
  return x.value.gt(0) ? rightAngle(math, unit) : negative(rightAngle(math, unit))
}

export function arcCosine(math: Arithmetic, x: Estimate, unit: AngleUnit): Estimate {
  return x.value.gt(0)
    ? arcTangent(math, math.divide(otherSide(math, x), x), unit)
    : math.subtract(rightAngle(math, unit), arcSine(math, x, unit))
}
