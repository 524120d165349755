import { expect, it } from "vitest"

import { countryOf } from "@/lib/money/country"

import { bank, transfer } from "../../../test/support/finance"
import { openTestStore } from "../../../test/support/records"
import { accountFormSchema, accountFormValues } from "./accountForm"
import { deleteAccount, saveAccount } from "./accounts"
import { deleteTransaction, saveTransaction } from "./transactions"

it("deletes only an empty account, and never the last", async () => {
  const { store } = await openTestStore()
  await store.commit(saveAccount(bank))
  await store.commit(saveTransaction(transfer({ id: "moved" })))
  await expect(store.commit(deleteAccount("bank"))).rejects.toThrow("Bank isn’t empty")
  await store.commit(deleteTransaction("moved"))
  await store.commit(deleteAccount("cash"))
  await expect(store.commit(deleteAccount("bank"))).rejects.toThrow("only account")
})

it.each([
  [" CASH ", "already have “Cash”"],
  ["  ", "Enter a name"],
  ["x".repeat(61), "60 characters"],
])("refuses the name %j", async (name, reason) => {
  const { store } = await openTestStore()
  await expect(store.commit(saveAccount({ ...bank, name }))).rejects.toThrow(reason)
})

it.each([
  ["", false, 0],
  ["0", true, 0],
  ["12.50", false, 1250],
  ["12.50", true, -1250],
  ["-12.50", false, -1250],
  ["-12.50", true, -1250],
])("opens with %j, owed %s, at %i", (opening, isOwed, minor) => {
  const schema = accountFormSchema("card", [], countryOf("US"))
  expect(schema.parse({ name: "Card", opening, isOwed }).openingBalance).toBe(minor)
})

it("keeps an opening balance that is saved again in another country", () => {
  const card = { ...bank, openingBalance: -1250 }
  const japan = countryOf("JP")
  expect(accountFormSchema("bank", [card], japan).parse(accountFormValues(japan, card))).toEqual(
    card
  )
})
