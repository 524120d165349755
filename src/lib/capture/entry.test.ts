import { expect, it } from "vitest"

import { setCategoryHidden } from "@/lib/finance/categories"
import { newId } from "@/lib/ids"
import { catchUpTo } from "@/lib/reminders/timing"
import { setTaskDone } from "@/lib/tasks/actions"

import { bank, ownCategory } from "../../../test/support/finance"
import { createTestClock, openTestStore, putAll } from "../../../test/support/records"
import { picksAfterEdit, readEntry } from "./entry"
import { saveEntry } from "./save"

async function openQuickAdd() {
  const { store, clock } = await openTestStore({
    region: "IN",
    clock: createTestClock("2027-02-10T10:00"),
  })
  await store.commit(putAll("accounts", [bank]))
  const context = () => ({ ledger: store.records(), now: clock.now(), countryCode: "IN" })
  const read = (text, picks = {}) => readEntry(text, picks, context())
  const add = (text, picks = {}) => store.commit(saveEntry(newId(), read(text, picks)))
  return { store, context, read, add }
}

it("guesses a category, then remembers each payee’s own and its account", async () => {
  const { read, add } = await openQuickAdd()
  expect(read("chai 40").money).toEqual({ type: "expense", categoryId: "food", accountId: "cash" })
  await add("chai 40", { categoryId: "groceries", accountId: "bank" })
  await add("uber 320", { accountId: "cash" })
  expect(read("CHAI 15").money).toMatchObject({ categoryId: "groceries", accountId: "bank" })
})

it("remembers who pays the owner, unless the words say otherwise", async () => {
  const { read, add } = await openQuickAdd()
  await add("acme 5000", { kind: "income" })
  expect(read("acme 7000").kind).toBe("income")
  expect(read("paid acme 7000").kind).toBe("expense")
  await add("amazon 900")
  await add("+900 amazon")
  expect(read("amazon 250").kind).toBe("expense")
})

it("takes a category that the title names, and none that is hidden or of the other type", async () => {
  const { store, read } = await openQuickAdd()
  await store.commit(putAll("categories", [ownCategory("Pets")]))
  expect(read("pets food 300").money?.categoryId).toBe("pets")
  expect(read("+300 salary", { categoryId: "pets" }).money?.categoryId).toBe("salary")
  await store.commit(setCategoryHidden("food", true))
  expect(read("chai 40").money?.categoryId).toBeNull()
})

it.each([
  ["lunch €12", /another currency/],
  ["lunch 120+45", /more than one amount/],
  ["chai 40\nsamosa 20", /more than one amount/],
  ["expense: lunch", /Add an amount/],
  ["remind me tomorrow", /Give the reminder a title/],
  ["remind me to stretch today at 8am", /has passed/],
  ["note:", /Write the note/],
])("refuses %s", async (text, reason) => {
  const { add } = await openQuickAdd()
  await expect(add(text)).rejects.toThrow(reason)
})

it.each([
  ["salary 52000 every month on the last day", {}, { date: "2027-02-28", direction: "income" }],
  ["pay salary 12000 every month", {}, { direction: "expense" }],
  [
    "gym tomorrow",
    { kind: "reminder", date: undefined, time: undefined },
    { date: "2027-02-11", time: "09:00" },
  ],
  ["gym", { time: "18:00" }, { date: "2027-02-10" }],
  ["bus 534 fare 30", {}, { amountMinor: 3000 }],
  [
    "Your card bill of Rs 4,500.00 is due on 20-02-2027. Min due Rs 225.",
    { kind: "reminder" },
    { date: "2027-02-20", time: "09:00" },
  ],
])("reads %s", async (text, picks, expected) => {
  const { read } = await openQuickAdd()
  expect(read(text, picks)).toMatchObject(expected)
})

it("keeps a pick until the text says something new about it", async () => {
  const { context } = await openQuickAdd()
  const picks = { amountMinor: 4500, date: "2027-02-01" }
  expect(picksAfterEdit(picks, ["chai 40", "masala chai 40"], context())).toEqual(picks)
  expect(picksAfterEdit(picks, ["chai 40", "chai 400"], context())).toEqual({ date: picks.date })
  expect(picksAfterEdit(picks, ["chai 40", ""], context())).toEqual({})
})

it("keeps the 31st through February, in a reminder and in a task", async () => {
  const { store, add } = await openQuickAdd()
  await add("read the meter every month on the 31st")
  const [reminder] = store.records().reminders.all()
  expect(new Date(reminder.fireAt)).toEqual(new Date("2027-02-28T09:00"))
  const next = catchUpTo(new Date("2027-03-01T00:00"))(reminder)
  expect(new Date(next.fireAt)).toEqual(new Date("2027-03-31T09:00"))

  await add("read the meter every month on the 31st", { kind: "task" })
  await store.commit(setTaskDone(store.records().tasks.all()[0].id, true))
  expect(store.records().tasks.all()).toMatchObject([
    { title: "read the meter", dueDate: "2027-02-28", dueTime: null },
    { dueDate: "2027-03-31" },
  ])
})
