import { z } from "zod"

import { MAX_EXPRESSION_LENGTH, MAX_RECENT_RESULTS, MAX_TAX_SLABS } from "@/lib/calculators/limits"

const plainNumber = z.string().regex(/^\d{1,15}(\.\d{1,15})?$/)
const scientificNumber = z.string().regex(/^-?\d{1,50}(\.\d{1,1100})?(e[+-]\d{1,4})?$/)
const angleUnit = z.enum(["deg", "rad"])

/** Face values, so a change of country keeps them. The top slab has no `upTo`. */
const taxSlab = z.object({ from: plainNumber, upTo: plainNumber.nullable(), rate: plainNumber })

const recentResult = z.object({
  expression: z.string().max(MAX_EXPRESSION_LENGTH),
  /** Null if the expression has no angle in it. */
  angle: angleUnit.nullable(),
  result: scientificNumber,
})

/** Ans, to more digits than are shown. It is off by at most 10^error, or exact if that is null. */
const answer = z.object({ value: scientificNumber, error: z.number().nullable() })

/** What the calculators remember. */
export const calculatorSettings = {
  taxSlabs: z.array(taxSlab).max(MAX_TAX_SLABS).default([]),
  angleUnit: angleUnit.default("deg"),
  recentResults: z.array(recentResult).max(MAX_RECENT_RESULTS).default([]),
  lastAnswer: answer.nullable().default(null),
}

export type AngleUnit = z.infer<typeof angleUnit>
export type StoredSlab = z.infer<typeof taxSlab>
export type RecentResult = z.infer<typeof recentResult>
export type Answer = z.infer<typeof answer>
