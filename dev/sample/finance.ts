import type { BillTerms } from "@/lib/bills/terms"
import { addDays, dayOf, monthOf } from "@/lib/dates/days"
import { newId } from "@/lib/ids"
import { toMinor, toMoney } from "@/lib/money/amount"
import { put } from "@/lib/records/changes"
import type { Transaction } from "@/lib/records/schemas/finance"
import { countBefore, nthDay, type Repeat } from "@/lib/reminders/repeat"
import { catchUpTo, MORNING, startingAt } from "@/lib/reminders/timing"

import type { AddSample } from "."

// Amounts are in hundredths. A transfer's target is an account, any other's a category.
type Entry = [
  type: Transaction["type"],
  accountId: string,
  target: string,
  note: string,
  amount: number,
]

const DAYS = 180
const ACCOUNTS = [
  ["cash", "Cash", 12_000],
  ["bank", "Bank", 240_000],
  ["card", "Credit card", -31_050],
  ["savings", "Savings", 500_000],
] as const
const LIMITS = [
  [null, 220_000],
  ["food", 20_000],
  ["groceries", 42_000],
  ["shopping", 9000],
] as const
const MONTHLY: [day: string, ...Entry][] = [
  ["01", "income", "bank", "salary", "Monthly pay", 340_000],
  ["02", "expense", "bank", "housing", "Rent", 95_000],
  ["03", "transfer", "bank", "savings", "", 60_000],
  ["05", "expense", "bank", "bills", "Electricity", 9400],
  ["08", "transfer", "bank", "cash", "Cash machine", 15_000],
  ["20", "transfer", "bank", "card", "Card bill", 68_000],
  ["28", "income", "savings", "interest", "", 1850],
]
const HABITS: [everyDays: number, ...Entry][] = [
  [2, "expense", "cash", "food", "Coffee", 380],
  [3, "expense", "cash", "transport", "Metro", 320],
  [5, "expense", "card", "groceries", "Corner market", 6200],
  [9, "expense", "card", "food", "Dinner out", 3400],
  [13, "expense", "card", "entertainment", "Cinema", 1800],
  [23, "expense", "card", "shopping", "Clothes", 7900],
  [41, "income", "bank", "business", "Logo design", 45_000],
]
const BILLS: [inDays: number, repeat: Repeat, ...Entry][] = [
  [-2, "monthly", "expense", "bank", "bills", "Broadband", 3900],
  [0, "monthly", "expense", "card", "health", "Gym", 2900],
  [47, "yearly", "expense", "bank", "transport", "Car insurance", 54_000],
]
const MONTHLY_BILLS = ["Monthly pay", "Rent", "Card bill"]

export const addSampleFinance: AddSample = store =>
  store.commit(({ settings: { currencyDecimals: decimals } }, now) => {
    const minor = (hundredths: number): number => toMinor(toMoney(hundredths, 2), decimals)
    const month = monthOf(addDays(dayOf(now), -DAYS))
    const changes = [
      ...ACCOUNTS.map(([id, name, opening]) =>
        put("accounts", { id, name, openingBalance: minor(opening), decimals })
      ),
      ...LIMITS.map(([categoryId, limit]) =>
        put("budgets", { id: newId(), month, categoryId, limitMinor: minor(limit), decimals })
      ),
    ]

    function termsOf([type, accountId, target, , amount]: Entry, extra = 0): BillTerms {
      const [categoryId, toAccountId] = type === "transfer" ? [null, target] : [target, null]
      return {
        type,
        categoryId,
        accountId,
        toAccountId,
        amountMinor: minor(amount + extra),
        decimals,
      }
    }

    function add(date: string, entry: Entry, extra = 0): void {
      changes.push(
        put("transactions", { id: newId(), date, note: entry[3], ...termsOf(entry, extra) })
      )
    }

    function addBill(firstDay: string, repeat: Repeat, entry: Entry): void {
      const reminder = catchUpTo(now)({
        ...startingAt(`${firstDay}T${MORNING}`, repeat),
        id: newId(),
        title: entry[3],
        kind: "finance",
        linkedId: null,
        bill: { ...termsOf(entry), closedUntil: null, owed: [] },
      })
      changes.push(put("reminders", reminder))
    }

    for (const [inDays, repeat, ...entry] of BILLS)
      addBill(addDays(dayOf(now), inDays), repeat, entry)
    for (const [day, ...entry] of MONTHLY.filter(each => MONTHLY_BILLS.includes(each[4]))) {
      const paid = countBefore(`${month}-${day}`, "monthly", addDays(dayOf(now), 1))
      addBill(nthDay(`${month}-${day}`, "monthly", paid), "monthly", entry)
    }

    for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
      const date = addDays(dayOf(now), -daysAgo)
      for (const [day, ...entry] of MONTHLY) if (date.endsWith(day)) add(date, entry)
      for (const [everyDays, ...entry] of HABITS)
        if (daysAgo % everyDays === Math.floor(everyDays / 5))
          add(date, entry, (daysAgo * 35) % 400)
    }
    return changes
  })
