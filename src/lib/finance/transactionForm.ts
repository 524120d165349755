import { z } from "zod"

import { optionalText, parsedText } from "@/lib/forms"
import type { StoredAmount } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import { parseStoredAmount } from "@/lib/money/parse"
import { transactionSchema, type Transaction } from "@/lib/records/schemas/finance"

import { TRANSACTION_NOTE_LIMIT } from "./transactions"

export type TransactionFields = Omit<Transaction, "id">
export type TransactionFormValues = Omit<TransactionFields, keyof StoredAmount> & { amount: string }

export function transactionFormSchema(
  country: Country,
  existing?: StoredAmount
): z.ZodType<TransactionFields, TransactionFormValues> {
  return transactionSchema
    .omit({ id: true, amountMinor: true, decimals: true })
    .extend({
      amount: parsedText(text => parseStoredAmount(text, country, { existing })),
      note: optionalText(TRANSACTION_NOTE_LIMIT),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, ...amount }))
}
