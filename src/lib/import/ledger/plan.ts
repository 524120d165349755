import { UNCATEGORISED } from "@/lib/finance/categories"
import type { Ledger } from "@/lib/finance/ledger"
import { MAX_DECIMALS, MoneySum, type Money } from "@/lib/money/amount"
import type { Account, Category } from "@/lib/records/schemas/finance"

import { createCategoryFinder } from "./categories"
import { placeRows, typeOf, type Line, type Placement } from "./lines"
import { findOtherHalves, matchLines } from "./matching"
import type { Source } from "./source"
import { each, grouped, type Steps } from "./steps"

/** A statement held against the ledger. */
export interface Plan {
  ledger: Ledger
  lines: Line[]
  /** The ledger's accounts and the new ones that the file names, by id. */
  accounts: Map<string, Account>
  suggestCategory(line: Line): Category | undefined
}

/** The choices that leave the plan as it is. */
export interface Picks {
  /** By line in the file. */
  ticked?: Record<number, boolean>
  /** A category's id, or null for none, by `payeeOf`. */
  categories?: Record<string, string | null>
}

export function* planSteps(ledger: Ledger, source: Source, placement: Placement): Steps<Plan> {
  const { lines, accounts } = yield* placeRows(ledger, source, placement)
  yield 0.2
  yield* matchLines(lines, ledger.transactions.all(), source.isOwn)
  yield* findOtherHalves(lines, ledger.transactions.all())
  return { ledger, lines, accounts, suggestCategory: createCategoryFinder(ledger, source) }
}

export function isTicked(line: Line, { ticked }: Picks): boolean {
  return ticked?.[line.row.line] ?? !line.known
}

export function payeeOf(line: Line): string {
  return `${typeOf(line)} ${line.payee}`
}

export function categoryOf(line: Line, plan: Plan, { categories }: Picks): Category | undefined {
  const picked = categories?.[payeeOf(line)]
  return picked === undefined ? plan.suggestCategory(line) : plan.ledger.categories.get(picked)
}

const KNOWN_LABELS = {
  imported: "Already imported",
  recorded: "Already recorded",
  otherSide: "Other side of a transfer",
}

/** What becomes of a row, in a few words. */
export function fateOf(line: Line, plan: Plan, picks: Picks): string {
  if (!isTicked(line, picks)) return line.known ? KNOWN_LABELS[line.known] : "Left out"
  const other = plan.accounts.get(line.otherAccountId ?? "")
  if (other) return `Transfer ${line.thousandths < 0 ? "to" : "from"} ${other.name}`
  return (categoryOf(line, plan, picks) ?? UNCATEGORISED).name
}

export interface Summary {
  count: number
  /** Unticked rows that the ledger already holds. */
  known: number
  moneyIn: Money
  moneyOut: Money
  /** Between two accounts that the file names. */
  transfers: Money
  firstDay: string
  lastDay: string
}

/** The totals of the ticked rows. */
export function summarise({ lines }: Plan, picks: Picks): Summary {
  const [moneyIn, moneyOut, transfers] = [new MoneySum(), new MoneySum(), new MoneySum()]
  let count = 0
  let known = 0
  let first: Line | undefined
  let last: Line | undefined
  for (const line of lines) {
    if (isTicked(line, picks)) {
      const sum = line.row.toAccount ? transfers : line.thousandths < 0 ? moneyOut : moneyIn
      sum.add(Math.abs(line.thousandths), MAX_DECIMALS)
      count++
      if (!first || line.day < first.day) first = line
      if (!last || line.day > last.day) last = line
    } else if (line.match) known++
  }
  return {
    count,
    known,
    moneyIn: moneyIn.total(),
    moneyOut: moneyOut.total(),
    transfers: transfers.total(),
    firstDay: first?.row.date ?? "",
    lastDay: last?.row.date ?? "",
  }
}

export interface PayeeGroup {
  id: string
  lines: Line[]
}

/** The payees of the new rows for which neither file nor ledger has a category, busiest first. */
export function* payeesToSort({ lines, suggestCategory }: Plan): Steps<PayeeGroup[]> {
  const open: Line[] = []
  yield* each(lines, line => {
    if (!line.known && !line.otherAccountId && !suggestCategory(line)) open.push(line)
  })
  const groups = Array.from(yield* grouped(open, payeeOf), ([id, its]) => ({ id, lines: its }))
  return groups.sort((a, b) => b.lines.length - a.lines.length)
}
