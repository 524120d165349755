import fc from "fast-check"
import { afterEach, expect, it, vi } from "vitest"

import { findUnsteadyTimes } from "@/lib/dates/clockChanges"
import { dayOf } from "@/lib/dates/days"

import { occurrencesAfter } from "./repeat"

afterEach(() => vi.unstubAllEnvs())

it.each([
  ["2027-01-31", "monthly", "2027-01-31T09:00", ["2027-02-28", "2027-03-31", "2027-04-30"]],
  ["2028-02-29", "yearly", "2030-01-01T00:00", ["2030-02-28", "2031-02-28", "2032-02-29"]],
  ["2027-03-20", "daily", "2027-03-10T10:00", ["2027-03-20", "2027-03-21", "2027-03-22"]],
  ["1999-01-01", "weekly", "2027-03-12T08:59", ["2027-03-12", "2027-03-19", "2027-03-26"]],
  ["2027-03-10", "none", "2027-03-10T08:59", ["2027-03-10"]],
  ["2027-03-10", "none", "2027-03-10T09:00", []],
])("from 09:00 on %s, %s, after %s", (first, repeat, after, days) => {
  expect(occurrencesAfter(`${first}T09:00`, repeat, new Date(after), 3).map(dayOf)).toEqual(days)
})

it.each([
  ["09:00", "2027-03-13T00:00", ["2027-03-13T09:00-05:00", "2027-03-14T09:00-04:00"]],
  ["02:30", "2027-03-14T00:00", ["2027-03-14T03:30-04:00", "2027-03-15T02:30-04:00"]],
  ["01:30", "2027-11-07T00:00", ["2027-11-07T01:30-04:00", "2027-11-08T01:30-05:00"]],
  ["01:30", "2027-11-07T01:10-05:00", ["2027-11-08T01:30-05:00", "2027-11-09T01:30-05:00"]],
])("rings daily at %s in New York after %s", (time, after, instants) => {
  vi.stubEnv("TZ", "America/New_York")
  expect(occurrencesAfter(`2027-01-01T${time}`, "daily", new Date(after), 2)).toEqual(
    instants.map(instant => new Date(instant))
  )
})

it("keeps its day when it starts on one that the zone skipped", () => {
  vi.stubEnv("TZ", "Pacific/Apia")
  const rings = occurrencesAfter("2011-12-30T09:00", "monthly", new Date(2012, 0, 1), 2)
  expect(rings.map(dayOf)).toEqual(["2012-01-30", "2012-02-29"])
})

it("refuses dates that aren't any", () => {
  expect(() => occurrencesAfter("soon", "daily", new Date(), 1)).toThrow(RangeError)
  expect(() => occurrencesAfter("2027-01-01T09:00", "daily", new Date(NaN), 1)).toThrow(RangeError)
})

/** Walks the calendar a day at a time. */
function walk(first, repeat, after, count) {
  const found = []
  for (let days = 0; found.length < count; days++) {
    const day = new Date(first.getTime() + days * 86_400_000)
    const [year, month, date] = [day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate()]
    const monthly = date === Math.min(first.getUTCDate(), new Date(year, month + 1, 0).getDate())
    const yearly = monthly && month === first.getUTCMonth()
    const instant = new Date(year, month, date, first.getUTCHours(), first.getUTCMinutes())
    if ({ daily: true, weekly: days % 7 === 0, monthly, yearly }[repeat] && instant > after)
      found.push(instant)
  }
  return found
}

it.each(["America/New_York", "America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu"])(
  "agrees with a walk through the calendar in %s",
  zone => {
    vi.stubEnv("TZ", zone)
    const halfHour = fc.nat(48 * 1500).map(steps => new Date(Date.UTC(2026, 0) + steps * 1_800_000))
    const repeat = fc.constantFrom("daily", "weekly", "monthly", "yearly")
    fc.assert(
      fc.property(halfHour, repeat, halfHour, fc.nat(6), (first, ...rest) => {
        const wallClock = first.toISOString().slice(0, 16)
        expect(occurrencesAfter(wallClock, ...rest)).toEqual(walk(first, ...rest))
      })
    )
  }
)

it.each([
  ["America/New_York", ["01:00", "02:59"]],
  ["America/Santiago", ["00:00", "00:59", "23:00"]],
  ["Asia/Kolkata", []],
])("knows the times that clock changes upset in %s", (zone, unsteady) => {
  vi.stubEnv("TZ", zone)
  const times = ["00:00", "00:59", "01:00", "02:59", "03:00", "09:00", "22:59", "23:00"]
  expect(times.filter(findUnsteadyTimes(new Date("2027-03-10T10:00")))).toEqual(unsteady)
})
