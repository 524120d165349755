import { MoneySum, type Money } from "./amount"

/** An exact sum for each key. */
export class Tally<Key> {
  private readonly sums = new Map<Key, MoneySum>()

  add(key: Key, minor: number, decimals: number): void {
    let sum = this.sums.get(key)
    if (!sum) this.sums.set(key, (sum = new MoneySum()))
    sum.add(minor, decimals)
  }

  totals(): Map<Key, Money> {
    const totals = new Map<Key, Money>()
    this.sums.forEach((sum, key) => totals.set(key, sum.total()))
    return totals
  }
}

export function mergeTotals<Key>(parts: readonly Map<Key, Money>[]): Map<Key, Money> {
  const merged = new Map<Key, Money>()
  const add = (value: Money, key: Key): unknown => merged.set(key, (merged.get(key) ?? 0n) + value)
  for (const part of parts) part.forEach(add)
  return merged
}
