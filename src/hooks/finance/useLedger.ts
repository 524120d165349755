import { useShallow } from "zustand/react/shallow"

import { useRecords } from "@/hooks/useRecords"
import type { Ledger } from "@/lib/finance/ledger"

export function useLedger(): Ledger {
  return useRecords(
    useShallow(({ accounts, categories, transactions, budgets }) => ({
      accounts,
      categories,
      transactions,
      budgets,
    }))
  )
}
