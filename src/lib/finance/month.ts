import { monthOf } from "@/lib/dates/days"
import { compareText, groupBy, joinLists } from "@/lib/lists"
import { MoneySum, type Money } from "@/lib/money/amount"
import type { Transaction } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"
import { perPage } from "@/lib/records/views"

export interface Totals {
  income: Money
  expense: Money
  balance: Money
}

const pagesByMonth = perPage((entries: readonly Transaction[]) =>
  groupBy(entries, entry => monthOf(entry.date))
)

export function entriesInMonth(transactions: Table<Transaction>, month: string): Transaction[] {
  return joinLists(pagesByMonth(transactions).map(months => months.get(month) ?? []))
}

/** Transfers count as neither income nor expense. */
export function totalsOf(entries: readonly Transaction[]): Totals {
  const sums = { income: new MoneySum(), expense: new MoneySum() }
  for (const { type, amountMinor, decimals } of entries) {
    if (type !== "transfer") sums[type].add(amountMinor, decimals)
  }
  const income = sums.income.total()
  const expense = sums.expense.total()
  return { income, expense, balance: income - expense }
}

export interface DayHeading {
  type: "day"
  id: string
  date: string
  balance: Money
}

/** Entries under a heading for each day, newest first. */
export function withDayHeadings(entries: readonly Transaction[]): (DayHeading | Transaction)[] {
  const days = [...groupBy(entries, entry => entry.date)].sort(([a], [b]) => compareText(b, a))
  return joinLists<DayHeading | Transaction>(
    days.map(([date, ofDay]) => [
      { type: "day", id: date, date, balance: totalsOf(ofDay).balance },
      ...ofDay.reverse(),
    ])
  )
}
