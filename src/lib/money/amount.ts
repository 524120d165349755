export const MAX_AMOUNT_MINOR = 1e12
export const MAX_DECIMALS = 3

/** An amount as a record holds it: an integer, and the decimals it was entered with. */
export interface StoredAmount {
  amountMinor: number
  decimals: number
}

/** A face value in thousandths, the common unit of all currencies' amounts. */
export type Money = bigint

export const THOUSANDTHS_PER_MINOR = [1000, 100, 10, 1]

export function toMoney(minor: number, decimals: number): Money {
  return BigInt(minor * THOUSANDTHS_PER_MINOR[decimals])
}

export function moneyOf({ amountMinor, decimals }: StoredAmount): Money {
  return toMoney(amountMinor, decimals)
}

/** The whole minor units in a value. */
export function toMinor(value: Money, decimals: number): number {
  return Number(value / toMoney(1, decimals))
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => Money): Money {
  return items.reduce((sum, item) => sum + valueOf(item), 0n)
}

/** The face value as a float, which is good for drawing and nothing else. */
export function roughly(value: Money): number {
  return Number(value) / THOUSANDTHS_PER_MINOR[0]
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
