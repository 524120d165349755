import { dayOf, timeOf } from "@/lib/dates/days"
import { compareText } from "@/lib/lists"
import type { Task } from "@/lib/records/schemas/task"
import type { Table } from "@/lib/records/table"
import { sortedView } from "@/lib/records/views"

export const taskGroupNames = ["Overdue", "Today", "Upcoming", "No date", "Done"] as const

export type TaskGroup = (typeof taskGroupNames)[number]

// A task without a time is due until its day ends.
const END_OF_DAY = "24:00"

const inOrder = sortedView<Task>(
  (a, b) =>
    compareText(b.doneAt ?? "", a.doneAt ?? "") ||
    compareText(a.dueDate ?? "", b.dueDate ?? "") ||
    compareText(a.dueTime ?? END_OF_DAY, b.dueTime ?? END_OF_DAY) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
)

function groupOf({ done, dueDate, dueTime }: Task, today: string, time: string): TaskGroup {
  if (done) return "Done"
  if (!dueDate) return "No date"
  if (dueDate > today) return "Upcoming"
  return dueDate < today || (dueTime ?? END_OF_DAY) < time ? "Overdue" : "Today"
}

/** Open tasks come soonest first, finished ones latest first. */
export function groupTasks(tasks: Table<Task>, now: Date): Record<TaskGroup, Task[]> {
  const today = dayOf(now)
  const time = timeOf(now)
  const groups: Record<TaskGroup, Task[]> = {
    Overdue: [],
    Today: [],
    Upcoming: [],
    "No date": [],
    Done: [],
  }
  for (const task of inOrder(tasks)) groups[groupOf(task, today, time)].push(task)
  return groups
}
