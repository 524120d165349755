import { z } from "zod"

import { optionalText, parsedText } from "@/lib/forms"
import { moneyOf, type StoredAmount } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import { formatForInput } from "@/lib/money/format"
import { parseStoredAmount } from "@/lib/money/parse"
import { transactionSchema, type Transaction } from "@/lib/records/schemas/finance"

import type { Ledger } from "./ledger"
import { lastAccountId, SAME_ACCOUNT } from "./transactions"

const NOTE_LIMIT = 1000

export type TransactionFields = Omit<Transaction, "id" | "importKey">
export type TransactionFormValues = Omit<TransactionFields, keyof StoredAmount> & { amount: string }

/** What a new entry's form starts with. Without `decimals`, the amount is in the country's. */
export type TransactionDraft = Partial<TransactionFields>

function amountIn(draft: TransactionDraft, country: Country): StoredAmount | undefined {
  const { amountMinor, decimals = country.decimals } = draft
  return amountMinor ? { amountMinor, decimals } : undefined
}

/** Fills what the draft leaves open, or names but no longer exists. */
export function transactionFormValues(
  ledger: Ledger,
  draft: TransactionDraft,
  country: Country,
  today: string
): TransactionFormValues {
  const { type = "expense", date = today, note = "" } = draft
  const amount = amountIn(draft, country)
  const category = ledger.categories.get(draft.categoryId)
  return {
    type,
    date,
    note,
    amount: amount ? formatForInput(moneyOf(amount), country) : "",
    categoryId: category?.type === type ? category.id : null,
    accountId: ledger.accounts.get(draft.accountId)?.id ?? lastAccountId(ledger),
    toAccountId: ledger.accounts.get(draft.toAccountId)?.id ?? null,
  }
}

export function transactionFormSchema(
  country: Country,
  draft: TransactionDraft = {}
): z.ZodType<TransactionFields, TransactionFormValues> {
  const existing = amountIn(draft, country)
  return transactionSchema
    .omit({ id: true, amountMinor: true, decimals: true, importKey: true })
    .extend({
      amount: parsedText(text => parseStoredAmount(text, country, { existing })),
      accountId: z.string(),
      // An imported note may be longer, and needn't be cut to save a change.
      note: optionalText(Math.max(NOTE_LIMIT, draft.note?.length ?? 0)),
    })
    .refine(
      ({ type, accountId, toAccountId }) =>
        type !== "transfer" || (toAccountId ?? accountId) !== accountId,
      // Shown together with the amount's error instead of after it.
      { path: ["toAccountId"], error: SAME_ACCOUNT, when: () => true }
    )
    .transform(({ amount, ...fields }) => ({ ...fields, ...amount }))
}
