import { countries, type DecimalMark } from "@/lib/money/country"
import { toAsciiDigits } from "@/lib/money/numerals"

import { readAmount } from "./amounts"
import type { Layout } from "./layout"
import { MONEY_ROLES, type ColumnRole, type Finding, type StatementOptions } from "./types"

interface MarkFinding extends Finding<DecimalMark> {
  /** An amount that the other mark would change, where none proves the mark. */
  example?: string
}

/** The decimal mark that a cell proves: "12,5" and "1.234.567" do, "1.234" doesn't. */
export function markShownBy(cell: string): DecimalMark | undefined {
  const marks = toAsciiDigits(cell).match(/[.,](?=\d)/g) as DecimalMark[] | null
  const amount = marks && readAmount(cell, ".")
  if (!amount || amount.ambiguous) return undefined
  const last = marks[marks.length - 1]
  return amount.fraction ? last : marks.length > 1 ? otherMark(last) : undefined
}

/** Settles how "1.234" reads: by the file's other amounts, or else by its currency. */
export function settleDecimalMark(
  layout: Layout,
  roles: readonly ColumnRole[],
  options: StatementOptions
): MarkFinding {
  const found = findDecimalMark(layout, roles, options.decimals)
  return options.decimalMark ? { ...found, value: options.decimalMark, isGuess: false } : found
}

function findDecimalMark(
  layout: Layout,
  roles: readonly ColumnRole[],
  usualDecimals: number
): MarkFinding {
  if (layout.isOwn) return { value: ".", isGuess: false }

  let firstLone: RegExpExecArray | null = null
  for (const at of MONEY_ROLES.map(role => roles.indexOf(role)).filter(index => index >= 0)) {
    for (const { cells } of layout.body) {
      const cell = cells[at] ?? ""
      const lone = /^[^\d.,]*[1-9]\d{0,2}([.,])\d{3}\D*$/.exec(cell.replace(/^\D+\./, ""))
      firstLone ??= lone
      const shown = lone ? undefined : markShownBy(cell)
      if (shown) return { value: shown, isGuess: false }
    }
  }
  if (!firstLone) return { value: ".", isGuess: false }

  const unclear = firstLone[1] as DecimalMark
  const example = firstLone[0].replace(/^\D+|\D+$/g, "")
  const decimals = decimalsOfNamedCurrency(layout) ?? usualDecimals
  const value = decimals === 3 ? unclear : otherMark(unclear)
  // Semicolons between cells and points in dates go with the decimal comma.
  const hasDottedDates = layout.sample[0].cells.some(cell => /^\d\d?\.\d\d?\.\d\d/.test(cell))
  const usual = layout.separator === ";" || hasDottedDates ? "," : "."
  return { value, example, isGuess: decimals > 0 && value !== usual }
}

function otherMark(mark: DecimalMark): DecimalMark {
  return mark === "." ? "," : "."
}

function decimalsOfNamedCurrency({ titles, headings, sample }: Layout): number | undefined {
  const above = [...headings, ...titles.flatMap(row => row.cells)].join(" ").split(/\W+/)
  const inRow = sample[0].cells.map(cell => readAmount(cell, ".")?.currency ?? cell)
  const names = new Set([...above, ...inRow])
  const named = new Set(countries.filter(it => names.has(it.currency)).map(it => it.decimals))
  return named.size === 1 ? [...named][0] : undefined
}
