import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { addDays, addMonths, comingDays, dayOf, instantAt } from "./days"
import { createDateFormat } from "./format"
import { fromPickerInstant, toPickerInstant } from "./picker"

afterEach(() => vi.unstubAllEnvs())

const dayNumber = number => new Date(number * 86_400_000).toISOString().slice(0, 10)

it.each(["America/Los_Angeles", "Pacific/Auckland", "America/Santiago", "Asia/Kolkata"])(
  "counts days alike in %s",
  zone => {
    vi.stubEnv("TZ", zone)
    fc.assert(
      fc.property(
        fc.integer({ min: 10_000, max: 30_000 }),
        fc.integer({ min: -800, max: 800 }),
        (start, count) => {
          const day = dayNumber(start)
          expect(addDays(day, count)).toBe(dayNumber(start + count))
          expect([dayOf(instantAt(day, "00:30")), dayOf(instantAt(day, "23:30"))]).toEqual([
            day,
            day,
          ])
          expect(fromPickerInstant("date", toPickerInstant("date", day))).toBe(day)
        }
      )
    )
  }
)

it("steps months across years", () => {
  expect([addMonths("2027-01", -1), addMonths("2027-12", 1)]).toEqual(["2026-12", "2028-01"])
})

it.each([
  ["2027-03-08", "2027-03-15"],
  ["2027-03-13", "2027-03-15"],
  ["2027-03-14", "2027-03-22"],
])("takes next week from %s as %s", (today, monday) => {
  expect(comingDays(today)[2].value).toBe(monday)
})

it("writes dates in the country's order", () => {
  const [us, gb] = ["US", "GB"].map(code => createDateFormat(code, "2027-03-10"))
  expect([
    us.day("2026-04-01"),
    gb.day("2026-04-01"),
    gb.dayAndTime("2027-03-11", "17:00"),
  ]).toEqual(["Apr 1, 2026", "1 Apr 2026", "Tomorrow, 17:00"])
})
