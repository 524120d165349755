import type { ReminderServices } from "@/lib/services/reminders"

export function createReminderServices(): ReminderServices {
  return {}
}
