import { z } from "zod"

import { calculatorSettings } from "./calculatorSettings"
import { decimalsField } from "./fields"

/** The defaults are those of a fresh install. */
export const settingsSchema = z.object({
  countryCode: z.string().length(2),
  currencyCode: z.string().length(3),
  currencyDecimals: decimalsField,
  theme: z.enum(["system", "light", "dark"]).default("system"),
  ...calculatorSettings,
})

export type Settings = z.infer<typeof settingsSchema>
