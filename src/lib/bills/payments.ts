import type { Reminder } from "@/lib/records/schemas/reminder"
import type { Table } from "@/lib/records/table"

import { billsOf, type BillReminder } from "./terms"

/** A payment's id names its bill and its day, so one day can never make two transactions. */
export function paymentId(reminderId: string, day: string): string {
  return `${reminderId}@${day}`
}

/** The bill that a transaction paid, or that was made from it. */
export function billBehind(
  transactionId: string,
  reminders: Table<Reminder>
): BillReminder | undefined {
  return billsOf(reminders).find(
    ({ id, linkedId, repeat }) =>
      repeat !== "none" &&
      (linkedId === transactionId || transactionId.startsWith(paymentId(id, "")))
  )
}
