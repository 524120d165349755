import { TaskFormScreen } from "@/screens/tasks/TaskFormScreen"

export const planningRoutes = {
  TaskForm: () => TaskFormScreen,
}
