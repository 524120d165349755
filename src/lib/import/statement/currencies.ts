import { groupBy } from "@/lib/lists"
import { startOf } from "@/lib/text"

import { currencyKey, isCurrency } from "./amounts"
import type { Column } from "./columns"
import { topicsOf } from "./headings"
import type { Layout } from "./layout"
import { oncePerText } from "./tally"
import { MONEY_ROLES, type ColumnRole, type Statement, type StatementRow } from "./types"

export function currencyInHeading({ heading }: Column): string | undefined {
  return heading.split(/[\s()[\]_]+/).find(word => word.length !== 2 && isCurrency(word))
}

/** The currency of rows that name none: by a money column's heading, or a title such as "Currency: EUR". */
export function currencyAbove(
  { titles }: Layout,
  columns: Column[],
  roles: readonly ColumnRole[]
): string | undefined {
  const money = columns.filter(({ index }) => MONEY_ROLES.includes(roles[index]))
  const inTitles = titles
    .filter(({ cells }) => cells.map(topicsOf).some(it => it.has("currency") || it.has("balance")))
    .flatMap(({ cells }) => cells.join(" ").match(/\b[A-Z]{3}\b/g) ?? [])
  return money.map(currencyInHeading).find(Boolean) ?? inTitles.find(isCurrency)
}

/** Names the file's currencies and, if one is wanted, skips the rows in the others. */
export function keepCurrency(
  rows: StatementRow[],
  above: string | undefined,
  wanted: string | null | undefined
): Pick<Statement, "rows" | "skipped" | "currencies"> {
  const tidy = oncePerText(label => currencyKey(label).toUpperCase())
  const currencyOf = (row: StatementRow): string => (row.currency ? tidy(row.currency) : "")
  const currencies = [...groupBy(rows, currencyOf)]
    .sort(([, a], [, b]) => b.length - a.length)
    .flatMap(([name]) => name || [])
  if (currencies.length === 0 && above) currencies.push(tidy(above))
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
