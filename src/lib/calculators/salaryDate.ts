import { z } from "zod"

import { addDays } from "@/lib/dates/days"
import type { DateFormat } from "@/lib/dates/format"
import { parsedText } from "@/lib/forms"
import type { Country } from "@/lib/money/country"

import { dateInMonth, daysBetween, weekdayOf } from "@/lib/dates/calendar"
import { numberIn } from "./inputs"
import type { Outcome } from "./outcome"

const DATE_COUNT = 12

/** How many days a Saturday (6) and a Sunday (0) move. */
const WEEKEND_RULES = {
  friday: { moves: { 6: -1, 0: -2 }, wording: "moves to the Friday before" },
  monday: { moves: { 6: 2, 0: 1 }, wording: "moves to the Monday after" },
  none: { moves: {}, wording: "stays as it is" },
}

type WeekendRule = keyof typeof WEEKEND_RULES

export interface PayDate {
  day: string
  /** The day before any move off a weekend. */
  due: string
  daysToGo: number
}

export function nextPayDates(payDay: number, rule: WeekendRule, today: string): PayDate[] {
  const moves: Partial<Record<number, number>> = WEEKEND_RULES[rule].moves
  // A move can cross the end of a month: last month's pay may be to come, or next month's be past.
  return Array.from({ length: DATE_COUNT + 3 }, (_, index) => {
    const due = dateInMonth(today, index - 1, payDay)
    const day = addDays(due, moves[weekdayOf(due)] ?? 0)
    return { day, due, daysToGo: daysBetween(today, day) }
  })
    .filter(({ daysToGo }) => daysToGo >= 0)
    .slice(0, DATE_COUNT)
}

export function salaryDateSchema(
  country: Country,
  format: DateFormat,
  today: string
): z.ZodType<Outcome & { dates: PayDate[] }, { payDay: string; rule: WeekendRule }> {
  return z
    .object({
      payDay: parsedText(numberIn(country, 1, 31)).refine(
        day => day.isInteger(),
        "Enter a whole number."
      ),
      rule: z.enum(["friday", "monday", "none"]),
    })
    .transform(({ payDay, rule }) => {
      const dates = nextPayDates(payDay.toNumber(), rule, today)
      const [{ day, daysToGo }] = dates
      return {
        headline: {
          label: "Next pay date",
          shown: format.longDay(day),
          copied: format.fullDay(day),
        },
        facts: [["Days to go", String(daysToGo)]],
        working: [
          `Day ${payDay} of each month${payDay.gt(28) ? ", or the last day of a shorter one" : ""}.`,
          `A Saturday or Sunday ${WEEKEND_RULES[rule].wording}.`,
        ],
        dates,
      }
    })
}
