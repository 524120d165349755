import { typeLabels } from "@/lib/finance/transactions"

export const CATEGORY_TYPES = [
  { value: "expense", label: typeLabels.expense },
  { value: "income", label: typeLabels.income },
] as const

export const ENTRY_TYPES = [
  ...CATEGORY_TYPES,
  { value: "transfer", label: typeLabels.transfer },
] as const
