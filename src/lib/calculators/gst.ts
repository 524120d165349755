import { z } from "zod"

import { parsedText } from "@/lib/forms"
import type { Country } from "@/lib/money/country"

import { amountIn, numberIn } from "./inputs"
import { figuresFor, roundAmount } from "./numbers"
import type { Fact, Outcome } from "./outcome"

export function quickGstRates(country: Country): string[] {
  return country.code === "IN" ? ["5", "12", "18", "28", "40"] : ["5", "10", "15", "18", "20"]
}

type GstForm = { mode: "add" | "remove"; amount: string; rate: string }

export function gstSchema(country: Country): z.ZodType<Outcome, GstForm> {
  const { money, number, percent, moneyHeadline } = figuresFor(country)
  return z
    .object({
      mode: z.enum(["add", "remove"]),
      amount: parsedText(amountIn(country)),
      rate: parsedText(numberIn(country, 0, 1000)),
    })
    .transform(({ mode, amount, rate }): Outcome => {
      const isAdding = mode === "add"
      // Only the tax is rounded; the other figures follow from it, so they add up.
      const tax = roundAmount(amount.times(rate).div(isAdding ? 100 : rate.plus(100)), country)
      const net = isAdding ? amount : amount.minus(tax)
      const gross = net.plus(tax)
      const central = roundAmount(tax.div(2), country)
      const halves: Fact[] = [
        [`CGST at ${percent(rate.div(2))}`, money(central)],
        [`SGST at ${percent(rate.div(2))}`, money(tax.minus(central))],
      ]
      return {
        headline: moneyHeadline(`GST at ${percent(rate)}`, tax),
        facts: [
          ["Net, before GST", money(net)],
          ...(country.code === "IN" ? halves : []),
          ["Gross, with GST", money(gross)],
        ],
        working: isAdding
          ? [
              `${money(net)} × ${percent(rate)} = ${money(tax)}`,
              `${money(net)} + ${money(tax)} = ${money(gross)}`,
            ]
          : [
              `${money(gross)} − ${money(gross)} ÷ ${number(rate.div(100).plus(1))} = ${money(tax)}`,
              `${money(gross)} − ${money(tax)} = ${money(net)}`,
            ],
      }
    })
}
