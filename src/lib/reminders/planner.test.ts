import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { addDays, wallClockOf } from "@/lib/dates/days"

import { openPlannedPhone } from "../../../test/support/notifications"
import { deleteReminder, endSnooze, saveReminder, snoozeReminder } from "./actions"
import { groupReminders } from "./list"
import { OPEN_THE_APP } from "./plan"

afterEach(() => vi.unstubAllEnvs())

const remind = (id, at, repeat = "none") =>
  saveReminder(id, { title: id, date: at.slice(0, 10), time: at.slice(11), repeat })
const times = rung => rung.map(({ dueAt }) => wallClockOf(new Date(dueAt)))

async function phoneWith(...actions) {
  const phone = await openPlannedPhone()
  await phone.act((records, now) => actions.flatMap(action => action(records, now)))
  return phone
}

describe.each(["America/New_York", "Asia/Kolkata", "Pacific/Auckland"])("in %s", zone => {
  beforeEach(() => void vi.stubEnv("TZ", zone))

  it("rings three reminders of one minute", async () => {
    const phone = await phoneWith(...["a", "b", "c"].map(id => remind(id, "2027-03-10T11:00")))
    expect(phone.sleepUntil("2027-03-11T00:00").map(({ title }) => title)).toEqual(["a", "b", "c"])
  })

  it("rings once after two edits, two restarts and a restore", async () => {
    const phone = await phoneWith(remind("a", "2027-03-10T11:00"))
    await phone.act(saveReminder("a", { time: "12:00" }))
    await phone.act(saveReminder("a", { title: "Renamed" }))
    await phone.restart()
    await phone.restart()
    await phone.restore(phone.backUp())
    const rung = phone.sleepUntil("2027-04-01T00:00")
    expect([times(rung), rung[0].title]).toEqual([["2027-03-10T12:00"], "Renamed"])
  })

  it("keeps 09:00 for 40 closed days, and brings no burst on opening", async () => {
    const phone = await phoneWith(remind("a", "2027-03-11T09:00", "daily"))
    expect(phone.list.alarms).toHaveLength(1)
    expect(times(phone.sleepUntil("2027-04-19T10:00"))).toEqual(
      Array.from({ length: 40 }, (_, days) => `${addDays("2027-03-11", days)}T09:00`)
    )
    await phone.restart()
    expect(phone.sleepUntil("2027-04-20T08:59")).toEqual([])
    expect(wallClockOf(phone.reminders()[0].fireAt)).toBe("2027-04-20T09:00")
  })

  it("is silent until a daily reminder starts, and ends its run by asking to be opened", async () => {
    const phone = await phoneWith(remind("a", "2027-03-20T09:00", "daily"))
    expect(phone.sleepUntil("2027-03-20T08:59")).toEqual([])
    const rung = phone.sleepUntil("2028-01-01T00:00")
    expect([rung.length, rung.findIndex(({ body }) => body === OPEN_THE_APP)]).toEqual([45, 44])
  })

  it("keeps the 31st, even if the time is changed in a short month", async () => {
    const phone = await openPlannedPhone({ start: "2027-01-30T10:00" })
    await phone.act(remind("a", "2027-01-31T09:00", "monthly"))
    phone.sleepUntil("2027-02-02T10:00")
    await phone.act(saveReminder("a", { time: "18:00" }))
    expect(times(phone.sleepUntil("2027-05-01T00:00"))).toEqual([
      "2027-02-28T18:00",
      "2027-03-31T18:00",
      "2027-04-30T18:00",
    ])
  })

  it("rings 200 reminders in order, asking to be opened after each 60", async () => {
    const all = Array.from({ length: 200 }, (_, days) => `${addDays("2027-03-11", days)}T09:00`)
    const phone = await phoneWith(...all.toReversed().map(at => remind(at, at)))
    for (let from = 0; from < 200; from += 60) {
      const batch = all.slice(from, from + 60)
      const rung = phone.sleepUntil(batch.at(-1))
      expect([times(rung), rung.at(-1).body === OPEN_THE_APP]).toEqual([batch, from < 180])
      await phone.settle()
    }
  })

  it("snoozes without shifting the series", async () => {
    const phone = await phoneWith(remind("a", "2027-03-11T09:00", "daily"))
    phone.sleepUntil("2027-03-11T09:02")
    await phone.act(snoozeReminder("a"))
    expect(times(phone.sleepUntil("2027-03-12T09:01"))).toEqual([
      "2027-03-11T09:12",
      "2027-03-12T09:00",
    ])
    await phone.act(snoozeReminder("a"))
    await phone.act(endSnooze("a"))
    expect(times(phone.sleepUntil("2027-03-13T10:00"))).toEqual(["2027-03-13T09:00"])
  })
})

describe("clocks", () => {
  beforeEach(() => void vi.stubEnv("TZ", "America/New_York"))

  it("rings 02:30 at 03:30 on the night that lacks it", async () => {
    const phone = await phoneWith(remind("a", "2027-03-11T02:30", "daily"))
    expect(times(phone.sleepUntil("2027-03-15T12:00")).slice(3)).toEqual([
      "2027-03-14T03:30",
      "2027-03-15T02:30",
    ])
  })

  it("moves to local time after a flight, but neither repeats nor drops a one-off", async () => {
    const phone = await phoneWith(
      remind("daily", "2027-03-11T09:00", "daily"),
      remind("rung", "2027-03-10T15:00"),
      remind("overtaken", "2027-03-11T15:00")
    )
    phone.sleepUntil("2027-03-10T16:00")
    vi.stubEnv("TZ", "America/Los_Angeles")
    await phone.restart()
    expect(times(phone.sleepUntil("2027-03-11T14:00"))).toEqual(["2027-03-11T09:00"])
    vi.stubEnv("TZ", "America/New_York")
    await phone.restart()
    expect(times(phone.sleepUntil("2027-03-12T23:00"))).toEqual([
      "2027-03-11T18:00",
      "2027-03-12T09:00",
    ])
  })

  it("doesn't ring again when set back an hour, but does after a wrong year", async () => {
    const phone = await phoneWith(
      remind("a", "2027-03-10T11:00"),
      remind("b", "2027-03-10T11:00", "daily")
    )
    for (const [ahead, rings] of [
      ["2027-03-10T11:30", 0],
      ["2028-03-10T11:30", 2],
    ]) {
      phone.sleepUntil(ahead)
      await phone.settle()
      phone.clock.set(rings ? "2027-03-01T10:30" : "2027-03-10T10:30")
      await phone.settle()
      expect(phone.sleepUntil("2027-03-10T12:00")).toHaveLength(rings)
    }
  })

  it("refuses a newly chosen past time, but not one that has rung", async () => {
    const phone = await phoneWith(remind("a", "2027-03-10T11:00"))
    await expect(phone.act(remind("b", "2027-03-10T10:00"))).rejects.toThrow("has passed")
    phone.sleepUntil("2027-03-10T12:00")
    await phone.act(saveReminder("a", { title: "Renamed", date: "2027-03-10", time: "11:00" }))
    expect(phone.reminders()).toMatchObject([{ title: "Renamed", status: "fired" }])
  })
})

describe("when the phone gets in the way", () => {
  it("asks at the first reminder, and schedules once permission comes", async () => {
    const phone = await openPlannedPhone({ permission: "not asked" })
    phone.system.answer = "denied"
    expect([phone.system.prompts, phone.problem()]).toEqual([0, null])
    await phone.act(remind("a", "2027-03-10T11:00"))
    expect([phone.system.prompts, phone.problem()]).toEqual([1, "denied"])
    expect(phone.reminders()).toMatchObject([{ scheduledNotificationId: null }])

    phone.system.permission = "granted"
    await phone.settle()
    expect(phone.problem()).toBeNull()
    expect(phone.reminders()).toMatchObject([{ scheduledNotificationId: phone.list.alarms[0].id }])
  })

  it("saves with a null id if scheduling throws, and tries again", async () => {
    const phone = await openPlannedPhone()
    phone.system.fails = true
    await phone.act(remind("a", "2027-03-10T11:00"))
    expect([phone.problem(), phone.reminders()[0].scheduledNotificationId]).toEqual([
      "failed",
      null,
    ])
    phone.system.fails = false
    phone.planner.planIfDue(phone.clock.now())
    await vi.waitFor(() => expect([phone.problem(), phone.list.alarms.length]).toEqual([null, 1]))
  })

  it("lets a late notification arrive", async () => {
    const phone = await phoneWith(remind("a", "2027-03-10T11:00"), remind("b", "2027-03-10T11:00"))
    phone.system.isInexact = true
    expect(phone.sleepUntil("2027-03-10T11:01")).toEqual([])
    await phone.act(deleteReminder("b"))
    expect(phone.sleepUntil("2027-03-10T11:30")).toMatchObject([{ title: "a" }])
  })

  it.each([
    ["while it is late", "11:01", () => {}],
    ["after it came", "11:10", () => {}],
    ["after a force-stop", "11:10", phone => phone.loseAlarms()],
    ["with exact alarms just allowed", "11:01", phone => (phone.system.isInexact = false)],
  ])("rings an inexact repeat once a day if launched %s", async (_, launchAt, meanwhile) => {
    const phone = await openPlannedPhone()
    phone.system.isInexact = true
    await phone.act(remind("a", "2027-03-10T11:00", "daily"))
    const early = phone.sleepUntil(`2027-03-10T${launchAt}`)
    meanwhile(phone)
    await phone.restart()
    expect(times([...early, ...phone.sleepUntil("2027-03-11T12:00")])).toEqual([
      "2027-03-10T11:00",
      "2027-03-11T11:00",
    ])
  })

  it("still schedules, and lists by the clock, if its own notes can't be stored", async () => {
    const phone = await phoneWith(
      remind("a", "2027-03-10T11:00"),
      remind("b", "2027-03-10T11:00", "daily")
    )
    phone.sleepUntil("2027-03-10T12:00")
    phone.loseAlarms()
    phone.storage.faults.writesLeft = 0
    await phone.restart()
    expect(groupReminders(phone.store.records().reminders, phone.clock.now())).toMatchObject({
      upcoming: [{ id: "b" }],
      past: [{ id: "a" }],
    })
    expect(times(phone.sleepUntil("2027-03-11T12:00"))).toEqual(["2027-03-11T11:00"])
  })

  it("keeps the notifications of a damaged page", async () => {
    const phone = await phoneWith(remind("a", "2027-03-10T11:00"))
    const { values } = phone.storage
    values.set(
      [...values.keys()].find(key => key.startsWith("page/reminders/")),
      "{"
    )
    await phone.restart()
    expect(phone.sleepUntil("2027-03-10T12:00")).toMatchObject([{ title: "a" }])
  })
})
