import Papa from "papaparse"

import type { WriteBytes } from "@/lib/files/streams"
import { typeLabels } from "@/lib/finance/transactions"
import { toDecimalString } from "@/lib/money/format"
import type { ReportProgress } from "@/lib/progress"

import { eachBatch, ENTRY_COLUMNS } from "./lines"
import type { Statement } from "./statement"

// What a spreadsheet would run as a formula, and the apostrophe, so that a reader can undo this.
const NEEDS_APOSTROPHE = /^[=+\-@\t\r']/

const asText = (text: string): string => (NEEDS_APOSTROPHE.test(text) ? `'${text}` : text)

export async function writeCsv(
  statement: Statement,
  write: WriteBytes,
  report: ReportProgress
): Promise<void> {
  const { currency, decimals } = statement.country
  const encoder = new TextEncoder()
  const writeLines = (text: string): Promise<void> => write(encoder.encode(`${text}\r\n`))
  await writeLines(Papa.BYTE_ORDER_MARK + ENTRY_COLUMNS.join(","))
  await eachBatch(statement, report, lines => {
    const rows = lines.map(line => [
      line.date,
      typeLabels[line.type],
      toDecimalString(line.amount, decimals),
      currency,
      asText(line.category),
      asText(line.account),
      asText(line.toAccount),
      asText(line.note),
    ])
    return writeLines(Papa.unparse(rows, { newline: "\r\n" }))
  })
}
