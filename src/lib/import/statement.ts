import { ignoreProgress, stageOf } from "@/lib/progress"

import { decodeText } from "./decode"
import { describeColumns, samplesOf } from "./statement/columns"
import { currencyAbove, keepCurrency } from "./statement/currencies"
import { settleDateOrder } from "./statement/dateOrder"
import { settleDecimalMark } from "./statement/decimalMark"
import { readEntries } from "./statement/entries"
import { findLayout } from "./statement/layout"
import { refuseOtherFiles, refuseOtherText } from "./statement/limits"
import { settleRoles } from "./statement/roles"
import { settleSigns } from "./statement/signs"
import { readTable } from "./statement/table"
import type { Doubt, Question, Statement, StatementOptions } from "./statement/types"

/**
 * Reads a CSV export of any bank or expense app. What the file can't settle is read by the best
 * guess and listed in `questions`; read it again with the owner's answers as options.
 */
export async function readStatement(
  bytes: Uint8Array,
  options: StatementOptions
): Promise<Statement> {
  const { decimals, report = ignoreProgress } = options
  refuseOtherFiles(bytes)
  await report(0)
  const text = decodeText(bytes)
  refuseOtherText(text)

  const layout = findLayout(await readTable(text, stageOf(report, 0, 0.3)))
  const columns = describeColumns(layout)
  const roles = settleRoles(layout, columns, options.roles)
  const mark = settleDecimalMark(layout, roles.value, options)
  const dates = await settleDateOrder(layout, columns, roles.value.indexOf("date"), {
    chosen: options.dateOrder,
    report: stageOf(report, 0.3, 0.45),
  })
  const { entries, skipped, decimalsNeeded, gap } = await readEntries(
    layout,
    { columns, roles: roles.value, days: dates.days, decimalMark: mark.value, decimals },
    stageOf(report, 0.45, 0.95)
  )
  const signs = settleSigns(entries, roles.value, options.positiveIs)
  const wanted = keepCurrency(
    signs.rows,
    currencyAbove(layout, columns, roles.value),
    options.currency
  )
  await report(1)

  const doubts: Doubt[] = []
  if (roles.isGuess) doubts.push("roles")
  if (mark.isGuess) doubts.push("decimalMark")
  if (wanted.currencies.length > 1 && options.currency === undefined) doubts.push("currency")
  if (gap && !options.acceptsGaps) doubts.push(gap)
  const questions: Question[] = doubts.length > 0 && !options.roles ? ["columns"] : []
  const others: (Doubt & Question)[] = []
  if (dates.isGuess) others.push("dateOrder")
  if (signs.isGuess) others.push("sign")
  return {
    rows: wanted.rows,
    questions: [...questions, ...others],
    doubts: [...doubts, ...others],
    examples: { date: dates.example, amount: mark.example, signedRow: signs.example },
    currencies: wanted.currencies,
    isOwn: layout.isOwn,
    skipped: skipped.concat(wanted.skipped),
    columns: columns.map(column => ({
      heading: column.heading,
      samples: samplesOf(column),
      role: roles.value[column.index],
    })),
    dateOrder: dates.value,
    positiveIs: signs.value,
    decimalMark: mark.value,
    decimalsNeeded,
  }
}
