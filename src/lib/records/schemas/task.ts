import { z } from "zod"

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
  createdAt: instantField,
})

export type Task = z.infer<typeof taskSchema>
