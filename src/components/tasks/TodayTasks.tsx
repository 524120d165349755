import type { ReactElement } from "react"
import { View } from "react-native"

import { useOpenModule } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { groupTasks } from "@/lib/tasks/groups"

import { TaskRow } from "./TaskRow"

const SHOWN = 4

/** Overdue and today's tasks, on Home. */
export function TodayTasks(): ReactElement | null {
  const openModule = useOpenModule()
  const { Overdue, Today } = groupTasks(
    useRecords(records => records.tasks),
    useNow()
  )
  const due = [...Overdue, ...Today]
  if (due.length === 0) return null
  return (
    <View>
      <SectionHeading title="Today">
        {Overdue.length > 0 && (
          <Text variant="caption" className="font-medium text-red-ink">
            {Overdue.length} overdue
          </Text>
        )}
      </SectionHeading>
      {due.slice(0, SHOWN).map((task, index) => (
        <TaskRow key={task.id} task={task} group={index < Overdue.length ? "Overdue" : "Today"} />
      ))}
      {due.length > SHOWN && (
        <Button
          variant="ghost"
          label={`${due.length - SHOWN} more`}
          className="ml-1 self-start"
          onPress={() => openModule("Tasks")}
        />
      )}
    </View>
  )
}
