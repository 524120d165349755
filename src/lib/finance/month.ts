import { addMonths, monthOf } from "@/lib/dates/days"
import { joinLists } from "@/lib/lists"
import { mergeTotals } from "@/lib/money/tally"
import type { Category, Transaction } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"
import { cached, perPage } from "@/lib/records/views"

import { totalsByCategory, totalsOf, type CategoryTotals, type Totals } from "./totals"

type Entries = readonly Transaction[]

// A ledger has few distinct days, and looking one up beats cutting and hashing a new string.
const monthsOfDays = new Map<string, string>()

function splitByMonth(entries: Entries): Map<string, Transaction[]> {
  const months = new Map<string, Transaction[]>()
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index]
    let month = monthsOfDays.get(entry.date)
    if (!month) monthsOfDays.set(entry.date, (month = monthOf(entry.date)))
    const group = months.get(month)
    if (group) group.push(entry)
    else months.set(month, [entry])
  }
  return months
}

const pagesByMonth = cached(perPage(splitByMonth))

/** Each page's share of a month. Sums are cached on these, so an edit redoes only one. */
function sharesOf(transactions: Table<Transaction>, month: string): Entries[] {
  return pagesByMonth(transactions)
    .map(months => months.get(month))
    .filter(share => share !== undefined)
}

const shareTotals = cached(totalsOf)
const shareByCategory = {
  income: cached((share: Entries) => totalsByCategory(share, "income")),
  expense: cached((share: Entries) => totalsByCategory(share, "expense")),
}

export function entriesInMonth(transactions: Table<Transaction>, month: string): Transaction[] {
  return joinLists(sharesOf(transactions, month))
}

export function monthTotals(transactions: Table<Transaction>, month: string): Totals {
  let income = 0n
  let expense = 0n
  for (const share of sharesOf(transactions, month)) {
    const totals = shareTotals(share)
    income += totals.income
    expense += totals.expense
  }
  return { income, expense, balance: income - expense }
}

export function monthByCategory(
  transactions: Table<Transaction>,
  month: string,
  type: Category["type"]
): CategoryTotals {
  return mergeTotals(sharesOf(transactions, month).map(shareByCategory[type]))
}

export interface MonthTotals extends Totals {
  month: string
}

/** The six months that end with `lastMonth`, oldest first. */
export function sixMonths(transactions: Table<Transaction>, lastMonth: string): MonthTotals[] {
  return [-5, -4, -3, -2, -1, 0].map(offset => {
    const month = addMonths(lastMonth, offset)
    return { month, ...monthTotals(transactions, month) }
  })
}
