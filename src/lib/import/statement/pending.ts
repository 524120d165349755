import { isBlank } from "./amounts"
import { isUnsettled } from "./cellWords"
import type { Column } from "./columns"
import { oncePerText } from "./tally"
import type { ColumnRole } from "./types"

const YES = /^(?:true|yes|y|1)$/i

/** A status column that isn't called one: a yes under "Pending", or two words under any heading. */
export function holdsStatuses({ heading, topics, filled }: Column): boolean {
  if (topics.size > 0) return false
  if (isUnsettled(heading)) return filled.some(cell => YES.test(cell))
  return new Set(filled).size === 2 && filled.some(isUnsettled)
}

/** Tells the rows on which no money has moved, or not yet. */
export function createPendingTest(
  columns: Column[],
  roles: readonly ColumnRole[]
): (cells: string[]) => boolean {
  const [status, balance] = ["status", "balance"].map(role =>
    columns.find(({ index }) => roles[index] === role)
  )
  const saysSo = oncePerText(cell => isUnsettled(status && YES.test(cell) ? status.heading : cell))
  // Without a status, a row shows that it isn't booked by lacking both that date and a balance.
  const booked = columns.find(
    ({ index, holds, cells, filled }) =>
      holds === "dates" &&
      roles[index] === "ignore" &&
      filled.length < cells.length &&
      balance?.cells.every((cell, row) => isBlank(cell) === isBlank(cells[row]))
  )
  if (status) return cells => saysSo(cells[status.index] ?? "")
  return cells => [booked, balance].every(it => it && isBlank(cells[it.index] ?? ""))
}
