import { expect, it } from "vitest"

import { dayOf } from "@/lib/dates/days"
import { moveOverdueToToday, saveTask, setTaskDone } from "@/lib/tasks/actions"

import { openPlannedPhone } from "../../../test/support/notifications"
import { saveReminder } from "./actions"
import { draftReminder } from "./form"

const nextDays = phone =>
  phone.list.alarms
    .map(({ dueAt }) => dayOf(new Date(dueAt)))
    .sort()
    .slice(0, 3)

it.each([
  ["2027-01-31", 0, ["2027-02-28", "2027-03-31", "2027-04-30"]],
  ["2027-01-31", 1440, ["2027-02-27", "2027-03-30", "2027-04-29"]],
  ["2027-02-01", 1440, ["2027-02-28", "2027-03-31", "2027-04-30"]],
  ["2027-01-30", "2027-01-28T08:00", ["2027-02-26", "2027-03-28", "2027-04-28"]],
])(
  "an unticked task, monthly from %s with reminder %s, rings on %j",
  async (dueDate, reminder, days) => {
    const phone = await openPlannedPhone({ start: "2027-01-20T10:00" })
    await phone.act(saveTask("task", { title: "Meter", dueDate, repeat: "monthly", reminder }))
    await phone.act(setTaskDone("task", true))
    expect(nextDays(phone)).toEqual(days)
    phone.sleepUntil("2027-03-05T10:00")
    await phone.restart()
    expect(nextDays(phone)[0]).toBe(days[1])
  }
)

it("a weekly task moved to today rings today, then on its own weekday", async () => {
  const phone = await openPlannedPhone()
  await phone.act(
    saveTask("task", { dueDate: "2027-03-11", dueTime: "18:00", repeat: "weekly", reminder: 0 })
  )
  phone.sleepUntil("2027-03-13T10:00")
  await phone.act(moveOverdueToToday)
  expect(nextDays(phone)).toEqual(["2027-03-13", "2027-03-18", "2027-03-25"])
})

it("a reminder drafted for the 31st in February keeps it, until another day is chosen", async () => {
  const phone = await openPlannedPhone({ start: "2027-01-31T10:00" })
  const draft = { date: "2027-02-28", repeat: "monthly", repeatFrom: "2027-01-31" }
  await phone.act(saveReminder("rent", draftReminder(draft, phone.clock.now())))
  expect(nextDays(phone)).toEqual(["2027-02-28", "2027-03-31", "2027-04-30"])
  await phone.act(saveReminder("rent", { time: "18:00" }))
  expect(nextDays(phone)).toEqual(["2027-02-28", "2027-03-31", "2027-04-30"])
  await phone.act(saveReminder("rent", { date: "2027-03-28" }))
  expect(nextDays(phone)).toEqual(["2027-03-28", "2027-04-28", "2027-05-28"])
})
