import { inBatches } from "@/lib/lists"
import type { ReportProgress } from "@/lib/progress"

import type { Column } from "./columns"
import { readDate, withoutTime, type DateReadings } from "./dates"
import type { Layout } from "./layout"
import { countWhere, oncePerText, ranked } from "./tally"
import type { DateOrder, Finding } from "./types"

interface Dates extends Finding<DateOrder | null> {
  /** The day of each row of the body. */
  days: (string | undefined)[]
  /** A date as written that is another day in another order. */
  example?: string
}

const ORDERS: DateOrder[] = ["dmy", "mdy", "ymd"]
const DATE_IN_TEXT = /\b\d\d?([-./])\d\d?\1\d{2,4}\b/g
const YEAR_MS = 365 * 86_400_000

/** Reads the date column in the one order that fits the whole file. */
export async function settleDateOrder(
  layout: Layout,
  columns: Column[],
  dateAt: number,
  { chosen, report }: { chosen?: DateOrder; report: ReportProgress }
): Promise<Dates> {
  const distinct: DateReadings[] = []
  const written: string[] = []
  const read = oncePerText(text => {
    const date = readDate(text, true)
    if (!date) return undefined
    distinct.push(date)
    written.push(text)
    return date
  })
  const readings: (DateReadings | undefined)[] = []
  for (const batch of inBatches(layout.body, 1000)) {
    for (const { cells } of batch) readings.push(read(withoutTime(cells[dateAt] ?? "")))
    await report(readings.length / layout.body.length)
  }

  const daysIn = (order: DateOrder): Dates["days"] => readings.map(date => date?.[order])
  const open = distinct.filter(date => date.dmy !== date.mdy || (date.ymd ?? date.dmy) !== date.dmy)
  if (open.length === 0) return { value: null, isGuess: false, days: daysIn("dmy") }
  const swappable = open.find(({ dmy, mdy }) => dmy && mdy && dmy !== mdy)
  const example = written[distinct.indexOf(swappable ?? open[0])]
  if (chosen) return { value: chosen, isGuess: false, example, days: daysIn(chosen) }

  const mark = /\d([-./])/.exec(columns[dateAt].cells.join(" "))?.[1] ?? ""
  const footers = layout.body.filter((_, index) => !readings[index]).slice(-5)
  const texts = [
    ...[...layout.titles, ...footers.filter(row => row.cells[0])].flatMap(row => row.cells),
    ...columns.filter(column => column.holds === "dates").flatMap(column => column.cells),
  ]
  const elsewhere = (texts.join(" ").match(DATE_IN_TEXT) ?? [])
    .filter(text => text.includes(mark))
    .flatMap(text => readDate(text) ?? [])
  const order = likeliestOrder(distinct, elsewhere, mark === ".")
  return { ...order, example, days: daysIn(order.value) }
}

function likeliestOrder(
  dates: DateReadings[],
  elsewhere: DateReadings[],
  isDotted: boolean
): Finding<DateOrder> {
  const fitting = bestFitting(bestFitting(ORDERS, dates), elsewhere)
  // No country writes the month first between points.
  const orders = fitting.filter(order => !(isDotted && order === "mdy" && fitting.includes("dmy")))
  const [value, ...others] = ranked(orders, order => [-spanOf(dates, order)])

  // Days taken for years scatter a statement over many years. Year first is rare, so it takes more.
  const isScattered = (order: DateOrder): boolean =>
    order === "ymd"
      ? spanOf(dates, order) > spanOf(dates, value)
      : value === "ymd" && spanOf(dates, order) > 8 * YEAR_MS + spanOf(dates, value)
  const hasRival = others.some(
    order => !isScattered(order) && dates.some(date => date[order] !== date[value])
  )
  const isMixed = dates.some(date => !date[value] && (date.dmy || date.mdy))
  return { value, isGuess: hasRival || isMixed }
}

function bestFitting(orders: DateOrder[], dates: DateReadings[]): DateOrder[] {
  const fits = orders.map(order => countWhere(dates, date => date[order]))
  return orders.filter((_, index) => fits[index] === Math.max(...fits))
}

function spanOf(dates: DateReadings[], order: DateOrder): number {
  const days = dates.flatMap(date => date[order] ?? []).sort()
  return Date.parse(days[days.length - 1]) - Date.parse(days[0])
}
