import { toMoney, type Money } from "@/lib/money/amount"
import { mergeTotals, Tally } from "@/lib/money/tally"
import type { Records } from "@/lib/records/collections"
import type { Account, Transaction } from "@/lib/records/schemas/finance"
import { perPage } from "@/lib/records/views"

export interface AccountBalance {
  account: Account
  balance: Money
}

/** What entered and left each account, by its id, transfers included. */
export interface Flows {
  moneyIn: Map<string | null, Money>
  moneyOut: Map<string | null, Money>
}

export function flowsOf(entries: readonly Transaction[]): Flows {
  const moneyIn = new Tally<string | null>()
  const moneyOut = new Tally<string | null>()
  for (let index = 0; index < entries.length; index++) {
    const { type, accountId, amountMinor, decimals } = entries[index]
    if (type === "income") moneyIn.add(accountId, amountMinor, decimals)
    else moneyOut.add(accountId, amountMinor, decimals)
    if (type === "transfer") moneyIn.add(entries[index].toAccountId, amountMinor, decimals)
  }
  return { moneyIn: moneyIn.totals(), moneyOut: moneyOut.totals() }
}

export function openingBalanceOf({ openingBalance, decimals }: Account): Money {
  return toMoney(openingBalance, decimals)
}

export function balanceAfter(account: Account, { moneyIn, moneyOut }: Flows): Money {
  const { id } = account
  return openingBalanceOf(account) + (moneyIn.get(id) ?? 0n) - (moneyOut.get(id) ?? 0n)
}

const pageFlows = perPage(flowsOf)

export function accountBalances({
  accounts,
  transactions,
}: Pick<Records, "accounts" | "transactions">): AccountBalance[] {
  const pages = pageFlows(transactions)
  const flows = {
    moneyIn: mergeTotals(pages.map(page => page.moneyIn)),
    moneyOut: mergeTotals(pages.map(page => page.moneyOut)),
  }
  return accounts.all().map(account => ({ account, balance: balanceAfter(account, flows) }))
}
