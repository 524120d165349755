import { useNavigation } from "@react-navigation/native"

import { useRecordStore } from "@/hooks/useRecords"
import type { Reminder } from "@/lib/records/schemas/reminder"
import { taskOwning } from "@/lib/tasks/reminder"

/** Opens the form in which a reminder is set: its own, or its task's. */
export function useOpenReminder(): (reminder: Reminder) => void {
  const navigation = useNavigation()
  const store = useRecordStore()
  return reminder => {
    const task = taskOwning(reminder, store.records().tasks)
    if (task) navigation.navigate("TaskForm", { id: task.id })
    else navigation.navigate("ReminderForm", { id: reminder.id })
  }
}
