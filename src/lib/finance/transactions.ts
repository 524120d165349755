import { UserFacingError } from "@/lib/errors"
import { moneyOf, type Money } from "@/lib/money/amount"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Transaction } from "@/lib/records/schemas/finance"

import type { Ledger } from "./ledger"

export const TRANSACTION_NOTE_LIMIT = 1000
export const SAME_ACCOUNT = "A transfer needs two different accounts."

export const typeLabels: Record<Transaction["type"], string> = {
  expense: "Expense",
  income: "Income",
  transfer: "Transfer",
}

/** Below zero for an expense. */
export function signedAmount(entry: Transaction): Money {
  return entry.type === "expense" ? -moneyOf(entry) : moneyOf(entry)
}

/** The account of the income or expense added last, or else the first account. */
export function lastAccountId({
  accounts,
  transactions,
}: Pick<Ledger, "accounts" | "transactions">): string {
  const last = transactions.all().findLast(entry => entry.type !== "transfer")
  return (accounts.get(last?.accountId) ?? accounts.all().at(0))?.id ?? ""
}

/** Adds the transaction, or replaces the one with its id. */
export function saveTransaction(transaction: Transaction): Action {
  return ({ accounts, categories }) => {
    const { type, accountId, toAccountId, categoryId } = transaction
    if (!accounts.get(accountId)) throw new UserFacingError("Choose an account.")
    if (type === "transfer") {
      if (!accounts.get(toAccountId) || toAccountId === accountId) {
        throw new UserFacingError(SAME_ACCOUNT)
      }
      return [put("transactions", { ...transaction, categoryId: null })]
    }
    if (categoryId && categories.get(categoryId)?.type !== type) {
      throw new UserFacingError(`Choose an ${type} category.`)
    }
    return [put("transactions", { ...transaction, toAccountId: null })]
  }
}

export function deleteTransaction(id: string): Action {
  return () => [remove("transactions", id)]
}
