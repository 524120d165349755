import { groupBy } from "@/lib/lists"
import { startOf } from "@/lib/text"

import { currencyKey } from "./amounts"
import { oncePerText } from "./tally"
import type { Statement, StatementRow } from "./types"

/** Names the file's currencies and, if one is wanted, skips the rows in the others. */
export function keepCurrency(
  rows: StatementRow[],
  wanted: string | null | undefined
): Pick<Statement, "rows" | "skipped" | "currencies"> {
  const tidy = oncePerText(label => currencyKey(label).toUpperCase())
  const currencyOf = (row: StatementRow): string => (row.currency ? tidy(row.currency) : "")
  const currencies = [...groupBy(rows, currencyOf)]
    .sort(([, a], [, b]) => b.length - a.length)
    .flatMap(([name]) => name || [])
  if (!wanted) return { rows, skipped: [], currencies }

  const isWanted = (row: StatementRow): boolean => (currencyOf(row) || wanted) === wanted
  const skipped = rows
    .filter(row => !isWanted(row))
    .map(row => ({
      line: row.line,
      text: startOf(`${row.date} · ${row.note}`, 120),
      reason: `This is in ${currencyOf(row)}.`,
    }))
  return { rows: rows.filter(isWanted), skipped, currencies }
}
