import { THOUSANDTHS_PER_MINOR } from "@/lib/money/amount"
import type { Transaction } from "@/lib/records/schemas/finance"

import { oncePerText } from "../statement/tally"
import { dayNumberOf, type Line } from "./lines"
import { isOnStatement, marksOf, rowKeyIn } from "./marks"
import { clustersOf, pairClosest, pairNearby, type Movement } from "./pairing"
import { plainNote } from "./source"
import { each, grouped, type Steps } from "./steps"

type Entries = readonly Transaction[]

interface Side extends Movement {
  entry: Transaction
}

/** The entries' sides that have one of the movements' amounts. A transfer has two. */
function* sidesLike(movements: Movement[], entries: Entries): Steps<Side[]> {
  const sides: Side[] = []
  if (movements.length === 0) return sides
  const amounts = new Set(movements.map(movement => movement.thousandths))
  const add = (entry: Transaction, accountId: string, thousandths: number): unknown =>
    amounts.has(thousandths) &&
    sides.push({ entry, accountId, thousandths, day: dayNumberOf(entry.date) })
  yield* each(entries, entry => {
    const size = entry.amountMinor * THOUSANDTHS_PER_MINOR[entry.decimals]
    add(entry, entry.accountId, entry.type === "income" ? size : -size)
    if (entry.toAccountId) add(entry, entry.toAccountId, size)
  })
  return sides
}

const isNew = (line: Line): boolean => !line.known

/** Sets `known` and `match` on the lines that the ledger already holds, one line to a side. */
export function* matchLines(lines: Line[], entries: Entries, isOwn: boolean): Steps {
  if (entries.length === 0) return
  const [takenOut, takenIn] = [new Set<Transaction>(), new Set<Transaction>()]
  const taken = (isOut: boolean): Set<Transaction> => (isOut ? takenOut : takenIn)
  const isFree = (side: Side): boolean => !taken(side.thousandths < 0).has(side.entry)

  function take(line: Line, entry: Transaction, isOut: boolean): void {
    line.known = entry.importKey?.includes(line.rowKey) ? "imported" : "recorded"
    line.match = entry
    taken(isOut).add(entry)
    if (line.row.toAccount) taken(!isOut).add(entry)
  }
  const takeSide = (side: Side, line: Line): void => take(line, side.entry, side.thousandths < 0)

  function* matchByMarks(): Steps {
    const marked = entries.filter(entry => entry.importKey)
    if (marked.length === 0) return
    const waiting = yield* grouped(lines.filter(isNew), line => line.rowKey)
    yield* each(marked, entry => {
      for (const mark of marksOf(entry)) {
        const isOut = entry.type === "transfer" ? mark[0] !== "+" : entry.type === "expense"
        const equals = waiting.get(rowKeyIn(mark))
        const line = equals && !taken(isOut).has(entry) && equals.shift()
        if (line) take(line, entry, isOut)
      }
    })
  }

  const plain = oncePerText(plainNote)
  // A bank's row may be either side of a transfer. A file that lists transfers says which are.
  const fits = (line: Line, { entry }: Side): boolean =>
    !(isOwn || line.row.toAccount) || entry.toAccountId === line.otherAccountId
  const hasSameNote = (line: Line, side: Side): boolean =>
    line.row.note === side.entry.note && fits(line, side)
  function hasLikeNote(line: Line, side: Side): boolean {
    const [one, other] = [plain(line.row.note), plain(side.entry.note)]
    if (!one || !other) return false
    return (one.includes(other) || other.includes(one)) && fits(line, side)
  }
  const isUnconfirmed = ({ entry, thousandths }: Side): boolean =>
    isOwn ? !entry.importKey : !isOnStatement(entry, thousandths < 0)
  const isReworded = (line: Line, side: Side): boolean =>
    !isUnconfirmed(side) && hasLikeNote(line, side)

  // A bank's file shows entries as they were imported, and Pocketfold's as they are now.
  if (!isOwn) yield* matchByMarks()
  const open = lines.filter(isNew)
  const clusters = yield* clustersOf(open, (yield* sidesLike(open, entries)).filter(isFree))
  const onSameDay = isOwn ? [hasSameNote] : [hasSameNote, isReworded]
  yield* each(clusters, cluster => pairClosest(cluster, onSameDay, [0]).forEach(takeSide))
  if (isOwn) yield* matchByMarks()
  yield* each(clusters, cluster => {
    const rows = cluster.rows.filter(isNew)
    if (rows.length === 0) return
    const sides = cluster.sides.filter(side => isFree(side) && isUnconfirmed(side))
    pairNearby({ rows, sides }, [hasLikeNote, fits]).forEach(takeSide)
  })
}

/** Finds the other half of each row marked as a transfer, so that the money doesn't move twice. */
export function* findOtherHalves(lines: Line[], entries: Entries): Steps {
  const wanted = lines
    .filter(line => line.otherAccountId && !line.row.toAccount)
    .map(line => ({
      line,
      accountId: line.otherAccountId ?? "",
      thousandths: -line.thousandths,
      day: line.day,
    }))
  if (wanted.length === 0) return

  const matched = new Set(lines.map(line => line.match))
  // What the owner typed and gave a category is real spending or income, whatever its amount.
  const inLedger = (yield* sidesLike(wanted, entries)).filter(
    ({ entry, thousandths }) =>
      entry.type !== "transfer" &&
      !matched.has(entry) &&
      (!entry.categoryId || isOnStatement(entry, thousandths < 0))
  )
  const inFile = lines.filter(line => isNew(line) && !line.otherAccountId)
  for (const cluster of yield* clustersOf(wanted, [...inLedger, ...inFile])) {
    pairNearby(cluster, [() => true]).forEach((half, { line }) => {
      if ("entry" in half) line.otherHalf = half.entry
      else half.known = "otherSide"
    })
  }
}
