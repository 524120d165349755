import { z } from "zod"

import { hueNames } from "@/lib/hues"
import { MAX_AMOUNT_MINOR, MAX_DECIMALS } from "@/lib/money/amount"

export const idField = z.string().min(1).max(100)
export const instantField = z.iso.datetime()
export const dayField = z.iso.date()
export const timeField = z.iso.time({ precision: -1 })
export const hueField = z.enum(hueNames)
export const amountField = z.int().min(1).max(MAX_AMOUNT_MINOR)
/** How many decimals the record's amount was entered with. */
export const decimalsField = z.int().min(0).max(MAX_DECIMALS)
