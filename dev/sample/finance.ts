import { addDays, dayOf } from "@/lib/dates/days"
import { newId } from "@/lib/ids"
import { put, type Change } from "@/lib/records/changes"

import type { AddSample } from "."

const DAYS = 180
const HABITS: [everyDays: number, categoryId: string, note: string, usualMinor: number][] = [
  [2, "food", "Coffee", 380],
  [3, "transport", "Metro", 520],
  [5, "groceries", "Corner market", 4600],
  [9, "food", "Dinner out", 3400],
  [13, "entertainment", "Cinema", 1800],
  [29, "bills", "Electricity", 7200],
]

export const addSampleFinance: AddSample = store =>
  store.commit(({ settings }, now) => {
    const changes: Change[] = []
    for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
      const date = addDays(dayOf(now), -daysAgo)
      const add = (
        type: "income" | "expense",
        categoryId: string,
        note: string,
        amountMinor: number
      ): void => {
        const decimals = settings.currencyDecimals
        changes.push(
          put("transactions", {
            id: newId(),
            type,
            amountMinor,
            decimals,
            categoryId,
            accountId: "cash",
            toAccountId: null,
            date,
            note,
          })
        )
      }
      if (date.endsWith("-01")) add("income", "salary", "Monthly pay", 340_000)
      if (date.endsWith("-02")) add("expense", "housing", "Rent", 115_000)
      for (const [everyDays, categoryId, note, usualMinor] of HABITS) {
        if (daysAgo % everyDays === 0)
          add("expense", categoryId, note, usualMinor + ((daysAgo * 35) % 400))
      }
    }
    return changes
  })
