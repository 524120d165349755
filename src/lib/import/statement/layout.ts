import { UserFacingError } from "@/lib/errors"
import { groupBy } from "@/lib/lists"

import { readDate } from "./dates"
import { HEADINGS } from "./headings"
import { plainWords } from "./phrases"
import { entryDateIndex, isAllText, isHeader } from "./rowKinds"
import type { Row, Table } from "./table"
import { countWhere, ranked } from "./tally"

export interface Layout extends Omit<Table, "rows"> {
  titles: Row[]
  /** Empty where the file has no header. */
  headings: string[]
  /** Everything below the header, footers included. */
  body: Row[]
  /** Dated rows from both ends of the body, from which the columns are judged. */
  sample: Row[]
  width: number
}

const ROWS_SEARCHED = 150

/** Finds the table of transactions among a file's titles, summaries and footers. */
export function findLayout({ rows, ...table }: Table): Layout {
  const top = rows.slice(0, ROWS_SEARCHED)
  const { start, hasHeader } = startByHeadings(top) ?? startByContent(top)
  const headings = hasHeader ? rows[start - 1].cells : []
  const body = rows.slice(start)
  if (body.length === 0) {
    throw new UserFacingError("This file has headings but no transactions. Export another period.")
  }

  const dated = datedRows(endsOf(body, headings), headings)
  if (dated.length === 0) {
    throw new UserFacingError(
      `The dates from line ${body[0].line} on can’t be read. Each needs a day, a month and a year, like 2026-01-31.`
    )
  }
  const usualWidth = commonest(dated, row => row.cells.length)[0].cells.length
  const width = Math.max(headings.length, usualWidth)
  const sample = dated.filter(row => row.cells.length <= width)
  const titles = rows.slice(0, hasHeader ? start - 1 : start)
  return { ...table, titles, headings, body, sample, width }
}

export function isSameHeader(cells: readonly string[], headings: readonly string[]): boolean {
  return plainWords(cells.join(" ")) === plainWords(headings.join(" "))
}

interface Start {
  start: number
  hasHeader: boolean
}

function startByHeadings(top: Row[]): Start | undefined {
  const headers = top.flatMap((row, index) => (isHeader(row.cells) ? [index] : []))
  const [best] = ranked(headers, index => {
    const { cells } = top[index]
    const end = headers.find(next => next > index && !isSameHeader(top[next].cells, cells))
    return [datedRows(top.slice(index + 1, end), cells).length, countWhere(cells, Boolean)]
  })
  return best === undefined ? undefined : { start: best + 1, hasHeader: true }
}

function startByContent(top: Row[]): Start {
  const entries = top.filter(row => entryDateIndex(row.cells) >= 0)
  if (entries.length === 0) {
    throw new UserFacingError(
      "No transactions were found. Choose a CSV file with a full date and an amount on each row."
    )
  }
  const [typical] = commonest(entries, ({ cells }) => `${entryDateIndex(cells)}/${cells.length}`)
  const filled = countWhere(typical.cells, Boolean)
  const header = top
    .slice(0, top.indexOf(typical))
    .findLastIndex(({ cells }) => isAllText(cells) && countWhere(cells, Boolean) >= filled * 0.75)
  if (header >= 0) return { start: header + 1, hasHeader: true }
  const dateAt = entryDateIndex(typical.cells)
  return { start: top.findIndex(row => entryDateIndex(row.cells) === dateAt), hasHeader: false }
}

function commonest(rows: Row[], keyOf: (row: Row) => unknown): Row[] {
  return ranked([...groupBy(rows, keyOf).values()], group => [group.length])[0]
}

function endsOf(body: Row[], headings: string[]): Row[] {
  const ends = [...body.slice(0, ROWS_SEARCHED), ...body.slice(ROWS_SEARCHED).slice(-ROWS_SEARCHED)]
  const otherTable = ends.findIndex(
    ({ cells }) => isHeader(cells) && !isSameHeader(cells, headings)
  )
  return otherTable < 0 ? ends : ends.slice(0, otherTable)
}

function datedRows(rows: Row[], headings: string[]): Row[] {
  const isDateColumn = headings.map(heading => HEADINGS.date.test(plainWords(heading)))
  return rows.filter(({ cells }) => cells.some((cell, at) => readDate(cell, isDateColumn[at])))
}
