import { z } from "zod"

import { idField, instantField } from "./fields"

export const noteSchema = z.object({
  id: idField,
  title: z.string(),
  /** Ciphertext in base64 while the note is locked. */
  body: z.string(),
  pinned: z.boolean(),
  locked: z.boolean(),
  createdAt: instantField,
  updatedAt: instantField,
})

export type Note = z.infer<typeof noteSchema>
