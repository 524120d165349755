import { z } from "zod"

import { parsedText, refuseField } from "@/lib/forms"
import type { Country } from "@/lib/money/country"

import { amountIn, numberIn, optional } from "./inputs"
import { figuresFor, percentOf, roundAmount } from "./numbers"
import type { Outcome } from "./outcome"

type Discount = { kind: "percent" | "amount"; off: string }

type DiscountForm = { price: string; first: Discount; second: Discount }

export function discountSchema(country: Country): z.ZodType<Outcome, DiscountForm> {
  const { money, percent, moneyHeadline } = figuresFor(country)
  const discount = z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("percent"), off: optional(numberIn(country, 0, 100)) }),
    z.object({ kind: z.literal("amount"), off: optional(amountIn(country, { orZero: true })) }),
  ])
  return z
    .object({ price: parsedText(amountIn(country)), first: discount, second: discount })
    .transform(({ price, ...discounts }, context): Outcome => {
      if (!discounts.first.off) return refuseField(context, ["first", "off"], "Enter the discount.")
      const working: string[] = []
      let left = price
      for (const name of ["first", "second"] as const) {
        const { kind, off } = discounts[name]
        if (!off) continue
        const before = money(roundAmount(left, country))
        left = left.minus(kind === "percent" ? percentOf(off, left) : off)
        if (left.lt(0))
          return refuseField(context, [name, "off"], "That is more than is left to pay.")
        const taken = kind === "percent" ? percent(off) : money(off)
        working.push(`${before} − ${taken} = ${money(roundAmount(left, country))}`)
      }
      const toPay = roundAmount(left, country)
      const share = price.minus(left).times(100).div(price)
      return {
        headline: moneyHeadline("Price to pay", toPay),
        facts: [
          ["You save", money(price.minus(toPay))],
          ["Total discount", percent(share.toDecimalPlaces(2))],
        ],
        working,
      }
    })
}
