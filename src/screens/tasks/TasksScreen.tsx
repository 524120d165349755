import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { AddTaskRow } from "@/components/tasks/AddTaskRow"
import { TaskList } from "@/components/tasks/TaskList"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"

export function TasksScreen(): ReactElement {
  const navigation = useNavigation()
  const add = (): void => navigation.navigate("TaskForm", {})
  return (
    <Screen
      title="Tasks"
      hue={modules.Tasks.hue}
      mainAction={{ label: "New task", icon: Plus, onPress: add }}
    >
      <AddTaskRow />
      <TaskList
        whenEmpty={
          <EmptyState
            icon={modules.Tasks.icon}
            title="No tasks yet"
            message="Write down what needs doing, and tick it off as you go."
          >
            <Button variant="tinted" label="Add your first task" onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
