import { addDays, addMonths, monthOf } from "@/lib/dates/days"
import type { Transaction } from "@/lib/records/schemas/finance"

/** A run of days, with both ends included. */
export interface Period {
  from: string
  to: string
}

export function wholeMonth(month: string): Period {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) }
}

function spanning(entries: readonly Transaction[], today: string): Period {
  let [from, to] = [today, today]
  for (const { date } of entries) {
    if (date < from) from = date
    else if (date > to) to = date
  }
  return { from, to }
}

export function usualPeriods(
  entries: readonly Transaction[],
  today: string
): { label: string; period: Period }[] {
  const month = monthOf(today)
  const year = today.slice(0, 4)
  return [
    { label: "This month", period: wholeMonth(month) },
    { label: "Last month", period: wholeMonth(addMonths(month, -1)) },
    { label: "This year", period: { from: `${year}-01-01`, to: `${year}-12-31` } },
    { label: "All time", period: spanning(entries, today) },
  ]
}

/** Moves one end, and takes the other along if they would cross. */
export function moveEnd(period: Period, end: keyof Period, day: string): Period {
  const moved = { ...period, [end]: day }
  return moved.from <= moved.to ? moved : { from: day, to: day }
}
