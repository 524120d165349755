import { addDays, dayOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { saveTransaction, typeLabels, withCheckedRoute } from "@/lib/finance/transactions"
import { newId } from "@/lib/ids"
import { put, type Action, type Change } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"
import type { Bill, Transaction } from "@/lib/records/schemas/finance"
import { TITLE_LIMIT } from "@/lib/reminders/form"
import { countBefore, nthDay, type Repeat } from "@/lib/reminders/repeat"
import { catchUpTo, MORNING, startingAt } from "@/lib/reminders/timing"
import { startOf } from "@/lib/text"

import { closing, countDue, dueDays, upcomingDay } from "./openDays"
import { billBehind, paymentId } from "./payments"
import { isBill, termsOf, type BillReminder } from "./terms"

/** What may differ from the bill for one payment. */
export type Adjustment = Partial<
  Pick<Transaction, "amountMinor" | "decimals" | "date" | "accountId">
>

/** A payment is dated on its day, so that missed ones land in their own months, or today if early. */
export function paymentDate(day: string, today: string): string {
  return day < today ? day : today
}

/** Records one day of a bill and closes it. A day that is already closed changes nothing. */
export function payBill(id: string, day: string, adjustment: Adjustment = {}): Action {
  return (records, now) => {
    const reminder = billOpenOn(records, id, day, now)
    if (!reminder) return []
    const payment = {
      ...termsOf(reminder.bill),
      id: paymentId(id, day),
      date: paymentDate(day, dayOf(now)),
      note: reminder.title,
      ...adjustment,
    }
    return [
      ...saveTransaction(payment)(records, now),
      putBill(reminder, closing(reminder, day), now),
    ]
  }
}

export function skipBill(id: string, day: string): Action {
  return (records, now) => {
    const reminder = billOpenOn(records, id, day, now)
    return reminder ? [putBill(reminder, closing(reminder, day), now)] : []
  }
}

export function skipAllDue(id: string): Action {
  return ({ reminders }, now) => {
    const reminder = reminders.get(id)
    const last = isBill(reminder) && dueDays(reminder, dayOf(now)).at(-1)
    if (!last) return []
    const { closedUntil, owed } = closing(reminder, last)
    return [putBill(reminder, { closedUntil, owed: owed.filter(day => day > last) }, now)]
  }
}

function billOpenOn(
  { reminders }: Records,
  id: string,
  day: string,
  now: Date
): BillReminder | undefined {
  const reminder = reminders.get(id)
  if (!isBill(reminder)) throw new UserFacingError("That bill has been deleted.")
  if (upcomingDay(reminder, addDays(day, -1)) !== day) return undefined
  // One that was passed over before its time would never ring.
  if (day > (upcomingDay(reminder, dayOf(now)) ?? day))
    throw new UserFacingError("An earlier one is still to come. Pay or skip that first.")
  return reminder
}

function putBill(reminder: BillReminder, days: Partial<Bill>, now: Date): Change {
  const changed = { ...reminder, bill: { ...reminder.bill, ...days } }
  if (countDue(changed, dayOf(now)) === 0) changed.snoozedUntil = null
  return put("reminders", catchUpTo(now)(changed))
}

/** An entry first comes again after its own date, and never in the past. */
export function firstRepeat(date: string, repeat: Repeat, today: string): string {
  return nthDay(date, repeat, Math.max(1, countBefore(date, repeat, today)))
}

/** Makes a bill of a transaction, unless it has one. */
export function repeatTransaction(entry: Transaction, repeat: Repeat): Action {
  return (records, now) => {
    if (repeat === "none" || billBehind(entry.id, records.reminders)) return []
    const terms = withCheckedRoute(records, termsOf(entry))
    const first = firstRepeat(entry.date, repeat, dayOf(now))
    const reminder: BillReminder = {
      ...startingAt(`${first}T${MORNING}`, repeat, { day: entry.date, daysBefore: 0 }),
      id: newId(),
      title:
        startOf(entry.note, TITLE_LIMIT) ||
        (records.categories.get(terms.categoryId)?.name ?? typeLabels[entry.type]),
      kind: "finance",
      linkedId: entry.id,
      bill: { ...terms, closedUntil: null, owed: [] },
    }
    return [put("reminders", catchUpTo(now)(reminder))]
  }
}
