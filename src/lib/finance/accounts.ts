import { billsOf } from "@/lib/bills/terms"
import { UserFacingError } from "@/lib/errors"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Account } from "@/lib/records/schemas/finance"
import { countOf } from "@/lib/text"

import { distinctName } from "./names"
import type { Route } from "./transactions"

export function touchesAccount(entry: Route, accountId: string): boolean {
  return entry.accountId === accountId || entry.toAccountId === accountId
}

/** Adds the account, or replaces the one with its id. */
export function saveAccount(account: Account): Action {
  return ({ accounts }) => [
    put("accounts", { ...account, name: distinctName(account, accounts.all()) }),
  ]
}

export function deleteAccount(id: string): Action {
  return ({ accounts, transactions, reminders }) => {
    const account = accounts.get(id)
    if (!account) return []
    if (accounts.size === 1)
      throw new UserFacingError("This is your only account. Add another before deleting it.")
    const used = transactions.all().filter(entry => touchesAccount(entry, id)).length
    const bills = billsOf(reminders).filter(({ bill }) => touchesAccount(bill, id)).length
    const held = [used && countOf(used, "entry", "entries"), bills && countOf(bills, "bill")]
    if (used + bills > 0) {
      throw new UserFacingError(
        `${account.name} isn’t empty. Move or delete its ${held.filter(Boolean).join(" and ")} first.`
      )
    }
    return [remove("accounts", id)]
  }
}
