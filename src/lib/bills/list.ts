import { addDays, addMonths, monthOf } from "@/lib/dates/days"
import { compareText, joinLists } from "@/lib/lists"
import { moneyOf, type Money } from "@/lib/money/amount"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { Table } from "@/lib/records/table"

import { countDue, dueDays, oldestOpenDay, upcomingDay } from "./openDays"
import { paymentId } from "./payments"
import { billsOf, type BillReminder, type BillTerms } from "./terms"

/** One open day of a bill. */
export interface Occurrence {
  id: string
  reminder: BillReminder
  day: string
}

const occurrence = (reminder: BillReminder, day: string): Occurrence => ({
  id: paymentId(reminder.id, day),
  reminder,
  day,
})

function oldestFirst(a: Occurrence, b: Occurrence): number {
  return compareText(a.day, b.day) || compareText(a.reminder.title, b.reminder.title)
}

function oneOfEach(
  bills: readonly BillReminder[],
  dayFor: (reminder: BillReminder) => string | undefined
): Occurrence[] {
  return bills
    .flatMap(reminder => {
      const day = dayFor(reminder)
      return day ? occurrence(reminder, day) : []
    })
    .sort(oldestFirst)
}

/** The oldest `limit` of those due by today, and how many more there are. */
export function dueBills(
  reminders: Table<Reminder>,
  today: string,
  limit = Infinity
): { due: Occurrence[]; more: number } {
  const bills = billsOf(reminders)
  const count = bills.reduce((sum, reminder) => sum + countDue(reminder, today), 0)
  const longestWaiting = oneOfEach(bills, oldestOpenDay).slice(0, limit)
  const due = joinLists(
    longestWaiting.map(({ reminder }) =>
      dueDays(reminder, today, limit).map(day => occurrence(reminder, day))
    )
  )
    .sort(oldestFirst)
    .slice(0, limit)
  return { due, more: count - due.length }
}

/** The next one of each bill after today. */
export function upcomingBills(reminders: Table<Reminder>, today: string): Occurrence[] {
  return oneOfEach(billsOf(reminders), reminder => upcomingDay(reminder, today))
}

/** What is still open in a month, by type. The present month takes in what is overdue. */
export function openInMonth(
  reminders: Table<Reminder>,
  month: string,
  today: string
): Record<BillTerms["type"], Money> {
  const [dayBefore, lastDay] = [month, addMonths(month, 1)].map(each => addDays(`${each}-01`, -1))
  const totals = { expense: 0n, income: 0n, transfer: 0n }
  for (const reminder of billsOf(reminders)) {
    const earlier = month === monthOf(today) ? 0 : countDue(reminder, dayBefore)
    const count = countDue(reminder, lastDay) - earlier
    totals[reminder.bill.type] += moneyOf(reminder.bill) * BigInt(count)
  }
  return totals
}
