import { beforeEach, describe, expect, it } from "vitest"

import { toMoney } from "@/lib/money/amount"
import { budgetSchema } from "@/lib/records/schemas/finance"

import { bank, entry, ownCategory } from "../../../test/support/finance"
import { openTestStore, putAll } from "../../../test/support/records"
import { dailyAllowance, headlineOf, monthBudget, progressOf } from "./budgets"
import { deleteCategory } from "./categories"
import { limitsIn, removeLimit, setLimit } from "./limits"
import { saveTransaction } from "./transactions"

const cents = amountMinor => ({ amountMinor, decimals: 2 })

it.each([
  [39_999, "normal", 79],
  [40_000, "near", 80],
  [50_000, "near", 100],
  [50_001, "over", 101],
])("%i cents of 500.00 is %s, at %i percent", (spent, level, percent) => {
  expect(progressOf(toMoney(spent, 2), toMoney(500, 0))).toMatchObject({ level, percent })
})

it.each([
  ["2027-03", "2027-03-10", 100_000n, { perDay: 4540n, days: 22 }],
  ["2027-03", "2027-03-31", 100_000n, { perDay: 100_000n, days: 1 }],
  ["2028-02", "2027-03-10", 29_000n, { perDay: 1000n, days: 29 }],
  ["2027-02", "2027-03-10", 100_000n, null],
  ["2027-03", "2027-03-10", -10n, null],
])("spreads what is left of %s as of %s", (month, today, left, allowance) => {
  expect(dailyAllowance(left, month, today, 2)).toEqual(allowance)
})

describe("limits", () => {
  let store
  const januaryToMay = categoryId =>
    [1, 2, 3, 4, 5].map(
      month =>
        limitsIn(store.records().budgets, `2027-0${month}`).get(categoryId)?.limitMinor ?? null
    )

  beforeEach(async () => {
    store = (await openTestStore()).store
    await store.commit(setLimit("2027-02", "food", cents(500)))
  })

  it("carry forward, and a change leaves earlier months and other limits alone", async () => {
    await store.commit(setLimit("2027-01", null, cents(900)))
    await store.commit(setLimit("2027-04", "food", cents(600)))
    await store.commit(setLimit("2027-04", "food", cents(700)))
    expect(januaryToMay("food")).toEqual([null, 500, 500, 700, 700])
    expect(januaryToMay(null)).toEqual([900, 900, 900, 900, 900])
    expect(store.records().budgets.size).toBe(3)
  })

  it("end from the month they are removed in", async () => {
    await store.commit(removeLimit("2027-04", "food"))
    expect(januaryToMay("food")).toEqual([null, 500, 500, null, null])
    for (const budget of store.records().budgets.all())
      expect(budgetSchema.parse(budget)).toEqual(budget)
    await store.commit(removeLimit("2027-02", "food"))
    expect(januaryToMay("food")).toEqual([null, null, null, null, null])
  })

  it("add up month by month when a category is merged into another", async () => {
    await store.commit(putAll("categories", [ownCategory("Pets")]))
    await store.commit(setLimit("2027-01", "pets", cents(30)))
    await store.commit(setLimit("2027-03", "pets", { amountMinor: 2, decimals: 0 }))
    await store.commit(removeLimit("2027-05", "pets"))
    await store.commit(deleteCategory("pets", "food"))
    expect(januaryToMay("food")).toEqual([30, 530, 700, 700, 500])
    expect(januaryToMay("pets")).toEqual([null, null, null, null, null])
  })

  it("let go of an expense that becomes a transfer", async () => {
    const lunch = entry({ amountMinor: 450 })
    await store.commit(putAll("accounts", [bank]))
    await store.commit(saveTransaction(lunch))
    expect(headlineOf(monthBudget(store.records(), "2027-03"))).toMatchObject({
      name: "Food budget",
      percent: 90,
    })
    await store.commit(saveTransaction({ ...lunch, type: "transfer", toAccountId: "bank" }))
    expect(monthBudget(store.records(), "2027-03").limited).toMatchObject([{ spent: 0n }])
    expect(store.records().transactions.get(lunch.id).categoryId).toBeNull()
  })
})
