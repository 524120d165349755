import { z } from "zod"

import { optionalText, requiredText } from "@/lib/forms"
import type { Records } from "@/lib/records/collections"
import { dayField } from "@/lib/records/schemas/fields"
import { wallClockField } from "@/lib/records/schemas/reminder"
import { taskSchema, type Task } from "@/lib/records/schemas/task"
import type { PlanDraft } from "@/lib/reminders/actions"
import { TITLE_LIMIT } from "@/lib/reminders/form"
import { hasPassed, TIME_HAS_PASSED } from "@/lib/reminders/timing"
import type { Clock } from "@/lib/services/system"

import { reminderOf, reminderTime, type TaskReminder } from "./reminder"

export const taskTitleSchema = requiredText(TITLE_LIMIT, "Give the task a title.")

const fieldsSchema = taskSchema.pick({ dueDate: true, dueTime: true, repeat: true }).extend({
  title: taskTitleSchema,
  notes: optionalText(10_000),
  repeatFrom: dayField.optional(),
  reminder: z.union([taskSchema.shape.remindBefore, wallClockField]),
})

export type TaskFields = z.infer<typeof fieldsSchema>

/** Refuses a past reminder, unless the form opened with it or the task is done. */
export function taskFormSchema(
  initial: TaskFields,
  isDone: boolean,
  clock: Clock
): z.ZodType<TaskFields, TaskFields> {
  return fieldsSchema
    .refine(
      fields => {
        const at = reminderTime(fields)
        return !at || isDone || at === reminderTime(initial) || !hasPassed(at, clock.now())
      },
      { path: ["reminder"], message: TIME_HAS_PASSED }
    )
    .transform(fields => {
      const isSameSeries = fields.dueDate === initial.dueDate && fields.repeat === initial.repeat
      return isSameSeries ? fields : { ...fields, repeatFrom: undefined }
    })
}

export function taskFields(task: Task, { reminders }: Records): TaskFields {
  const { title, notes, dueDate, dueTime, repeat } = task
  return { title, notes, dueDate, dueTime, repeat, reminder: reminderOf(task, reminders) }
}

/** Taking the due date away takes all that depends on it. */
export function withoutDueDate(reminder: TaskReminder): Partial<TaskFields> {
  const kept = typeof reminder === "string" ? reminder : null
  return { dueDate: null, dueTime: null, repeat: "none", reminder: kept }
}

/** A new task's fields. A time or a repeat needs a day, which is today unless it is given. */
export function draftTask(draft: PlanDraft, today: string): TaskFields {
  const { title = "", time: dueTime = null, repeat = "none", repeatFrom } = draft
  const dueDate = draft.date ?? (dueTime || repeat !== "none" ? today : null)
  return { title, notes: "", dueDate, dueTime, repeat, repeatFrom, reminder: null }
}
