import {
  utils,
  write as toBytes,
  type AOA2SheetOpts,
  type CellObject,
  type WorkSheet,
} from "xlsx/dist/xlsx.mini.min.js"

import type { WriteBytes } from "@/lib/files/streams"
import { typeLabels } from "@/lib/finance/transactions"
import type { Money } from "@/lib/money/amount"
import { stageOf, type ReportProgress } from "@/lib/progress"

import { CELL_FORMATS, dateCell, moneyCell, textCell } from "./cells"
import { joinSlices } from "./joinSlices"
import { BALANCE_COLUMNS, eachBatch, ENTRY_COLUMNS } from "./lines"
import type { Statement } from "./statement"

type Row = (CellObject | string | null)[]

const SUMMARY_WIDTHS = [30, 20, 20, 20, 20]
const ENTRY_WIDTHS = [12, 10, 20, 11, 20, 20, 20, 50]
// Formats are numbered as they first appear. These blank cells give every slice the same numbers.
const TITLE_ROW: Row = [
  "Pocketfold statement",
  ...CELL_FORMATS.map((z): CellObject => ({ t: "s", v: "", z })),
]

function summaryRows(statement: Statement): Row[] {
  const { country, covers, totals, categories, accounts } = statement
  const money = (value: Money): CellObject => moneyCell(value, country.decimals)
  return [
    ["From", dateCell(statement.from)],
    ["To", dateCell(statement.to)],
    ["Currency", country.currency],
    ["Accounts", textCell(covers.accounts)],
    ["Categories", textCell(covers.categories)],
    [],
    ["Income", money(totals.income)],
    ["Expense", money(totals.expense)],
    ["Net", money(totals.balance)],
    [],
    ["Account", ...BALANCE_COLUMNS.map(([, label]) => label)],
    ...accounts.map(each => [
      textCell(each.name),
      ...BALANCE_COLUMNS.map(([key]) => money(each[key])),
    ]),
    [statement.balanceNote],
    ...(["income", "expense"] as const).flatMap(type => [
      [],
      [`${typeLabels[type]} by category`, "Amount"],
      ...categories[type].map(({ name, amount }) => [textCell(name), money(amount)]),
    ]),
  ]
}

function sheetOf(rows: Row[], widths: number[], firstRow = 0): WorkSheet {
  const sheet = utils.aoa_to_sheet(rows, { dense: true, origin: firstRow } as AOA2SheetOpts)
  sheet["!cols"] = widths.map(wch => ({ wch }))
  return sheet
}

function entryRange(firstRow: number, lastRow: number): string {
  return utils.encode_range({ r: firstRow, c: 0 }, { r: lastRow, c: ENTRY_COLUMNS.length - 1 })
}

function bookOf(summary: Row[], entries: WorkSheet): Uint8Array {
  const book = utils.book_new()
  utils.book_append_sheet(book, sheetOf([TITLE_ROW, ...summary], SUMMARY_WIDTHS), "Summary")
  utils.book_append_sheet(book, entries, "Entries")
  // Outside Node, "buffer" is a plain Uint8Array. "array" would make a detour through a string.
  return toBytes(book, { type: "buffer", bookSST: true })
}

export async function writeWorkbook(
  statement: Statement,
  write: WriteBytes,
  report: ReportProgress
): Promise<void> {
  const { currency, decimals } = statement.country
  const headings = sheetOf([ENTRY_COLUMNS], ENTRY_WIDTHS)
  headings["!ref"] = entryRange(0, statement.entries.length)
  headings["!autofilter"] = { ref: headings["!ref"] }
  const joined = joinSlices(bookOf(summaryRows(statement), headings), write)
  let lastRow = 0
  await eachBatch(statement, stageOf(report, 0, 0.9), lines => {
    const rows = lines.map(line => [
      dateCell(line.date),
      typeLabels[line.type],
      moneyCell(line.amount, decimals),
      currency,
      ...[line.category, line.account, line.toAccount, line.note].map(textCell),
    ])
    const firstRow = lastRow + 1
    lastRow += rows.length
    const slice = sheetOf(rows, ENTRY_WIDTHS, firstRow)
    slice["!ref"] = entryRange(firstRow, lastRow)
    return joined.add(bookOf([], slice))
  })
  await joined.finish(stageOf(report, 0.9, 1))
}
