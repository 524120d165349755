import type { ColumnRole } from "./types"

// Pocketfold's own export is read as written: nothing in it is tidied or guessed.
const OWN_HEADER = /^Date,Type,Amount,Currency,Category,Account,To account,Note(?:[\r\n]|$)/

export const OWN_ROLES: readonly ColumnRole[] = [
  "date",
  "direction",
  "amount",
  "currency",
  "category",
  "account",
  "toAccount",
  "note",
]

export function isOwnFormat(text: string): boolean {
  return OWN_HEADER.test(text.slice(0, 100))
}

/** Drops the apostrophe that keeps a spreadsheet from running a cell as a formula. */
export function unguarded(cell: string): string {
  return cell[0] === "'" ? cell.replace(/^'(?=[=+\-@\t\r'])/, "") : cell
}
