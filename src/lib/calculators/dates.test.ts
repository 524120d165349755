import fc from "fast-check"
import { expect, test } from "vitest"

import { addDays } from "@/lib/dates/days"
import { createDateFormat } from "@/lib/dates/format"
import { countryOf } from "@/lib/money/country"

import { ageBetween, ageSchema } from "./age"
import { weekdayName } from "@/lib/dates/calendar"
import { nextPayDates } from "./salaryDate"

test.each([
  ["2000-02-29", "2027-02-28", 26, 11, 30],
  ["2000-02-29", "2027-03-01", 27, 0, 1],
  ["2027-01-31", "2027-03-01", 0, 1, 1],
  ["2027-01-31", "2027-02-28", 0, 0, 28],
  ["0099-12-31", "0100-01-01", 0, 0, 1],
  ["2027-05-05", "2027-05-05", 0, 0, 0],
])("the age from %s to %s", (start, end, years, months, days) => {
  expect(ageBetween(start, end)).toEqual({ years, months, days })
})

test("an age needs two real dates in order", () => {
  expect(() => ageBetween("2027-02-29", "2028-01-01")).toThrow("doesn’t exist")
  expect(() => ageBetween("2027-01-01", "soon")).toThrow("doesn’t exist")
  expect(() => ageBetween("2027-01-02", "2027-01-01")).toThrow("before")
})

test("a leap-day birthday falls on the day that the age goes up", () => {
  const schema = ageSchema(countryOf("GB"), createDateFormat("GB", "2027-01-08"))
  const factsOn = on => Object.fromEntries(schema.parse({ birth: "2000-02-29", on }).facts)
  expect(factsOn("2027-02-28")).toMatchObject({
    "Next birthday": "1 Mar 2027",
    "Total days": "9,861",
  })
  expect(factsOn("2027-03-01")).toMatchObject({
    "Next birthday": "29 Feb 2028",
    "Days to go": "365",
  })
})

test.each([
  [31, "friday", "2027-02-01", "2027-02-26"],
  [1, "friday", "2027-04-02", "2027-04-30"],
  [1, "friday", "2027-07-31", "2027-09-01"],
  [31, "monday", "2027-03-01", "2027-03-01"],
  [31, "none", "2027-02-01", "2027-02-28"],
])("pay day %i with the %s rule, seen from %s, is %s", (payDay, rule, today, day) => {
  expect(nextPayDates(payDay, rule, today)[0].day).toBe(day)
})

test("there are always twelve pay dates, none past or on a weekend", () => {
  const days = fc.nat(3000).map(count => addDays("2026-01-01", count))
  const rules = fc.constantFrom("friday", "monday")
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 31 }), rules, days, (payDay, rule, today) => {
      const good = nextPayDates(payDay, rule, today)
        .map(({ day }) => day)
        .filter(day => day >= today && !weekdayName(day).startsWith("S"))
      expect(new Set(good).size).toBe(12)
    })
  )
})
