import { currencyKey, isCurrency } from "./amounts"
import { readFlag } from "./cellWords"
import { says, type Column } from "./columns"
import { currencyInHeading } from "./currencies"
import type { Layout } from "./layout"
import { findMoneyColumns, type MoneyPlan } from "./moneyColumns"
import { OWN_ROLES } from "./ownFormat"
import { holdsStatuses } from "./pending"
import { plainWords } from "./phrases"
import { countWhere, ranked } from "./tally"
import type { ColumnRole, Finding } from "./types"

/** Gives each column its role, unless the owner has. */
export function settleRoles(
  { isOwn, headings }: Layout,
  columns: Column[],
  chosen: readonly ColumnRole[] | undefined
): Finding<ColumnRole[]> {
  const known = chosen ?? (isOwn ? OWN_ROLES : undefined)
  const roles = columns.map(({ index }): ColumnRole => known?.[index] ?? "ignore")
  if (known) return { value: roles, isGuess: false }

  const free = (): Column[] => columns.filter(({ index }) => roles[index] === "ignore")
  const freeText = (): Column[] => free().filter(column => column.holds === "text")
  const give = (role: ColumnRole, column: Column | undefined): void => {
    if (column) roles[column.index] = role
  }

  give("date", dateColumn(columns))
  const money = findMoneyColumns(free())
  for (const [role, column] of Object.entries(money.value)) give(role as ColumnRole, column)
  const { amount, moneyOut, moneyIn } = money.value
  const main = amount ?? moneyOut ?? moneyIn
  if (amount) give("direction", directionColumn(free()))
  const currency = main && !currencyInHeading(main) ? currencyColumn(freeText(), main) : undefined
  if (currency && !(money.isProven && isOfPurchasesAbroad(currency, money.value, free())))
    give("currency", currency)
  for (const role of ["status", "category", "toAccount", "account"] as const) {
    const named = freeText().filter(column => says(column, role))
    // "Category" rather than "Category group".
    give(role, named.find(({ heading }) => !plainWords(heading).includes(" ")) ?? named[0])
  }
  for (const column of noteColumns(free())) give("note", column)
  if (!roles.includes("status")) give("status", free().find(holdsStatuses))

  // Numbers past the last heading are the halves of amounts that a comma has split.
  const overflows =
    headings.length > 0 && columns.slice(headings.length).some(it => it.holds === "numbers")
  const isUnsure = money.isGuess || overflows
  return { value: roles, isGuess: isUnsure || !roles.includes("date") }
}

function dateColumn(columns: Column[]): Column | undefined {
  return ranked(
    columns.filter(column => column.holds === "dates"),
    column => [
      column.dateCount,
      !says(column, "laterDate"),
      says(column, "spendingDate"),
      says(column, "date"),
    ]
  )[0]
}

function directionColumn(columns: Column[]): Column | undefined {
  const isNamed = (column: Column): boolean => says(column, "moneyIn") && says(column, "moneyOut")
  const candidates = columns.filter(column => {
    if (column.holds === "dates" || column.holds === "numbers") return false
    const flags = column.cells.filter(readFlag)
    if (flags.length === 0 || isNamed(column)) return flags.length > 0
    if (says(column, "identifier", "status", "payee", "description", "memo")) return false
    // "Credit" and "Debit" beside "Cash" are ways to pay.
    if (column.filled.some(cell => /^cash$/i.test(cell))) return false
    const share = flags.length / countWhere(column.cells, Boolean)
    // A lone "C" may mean cleared, and a dash nothing at all.
    const isClear =
      new Set(flags.map(readFlag)).size > 1 || flags.some(flag => /^d$|..|[^ -~]/i.test(flag))
    return isClear && (says(column, "kind") || share >= (says(column, "category") ? 1 : 0.6))
  })
  return ranked(candidates, column => [
    countWhere(column.cells.map(readFlag), flag => flag === "in" || flag === "out"),
    isNamed(column),
  ])[0]
}

function currencyColumn(columns: Column[], amount: Column): Column | undefined {
  return ranked(
    columns.filter(
      column =>
        !says(column, "otherCurrency") &&
        (says(column, "currency") || column.filled.every(it => it.length === 3 && isCurrency(it)))
    ),
    column => [column.filled.length, -Math.abs(column.index - amount.index - 0.25)]
  )[0]
}

/** Whether the currency changes only where another column has the price that was paid in it. */
function isOfPurchasesAbroad(currency: Column, plan: MoneyPlan, others: Column[]): boolean {
  const isMixed = (cells: string[]): boolean => new Set(cells.map(currencyKey)).size > 1
  const isCharged = (price: number, row: number): boolean =>
    Object.values(plan).some(column => Math.abs(column?.values[row] ?? 0) === Math.abs(price))
  const atHome = ({ values }: Column): string[] =>
    currency.cells.filter((cell, row) => cell && (!values[row] || isCharged(values[row], row)))
  return isMixed(currency.filled) && others.some(it => it.looksLikeMoney && !isMixed(atHome(it)))
}

function noteColumns(columns: Column[]): Column[] {
  const named = columns.filter(
    column =>
      column.holds !== "dates" &&
      says(column, "description", "memo", "payee", "payer") &&
      (says(column, "memo") || column.holds !== "numbers") &&
      (says(column, "description") || !says(column, "identifier", "category", "status"))
  )
  // The same text on every row is the owner's name or the account's.
  const varied = named.filter(
    ({ cells }) => cells.length < 3 || !cells[0] || new Set(cells).size > 1
  )
  const filled = [varied, named].find(list => list.some(column => column.filled.length > 0))
  if (filled) return filled
  const [wordiest] = ranked(
    columns.filter(column => column.holds === "text"),
    column => [[...new Set(column.filled)].join(" ").replace(/\b(?=[a-z]*\d)\w+|\s/gi, "").length]
  )
  return wordiest ? [...named, wordiest] : named
}
