import { matchCurrency } from "@/lib/money/currencies"
import { payeeKey } from "@/lib/finance/payees"
import { inBatches } from "@/lib/lists"
import { THOUSANDTHS_PER_MINOR } from "@/lib/money/amount"
import { countries, type Country } from "@/lib/money/country"
import { ignoreProgress, stageOf } from "@/lib/progress"
import { fold } from "@/lib/search/fold"

import { importKeyOf } from "../importKey"
import { readStatement } from "../statement"
import { oncePerText } from "../statement/tally"
import type { Statement, StatementOptions, StatementRow } from "../statement/types"

export interface SourceRow {
  row: StatementRow
  payee: string
  /** The same for this day, amount and text in any file. */
  fingerprint: string
}

/** A statement, with the work done that no choice of account, row or category changes. */
export interface Source extends Omit<Statement, "rows"> {
  rows: SourceRow[]
  /** Those of every amount: the ones asked for, or more if the file has more. */
  decimals: number
}

/** A description as it compares from one export to the next. */
export function plainNote(note: string): string {
  return fold(note).replace(/\s+/g, "")
}

function isForeign(label: string, country: Country): boolean {
  const isUsedIn = (place: Country): boolean => matchCurrency(label, place) === "own"
  return !isUsedIn(country) && countries.some(isUsedIn)
}

/** Given the owner's country, a file wholly in another currency is a doubt too. */
export async function openStatement(
  bytes: Uint8Array,
  options: StatementOptions & { country?: Country }
): Promise<Source> {
  const { decimals, country, report = ignoreProgress } = options
  const statement = await readStatement(bytes, { ...options, report: stageOf(report, 0, 0.7) })
  if (statement.decimalsNeeded > decimals)
    return openStatement(bytes, { ...options, decimals: statement.decimalsNeeded })

  const { currencies, doubts } = statement
  if (
    country &&
    currencies.length === 1 &&
    isForeign(currencies[0], country) &&
    options.currency === undefined
  )
    doubts.unshift("currency")

  const readNote = oncePerText(note => ({ payee: payeeKey(note), text: plainNote(note) }))
  const rows: SourceRow[] = []
  for (const batch of inBatches(statement.rows, 500)) {
    for (const row of batch) {
      const { payee, text } = readNote(row.note)
      const thousandths = row.amountMinor * THOUSANDTHS_PER_MINOR[decimals]
      rows.push({ row, payee, fingerprint: importKeyOf(`${row.date}${thousandths} ${text}`) })
    }
    await report(0.7 + (0.3 * rows.length) / statement.rows.length)
  }
  return { ...statement, rows, decimals }
}
