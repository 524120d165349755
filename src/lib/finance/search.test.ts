import { describe, expect, it } from "vitest"

import { countryOf } from "@/lib/money/country"

import { bank, entry, income, transfer } from "../../../test/support/finance"
import { openTestStore, putAll } from "../../../test/support/records"
import { recallPayee } from "./payees"
import { findEntries } from "./search"
import { transactionFormValues } from "./transactionForm"

async function ledgerOf(entries) {
  const { store } = await openTestStore()
  await store.commit(putAll("accounts", [bank]))
  await store.commit(putAll("transactions", entries))
  return store.records()
}

it.each([
  [{ query: "CAFE" }, "ab"],
  [{ query: "cafe", month: "2027-03" }, "a"],
  [{ query: "12" }, "abc"],
  [{ query: "12,5" }, "a"],
  [{ query: "-$12.00" }, "b"],
  [{ query: "1,200" }, "d"],
  [{ query: "salary" }, "d"],
  [{ query: "1.2.3" }, ""],
  [{ types: ["income", "transfer"] }, "de"],
  [{ accountIds: ["bank"] }, "de"],
  [{ categoryIds: [null] }, "c"],
])("searching %j finds %j", async (wanted, ids) => {
  const ledger = await ledgerOf([
    entry({ id: "a", note: "Café", amountMinor: 1250 }),
    entry({ id: "b", note: "cafe", amountMinor: 12, decimals: 0, date: "2027-02-01" }),
    entry({ id: "c", note: "Bus 12", categoryId: null }),
    income({ id: "d", amountMinor: 120_000, accountId: "bank" }),
    transfer({ id: "e" }),
  ])
  const found = findEntries(ledger, wanted, countryOf("US"))
  expect(found.map(({ id }) => id).join("")).toBe(ids)
})

describe("recallPayee", () => {
  it.each([
    ["Star Bucks", " STARBUCKS ", true],
    ["UPI/402918375512/Swiggy", "upi-511200938471-SWIGGY", true],
    ["AMZN Mktp US*2K4LT0Y92", "AMZN MKTP US*RT7Q11AB0", true],
    ["Uber TX8842 ref 12", "uber REF99310", true],
    ["चाय १२", "चाय", true],
    ["☕", "☕ ", true],
    ["☕", "🍕", false],
    ["O2 bill", "bill", false],
    ["Uber", "Uber Eats", false],
    ["", "", false],
  ])("knowing %j, recalls %j: %s", async (note, typed, isSame) => {
    const ledger = await ledgerOf([entry({ note, accountId: "bank" })])
    expect(recallPayee(ledger, typed)).toEqual(
      isSame ? { type: "expense", categoryId: "food", accountId: "bank" } : null
    )
  })

  it("takes the latest entry that has a category, of the type asked for", async () => {
    const ledger = await ledgerOf([
      entry({ note: "Acme", categoryId: "bills", date: "2027-02-01" }),
      entry({ note: "Acme", categoryId: "health", date: "2027-01-01" }),
      entry({ note: "Acme", categoryId: null, date: "2027-03-01" }),
      income({ note: "Acme", date: "2027-02-15" }),
    ])
    expect(recallPayee(ledger, "acme", "expense").categoryId).toBe("bills")
    expect(recallPayee(ledger, "acme").categoryId).toBe("salary")
  })
})

it("starts a form from a draft, with the last account where it names none that exists", async () => {
  const ledger = await ledgerOf([entry({ accountId: "bank" }), transfer()])
  const draft = { type: "income", amountMinor: 470, categoryId: "food", accountId: "gone" }
  expect(transactionFormValues(ledger, draft, countryOf("DE"), "2027-03-10")).toMatchObject({
    amount: "4,70",
    categoryId: null,
    accountId: "bank",
    date: "2027-03-10",
  })
})
