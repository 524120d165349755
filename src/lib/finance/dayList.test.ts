import { expect, test } from "vitest"

import { addDays } from "@/lib/dates/days"
import type { Transaction } from "@/lib/records/schemas/finance"

import { byDay, latestDays, withDayHeadings } from "./dayList"

const DAYS = 701
const entries = Array.from({ length: 5000 }, (_, index) => ({
  id: String(index),
  date: addDays("2025-01-01", (index * 37) % DAYS),
})) as Transaction[]

test.each([1, 31, 500, DAYS, 2000])("the latest %i days start the full list, each whole", days => {
  const latest = latestDays(entries, days)
  const listed = withDayHeadings(latest)
  expect(byDay(latest).length).toBeGreaterThanOrEqual(Math.min(days, DAYS))
  expect(byDay(latest).length).toBeLessThanOrEqual(days * 2)
  expect(listed).toEqual(withDayHeadings(entries).slice(0, listed.length))
})
