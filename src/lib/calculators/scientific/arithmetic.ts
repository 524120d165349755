import { Decimal } from "decimal.js"

import { UserFacingError } from "@/lib/errors"

import {
  areExact,
  negative,
  NO_ERROR,
  relativeError,
  sizeOf,
  totalError,
  type Estimate,
} from "./estimate"

export const MAX_EXPONENT = 9999
export const TOO_LARGE = "That number is too large."
export const TOO_SMALL = "That number is too close to zero."

/** Every step keeps at least this many right digits. */
const SURE_DIGITS = 36
// Work is counted and not timed, so every phone gives the same answer.
const MAX_WORK = 500_000
const STEP_WORK = 40
const STEPS_IN_SERIES = 200

interface SeriesCost {
  maxDigits: number
  weight: number
}

/** The working precision can't vouch for a step. */
export class TooFewDigits extends Error {}

export class TooMuchWork extends Error {}

/** Arithmetic at one working precision, which tracks how far rounding may have moved each number. */
export class Arithmetic {
  private readonly Working: Decimal.Constructor
  private work = 0
  /** A difference below 10^zeroBelow is zero. The bar drops as extreme numbers turn up. */
  private zeroBelow = -60

  constructor(readonly digits: number) {
    this.Working = Decimal.clone({ precision: digits })
  }

  exact(value: Decimal.Value): Estimate {
    return { value: new this.Working(value), error: NO_ERROR }
  }

  number(digits: string, error: number = NO_ERROR): Estimate {
    if (!/^[^e]*[1-9]/.test(digits)) return this.exact(0)
    const value = new this.Working(digits)
    if (error === NO_ERROR) this.noteSize(-value.decimalPlaces())
    return this.rounded(value.toSD(), relativeError({ value, error }), value.sd() <= this.digits)
  }

  pi(): Estimate {
    return this.rounded(this.Working.acos(-1), NO_ERROR)
  }

  add(a: Estimate, b: Estimate): Estimate {
    const value = a.value.plus(b.value)
    const terms = [a.value, b.value].filter(term => !term.isZero())
    const places = terms.flatMap(term => [term.e + 1, term.e - term.sd()])
    const fits = Math.max(...places) - Math.min(...places) <= this.digits
    const error = totalError(a.error, b.error)
    const size = sizeOf(value)
    if (size > error) return this.rounded(value, error - size, fits)
    if (error > this.zeroBelow) throw new TooFewDigits()
    return this.exact(0)
  }

  subtract(a: Estimate, b: Estimate): Estimate {
    return this.add(a, negative(b))
  }

  multiply(a: Estimate, b: Estimate): Estimate {
    if (a.value.isZero() || b.value.isZero()) return this.exact(0)
    this.spend((a.value.sd() * b.value.sd()) / STEPS_IN_SERIES)
    const error = totalError(relativeError(a), relativeError(b))
    return this.rounded(a.value.times(b.value), error, a.value.sd() + b.value.sd() <= this.digits)
  }

  divide(a: Estimate, b: Estimate): Estimate {
    if (b.value.isZero()) throw new UserFacingError("Can’t divide by zero.")
    if (a.value.isZero()) return a
    this.spend((this.digits * b.value.sd()) / STEPS_IN_SERIES)
    const value = a.value.div(b.value)
    const fits =
      areExact(a, b) && value.sd() + b.value.sd() <= this.digits && value.times(b.value).eq(a.value)
    return this.rounded(value, totalError(relativeError(a), relativeError(b)), fits)
  }

  /** The whole number that `x` is, if it is one. */
  whole(x: Estimate): Decimal | null {
    const nearest = x.value.round()
    return this.subtract(x, this.exact(nearest)).value.isZero() ? nearest : null
  }

  /** A slow function of `x`, to no more digits than the relative error `inherited` leaves right. */
  series(
    x: Decimal,
    inherited: number,
    compute: (x: Decimal) => Decimal,
    { maxDigits, weight }: SeriesCost = { maxDigits: 400, weight: 1 }
  ): Estimate {
    if (inherited > -SURE_DIGITS) throw new TooFewDigits()
    const precision = Math.min(this.digits, maxDigits, Math.ceil(2 - inherited))
    this.spend(weight * precision ** 2)
    const Short = Decimal.clone({ precision })
    return this.rounded(
      new this.Working(compute(new Short(x))),
      totalError(inherited, 1 - precision)
    )
  }

  /** Counts the work of this many multiplications at full length. */
  spendSteps(count: number): void {
    this.spend((count * this.digits ** 2) / STEPS_IN_SERIES)
  }

  /** Checks a step's result, which isn't zero. `fits` says that no digit of it was dropped. */
  rounded(value: Decimal, inherited: number, fits: boolean = false): Estimate {
    this.spend(STEP_WORK)
    if (inherited > -SURE_DIGITS) throw new TooFewDigits()
    if (!value.isFinite() || value.e > MAX_EXPONENT) throw new UserFacingError(TOO_LARGE)
    if (value.isZero()) throw new UserFacingError(TOO_SMALL)
    this.noteSize(value.e)
    const error = totalError(inherited, fits ? NO_ERROR : 1 - this.digits)
    return { value, error: error === NO_ERROR ? error : error + sizeOf(value) }
  }

  // What a cancellation leaves can be the cube of a small number, as in sin(x) - x, or the inverse
  // square of a large one.
  private noteSize(exponent: number): void {
    this.zeroBelow = Math.min(this.zeroBelow, 3 * exponent - 60, -2 * exponent - 60)
  }

  private spend(work: number): void {
    this.work += work
    if (this.work > MAX_WORK) throw new TooMuchWork()
  }
}
