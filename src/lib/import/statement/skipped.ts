import { startOf } from "@/lib/text"

import type { Layout } from "./layout"
import { entryDateIndex, isHeader } from "./rowKinds"
import type { Row } from "./table"
import { countWhere } from "./tally"
import type { SkippedRow } from "./types"

const REASONS = {
  notEntry: "This is a title, heading or total.",
  otherTable: "This belongs to another table in the file.",
  balance: "This is a balance, not a transaction.",
  unsettled: "This is pending, or didn’t go through.",
  extraCells: "This row has more cells than the others.",
  noDate: "There is no date.",
  badDate: "The date can’t be read.",
  noAmount: "There is no amount.",
  badAmount: "The amount can’t be read.",
  zero: "The amount is zero.",
  bothWays: "This has both money in and money out.",
  tooFine: "The amount has too many decimals.",
  tooLarge: "The amount is too large.",
}

export type SkipCause = keyof typeof REASONS

const HARMLESS: SkipCause[] = ["notEntry", "balance", "unsettled", "zero", "noAmount"]

interface Skip {
  row: Row
  cause: SkipCause
}

/** The rows above the header. A narrow table there is a summary, and a wide one has transactions. */
export function titleSkips({ titles, headings }: Layout): Skip[] {
  const header = titles.findIndex(
    ({ cells }) => isHeader(cells) && countWhere(cells, Boolean) >= countWhere(headings, Boolean)
  )
  return titles.map((row, index) => {
    const isEntry = header >= 0 && index > header && entryDateIndex(row.cells) >= 0
    return { row, cause: isEntry ? "otherTable" : "notEntry" }
  })
}

export type Gap = "otherTable" | "unreadable"

/** Set if so much that looks like transactions is left out that the owner must check. */
export function gapLeftBy(skips: Skip[], rowsRead: number): Gap | undefined {
  const losses = skips.filter(({ cause }) => !HARMLESS.includes(cause))
  if (losses.some(({ cause }) => cause === "otherTable")) return "otherTable"
  return losses.length * 10 >= rowsRead ? "unreadable" : undefined
}

export function skippedRow({ row: { line, cells }, cause }: Skip): SkippedRow {
  return { line, text: startOf(cells.filter(Boolean).join(" · "), 120), reason: REASONS[cause] }
}
