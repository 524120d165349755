import { useNavigation } from "@react-navigation/native"

import { useSettleBill } from "@/components/bills/useSettleBill"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { dueDays } from "@/lib/bills/openDays"
import { isBill } from "@/lib/bills/terms"
import { dayOf } from "@/lib/dates/days"
import type { Reminder } from "@/lib/records/schemas/reminder"
import { taskOwning } from "@/lib/tasks/reminder"

/** Opens a bill's latest due payment, or else the form in which the reminder is set. */
export function useOpenReminder(): (reminder: Reminder) => void {
  const navigation = useNavigation()
  const store = useRecordStore()
  const { clock } = useServices()
  const settle = useSettleBill()
  return reminder => {
    const dueDay = isBill(reminder) && dueDays(reminder, dayOf(clock.now())).at(-1)
    const task = taskOwning(reminder, store.records().tasks)
    if (dueDay) settle(reminder, dueDay)
    else if (task) navigation.navigate("TaskForm", { id: task.id })
    else navigation.navigate("ReminderForm", { id: reminder.id })
  }
}
