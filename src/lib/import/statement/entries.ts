import type { ReportProgress } from "@/lib/progress"

import { isBalanceLine, isTotalLine, isUnsettled, readFlag, type Flag } from "./cellWords"
import { isSameHeader, type Layout } from "./layout"
import { createPendingTest } from "./pending"
import { entryDateIndex, isHeader } from "./rowKinds"
import { createMoneyReader, type MoneyFormat } from "./rowMoney"
import { createNoteReader, refitted } from "./rowText"
import { gapLeftBy, skippedRow, titleSkips, type Gap, type SkipCause } from "./skipped"
import type { Row } from "./table"
import { oncePerText } from "./tally"
import type { ColumnRole, SkippedRow, StatementRow } from "./types"

/** A row whose amount still has the sign it was written with. */
export interface Entry {
  row: StatementRow
  fee: number
  /** `unknown` is a word in the direction column that means nothing here. */
  flag: Flag | "unknown" | undefined
  hasPlus: boolean
  balance(): number | undefined
}

interface Entries {
  entries: Entry[]
  skipped: SkippedRow[]
  decimalsNeeded: number
  gap: Gap | undefined
}

const ROWS_PER_STEP = 500
const TEXT_ROLES: ColumnRole[] = ["note", "ignore"]

/** Turns each row of the file into an entry, the rest of a description, or a reason to skip it. */
export async function readEntries(
  layout: Layout,
  format: MoneyFormat & { days: (string | undefined)[] },
  report: ReportProgress
): Promise<Entries> {
  const { body, headings, width, isOwn } = layout
  const { columns, roles, days } = format
  const at = Object.fromEntries(roles.map(role => [role, roles.indexOf(role)]))
  const cellOf = (cells: string[], role: ColumnRole): string | undefined =>
    (role in at && cells[at[role]]) || undefined
  const money = createMoneyReader(format)
  const noteOf = createNoteReader(columns, roles)
  const flagOf = oncePerText(cell => (cell ? (readFlag(cell) ?? "unknown") : undefined))
  const isPending = createPendingTest(columns, roles)
  const entries: Entry[] = []
  let isInOtherTable = false
  let previous: StatementRow | undefined

  function readUndated({ line, cells }: Row): SkipCause | undefined {
    const dateCell = cellOf(cells, "date")
    const note = noteOf(cells)
    const isOnlyText = cells.every((cell, index) => !cell || TEXT_ROLES.includes(roles[index]))
    if (previous && note && !cells[0] && isOnlyText) {
      previous.note = `${previous.note} ${note}`.trim()
      return undefined
    }
    if (isHeader(cells)) {
      isInOtherTable = !isSameHeader(cells, headings)
      return "notEntry"
    }
    if (isInOtherTable && entryDateIndex(cells) >= 0) return "otherTable"
    if (cells.some(isBalanceLine)) return "balance"
    if (typeof money.read(cells) === "string") {
      const hasSlipped = cells.length > width && entryDateIndex(cells) >= 0
      return hasSlipped ? "extraCells" : "notEntry"
    }
    if (isUnsettled(dateCell ?? "") || isPending(cells)) return "unsettled"
    if (dateCell && /\d/.test(dateCell) && !isTotalLine(dateCell)) return "badDate"
    if (!note || cells.some(isTotalLine)) return "notEntry"
    // Some statements print each day once, and the balance shows that the row is a movement.
    const isSameDay = !dateCell && cellOf(cells, "balance")
    return previous && isSameDay ? readDated({ line, cells }, previous.date) : "noDate"
  }

  function readDated({ line, cells: all }: Row, date: string): SkipCause | undefined {
    if (isInOtherTable) return "otherTable"
    const cells = all.length > width ? refitted(all, format, layout.separator) : all
    if (!cells) return "extraCells"
    if (isPending(cells)) return "unsettled"
    const amount = money.read(cells)
    if (typeof amount === "string") return cells.some(isBalanceLine) ? "balance" : amount
    const flag = amount.written.flag ?? flagOf(cellOf(cells, "direction") ?? "")
    const note = noteOf(cells, amount.minor > 0 && flag !== "out")
    const isBalance = note
      ? isBalanceLine(note)
      : cells.some((cell, index) => roles[index] === "ignore" && isBalanceLine(cell))
    if (isBalance && !isOwn) return "balance"

    const account = cellOf(cells, "account")
    entries.push({
      row: {
        line,
        date,
        amountMinor: amount.minor,
        note,
        category: cellOf(cells, "category"),
        account,
        toAccount: flag === "transfer" && account ? cellOf(cells, "toAccount") : undefined,
        currency: cellOf(cells, "currency") ?? amount.written.currency,
      },
      fee: amount.fee,
      flag,
      hasPlus: amount.written.hasPlus === true,
      balance: () => money.balanceOf(cells),
    })
    return undefined
  }

  const skips = titleSkips(layout)
  for (let index = 0; index < body.length; index++) {
    const row = body[index]
    const day = days[index]
    const cause = day ? readDated(row, day) : readUndated(row)
    if (cause) skips.push({ row, cause })
    previous = cause ? undefined : entries[entries.length - 1].row
    if (index % ROWS_PER_STEP === 0) await report(index / body.length)
  }
  return {
    entries,
    skipped: skips.map(skippedRow),
    decimalsNeeded: money.decimalsNeeded(),
    gap: gapLeftBy(skips, entries.length),
  }
}
