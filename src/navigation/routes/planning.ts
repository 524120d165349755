import { ReminderFormScreen } from "@/screens/reminders/ReminderFormScreen"
import { RemindersScreen } from "@/screens/reminders/RemindersScreen"
import { TaskFormScreen } from "@/screens/tasks/TaskFormScreen"

export const planningRoutes = {
  Reminders: () => RemindersScreen,
  ReminderForm: () => ReminderFormScreen,
  TaskForm: () => TaskFormScreen,
}
