import type { Decimal } from "decimal.js"
import { z } from "zod"

import { parsedText, refuseField } from "@/lib/forms"
import type { Hue } from "@/lib/hues"
import type { Country } from "@/lib/money/country"

import { numberIn, optional } from "./inputs"
import { Exact, figuresFor } from "./numbers"
import type { Outcome } from "./outcome"

const KG_PER_UNIT = { kg: "1", lb: "0.45359237" }
const METRES_PER_INCH = "0.0254"

export interface BmiBand {
  from: number
  name: string
  hue: Hue
}

/** The World Health Organization's bands for adults. */
export const bmiBands: readonly BmiBand[] = [
  { from: 0, name: "Underweight", hue: "blue" },
  { from: 18.5, name: "Normal weight", hue: "green" },
  { from: 25, name: "Overweight", hue: "amber" },
  { from: 30, name: "Obesity class I", hue: "orange" },
  { from: 35, name: "Obesity class II", hue: "red" },
  { from: 40, name: "Obesity class III", hue: "pink" },
]
const [, NORMAL, OVERWEIGHT] = bmiBands

function bandOf(index: Decimal): BmiBand {
  return bmiBands.findLast(({ from }) => index.gte(from)) ?? bmiBands[0]
}

interface Body {
  metres: Decimal
  weight: Decimal
  unit: keyof typeof KG_PER_UNIT
}

interface BmiOutcome extends Outcome {
  index: number
  band: BmiBand
}

function outcomeOf({ metres, weight, unit }: Body, country: Country): BmiOutcome {
  const { number, plain } = figuresFor(country)
  const kilograms = weight.times(KG_PER_UNIT[unit])
  const index = kilograms.div(metres.pow(2))
  const band = bandOf(index)
  // 24.96 is a normal weight, so it must not show as 25.0.
  let decimals = 1
  while (bandOf(index.toDecimalPlaces(decimals)) !== band) decimals++

  const lightestIn = ({ from }: BmiBand): Decimal =>
    metres.pow(2).times(from).div(KG_PER_UNIT[unit]).toDecimalPlaces(1, Exact.ROUND_UP)
  const range = [lightestIn(NORMAL), lightestIn(OVERWEIGHT).minus("0.1")]
  return {
    headline: {
      label: "Body mass index",
      shown: number(index, decimals),
      copied: plain(index, decimals),
    },
    facts: [
      ["WHO band", band.name],
      ["Healthy range", `${range.map(limit => number(limit, 1)).join(" to ")} ${unit}`],
    ],
    working: [
      `${number(kilograms.toDecimalPlaces(3))} kg ÷ (${number(metres)} m)²`,
      "The bands are for adults.",
    ],
    index: index.toNumber(),
    band,
  }
}

const form = z.object({
  units: z.enum(["metric", "imperial"]),
  centimetres: z.string(),
  kilograms: z.string(),
  feet: z.string(),
  inches: z.string(),
  pounds: z.string(),
})

export function bmiSchema(country: Country): z.ZodType<BmiOutcome, z.infer<typeof form>> {
  const metric = form.extend({
    units: z.literal("metric"),
    centimetres: parsedText(numberIn(country, 50, 275)),
    kilograms: parsedText(numberIn(country, 2, 700)),
  })
  const imperial = form.extend({
    units: z.literal("imperial"),
    feet: optional(numberIn(country, 0, 9)),
    inches: optional(numberIn(country, 0, 108)),
    pounds: parsedText(numberIn(country, 5, 1500)),
  })
  return z.discriminatedUnion("units", [metric, imperial]).transform((body, context) => {
    if (body.units === "metric") {
      const metres = body.centimetres.div(100)
      return outcomeOf({ metres, weight: body.kilograms, unit: "kg" }, country)
    }
    // "5.10" feet usually means 5 feet 10 inches.
    if (body.feet && !body.feet.isInteger())
      return refuseField(context, ["feet"], "Enter whole feet, and the rest as inches.")
    const inches = Exact.mul(body.feet ?? 0, 12).plus(body.inches ?? 0)
    if (inches.lt(24) || inches.gt(108))
      return refuseField(context, ["feet"], "Enter a height from 2 to 9 feet.")
    const metres = inches.times(METRES_PER_INCH)
    return outcomeOf({ metres, weight: body.pounds, unit: "lb" }, country)
  })
}
