import { readAmount } from "./amounts"
import { readDate } from "./dates"
import { HEADINGS } from "./headings"
import { plainWords } from "./phrases"

/** Where a row that has both a date and an amount has its date, or -1. */
export function entryDateIndex(cells: readonly string[]): number {
  const dateAt = cells.findIndex(cell => readDate(cell))
  const hasAmount = dateAt >= 0 && cells.some((cell, at) => at !== dateAt && readAmount(cell, "."))
  return hasAmount ? dateAt : -1
}

export function isAllText(cells: readonly string[]): boolean {
  return !cells.some(cell => readDate(cell) || readAmount(cell, "."))
}

/** Whether a row names both a date column and a money column. */
export function isHeader(cells: readonly string[]): boolean {
  const filled = cells.filter(Boolean)
  if (filled.length < 2 || !isAllText(filled)) return false
  const names = filled.map(plainWords)
  const dateAt = names.findIndex(name => HEADINGS.date.test(name))
  const money = [HEADINGS.amount, HEADINGS.moneyOut, HEADINGS.moneyIn]
  return dateAt >= 0 && names.some((name, at) => at !== dateAt && money.some(is => is.test(name)))
}
