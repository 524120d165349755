import { isBlank, readAmount } from "./amounts"
import { says, type Column } from "./columns"
import { isAllText } from "./rowKinds"
import { ranked } from "./tally"
import { MONEY_ROLES, type ColumnRole } from "./types"

/** Joins a row's note columns, the other party first, leaving out what one repeats of another. */
export function createNoteReader(
  columns: Column[],
  roles: readonly ColumnRole[]
): (cells: string[], isPositive?: boolean) => string {
  const sources = columns.filter(column => roles[column.index] === "note")
  if (sources.length === 1) return cells => cells[sources[0].index] ?? ""

  // Where a file names both the payer and the payee, one of them is the owner.
  const payer = sources.find(column => says(column, "payer"))
  const payee = sources.find(column => says(column, "payee") && !says(column, "payer"))
  const [forOut, forIn] = [payee && payer, payer && payee].map(owner =>
    ranked(
      sources.filter(column => column !== owner),
      column => [says(column, "payee", "payer"), says(column, "description")]
    )
  )
  return (cells, isPositive) =>
    (isPositive ? forIn : forOut).reduce((note, { index }) => {
      const part = cells[index] ?? ""
      if (isBlank(part) || note.includes(part)) return note
      return part.includes(note) ? part : `${note} · ${part}`
    }, "")
}

/**
 * Fits a row with too many cells, where an unquoted separator has split one of its texts.
 * Gives nothing if its amounts may have slipped into other columns.
 */
export function refitted(
  cells: string[],
  { columns, roles }: { columns: Column[]; roles: readonly ColumnRole[] },
  separator: string
): string[] | undefined {
  const isMoney = (index: number): boolean => MONEY_ROLES.includes(roles[index])
  const fits = (fitted: string[]): boolean =>
    columns.every(({ index, holds }) => {
      if (isMoney(index)) return isBlank(fitted[index]) || readAmount(fitted[index], ".")
      // Digits after an amount may be its other half.
      return !(isMoney(index - 1) && holds !== "numbers" && /^\d[\d.]{0,5}$/.test(fitted[index]))
    })
  if (!cells.slice(columns.length).some(Boolean) && fits(cells)) return cells

  const count = cells.length - columns.length + 1
  return columns
    .flatMap(({ index, holds }) => {
      const parts = cells.slice(index, index + count)
      const isText = holds !== "numbers" && parts.slice(1).every(Boolean) && isAllText(parts)
      return isText ? [cells.toSpliced(index, count, parts.join(`${separator.trim()} `))] : []
    })
    .find(fits)
}
