import { z } from "zod"

import { idField, instantField } from "./fields"

export const noteSchema = z.object({
  id: idField,
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  locked: z.boolean(),
  createdAt: instantField,
  updatedAt: instantField,
})

export type Note = z.infer<typeof noteSchema>
