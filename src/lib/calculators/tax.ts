import type { Decimal } from "decimal.js"
import { z } from "zod"

import { parsedText, refuseField } from "@/lib/forms"
import type { Country } from "@/lib/money/country"

import { amountIn } from "./inputs"
import { Exact, figuresFor, percentOf, roundAmount } from "./numbers"
import type { Outcome } from "./outcome"
import { slabsSchema, type Slab, type SlabRow } from "./taxSlabs"

export interface TaxForm {
  income: string
  slabs: SlabRow[]
}

interface SlabTax {
  rate: Decimal
  taxed: Decimal
  tax: Decimal
}

export interface TaxOutcome extends Outcome {
  /** The slabs that the income reaches, lowest first. */
  shares: SlabTax[]
}

/** The running total is what gets rounded, so the slabs add up to a total rounded once. */
function sharesOf(income: Decimal, slabs: Slab[], country: Country): SlabTax[] {
  let total = new Exact(0)
  return slabs.flatMap(({ from, upTo, rate }, index) => {
    const taxed = Exact.min(income, upTo ?? income).minus(slabs[index - 1]?.upTo ?? from)
    if (taxed.lte(0)) return []
    const before = roundAmount(total, country)
    total = total.plus(percentOf(rate, taxed))
    return { rate, taxed, tax: roundAmount(total, country).minus(before) }
  })
}

export function taxSchema(country: Country): z.ZodType<TaxOutcome, TaxForm> {
  const { money, percent, moneyHeadline } = figuresFor(country)
  return z
    .object({
      income: parsedText(amountIn(country, { orZero: true })),
      slabs: slabsSchema(country),
    })
    .transform(({ income, slabs }, context): TaxOutcome => {
      const top = slabs.at(-1)
      if (!top) return refuseField(context, ["slabs", 0, "rate"], "Fill in at least one slab.")
      if (top.upTo?.lt(income)) {
        const message = "The income goes past this slab. Add another, or leave “Up to” empty."
        return refuseField(context, ["slabs", top.row, "upTo"], message)
      }
      const shares = sharesOf(income, slabs, country)
      const total = Exact.sum(0, ...shares.map(({ tax }) => tax))
      const effective = income.isZero() ? income : total.times(100).div(income)
      return {
        headline: moneyHeadline("Tax to pay", total),
        facts: [
          ["Income after tax", money(income.minus(total))],
          ["Effective rate", percent(effective.toDecimalPlaces(2))],
          ["Marginal rate", percent(shares.at(-1)?.rate ?? new Exact(0))],
        ],
        working: [
          shares.length > 0
            ? "Each rate applies only to the part of the income inside its slab."
            : "The income doesn’t reach the first slab.",
        ],
        shares,
      }
    })
}
