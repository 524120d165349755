import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { addDays, dayOf, HOUR_MS } from "@/lib/dates/days"
import { reminderSchema } from "@/lib/records/schemas/reminder"
import { saveReminder } from "@/lib/reminders/actions"

import { entry } from "../../../test/support/finance"
import { openPlannedPhone } from "../../../test/support/notifications"
import { payBill, skipBill } from "./actions"
import { dueDays, upcomingDay } from "./openDays"

afterEach(() => vi.unstubAllEnvs())

const repeat = fc.constantFrom("daily", "weekly", "monthly", "yearly")
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      close: fc.constantFrom(payBill, skipBill),
      pick: fc.nat(),
      undo: fc.boolean(),
    }),
  },
  { weight: 2, arbitrary: fc.record({ hours: fc.integer({ min: -900, max: 1800 }) }) },
  fc.record({ zone: fc.constantFrom("Pacific/Auckland", "America/Los_Angeles", "Asia/Kolkata") }),
  fc.record({ inDays: fc.integer({ min: 1, max: 40 }), repeat })
)

it("loses no due day, reopens no closed one and records each payment once", async () => {
  await fc.assert(
    fc.asyncProperty(
      repeat,
      fc.array(step, { minLength: 6, maxLength: 16 }),
      async (first, steps) => {
        vi.stubEnv("TZ", "Europe/London")
        const phone = await openPlannedPhone({ start: "2027-01-29T10:00" })
        await phone.act(
          saveReminder("bill", { date: "2027-01-31", time: "00:30", repeat: first, bill: entry() })
        )
        const bill = () => phone.reminders()[0]
        const closed = new Map()

        for (const next of steps) {
          const today = dayOf(phone.clock.now())
          const overdue = dueDays(bill(), addDays(today, -1))
          if (next.close) {
            const open = [...dueDays(bill(), today), upcomingDay(bill(), today)]
            const day = open[next.pick % open.length]
            await Promise.all([next.close, payBill].map(close => phone.act(close("bill", day))))
            if (next.undo) await phone.undo()
            else closed.set(day, next.close)
          } else if (next.repeat) {
            await phone.act(
              saveReminder("bill", { date: addDays(today, next.inDays), repeat: next.repeat })
            )
          } else {
            if (next.zone) vi.stubEnv("TZ", next.zone)
            else phone.sleepUntil(phone.clock.now().getTime() + next.hours * HOUR_MS)
            await phone.restart()
          }

          const open = dueDays(bill(), addDays(today, 100))
          expect(open).toEqual([...new Set(open)].sort().filter(day => !closed.has(day)))
          expect(overdue.filter(day => !open.includes(day) && !closed.has(day))).toEqual([])
          expect(
            phone.list.alarms.filter(({ dueAt }) => closed.has(dayOf(new Date(dueAt))))
          ).toEqual([])
          const paid = [...closed.values()].filter(close => close === payBill)
          expect(phone.store.records().transactions.size).toBe(paid.length)
          expect(reminderSchema.parse(bill())).toEqual(bill())
        }
      }
    ),
    { numRuns: 40 }
  )
})
