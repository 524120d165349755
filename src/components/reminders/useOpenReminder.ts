import { useNavigation } from "@react-navigation/native"

import { useSettleBill } from "@/components/bills/useSettleBill"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { dueDays } from "@/lib/bills/openDays"
import { isBill } from "@/lib/bills/terms"
import { dayOf } from "@/lib/dates/days"
import type { Reminder } from "@/lib/records/schemas/reminder"
import { taskOwning } from "@/lib/tasks/reminder"

import { useExpiryMenu } from "./useExpiryMenu"

/** Opens a bill's latest due payment, a document's menu, or the form that sets the reminder. */
export function useOpenReminder(): (reminder: Reminder) => void {
  const navigation = useNavigation()
  const store = useRecordStore()
  const { clock } = useServices()
  const settle = useSettleBill()
  const showExpiryMenu = useExpiryMenu()
  return reminder => {
    const { tasks, vaultDocs } = store.records()
    const doc = vaultDocs.get(reminder.linkedId)
    const dueDay = isBill(reminder) && dueDays(reminder, dayOf(clock.now())).at(-1)
    const task = taskOwning(reminder, tasks)
    if (dueDay) settle(reminder, dueDay)
    else if (doc) showExpiryMenu(doc, reminder.id)
    else if (task) navigation.navigate("TaskForm", { id: task.id })
    else navigation.navigate("ReminderForm", { id: reminder.id })
  }
}
