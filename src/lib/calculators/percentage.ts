import type { Decimal } from "decimal.js"
import { z } from "zod"

import { parsedText, refuseField } from "@/lib/forms"
import type { Country } from "@/lib/money/country"

import { numberIn } from "./inputs"
import { figuresFor, percentOf } from "./numbers"
import type { Headline, Outcome } from "./outcome"

const LIMIT = 1e15

type PercentageForm = { mode: "of" | "share" | "change"; x: string; y: string }

export function percentageSchema(country: Country): z.ZodType<Outcome, PercentageForm> {
  const { number, percent, plain } = figuresFor(country)
  const operand = (value: Decimal): string => (value.lt(0) ? `(${number(value)})` : number(value))

  /** To four decimals, or to four digits where those would hide a small result. */
  function ratio(label: string, part: Decimal, whole: Decimal): Headline {
    const exact = part.times(100).div(whole)
    const value = exact.toDecimalPlaces(Math.max(4, 3 - exact.e))
    return { label, shown: percent(value), copied: `${plain(value)}%` }
  }

  const field = parsedText(numberIn(country, -LIMIT, LIMIT))
  return z
    .object({ mode: z.enum(["of", "share", "change"]), x: field, y: field })
    .transform(({ mode, x, y }, context): Outcome => {
      if (mode === "of") {
        const part = percentOf(x, y)
        const label = `${percent(x)} of ${number(y)}`
        return {
          headline: { label, shown: number(part), copied: plain(part) },
          facts: [
            ["Added on", number(y.plus(part))],
            ["Taken off", number(y.minus(part))],
          ],
          working: [`${number(y)} × ${operand(x)} ÷ 100`],
        }
      }
      if (mode === "share") {
        if (y.isZero()) return refuseField(context, ["y"], "The whole can’t be zero.")
        return {
          headline: ratio(`${number(x)} as a share of ${number(y)}`, x, y),
          facts: [],
          working: [`${number(x)} ÷ ${operand(y)} × 100`],
        }
      }
      if (x.isZero()) return refuseField(context, ["x"], "A change from zero has no percentage.")
      const change = y.minus(x)
      const direction = change.isZero() ? "No change" : change.gt(0) ? "Increase" : "Decrease"
      return {
        headline: ratio(direction, change, x.abs()),
        facts: [["Difference", number(change)]],
        working: [`(${number(y)} − ${operand(x)}) ÷ ${number(x.abs())} × 100`],
      }
    })
}
