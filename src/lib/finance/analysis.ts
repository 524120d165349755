import { hueNames, type Hue } from "@/lib/hues"
import { compareText } from "@/lib/lists"
import { roughly, sumOf, type Money } from "@/lib/money/amount"
import type { Category } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"

import { UNCATEGORISED, type CategoryLook } from "./categories"
import type { CategoryTotals } from "./totals"

export interface CategoryAmount extends CategoryLook {
  categoryId: string | null
  amount: Money
}

/** Largest first. */
export function rankCategories(
  totals: CategoryTotals,
  categories: Table<Category>
): CategoryAmount[] {
  return [...totals]
    .map(([categoryId, amount]) => {
      const { name, icon, hue } = categories.get(categoryId) ?? UNCATEGORISED
      return { categoryId, amount, name, icon, hue }
    })
    .sort((a, b) => Number(b.amount - a.amount) || compareText(a.name, b.name))
}

export interface Slice {
  hue: Hue
  amount: Money
  parts: CategoryAmount[]
}

const REST_HUE = "slate"

/**
 * Slices that all differ in hue. A category keeps its own unless a larger one has it, and the
 * smallest share a slice when the hues run out.
 */
export function toSlices(ranked: readonly CategoryAmount[]): Slice[] {
  const isCrowded = ranked.length > hueNames.length
  const hues = hueNames.filter(hue => !isCrowded || hue !== REST_HUE)
  const leading = ranked.slice(0, hues.length)
  const unclaimed = new Set(hues)
  const spare = hues.filter(hue => leading.every(part => part.hue !== hue))
  const slices = leading.map(part => ({
    hue: unclaimed.delete(part.hue) ? part.hue : (spare.shift() ?? REST_HUE),
    amount: part.amount,
    parts: [part],
  }))
  if (!isCrowded) return slices
  const parts = ranked.slice(hues.length)
  return [...slices, { hue: REST_HUE, amount: sumOf(parts, part => part.amount), parts }]
}

/** The slice in a direction from the pie's centre. Slices run clockwise from the top. */
export function sliceAt(slices: readonly Slice[], right: number, down: number): Slice | undefined {
  const turn = (Math.atan2(right, -down) / (2 * Math.PI) + 1) % 1
  let ahead = turn * roughly(sumOf(slices, slice => slice.amount))
  return slices.find(slice => (ahead -= roughly(slice.amount)) < 0)
}

/** A round step, of which `steps` reach at least `highest`. */
export function axisStep(highest: number, steps: number): number {
  const least = Math.max(highest / steps, 1)
  const magnitude = 10 ** Math.floor(Math.log10(least))
  return magnitude * ([1, 1.5, 2, 3, 4, 5, 6, 8].find(size => size * magnitude >= least) ?? 10)
}
