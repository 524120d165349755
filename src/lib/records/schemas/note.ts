import { z } from "zod"

import { hueField, idField, instantField } from "./fields"
import { trashField } from "./trash"

export const noteSchema = z.object({
  id: idField,
  title: z.string(),
  /** Ciphertext in base64 while the note is locked. */
  body: z.string(),
  pinned: z.boolean(),
  locked: z.boolean(),
  createdAt: instantField,
  updatedAt: instantField,
  folderId: idField.nullable(),
  trash: trashField.nullable(),
  /** Identifies what it was imported from, so that importing that again adds nothing. */
  importKey: z.string().optional(),
})

export const folderSchema = z.object({ id: idField, name: z.string(), hue: hueField })

export type Note = z.infer<typeof noteSchema>
export type Folder = z.infer<typeof folderSchema>
