import { z } from "zod"

import { MAX_AMOUNT_MINOR } from "@/lib/money/amount"

import { amountField, dayField, decimalsField, hueField, idField } from "./fields"

export const accountSchema = z.object({
  id: idField,
  name: z.string(),
  openingBalance: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  decimals: decimalsField,
})

export const categorySchema = z.object({
  id: idField,
  name: z.string(),
  type: z.enum(["income", "expense"]),
  builtIn: z.boolean(),
  icon: z.string(),
  hue: hueField,
  hidden: z.boolean(),
})

export const transactionSchema = z.object({
  id: idField,
  type: z.enum(["income", "expense", "transfer"]),
  amountMinor: amountField,
  decimals: decimalsField,
  categoryId: idField.nullable(),
  accountId: idField,
  toAccountId: idField.nullable(),
  date: dayField,
  note: z.string(),
  /** Identifies its statement row, so that importing that again adds nothing. */
  importKey: z.string().optional(),
})

/** What a finance reminder records when it is paid, and which of its days are still open. */
export const billSchema = transactionSchema
  .omit({ id: true, date: true, note: true, importKey: true })
  .extend({
    /** The latest day that was paid or skipped. Every later day of the series is open. */
    closedUntil: dayField.nullable(),
    /** Earlier days that are still open, in order: passed over, or left by a change of dates. */
    owed: z.array(dayField),
  })

export const budgetSchema = z.object({
  id: idField,
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  categoryId: idField.nullable(),
  /** Holds from `month` until a later record for the same category. Zero ends the limit. */
  limitMinor: z.int().min(0).max(MAX_AMOUNT_MINOR),
  decimals: decimalsField,
})

export type Account = z.infer<typeof accountSchema>
export type Bill = z.infer<typeof billSchema>
export type Budget = z.infer<typeof budgetSchema>
export type Category = z.infer<typeof categorySchema>
export type Transaction = z.infer<typeof transactionSchema>
