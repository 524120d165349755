import { signedAmount } from "@/lib/finance/transactions"
import { inBatches } from "@/lib/lists"
import type { Money } from "@/lib/money/amount"
import type { ReportProgress } from "@/lib/progress"
import type { Transaction } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"

import type { Statement } from "./statement"

/** The columns of the CSV file and of the workbook's entries. */
export const ENTRY_COLUMNS = [
  "Date",
  "Type",
  "Amount",
  "Currency",
  "Category",
  "Account",
  "To account",
  "Note",
]

export const BALANCE_COLUMNS = [
  ["opening", "Opening balance"],
  ["moneyIn", "Money in"],
  ["moneyOut", "Money out"],
  ["closing", "Closing balance"],
] as const

/** An entry with names in place of ids. A name that doesn't apply is empty. */
export interface Line extends Pick<Transaction, "date" | "type" | "note"> {
  /** Below zero for an expense. */
  amount: Money
  category: string
  account: string
  toAccount: string
}

const BATCH_SIZE = 250

function namesIn(table: Table<{ id: string; name: string }>): Map<string | null, string> {
  return new Map(table.all().map(({ id, name }) => [id, name]))
}

/** Hands over the statement's lines a batch at a time, so that the screen can draw in between. */
export async function eachBatch(
  { entries, ledger }: Statement,
  report: ReportProgress,
  take: (lines: Line[]) => unknown
): Promise<void> {
  const accounts = namesIn(ledger.accounts)
  const categories = namesIn(ledger.categories)
  let done = 0
  for (const batch of inBatches(entries, BATCH_SIZE)) {
    await take(
      batch.map(entry => ({
        date: entry.date,
        type: entry.type,
        note: entry.note,
        amount: signedAmount(entry),
        category: categories.get(entry.categoryId) ?? "",
        account: accounts.get(entry.accountId) ?? "",
        toAccount: accounts.get(entry.toAccountId) ?? "",
      }))
    )
    done += batch.length
    await report(done / entries.length)
  }
}
