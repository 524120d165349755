import { z } from "zod"

import { dayField, idField, instantField } from "./fields"
import { reminderSchema } from "./reminder"
import { costField, hashField, keyField, saltField } from "./secrets"
import { trashField } from "./trash"

const heldReminderField = reminderSchema.pick({
  title: true,
  kind: true,
  firstAt: true,
  repeat: true,
  anchor: true,
})

export const vaultDocSchema = z.object({
  id: idField,
  name: z.string(),
  /** Of the file as it was added, with its dot. It outlasts a rename. */
  extension: z.string().regex(/^(\.[a-z0-9]{1,10})?$/),
  mimeType: z.string(),
  sizeBytes: z.int().min(0),
  filePath: z.string(),
  /** Wrapped by the password if there is one, or else bare. */
  fileKey: keyField,
  passwordHash: hashField.nullable(),
  salt: saltField.nullable(),
  cost: costField.nullable(),
  addedAt: instantField,
  /** The last day on which it is valid. */
  expiresOn: dayField.nullable(),
  trash: trashField.nullable(),
  /** Its expiry reminder, while it is in Trash. */
  heldReminder: heldReminderField.optional(),
})

export type HeldReminder = z.infer<typeof heldReminderField>
export type VaultDoc = z.infer<typeof vaultDocSchema>
