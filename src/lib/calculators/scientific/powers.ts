import { UserFacingError } from "@/lib/errors"

import { MAX_EXPONENT, TOO_LARGE, type Arithmetic } from "./arithmetic"
import { absolute, areExact, negative, relativeError, sizeOf, type Estimate } from "./estimate"

const MAX_FACTORIAL = 3248

export function power(math: Arithmetic, base: Estimate, exponent: Estimate): Estimate {
  if (exponent.value.isZero()) return math.exact(1)
  if (base.value.isZero()) return exponent.value.gt(0) ? base : math.divide(math.exact(1), base)
  if (base.value.lt(0)) {
    const whole = math.whole(exponent)
    if (!whole) throw new UserFacingError("A negative number can only have a whole power.")
    const size = power(math, absolute(base), math.exact(whole))
    return whole.mod(2).isZero() ? size : negative(size)
  }

  const count = exponent.value.abs()
  if (!areExact(exponent) || !count.isInteger() || count.gt(Number.MAX_SAFE_INTEGER))
    return exponential(math, math.multiply(exponent, naturalLog(math, base)))
  math.spendSteps(2 * Math.log2(count.toNumber()))
  const fits =
    base.value.eq(`1e${base.value.e}`) ||
    (exponent.value.gt(0) && count.times(base.value.sd()).lte(math.digits))
  return math.rounded(base.value.pow(exponent.value), relativeError(base) + sizeOf(count), fits)
}

export function squareRoot(math: Arithmetic, x: Estimate): Estimate {
  if (x.value.isZero()) return x
  if (x.value.lt(0)) throw new UserFacingError("A negative number has no square root.")
  math.spendSteps(20)
  return math.rounded(x.value.sqrt(), relativeError(x))
}

export function exponential(math: Arithmetic, x: Estimate): Estimate {
  if (x.value.isZero()) return math.exact(1)
  if (x.value.gt((MAX_EXPONENT + 1) * Math.LN10)) throw new UserFacingError(TOO_LARGE)
  return math.series(x.value, x.error, value => value.exp())
}

export function naturalLog(math: Arithmetic, x: Estimate): Estimate {
  if (x.value.lte(0)) throw new UserFacingError("Only a number above zero has a logarithm.")
  const pastOne = math.subtract(x, math.exact(1))
  if (pastOne.value.isZero()) return pastOne
  // Near 1 the logarithm is at least half of x - 1, and that small a result magnifies x's error.
  const smallestSize = Math.min(0, sizeOf(pastOne.value)) - Math.log10(2)
  return math.series(x.value, relativeError(x) - smallestSize, value => value.ln())
}

export function factorial(math: Arithmetic, x: Estimate): Estimate {
  if (x.value.round().gt(MAX_FACTORIAL)) throw new UserFacingError(TOO_LARGE)
  const last = math.whole(x)?.toNumber() ?? -1
  if (last < 0) throw new UserFacingError("Only a whole number from 0 up has a factorial.")
  let product = math.exact(1)
  for (let factor = 2; factor <= last; factor++)
    product = math.multiply(product, math.exact(factor))
  return product
}
