import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { wallClockOf } from "@/lib/dates/days"
import { saveNoteText } from "@/lib/notes/actions"
import { put } from "@/lib/records/changes"
import { saveReminder } from "@/lib/reminders/actions"
import { draftReminder } from "@/lib/reminders/form"

import { openPlannedPhone } from "../../../test/support/notifications"
import { deleteTask, moveOverdueToToday, saveTask, setTaskDone } from "./actions"
import { draftTask, taskFormSchema } from "./form"
import { groupTasks } from "./groups"

afterEach(() => vi.unstubAllEnvs())

const alarms = phone => phone.list.alarms.map(({ dueAt }) => wallClockOf(new Date(dueAt)))
const open = phone => phone.tasks().filter(task => !task.done)

async function phoneWith(fields, start = "2027-03-10T10:00") {
  const phone = await openPlannedPhone({ start })
  await phone.act(
    saveTask("task", { title: "Task", dueDate: "2027-03-14", dueTime: "17:00", ...fields })
  )
  return phone
}

describe.each(["America/New_York", "Asia/Kolkata", "Pacific/Auckland"])("in %s", zone => {
  beforeEach(() => void vi.stubEnv("TZ", zone))

  it.each([
    [{ reminder: 0 }, "2027-03-14T17:00", /^Due at 5:00/],
    [{ reminder: 10 }, "2027-03-14T16:50", /^Due at 5:00/],
    [{ reminder: 1440 }, "2027-03-13T17:00", /^Due tomorrow at 5:00/],
    [{ reminder: 60, dueTime: null }, "2027-03-14T09:00", /^Due today$/],
    [{ reminder: "2027-03-11T07:15", dueDate: null }, "2027-03-11T07:15", /^Task reminder$/],
  ])("rings %j at %s", async (fields, at, body) => {
    const phone = await phoneWith(fields)
    expect(alarms(phone)).toEqual([at])
    expect(phone.list.alarms[0].body).toMatch(body)
  })

  it.each([
    ["completing", setTaskDone("task", true)],
    ["deleting", deleteTask("task")],
    ["undating", saveTask("task", { dueDate: null })],
  ])("%s a task cancels its reminder, and undo schedules it again", async (_, action) => {
    const phone = await phoneWith({ reminder: 0 })
    await phone.act(action)
    expect(alarms(phone)).toEqual([])
    await phone.undo()
    expect(alarms(phone)).toEqual(["2027-03-14T17:00"])
  })

  it("moves the reminder with the due time", async () => {
    const phone = await phoneWith({ reminder: 60 })
    await phone.act(saveTask("task", { title: "Moved", dueDate: "2027-03-20", dueTime: "00:30" }))
    expect([alarms(phone), phone.list.alarms[0].title]).toEqual([["2027-03-19T23:30"], "Moved"])
  })

  it("saves a new title after the reminder has rung, but not a new past time", async () => {
    const phone = await phoneWith({ reminder: 0 })
    phone.sleepUntil("2027-03-14T18:00")
    await phone.act(saveTask("task", { title: "Renamed", reminder: 0 }))
    expect(phone.reminders()).toMatchObject([{ title: "Renamed", status: "fired" }])
    await expect(phone.act(saveTask("task", { reminder: 10 }))).rejects.toThrow("has passed")
  })

  it.each([
    [{ repeat: "daily" }, "2027-03-10T10:00", "2027-03-15"],
    [{ repeat: "daily" }, "2027-04-20T10:00", "2027-04-20"],
    [{ repeat: "daily", dueTime: null }, "2027-04-20T10:00", "2027-04-21"],
    [{ repeat: "weekly" }, "2027-04-20T10:00", "2027-04-25"],
  ])("ticking %j at %s brings one task, on %s", async (fields, now, dueDate) => {
    const phone = await phoneWith({ ...fields, reminder: 0 })
    phone.sleepUntil(now)
    for (const done of [true, true, false, true]) await phone.act(setTaskDone("task", done))
    expect(open(phone)).toMatchObject([{ ...fields, dueDate }])
    expect([phone.tasks().length, alarms(phone)[0].slice(0, 10)]).toEqual([2, dueDate])
  })

  it("keeps a monthly task on the 31st, and its own reminder time two days ahead", async () => {
    const fields = { dueDate: "2027-01-31", repeat: "monthly", reminder: "2027-01-29T08:00" }
    const phone = await phoneWith(fields, "2027-01-10T10:00")
    for (const [dueDate, ring] of [
      ["2027-02-28", "2027-02-26T08:00"],
      ["2027-03-31", "2027-03-29T08:00"],
    ]) {
      await phone.act(setTaskDone(open(phone)[0].id, true))
      await phone.act(saveTask(open(phone)[0].id, { dueTime: "18:00" }))
      expect([open(phone)[0].dueDate, alarms(phone)[0]]).toEqual([dueDate, ring])
    }
  })

  it("hands a linked reminder on to the next task of a series", async () => {
    const phone = await phoneWith({ repeat: "weekly" })
    await phone.act(saveReminder("extra", { date: "2027-05-01", time: "08:00", linkedId: "task" }))
    await phone.act(setTaskDone("task", true))
    expect(phone.reminders()).toMatchObject([{ linkedId: open(phone)[0].id, status: "scheduled" }])
  })

  it("moves overdue tasks to today without shifting a series", async () => {
    const phone = await phoneWith({ reminder: 0 })
    await phone.act(
      saveTask("early", { dueDate: "2027-03-14", dueTime: "08:00", repeat: "weekly" })
    )
    phone.sleepUntil("2027-03-16T10:00")
    await phone.act(moveOverdueToToday)
    expect(groupTasks(phone.store.records().tasks, phone.clock.now())).toMatchObject({
      Overdue: [],
      Today: [{ dueTime: "17:00" }, { dueTime: null }],
    })
    expect(alarms(phone)).toEqual(["2027-03-16T17:00"])
    await phone.act(setTaskDone("early", true))
    expect(open(phone)[1]).toMatchObject({ dueDate: "2027-03-21", dueTime: "08:00" })
  })
})

it("hands the note, attachments and reminder to the next task, and back on undo", async () => {
  const phone = await phoneWith({ repeat: "weekly", reminder: 10, noteId: "note" })
  await phone.act(saveNoteText("note", { title: "Chores", body: "Task" }))
  await phone.act(() => [put("attachments", { id: "link", ownerId: "task", docId: "rota" })])
  const before = phone.backUp()

  await phone.act(setTaskDone("task", true))
  const [next] = open(phone)
  const ticked = phone.backUp()
  expect([next.noteId, alarms(phone)[0]]).toEqual(["note", "2027-03-21T16:50"])
  expect(ticked.attachments[1]).toMatchObject({ ownerId: next.id, docId: "rota" })
  await phone.undo()
  expect([phone.backUp(), alarms(phone)]).toEqual([before, ["2027-03-14T16:50"]])
})

it.each([
  [{}, "2027-03-31"],
  [{ dueTime: "18:00" }, "2027-03-31"],
  [{ dueDate: "2027-02-20" }, "2027-03-20"],
  [{ repeat: "yearly" }, "2028-02-28"],
])("follows a draft for the 31st, edited with %j, on %s", async (edits, next) => {
  const phone = await openPlannedPhone({ start: "2027-02-10T10:00" })
  const draft = {
    title: "Back up",
    date: "2027-02-28",
    repeat: "monthly",
    repeatFrom: "2027-01-31",
  }
  const initial = draftTask(draft, "2027-02-10")
  const fields = taskFormSchema(initial, false, phone.clock).parse({ ...initial, ...edits })
  await phone.act(saveTask("task", fields))
  await phone.act(setTaskDone("task", true))
  expect(open(phone)[0].dueDate).toBe(next)
})

it.each([
  [{}, "10:00", "2027-03-10T11:00", null],
  [{}, "23:50", "2027-03-11T01:00", null],
  [{ time: "08:00" }, "10:00", "2027-03-11T08:00", "2027-03-10"],
  [{ date: "2027-04-01", repeat: "monthly" }, "10:00", "2027-04-01T09:00", "2027-04-01"],
])("fills the forms from the draft %j at %s", (draft, now, ring, dueDate) => {
  const { date, time } = draftReminder(draft, new Date(`2027-03-10T${now}`))
  expect([`${date}T${time}`, draftTask(draft, "2027-03-10").dueDate]).toEqual([ring, dueDate])
})
