import { balanceChanges, fitBalance } from "./balance"
import { likelyDirection, soundsLikePayment } from "./cellWords"
import type { Entry } from "./entries"
import { countWhere, ranked } from "./tally"
import type { ColumnRole, Direction, Finding, StatementRow } from "./types"

/** What a positive amount means on the rows that say so themselves, and on the rest. */
interface SignRule {
  stated: (Direction | undefined)[]
  rest: Finding<Direction>
}

const ROWS_WEIGHED = 300

/** Gives each entry's amount its final sign, with money out negative. */
export function settleSigns(
  entries: Entry[],
  roles: readonly ColumnRole[],
  chosen: Direction | undefined
): Finding<Direction | null> & { rows: StatementRow[]; example?: StatementRow } {
  const { stated, rest } = roles.includes("amount")
    ? signRuleOf(entries)
    : { stated: entries.map((): Direction => "in"), rest: sure("in") }
  const positiveIs = chosen ?? rest.value
  const open = entries.map(entry => entry.row).filter((row, at) => !stated[at] && !row.toAccount)
  const example = typicalRow(open.slice(0, ROWS_WEIGHED))
  const rows = entries.map(({ row, fee }, index) => {
    const signed = (stated[index] ?? positiveIs) === "in" ? row.amountMinor : -row.amountMinor
    row.amountMinor = (row.toAccount ? -Math.abs(signed) : signed) - fee
    return row
  })
  if (!example) return { rows, value: null, isGuess: false }
  return { rows, example, value: positiveIs, isGuess: !chosen && rest.isGuess }
}

/** The owner's word on this row settles the rest, so it mustn't be the one salary among purchases. */
function typicalRow(rows: StatementRow[]): StatementRow | undefined {
  const bySize = [...rows].sort((a, b) => a.amountMinor - b.amountMinor)
  const fromMiddle = bySize.slice(0, Math.ceil(rows.length / 2)).reverse()
  return fromMiddle.find(row => row.note && likelyDirection(row.note) !== "in") ?? fromMiddle[0]
}

function sure(value: Direction): Finding<Direction> {
  return { value, isGuess: false }
}

function guess(value: Direction): Finding<Direction> {
  return { value, isGuess: true }
}

function flagOf({ flag }: Entry): Direction | undefined {
  return flag === "in" || flag === "out" ? flag : undefined
}

function signRuleOf(entries: Entry[]): SignRule {
  if (entries.every(({ row }) => row.amountMinor >= 0)) return ruleForUnsigned(entries)
  const leaning = (direction: Direction): number =>
    entries.reduce(
      (sum, { flag, row }) => sum + (flag === direction ? Math.sign(row.amountMinor) : 0),
      0
    )
  const [outs, ins] = [leaning("out"), leaning("in")]
  // Where flags and signs mostly agree the sign decides, since a refund may keep its "debit" flag.
  if (outs < 0)
    return ins < 0 ? { stated: [], rest: guess("in") } : { stated: [], rest: sure("in") }
  if (ins < 0) return { stated: [], rest: outs > 0 ? sure("out") : guess("out") }
  if (outs === 0) return { stated: [], rest: meaningOfSigns(entries) }
  const restAreNegative = entries.every(entry => flagOf(entry) || entry.row.amountMinor < 0)
  // A few positive debits among unflagged negatives are refunds.
  if (!ins && outs * 2 < entries.length && restAreNegative) return { stated: [], rest: guess("in") }
  return { stated: entries.map(flagOf), rest: restAreNegative && !ins ? sure("out") : guess("out") }
}

function ruleForUnsigned(entries: Entry[]): SignRule {
  const flags = entries.map(entry => flagOf(entry) ?? (entry.hasPlus ? "in" : undefined))
  if (flags.every(Boolean)) return { stated: flags, rest: sure("in") }
  // Where only credits are marked, the unmarked rows are debits.
  const marksOneSide = flags.includes("in") !== flags.includes("out")
  if (marksOneSide && entries.every((entry, index) => flags[index] || !entry.flag)) {
    return { stated: flags, rest: flags.includes("in") ? sure("out") : guess("in") }
  }

  const moves = directionsByBalance(entries)
  const stated = flags.map((flag, index) => flag ?? moves[index])
  const [agreeing, opposing] = weighHints(entries, index => stated[index])
  // A balance that mostly grows may be what is owed on a card.
  const mostlyGrows = countWhere(moves, move => move === "in") * 2 > countWhere(moves, Boolean)
  if (mostlyGrows && agreeing <= opposing) {
    for (const [index, { row }] of entries.entries()) {
      if (!flags[index] && moves[index] === "out") row.amountMinor *= -1
    }
    return { stated: flags, rest: guess("out") }
  }
  const open = entries.filter((_, index) => !stated[index])
  const soundsIn = open.length > 0 && weighHints(open, () => "in")[0] === open.length
  return { stated, rest: guess(soundsIn ? "in" : "out") }
}

function directionsByBalance(entries: Entry[]): (Direction | undefined)[] {
  const [down, up] = balanceChanges(entries.map(entry => entry.balance())).map(changes =>
    changes.map((change, index): Direction | undefined => {
      if (!change || Math.abs(change) !== entries[index].row.amountMinor) return undefined
      return change > 0 ? "in" : "out"
    })
  )
  const isNewestFirst = entries[0].row.date > entries[entries.length - 1].row.date
  return ranked(isNewestFirst ? [up, down] : [down, up], moves => [countWhere(moves, Boolean)])[0]
}

/** Banks write money out with a minus, but many cards write it without and put one on payments. */
function meaningOfSigns(entries: Entry[]): Finding<Direction> {
  const amounts = entries.map(({ row }) => row.amountMinor)
  const [agreeing, opposing] = weighHints(entries, index => (amounts[index] > 0 ? "in" : "out"))
  const negatives = entries.filter(({ row }) => row.amountMinor < 0)
  const share = negatives.length / entries.length
  if (share >= 0.5 && entries.some(entry => entry.hasPlus)) return sure("in")
  if (opposing > agreeing) return guess(share > 0.5 && opposing < 2 ? "in" : "out")
  if (agreeing > opposing * 3 && (share >= 0.25 || agreeing > 1)) return sure("in")

  const balances = entries.slice(0, ROWS_WEIGHED).map(entry => entry.balance())
  const { along, against } = fitBalance(amounts, balanceChanges(balances))
  if (share >= 0.5) return against > along ? guess("in") : sure("in")
  if (negatives.every(({ row }) => soundsLikePayment(row.note))) return guess("out")
  // What is owed on a card also moves with its amounts, but a card has few negative rows.
  if (along > against) return share >= 0.25 ? sure("in") : guess("in")
  return guess(against > along ? "out" : "in")
}

/** How many descriptions sound like the direction given to their row, and how many unlike it. */
function weighHints(
  entries: Entry[],
  directionOf: (index: number) => Direction | undefined
): [number, number] {
  const verdicts = entries.slice(0, ROWS_WEIGHED).map(({ row }, index) => {
    const hint = directionOf(index) && likelyDirection(`${row.category ?? ""} ${row.note}`)
    return hint && hint === directionOf(index)
  })
  return [countWhere(verdicts, Boolean), countWhere(verdicts, verdict => verdict === false)]
}
