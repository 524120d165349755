import { z } from "zod"

import { idField } from "./fields"

export const attachmentSchema = z.object({
  id: idField,
  /** A note, task or transaction. */
  ownerId: idField,
  docId: idField,
})

export type Attachment = z.infer<typeof attachmentSchema>
