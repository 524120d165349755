import { z } from "zod"

import { addDays } from "@/lib/dates/days"
import type { DateFormat } from "@/lib/dates/format"
import { UserFacingError } from "@/lib/errors"
import { refuseField } from "@/lib/forms"
import type { Country } from "@/lib/money/country"
import { formatNumber } from "@/lib/money/format"
import { dayField } from "@/lib/records/schemas/fields"
import { countOf } from "@/lib/text"

import { dateInMonth, daysBetween } from "@/lib/dates/calendar"
import type { Outcome } from "./outcome"

function partsOf(day: string): number[] {
  if (!dayField.safeParse(day).success) throw new UserFacingError("That date doesn’t exist.")
  return day.split("-").map(Number)
}

/** Whole months first, then the days left over. A month is whole once its day number comes round. */
export function ageBetween(
  start: string,
  end: string
): { years: number; months: number; days: number } {
  const [startYear, startMonth, startDate] = partsOf(start)
  const [endYear, endMonth, endDate] = partsOf(end)
  if (end < start) throw new UserFacingError("The end date is before the start date.")
  const months = (endYear - startYear) * 12 + endMonth - startMonth - (endDate < startDate ? 1 : 0)
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: daysBetween(dateInMonth(start, months, startDate), end),
  }
}

/** The day on which the age becomes `years`: in a common year, 29 February gives 1 March. */
function birthday(birth: string, years: number): string {
  const day = dateInMonth(birth, years * 12, partsOf(birth)[2])
  return day.endsWith(birth.slice(-2)) ? day : addDays(day, 1)
}

export function ageSchema(
  country: Country,
  format: DateFormat
): z.ZodType<Outcome, { birth: string; on: string }> {
  const day = z.iso.date("Choose a date.")
  const count = (value: number): string => formatNumber(String(value), country)
  return z.object({ birth: day, on: day }).transform(({ birth, on }, context): Outcome => {
    if (on < birth)
      return refuseField(context, ["birth"], `Choose ${format.fullDay(on)} or an earlier day.`)
    const { years, months, days } = ageBetween(birth, on)
    const age = [countOf(years, "year"), countOf(months, "month"), countOf(days, "day")].join(", ")
    const wholeMonths = years * 12 + months
    const monthsEnd = dateInMonth(birth, wholeMonths, partsOf(birth)[2])
    const next = birthday(birth, years + 1)
    return {
      headline: { label: "Age", shown: age, copied: age },
      facts: [
        ["Total months", count(wholeMonths)],
        ["Total days", count(daysBetween(birth, on))],
        ["Next birthday", format.fullDay(next)],
        ["Days to go", count(daysBetween(on, next))],
      ],
      working: [
        `Whole months from ${format.fullDay(birth)} to ${format.fullDay(monthsEnd)}, then ${countOf(days, "day")} to ${format.fullDay(on)}.`,
      ],
    }
  })
}
