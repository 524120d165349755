import { MAX_DECIMALS } from "@/lib/money/amount"
import { startOf } from "@/lib/text"

import { isBlank, minorOf, readAmount } from "./amounts"
import { isUnsettled } from "./cellWords"
import { readDate } from "./dates"
import { markShownBy } from "./decimalMark"
import { topicsOf, type Topic } from "./headings"
import type { Layout } from "./layout"
import { countWhere } from "./tally"

/** A column as its heading and the sampled rows show it. */
export interface Column {
  index: number
  heading: string
  topics: Set<Topic>
  cells: string[]
  filled: string[]
  holds: "nothing" | "dates" | "numbers" | "text"
  /** Cells that hold a date, or a word such as "Pending" in its place. */
  dateCount: number
  /** Each cell in thousandths, for weighing columns against each other. */
  values: (number | undefined)[]
  /** Decimals, signs or currencies set its numbers apart from counts and references. */
  looksLikeMoney: boolean
}

export function describeColumns({ headings, sample, width }: Layout): Column[] {
  return Array.from({ length: width }, (_, index) => {
    const cells = sample.map(row => row.cells[index] ?? "")
    return describe(index, headings[index] ?? "", cells)
  })
}

export function says(column: Column, ...topics: Topic[]): boolean {
  return topics.some(topic => column.topics.has(topic))
}

export function samplesOf({ filled }: Column): string[] {
  return [...new Set(filled)].slice(0, 3).map(cell => startOf(cell, 80))
}

function describe(index: number, heading: string, cells: string[]): Column {
  const topics = topicsOf(heading)
  const filled = cells.filter(cell => !isBlank(cell))
  const shown = markShownBy(filled.find(markShownBy) ?? "")
  const amounts = cells.map(cell => readAmount(cell, shown ?? (cell.includes(".") ? "," : ".")))
  const numbers = countWhere(amounts, Boolean)

  const isDateColumn = topics.has("date") && !topics.has("balance")
  // A reference or an amount of eight digits can look like a date.
  const isOtherNumber = !isDateColumn && topics.size > 0 && numbers === filled.length
  const dates = isOtherNumber ? 0 : countWhere(filled, cell => readDate(cell, isDateColumn))
  const dateCount = dates && dates < filled.length ? dates + countWhere(filled, isUnsettled) : dates

  const isMostly = (count: number): boolean => count * 2 >= filled.length
  const content = isMostly(dateCount) ? "dates" : isMostly(numbers) ? "numbers" : "text"
  return {
    index,
    heading,
    topics,
    cells,
    filled,
    holds: filled.length === 0 ? "nothing" : content,
    dateCount,
    values: amounts.map(amount => amount && minorOf(amount, MAX_DECIMALS)),
    looksLikeMoney: amounts.some(
      it => it && (it.fraction || it.ambiguous || it.negative || it.currency || it.flag)
    ),
  }
}
