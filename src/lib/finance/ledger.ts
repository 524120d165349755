import type { Records } from "@/lib/records/collections"

/** The tables that Finance reads. */
export type Ledger = Pick<Records, "accounts" | "categories" | "transactions" | "budgets">
