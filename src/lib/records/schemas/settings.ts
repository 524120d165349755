import { z } from "zod"

import { calculatorSettings } from "./calculatorSettings"
import { decimalsField, instantField } from "./fields"
import { costField, hashField, keyField, saltField } from "./secrets"

/** The defaults are those of a fresh install. */
export const settingsSchema = z.object({
  countryCode: z.string().length(2),
  currencyCode: z.string().length(3),
  currencyDecimals: decimalsField,
  theme: z.enum(["system", "light", "dark"]).default("system"),
  appLock: z.boolean().default(false),
  biometric: z.boolean().default(false),
  pinHash: hashField.nullable().default(null),
  pinSalt: saltField.nullable().default(null),
  /** The key of the locked notes, wrapped by a PIN of this many digits. */
  notesKey: z
    .object({ sealedKey: keyField, cost: costField, digits: z.int().min(4).max(6) })
    .nullable()
    .default(null),
  vaultSort: z.enum(["newest", "name", "largest"]).default("newest"),
  analyticsEnabled: z.boolean().default(true),
  /** When the last backup that left the app was made. */
  lastBackupAt: instantField.nullable().default(null),
  /** Since when there have been records that no backup holds. */
  changedSince: instantField.nullable().default(null),
  /** When the owner last dismissed the prompt to back up. */
  backupPutOffAt: instantField.nullable().default(null),
  ...calculatorSettings,
})

export type Settings = z.infer<typeof settingsSchema>
