import type { Bill } from "@/lib/records/schemas/finance"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"

/** What is recorded when a bill is paid. Regular income and transfers are bills too. */
export type BillTerms = Omit<Bill, "closedUntil" | "owed">

export type BillReminder = Reminder & { bill: Bill }

export function isBill(reminder: Reminder | undefined): reminder is BillReminder {
  return Boolean(reminder?.bill)
}

export const billsOf = cached((reminders: Table<Reminder>) => reminders.all().filter(isBill))

/** The terms alone, out of a bill or a transaction. */
export function termsOf(source: BillTerms): BillTerms {
  const { type, amountMinor, decimals, categoryId, accountId, toAccountId } = source
  return { type, amountMinor, decimals, categoryId, accountId, toAccountId }
}
