import { z } from "zod"

import { dayField, instantField } from "./fields"

/** Set while a note or document is in Trash. */
export const trashField = z.object({
  deletedAt: instantField,
  /** The days counted so far. The date alone can't tell, since the clock may have jumped. */
  daysKept: z.int().min(0),
  /** What the calendar said at the last count. */
  countedOn: dayField,
})

export type TrashMark = z.infer<typeof trashField>
