import { useState, type ReactElement } from "react"

import { DeliveryBanner } from "@/components/reminders/DeliveryBanner"
import { FoldHeading } from "@/components/ui/FoldHeading"
import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useGrowingLimit } from "@/hooks/useGrowingLimit"
import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import type { Task } from "@/lib/records/schemas/task"
import { groupTasks, taskGroupNames, type TaskGroup } from "@/lib/tasks/groups"
import { hasUpcomingTaskReminder } from "@/lib/tasks/reminder"

import { OverdueHeading } from "./OverdueHeading"
import { TaskRow } from "./TaskRow"

/** A task, or without one, its group's heading. */
interface Line {
  id: string
  group: TaskGroup
  task?: Task
}

export function TaskList({ whenEmpty }: { whenEmpty: ReactElement }): ReactElement {
  const groups = groupTasks(
    useRecords(records => records.tasks),
    useNow()
  )
  const expectsRing = useRecords(({ reminders }) => hasUpcomingTaskReminder(reminders))
  const [isDoneOpen, setIsDoneOpen] = useState(false)
  const [limit, grow] = useGrowingLimit("tasks")
  const lines = taskGroupNames
    .filter(group => groups[group].length > 0)
    .flatMap((group): Line[] => {
      const shown = group === "Done" && !isDoneOpen ? [] : groups[group].slice(0, limit)
      return [{ id: group, group }, ...shown.map(task => ({ id: task.id, group, task }))]
    })

  function renderLine({ item: { group, task } }: { item: Line }): ReactElement {
    if (task) return <TaskRow task={task} group={group} />
    const count = groups[group].length
    if (group === "Overdue") return <OverdueHeading count={count} />
    if (group === "Done")
      return (
        <FoldHeading
          title={group}
          count={count}
          isOpen={isDoneOpen}
          onToggle={() => setIsDoneOpen(!isDoneOpen)}
        />
      )
    return (
      <SectionHeading title={group}>
        <Text variant="caption">{count}</Text>
      </SectionHeading>
    )
  }

  return (
    <List
      data={lines.slice(0, limit)}
      onEndReached={lines.length > limit ? grow : undefined}
      getItemType={line => (line.task ? "task" : "heading")}
      renderItem={renderLine}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={expectsRing ? <DeliveryBanner className="mx-4 mt-3" /> : null}
      ListEmptyComponent={whenEmpty}
    />
  )
}
