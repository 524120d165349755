import { z } from "zod"

import { reminderKinds } from "@/lib/reminders/labels"
import { repeats } from "@/lib/reminders/repeat"

import { idField, instantField } from "./fields"

export const wallClockField = z.iso.datetime({ local: true, precision: -1 }).length(16)

export const reminderSchema = z.object({
  id: idField,
  title: z.string(),
  kind: z.enum(reminderKinds),
  /** The wall-clock time that the owner chose. A repeat is counted from it. */
  firstAt: wallClockField,
  /** The next time it rings, or the last if none is left. */
  fireAt: instantField,
  repeat: z.enum(repeats),
  /** A task or a transaction. */
  linkedId: idField.nullable(),
  scheduledNotificationId: z.string().nullable(),
  status: z.enum(["scheduled", "fired", "cancelled"]),
  /** One more ring, beside the series. */
  snoozedUntil: instantField.nullable(),
  /** All that was due by then has rung, and a clock set back doesn't ring it again. */
  rungUntil: instantField.nullable(),
})

export type Reminder = z.infer<typeof reminderSchema>
