import { groupBy, joinLists } from "@/lib/lists"
import type { Transaction } from "@/lib/records/schemas/finance"

export interface DayHeading {
  type: "day"
  id: string
  date: string
  entries: readonly Transaction[]
}

/** Each day's entries, oldest first. Sorting the days is far quicker than sorting the entries. */
export function byDay(entries: readonly Transaction[]): Transaction[][] {
  const days = groupBy(entries, entry => entry.date)
  return [...days.keys()].sort().map(date => days.get(date) ?? [])
}

/** Entries under a heading for each day, newest first. */
export function withDayHeadings(entries: readonly Transaction[]): (DayHeading | Transaction)[] {
  const parts = byDay(entries).flatMap((ofDay): (DayHeading | Transaction)[][] => {
    const { date } = ofDay[0]
    return [ofDay, [{ type: "day", id: date, date, entries: ofDay }]]
  })
  return joinLists(parts).reverse()
}
