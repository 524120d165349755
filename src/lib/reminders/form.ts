import type { z } from "zod"

import { addDays, dayOf } from "@/lib/dates/days"
import { requiredText } from "@/lib/forms"
import { dayField, timeField } from "@/lib/records/schemas/fields"
import { reminderSchema } from "@/lib/records/schemas/reminder"
import type { Clock } from "@/lib/services/system"

import {
  isSameWhen,
  reminderFields,
  type PlanDraft,
  type ReminderFields,
  type When,
} from "./actions"
import { hasPassed, MORNING, TIME_HAS_PASSED } from "./timing"

export const TITLE_LIMIT = 500

const fieldsSchema = reminderSchema.pick({ kind: true, repeat: true, linkedId: true }).extend({
  title: requiredText(TITLE_LIMIT, "Give the reminder a title."),
  date: dayField,
  time: timeField,
})

/** A time left as it was `saved` is neither checked nor sent on, since it may have rung by now. */
export function reminderFormSchema(
  saved: When | undefined,
  clock: Clock
): z.ZodType<Partial<ReminderFields>, ReminderFields> {
  const isNew = (when: When): boolean => !saved || !isSameWhen(when, saved)
  return fieldsSchema
    .refine(when => !isNew(when) || !hasPassed(`${when.date}T${when.time}`, clock.now()), {
      path: ["time"],
      message: TIME_HAS_PASSED,
    })
    .transform(({ title, kind, linkedId, ...when }) => ({
      title,
      kind,
      linkedId,
      ...(isNew(when) && when),
    }))
}

/** A new reminder's fields. A time alone means its next coming; a later day alone, its morning. */
export function draftReminder(draft: PlanDraft, now: Date): ReminderFields {
  const blank = reminderFields(undefined, now)
  const today = dayOf(now)
  const { title = "", repeat = "none" } = draft
  const time = draft.time ?? (draft.date && draft.date > today ? MORNING : blank.time)
  const date = draft.date ?? (hasPassed(`${today}T${time}`, now) ? addDays(today, 1) : today)
  return { ...blank, title, date, time, repeat }
}
