import type { Decimal } from "decimal.js"
import { z } from "zod"

import { refuseField } from "@/lib/forms"
import type { Country } from "@/lib/money/country"
import type { StoredSlab } from "@/lib/records/schemas/calculatorSettings"

import { amountIn, numberIn, optional } from "./inputs"
import { Exact } from "./numbers"

export type SlabRow = Record<keyof StoredSlab, string>

export interface Slab {
  from: Decimal
  upTo: Decimal | null
  rate: Decimal
  /** Its position in the form. */
  row: number
}

/** Reads the table's rows as slabs in rising order. Empty rows are left out. */
export function slabsSchema(country: Country): z.ZodType<Slab[], SlabRow[]> {
  const bound = optional(amountIn(country, { orZero: true }))
  return z
    .array(z.object({ from: bound, upTo: bound, rate: optional(numberIn(country, 0, 100)) }))
    .transform((rows, context) => {
      const slabs: Slab[] = []
      for (const [row, { from, upTo, rate }] of rows.entries()) {
        if (!from && !upTo && !rate) continue
        if (!rate) return refuseField(context, [row, "rate"], "Enter this slab’s rate.")
        if (upTo?.lte(from ?? 0))
          return refuseField(context, [row, "upTo"], "A slab must end above its start.")
        slabs.push({ from: from ?? new Exact(0), upTo, rate, row })
      }
      slabs.sort((a, b) => a.from.comparedTo(b.from))
      for (const [index, upper] of slabs.slice(1).entries()) {
        const fault = faultBetween(slabs[index], upper)
        if (fault) return refuseField(context, [upper.row, "from"], fault)
      }
      return slabs
    })
}

function faultBetween(lower: Slab, upper: Slab): string | null {
  const both = `Slabs ${Math.min(lower.row, upper.row) + 1} and ${Math.max(lower.row, upper.row) + 1}`
  const advice = "Start one where the other ends."
  if (!lower.upTo || upper.from.lt(lower.upTo)) return `${both} overlap. ${advice}`
  // Printed tables often follow "up to 10,000" with "from 10,001".
  return upper.from.minus(lower.upTo).gt(1) ? `${both} leave a gap. ${advice}` : null
}

/** The table as it is remembered, or null while it has a fault. */
export function toStoredSlabs(rows: SlabRow[], country: Country): StoredSlab[] | null {
  const slabs = slabsSchema(country).safeParse(rows).data
  if (!slabs) return null
  return slabs.map(({ from, upTo, rate }) => ({
    from: from.toFixed(),
    upTo: upTo?.toFixed() ?? null,
    rate: rate.toFixed(),
  }))
}

export function toSlabRows(slabs: StoredSlab[], country: Country): SlabRow[] {
  if (slabs.length === 0) return [{ from: "", upTo: "", rate: "" }]
  const typed = (value: string | null): string => value?.replace(".", country.decimalMark) ?? ""
  return slabs.map(({ from, upTo, rate }) => ({
    from: typed(from),
    upTo: typed(upTo),
    rate: typed(rate),
  }))
}
