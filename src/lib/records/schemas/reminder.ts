import { z } from "zod"

import { reminderKinds } from "@/lib/reminders/labels"
import { MAX_LEAD_DAYS, repeats } from "@/lib/reminders/repeat"

import { dayField, idField, instantField } from "./fields"
import { billSchema } from "./finance"

export const wallClockField = z.iso.datetime({ local: true, precision: -1 }).length(16)

export const reminderSchema = z.object({
  id: idField,
  title: z.string(),
  kind: z.enum(reminderKinds),
  /** The wall-clock time that the owner chose. Nothing rings before it. */
  firstAt: wallClockField,
  /** A repeat is counted from `firstAt`, or else rings `daysBefore` each repeat of this day. */
  anchor: z
    .object({ day: dayField, daysBefore: z.int().min(-MAX_LEAD_DAYS).max(MAX_LEAD_DAYS) })
    .nullish(),
  /** The next time it rings, or the last if none is left. */
  fireAt: instantField,
  repeat: z.enum(repeats),
  /** A task, a transaction or a document that expires. */
  linkedId: idField.nullable(),
  scheduledNotificationId: z.string().nullable(),
  status: z.enum(["scheduled", "fired", "cancelled"]),
  /** One more ring, beside the series. */
  snoozedUntil: instantField.nullable(),
  /** All that was due by then has rung, and a clock set back doesn't ring it again. */
  rungUntil: instantField.nullable(),
  bill: billSchema.nullish(),
})

export type Reminder = z.infer<typeof reminderSchema>
