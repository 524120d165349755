import type { Category, Transaction } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"
import { createPacer } from "@/lib/scheduling"
import { fold } from "@/lib/search/fold"

import type { Ledger } from "./ledger"

// A word that mixes runs of digits with letters ("2k4lt0y9"), or digits with a short tag ("tx8842").
const REFERENCE = /\b(?:[a-z]*\d+[a-z]+\d[a-z\d]*|[a-z]{0,2}\d{3,}[a-z]{0,2}\b)/g
const NOT_LETTERS = /[^\p{L}\p{M}]+/gu

/** What stays the same in a payee's text from one payment to the next. */
export function payeeKey(text: string): string {
  const folded = fold(text)
  return folded.replace(REFERENCE, "").replace(NOT_LETTERS, "") || folded.replace(/\s+/g, "")
}

/** An entry with a category beats one without; then the later day wins, then the later addition. */
function moreTelling(earlier: Transaction | undefined, added: Transaction): Transaction {
  if (!earlier) return added
  if (!earlier.categoryId !== !added.categoryId) return added.categoryId ? added : earlier
  return added.date >= earlier.date ? added : earlier
}

type Latest = Partial<Record<Category["type"] | "either", Transaction>>

const payeesOf = cached((entries: readonly Transaction[]) => {
  const payees = new Map<string, Latest>()
  const byNote = new Map<string, Latest>()
  for (const entry of entries) {
    if (entry.type === "transfer" || entry.note === "") continue
    let latest = byNote.get(entry.note)
    if (!latest) {
      const key = payeeKey(entry.note)
      latest = payees.get(key) ?? {}
      payees.set(key, latest)
      byNote.set(entry.note, latest)
    }
    latest[entry.type] = moreTelling(latest[entry.type], entry)
    latest.either = moreTelling(latest.either, entry)
  }
  return payees
})

const payeePages = cached((table: Table<Transaction>) =>
  table.pages.map(page => payeesOf(page.records))
)

export interface PayeeHabit {
  type: Category["type"]
  categoryId: string | null
  accountId: string
}

/**
 * The category and account last used with a note or payee, whatever its case, spacing and reference
 * numbers. With `type`, only entries of that type count. A hidden category is not suggested.
 */
export function recallPayee(
  { transactions, categories }: Pick<Ledger, "transactions" | "categories">,
  text: string,
  type?: Category["type"]
): PayeeHabit | null {
  const key = payeeKey(text)
  if (key === "") return null
  let best: Transaction | undefined
  for (const payees of payeePages(transactions)) {
    const entry = payees.get(key)?.[type ?? "either"]
    if (entry) best = moreTelling(best, entry)
  }
  if (!best || best.type === "transfer") return null
  const categoryId = categories.get(best.categoryId)?.hidden ? null : best.categoryId
  return { type: best.type, categoryId, accountId: best.accountId }
}

const allPayees = cached((transactions: Table<Transaction>) => {
  const all = { income: new Map<string, Transaction>(), expense: new Map<string, Transaction>() }
  for (const payees of payeePages(transactions)) {
    payees.forEach(({ income, expense }, key) => {
      if (income?.categoryId) all.income.set(key, moreTelling(all.income.get(key), income))
      if (expense?.categoryId) all.expense.set(key, moreTelling(all.expense.get(key), expense))
    })
  }
  return all
})

/** The category that `recallPayee` gives, by `payeeKey`. Slower at first, faster over thousands. */
export function usualCategory(
  { transactions, categories }: Pick<Ledger, "transactions" | "categories">,
  key: string,
  type: Category["type"]
): Category | undefined {
  const category = categories.get(allPayees(transactions)[type].get(key)?.categoryId)
  return category?.hidden ? undefined : category
}

/** Reads the notes ahead of the first `recallPayee`, a slice at a time. */
export async function preparePayees(transactions: Table<Transaction>): Promise<void> {
  const pace = createPacer()
  for (const { records } of transactions.pages) {
    await pace()
    payeesOf(records)
  }
}
