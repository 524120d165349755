import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { dayOf, timeOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { recordSchemas } from "@/lib/records/schemas"
import { deleteTask, moveOverdueToToday, saveTask, setTaskDone } from "@/lib/tasks/actions"

import { openPlannedPhone } from "../../../test/support/notifications"
import { deleteReminder, saveReminder, snoozeReminder } from "./actions"
import { readNotificationId } from "./notificationIds"
import { OPEN_THE_APP } from "./plan"
import { occurrencesAfter, repeats } from "./repeat"

afterEach(() => vi.unstubAllEnvs())

const later = (phone, minutes) => new Date(phone.clock.now().getTime() + minutes * 60_000)
const pick = (records, index) => records[index % records.length]?.id ?? "none"

const moves = {
  remind: (phone, { index, minutes, repeat }) => {
    const [date, time] = [dayOf, timeOf].map(part => part(later(phone, minutes)))
    return phone.act(saveReminder(`r${index}`, { title: `In ${minutes}`, date, time, repeat }))
  },
  plan: (phone, { index, minutes, repeat, lead }) => {
    const [dueDate, dueTime] = [dayOf, timeOf].map(part => part(later(phone, minutes)))
    return phone.act(
      saveTask(`t${index}`, { title: `In ${minutes}`, dueDate, dueTime, repeat, reminder: lead })
    )
  },
  rename: (phone, { index }) =>
    phone.act(saveTask(pick(phone.tasks(), index), { title: "Renamed" })),
  tick: (phone, { index, flag }) => phone.act(setTaskDone(pick(phone.tasks(), index), flag)),
  snooze: (phone, { index }) => phone.act(snoozeReminder(pick(phone.reminders(), index))),
  dropReminder: (phone, { index }) => phone.act(deleteReminder(pick(phone.reminders(), index))),
  dropTask: (phone, { index }) => phone.act(deleteTask(pick(phone.tasks(), index))),
  moveOverdue: phone => phone.act(moveOverdueToToday),
  undo: phone => phone.undo(),
  restart: (phone, { flag }) => (flag && phone.loseAlarms(), phone.restart()),
  restore: (phone, { flag }) => (flag && (phone.list.alarms = []), phone.restore(phone.backUp())),
  permit: (phone, { index }) => void (phone.system.permission = index ? "granted" : "denied"),
  fail: (phone, { index }) => void (phone.system.fails = index === 0),
}

const step = fc.record({
  move: fc.constantFrom("remind", "remind", "plan", ...Object.keys(moves)),
  index: fc.nat(4),
  // From the start, 990 minutes is 02:30 and 30,240 is the 31st.
  minutes: fc.oneof(
    fc.constantFrom(1, 10, 990, 1440, 30_240),
    fc.integer({ min: -60, max: 20_000 })
  ),
  repeat: fc.constantFrom(...repeats),
  lead: fc.constantFrom(0, 10, 1440, null),
  flag: fc.boolean(),
  sleep: fc.constantFrom(0, 0, 1, 10, 600, 1440, 9000, 90_000),
  setBack: fc.constantFrom(0, 0, 0, 45),
})

/** What the records promise between two instants, worked out without the planner. */
function promised(phone, from, to) {
  const rings = new Map()
  for (const { id, title, firstAt, repeat, snoozedUntil, linkedId } of phone.reminders()) {
    if (linkedId && phone.store.records().tasks.get(linkedId).done) continue
    const instants = [...occurrencesAfter(firstAt, repeat, from, 70), new Date(snoozedUntil)]
    for (const at of instants.filter(each => each > from && each <= to))
      rings.set(`${id} ${title} ${+at}`, +at)
  }
  return rings
}

async function sleepAndCheck(phone, minutes) {
  const owed = promised(phone, phone.clock.now(), later(phone, minutes))
  const isWarned = phone.problem() !== null
  let askedAt = Infinity
  for (const { id, title, body, dueAt } of phone.sleepUntil(later(phone, minutes))) {
    const key = `${readNotificationId(id).reminderId} ${title} ${dueAt}`
    expect(owed.delete(key), `doubled or orphaned: ${key}`).toBe(true)
    if (body === OPEN_THE_APP) askedAt = Math.min(askedAt, dueAt)
  }
  if (!isWarned)
    expect(
      [...owed].filter(([, at]) => at < askedAt),
      "missed"
    ).toEqual([])
  await phone.settle()
}

/** Sets the clock back and lets the same minutes pass again. */
async function relive(phone, minutes) {
  const present = phone.clock.now()
  phone.clock.set(later(phone, -minutes))
  await phone.settle()
  expect(phone.sleepUntil(present), "doubled").toEqual([])
  await phone.settle()
}

it.each(["America/New_York", "Australia/Lord_Howe", "Asia/Kolkata"])(
  "doubles, orphans and silently misses nothing in %s",
  async zone => {
    vi.stubEnv("TZ", zone)
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 30 }), async steps => {
        const phone = await openPlannedPhone({ permission: "not asked" })
        for (const input of steps) {
          try {
            await moves[input.move](phone, input)
          } catch (error) {
            if (!(error instanceof UserFacingError)) throw error
          }
          await phone.settle()
          if (phone.system.permission === "granted" && !phone.system.fails)
            expect(phone.problem()).toBeNull()

          const [records, alarms] = [phone.store.records(), phone.list.alarms]
          await phone.settle()
          expect(phone.store.records()).toBe(records)
          expect(phone.list.alarms).toBe(alarms)
          expect(alarms.length).toBeLessThanOrEqual(60)

          await sleepAndCheck(phone, input.sleep)
          if (input.setBack) await relive(phone, Math.min(input.setBack, input.sleep))
        }
        for (const name of ["tasks", "reminders"])
          expect(recordSchemas[name].array().parse(phone[name]())).toEqual(phone[name]())
      }),
      { numRuns: 30 }
    )
  }
)
