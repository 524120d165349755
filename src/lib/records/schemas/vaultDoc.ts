import { z } from "zod"

import { idField, instantField } from "./fields"

export const vaultDocSchema = z.object({
  id: idField,
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().min(0),
  filePath: z.string(),
  passwordHash: z.string().nullable(),
  salt: z.string().nullable(),
  addedAt: instantField,
})

export type VaultDoc = z.infer<typeof vaultDocSchema>
