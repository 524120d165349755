import { z } from "zod"

import { repeats } from "@/lib/reminders/repeat"

import { dayField, idField, instantField, timeField } from "./fields"

export const taskSchema = z.object({
  id: idField,
  title: z.string(),
  notes: z.string(),
  dueDate: dayField.nullable(),
  dueTime: timeField.nullable(),
  done: z.boolean(),
  doneAt: instantField.nullable(),
  reminderId: idField.nullable(),
  /** How many minutes before the due time its reminder rings; null if at a time of its own. */
  remindBefore: z.int().min(0).max(527_040).nullable(),
  repeat: z.enum(repeats),
  /** Where the series is counted from, so that a short month or a late day doesn't shift it. */
  repeatFrom: z.object({ dueDate: dayField, dueTime: timeField.nullable() }).nullable(),
  /** The note that it was made from. */
  noteId: idField.nullable(),
  createdAt: instantField,
})

export type Task = z.infer<typeof taskSchema>
