import { MoneySum, type Money } from "@/lib/money/amount"
import { Tally } from "@/lib/money/tally"
import type { Transaction } from "@/lib/records/schemas/finance"

export interface Totals {
  income: Money
  expense: Money
  balance: Money
}

/** Sums by category id; null stands for entries without a category. */
export type CategoryTotals = Map<string | null, Money>

/** Transfers count as neither income nor expense. */
export function totalsOf(entries: readonly Transaction[]): Totals {
  const earned = new MoneySum()
  const spent = new MoneySum()
  for (let index = 0; index < entries.length; index++) {
    const { type, amountMinor, decimals } = entries[index]
    if (type === "expense") spent.add(amountMinor, decimals)
    else if (type === "income") earned.add(amountMinor, decimals)
  }
  const income = earned.total()
  const expense = spent.total()
  return { income, expense, balance: income - expense }
}

export function totalsByCategory(
  entries: readonly Transaction[],
  type: Transaction["type"]
): CategoryTotals {
  const tally = new Tally<string | null>()
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index]
    if (entry.type === type) tally.add(entry.categoryId, entry.amountMinor, entry.decimals)
  }
  return tally.totals()
}
