import type { Records } from "@/lib/records/collections"
import type { StoreState } from "@/lib/records/store"

/** The tables that Finance reads. */
export type Ledger = Pick<Records, "accounts" | "categories" | "transactions" | "budgets">

/** For questions about one month only. Launch has this month's before the others are read. */
export function ledgerForMonth(
  records: Records,
  firstMonth: StoreState["firstMonth"],
  month: string
): Ledger {
  const { accounts, categories, budgets } = records
  const { transactions } = firstMonth?.month === month ? firstMonth : records
  return { accounts, categories, budgets, transactions }
}
