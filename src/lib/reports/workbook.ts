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

import { dateCell, moneyCell, textCell } from "./cells"
import { BALANCE_COLUMNS, eachBatch, ENTRY_COLUMNS } from "./lines"
import type { Statement } from "./statement"

type Row = (CellObject | string | null)[]

const SUMMARY_WIDTHS = [30, 20, 20, 20, 20]
const ENTRY_WIDTHS = [12, 10, 20, 11, 20, 20, 20, 50]

function summaryRows(statement: Statement): Row[] {
  const { country, covers, totals, categories, accounts } = statement
  const money = (value: Money): CellObject => moneyCell(value, country.decimals)
  return [
    ["Pocketfold statement"],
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

function sheetOf(rows: Row[], widths: number[]): WorkSheet {
  const sheet = utils.aoa_to_sheet(rows, { dense: true } as AOA2SheetOpts)
  sheet["!cols"] = widths.map(wch => ({ wch }))
  return sheet
}

export async function writeWorkbook(
  statement: Statement,
  write: WriteBytes,
  report: ReportProgress
): Promise<void> {
  const { currency, decimals } = statement.country
  const rows: Row[] = [ENTRY_COLUMNS]
  await eachBatch(statement, stageOf(report, 0, 0.5), lines => {
    for (const line of lines) {
      rows.push([
        dateCell(line.date),
        typeLabels[line.type],
        moneyCell(line.amount, decimals),
        currency,
        ...[line.category, line.account, line.toAccount, line.note].map(textCell),
      ])
    }
  })
  const entries = sheetOf(rows, ENTRY_WIDTHS)
  entries["!autofilter"] = { ref: entries["!ref"] ?? "A1" }
  const book = utils.book_new()
  utils.book_append_sheet(book, sheetOf(summaryRows(statement), SUMMARY_WIDTHS), "Summary")
  utils.book_append_sheet(book, entries, "Entries")
  await report(0.6)
  // Outside Node, "buffer" is a plain Uint8Array. "array" would make a detour through a string.
  const bytes: Uint8Array = toBytes(book, { type: "buffer", bookSST: true, compression: true })
  await report(1)
  await write(new Uint8Array(bytes))
}
