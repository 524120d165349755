import { z } from "zod"

import { instantField } from "./fields"

/** Set while a note or document is in Trash. */
export const trashField = z.object({ deletedAt: instantField })

export type TrashMark = z.infer<typeof trashField>
