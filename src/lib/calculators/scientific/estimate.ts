import type { Decimal } from "decimal.js"

// Sizes and errors are powers of ten, since they reach far past what a double holds.

/** A number that is off by at most 10^error. Zero is always exact. */
export interface Estimate {
  value: Decimal
  error: number
}

export const NO_ERROR = -Infinity

export function areExact(...estimates: Estimate[]): boolean {
  return estimates.every(({ error }) => error === NO_ERROR)
}

/** The logarithm of a number's magnitude. */
export function sizeOf(value: Decimal): number {
  const [mantissa, exponent] = value.abs().toExponential(6).split("e")
  return Math.log10(Number(mantissa)) + Number(exponent)
}

export function relativeError({ value, error }: Estimate): number {
  return error === NO_ERROR ? NO_ERROR : error - sizeOf(value)
}

export function totalError(...errors: number[]): number {
  const worst = Math.max(...errors)
  if (worst === NO_ERROR) return NO_ERROR
  return worst + Math.log10(errors.reduce((sum, error) => sum + 10 ** (error - worst), 0))
}

export function negative({ value, error }: Estimate): Estimate {
  return { value: value.neg(), error }
}

export function absolute({ value, error }: Estimate): Estimate {
  return { value: value.abs(), error }
}
