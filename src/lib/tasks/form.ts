import type { z } from "zod"

import { optionalText, requiredText } from "@/lib/forms"
import { taskSchema } from "@/lib/records/schemas/task"

export const taskFormSchema = taskSchema.pick({ dueDate: true, dueTime: true }).extend({
  title: requiredText(500, "Give the task a title."),
  notes: optionalText(10_000),
})

export type TaskFormValues = z.infer<typeof taskFormSchema>
