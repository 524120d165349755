import { UserFacingError } from "@/lib/errors"
import { moneyOf, type Money, type StoredAmount } from "@/lib/money/amount"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Transaction } from "@/lib/records/schemas/finance"

import type { Ledger } from "./ledger"

export const SAME_ACCOUNT = "A transfer needs two different accounts."

export const typeLabels: Record<Transaction["type"], string> = {
  expense: "Expense",
  income: "Income",
  transfer: "Transfer",
}

/** Below zero for an expense. */
export function signedAmount(entry: StoredAmount & Pick<Transaction, "type">): Money {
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

/** Where money comes from and goes to. */
export type Route = Pick<Transaction, "type" | "categoryId" | "accountId" | "toAccountId">

/** "Bank", or "Bank → Savings". */
export function accountNames(
  accounts: Ledger["accounts"],
  { accountId, toAccountId }: Route
): string {
  return [accountId, toAccountId].flatMap(id => accounts.get(id)?.name ?? []).join(" → ")
}

/** Refuses a missing account or a wrong category, and drops what the type has no use for. */
export function withCheckedRoute<Entry extends Route>(
  { accounts, categories }: Pick<Ledger, "accounts" | "categories">,
  entry: Entry
): Entry {
  const { type, accountId, toAccountId, categoryId } = entry
  if (!accounts.get(accountId)) throw new UserFacingError("Choose an account.")
  if (type === "transfer") {
    if (!accounts.get(toAccountId) || toAccountId === accountId) {
      throw new UserFacingError(SAME_ACCOUNT)
    }
    return { ...entry, categoryId: null }
  }
  if (categoryId && categories.get(categoryId)?.type !== type) {
    throw new UserFacingError(`Choose an ${type} category.`)
  }
  return { ...entry, toAccountId: null }
}

/** Adds the transaction, or replaces the one with its id. */
export function saveTransaction(transaction: Transaction): Action {
  return records => [put("transactions", withCheckedRoute(records, transaction))]
}

export function deleteTransaction(id: string): Action {
  return () => [remove("transactions", id)]
}
