import { expect, it } from "vitest"

import { wallClockOf } from "@/lib/dates/days"
import { deleteAccount } from "@/lib/finance/accounts"
import { deleteCategory } from "@/lib/finance/categories"
import { remove } from "@/lib/records/changes"
import { saveReminder, snoozeReminder } from "@/lib/reminders/actions"
import { nextReminders } from "@/lib/reminders/list"
import { deleteTask, saveTask, setTaskDone } from "@/lib/tasks/actions"

import { bank, entry, income, ownCategory, transfer } from "../../../test/support/finance"
import { openPlannedPhone } from "../../../test/support/notifications"
import { putAll } from "../../../test/support/records"
import { payBill, repeatTransaction, skipAllDue, skipBill } from "./actions"
import { dueBills, openInMonth } from "./list"

const openBy = (phone, day) =>
  dueBills(phone.store.records().reminders, day).due.map(each => each.day)
const entries = phone => phone.store.records().transactions.all()
const nextAlarm = phone =>
  phone.list.alarms.map(({ dueAt }) => wallClockOf(new Date(dueAt))).sort()[0]

async function phoneWithRent(fields = {}, start = "2027-03-10T10:00") {
  const phone = await openPlannedPhone({ start })
  await phone.act(putAll("accounts", [bank]))
  await phone.act(putAll("categories", [ownCategory("Flat")]))
  const rent = { title: "Rent", date: "2027-03-15", time: "09:00", repeat: "monthly" }
  await phone.act(saveReminder("rent", { ...rent, bill: entry({ categoryId: "flat" }), ...fields }))
  return phone
}

it("keeps every missed one, and records each once in its own month", async () => {
  const phone = await phoneWithRent()
  phone.sleepUntil("2027-05-20T10:00")
  await phone.restart()
  const pay = payBill("rent", "2027-04-15", { amountMinor: 1250 })
  await Promise.all([phone.act(pay), phone.act(pay)])
  expect(openBy(phone, "2027-05-20")).toEqual(["2027-03-15", "2027-05-15"])
  expect(entries(phone)).toMatchObject([
    { note: "Rent", amountMinor: 1250, date: "2027-04-15", categoryId: "flat" },
  ])
  await phone.undo()
  expect([openBy(phone, "2027-05-20").length, entries(phone)]).toEqual([3, []])
  await phone.act(skipAllDue("rent"))
  expect([openBy(phone, "2027-06-30"), entries(phone)]).toEqual([["2027-06-15"], []])
})

it("stays due if the payment can't be stored", async () => {
  const phone = await phoneWithRent()
  phone.storage.faults.writesLeft = 0
  await expect(phone.act(payBill("rent", "2027-03-15"))).rejects.toThrow()
  expect([openBy(phone, "2027-03-31"), entries(phone)]).toEqual([["2027-03-15"], []])
})

it.each([
  ["monthly", "2027-04-15T09:00"],
  ["yearly", "2028-03-15T09:00"],
  ["none", undefined],
])("doesn't ring for one paid early (%s), until that is undone", async (repeat, next) => {
  const phone = await phoneWithRent({ repeat })
  await phone.act(payBill("rent", "2027-03-15"))
  expect([nextAlarm(phone), entries(phone)[0].date]).toEqual([next, "2027-03-10"])
  await phone.undo()
  expect(nextAlarm(phone)).toBe("2027-03-15T09:00")
})

it("pays ahead only in order", async () => {
  const phone = await phoneWithRent()
  await expect(phone.act(payBill("rent", "2027-04-15"))).rejects.toThrow("An earlier one")
})

it("ends a snooze once nothing is due", async () => {
  const phone = await phoneWithRent()
  phone.sleepUntil("2027-03-15T09:00")
  await phone.act(snoozeReminder("rent"))
  await phone.act(skipBill("rent", "2027-03-15"))
  expect(nextAlarm(phone)).toBe("2027-04-15T09:00")
})

it.each([
  ["monthly", { date: "2027-04-01" }, ["2027-03-15", "2027-04-01"]],
  ["monthly", { time: "18:00" }, ["2027-03-15", "2027-04-15"]],
  ["monthly", { repeat: "none" }, ["2027-03-15", "2027-04-15"]],
  ["none", { date: "2027-04-01" }, ["2027-04-01"]],
  ["none", { date: "2027-04-15", repeat: "monthly" }, ["2027-03-15", "2027-04-15"]],
])("an overdue bill (%s) edited to %j is open on %j", async (repeat, edit, days) => {
  const phone = await phoneWithRent({ repeat })
  phone.sleepUntil("2027-03-20T10:00")
  await phone.act(saveReminder("rent", edit))
  expect(openBy(phone, "2027-04-30")).toEqual(days)
})

it("doesn't reopen a paid day when the series moves away and back", async () => {
  const phone = await phoneWithRent()
  await phone.act(payBill("rent", "2027-03-15"))
  for (const date of ["2027-04-20", "2027-03-15"]) await phone.act(saveReminder("rent", { date }))
  expect([openBy(phone, "2027-04-30"), nextAlarm(phone)]).toEqual([
    ["2027-04-15"],
    "2027-04-15T09:00",
  ])
  const once = saveReminder("rent", { date: "2027-03-15", repeat: "none" })
  await expect(phone.act(once)).rejects.toThrow("already paid or skipped")
})

it("totals what is open in a month by type, with the overdue in the present one", async () => {
  const phone = await phoneWithRent({ repeat: "weekly" })
  const when = { date: "2027-04-28", repeat: "monthly" }
  await phone.act(saveReminder("pay", { ...when, bill: income({ amountMinor: 7, decimals: 0 }) }))
  await phone.act(saveReminder("save", { ...when, bill: transfer() }))
  const open = month => openInMonth(phone.store.records().reminders, month, "2027-04-02")
  expect(open("2027-04")).toEqual({ expense: 70_000n, income: 7000n, transfer: 10_000n })
  expect([open("2027-03").expense, open("2027-05").expense]).toEqual([30_000n, 50_000n])
})

it.each([
  ["2026-12-31", "monthly", ["2027-02-28", "2027-03-31"]],
  ["2027-02-10", "monthly", ["2027-03-10"]],
  ["2027-03-20", "weekly", ["2027-03-27"]],
  ["2026-02-10", "yearly", ["2027-02-10"]],
])("a transfer of %s made to repeat %s is due on %j", async (date, repeat, days) => {
  const phone = await openPlannedPhone({ start: "2027-02-10T10:00" })
  const saving = transfer({ date })
  await phone.act(putAll("accounts", [bank]))
  await phone.act(putAll("transactions", [saving]))
  await Promise.all([1, 2].map(() => phone.act(repeatTransaction(saving, repeat))))
  expect(openBy(phone, "2027-03-31")).toEqual(days)
  await phone.act(payBill(phone.reminders()[0].id, days[0]))
  expect(entries(phone)[1]).toMatchObject({ type: "transfer", toAccountId: "bank" })
})

it("moves with its category's entries, and keeps its accounts from being deleted", async () => {
  const phone = await phoneWithRent()
  await expect(phone.act(deleteCategory("flat"))).rejects.toThrow("Choose another")
  await phone.act(deleteCategory("flat", "housing"))
  expect(phone.reminders()[0].bill.categoryId).toBe("housing")
  await phone.act(() => [remove("categories", "housing")])
  expect(phone.reminders()[0].bill).toMatchObject({ categoryId: null, amountMinor: 1000 })
  await phone.act(saveReminder("rent", { bill: transfer() }))
  await expect(phone.act(deleteAccount("bank"))).rejects.toThrow("its 1 bill first")
  await expect(phone.act(() => [remove("accounts", "bank")])).rejects.toThrow("still use this")
})

it("outlasts a linked task that is ticked or deleted", async () => {
  const phone = await phoneWithRent()
  await phone.act(saveTask("task", { title: "Ask about the rent" }))
  await phone.act(saveReminder("rent", { linkedId: "task" }))
  for (const action of [setTaskDone("task", true), deleteTask("task")]) {
    await phone.act(action)
    expect(nextAlarm(phone)).toBe("2027-03-15T09:00")
  }
  expect(phone.reminders()[0].linkedId).toBeNull()
})

it("leaves Home's next reminders while it is due", async () => {
  const { store } = await phoneWithRent()
  const listed = at => nextReminders(store.records().reminders, new Date(at), 3).length
  expect(["2027-03-14T23:59", "2027-03-15T00:00", "2027-03-16T10:00"].map(listed)).toEqual([
    1, 0, 0,
  ])
})
