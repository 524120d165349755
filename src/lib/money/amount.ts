export const MAX_AMOUNT_MINOR = 1e12
export const MAX_DECIMALS = 3

/** An amount as a record holds it: an integer, and the decimals it was entered with. */
export interface StoredAmount {
  amountMinor: number
  decimals: number
}

/** A face value in thousandths, the common unit of all currencies' amounts. */
export type Money = bigint

const THOUSANDTHS_PER_MINOR = [1000, 100, 10, 1]

export function toMoney(minor: number, decimals: number): Money {
  return BigInt(minor * THOUSANDTHS_PER_MINOR[decimals])
}

export function moneyOf({ amountMinor, decimals }: StoredAmount): Money {
  return toMoney(amountMinor, decimals)
}

// One more amount, at most 1e15, still fits below 2^53.
const SPILL_AT = 8e15

/** An exact sum. It adds in doubles, which is fast, and moves to BigInt before they could round. */
export class MoneySum {
  private running = 0
  private spilled = 0n

  add(minor: number, decimals: number): void {
    this.running += minor * THOUSANDTHS_PER_MINOR[decimals]
    if (this.running > SPILL_AT || this.running < -SPILL_AT) {
      this.spilled += BigInt(this.running)
      this.running = 0
    }
  }

  total(): Money {
    return this.spilled + BigInt(this.running)
  }
}
