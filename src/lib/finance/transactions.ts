import { UserFacingError } from "@/lib/errors"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Transaction } from "@/lib/records/schemas/finance"

export const TRANSACTION_NOTE_LIMIT = 1000

/** Adds the transaction, or replaces the one with its id. */
export function saveTransaction(transaction: Transaction): Action {
  return ({ accounts, categories }) => {
    const { type, accountId, toAccountId, categoryId } = transaction
    if (!accounts.get(accountId)) throw new UserFacingError("Choose an account.")
    if (type === "transfer") {
      if (!accounts.get(toAccountId) || toAccountId === accountId) {
        throw new UserFacingError("A transfer needs two different accounts.")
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
