import { z } from "zod"

import { idField, instantField } from "./fields"

export const reminderSchema = z.object({
  id: idField,
  title: z.string(),
  kind: z.enum(["task", "appointment", "personal", "finance"]),
  fireAt: instantField,
  repeat: z.enum(["none", "daily", "weekly", "monthly"]),
  linkedId: idField.nullable(),
  scheduledNotificationId: z.string().nullable(),
  status: z.enum(["scheduled", "fired", "cancelled"]),
})

export type Reminder = z.infer<typeof reminderSchema>
