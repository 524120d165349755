import { daysBetween } from "@/lib/dates/calendar"
import { addDays, instantAt, MINUTE_MS, splitWallClock, wallClockOf } from "@/lib/dates/days"
import type { DateFormat } from "@/lib/dates/format"
import { newId } from "@/lib/ids"
import { put, remove, type Change } from "@/lib/records/changes"
import type { Reminder } from "@/lib/records/schemas/reminder"
import type { Task } from "@/lib/records/schemas/task"
import type { Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"
import type { Anchor } from "@/lib/reminders/anchor"
import { catchUpTo, MORNING, startingAt } from "@/lib/reminders/timing"

const DAY_MINUTES = 1440

/** Minutes before the due time, a wall-clock time of its own, or no reminder. */
export type TaskReminder = number | string | null

export type Due = Pick<Task, "dueDate" | "dueTime"> & { reminder: TaskReminder }

/** The task whose form sets this reminder. Other reminders merely link to a task. */
export function taskOwning(reminder: Reminder, tasks: Table<Task>): Task | undefined {
  const task = tasks.get(reminder.linkedId)
  return task?.reminderId === reminder.id ? task : undefined
}

export const hasUpcomingTaskReminder = cached((reminders: Table<Reminder>) =>
  reminders.all().some(({ kind, status }) => kind === "task" && status === "scheduled")
)

export function reminderOf(task: Task, reminders: Table<Reminder>): TaskReminder {
  const reminder = reminders.get(task.reminderId)
  return reminder ? (task.remindBefore ?? reminder.firstAt) : null
}

/** Without a due time only whole days count. */
export function usableLead(minutes: number, dueTime: string | null): number {
  return dueTime ? minutes : minutes - (minutes % DAY_MINUTES)
}

export function leadChoices(dueTime: string | null): { minutes: number; label: string }[] {
  const sameDay = dueTime
    ? [
        { minutes: 0, label: "At the due time" },
        { minutes: 10, label: "10 minutes before" },
        { minutes: 60, label: "1 hour before" },
      ]
    : [{ minutes: 0, label: "On the day" }]
  return [...sameDay, { minutes: DAY_MINUTES, label: "The day before" }]
}

/** The wall-clock time at which a task's reminder rings. */
export function reminderTime({ dueDate, dueTime, reminder }: Due): string | null {
  if (typeof reminder !== "number") return reminder
  if (!dueDate) return null
  const lead = usableLead(reminder, dueTime)
  const time = dueTime ?? MORNING
  return lead % DAY_MINUTES === 0
    ? `${addDays(dueDate, -lead / DAY_MINUTES)}T${time}`
    : wallClockOf(new Date(instantAt(dueDate, time).getTime() - lead * MINUTE_MS))
}

/** The line under the title in the notification of a reminder that follows the due time. */
export function describeDue({ remindBefore, dueTime }: Task, format: DateFormat): string | null {
  if (remindBefore === null || remindBefore > DAY_MINUTES) return null
  const at = dueTime ? ` at ${format.time(dueTime)}` : ""
  return remindBefore === DAY_MINUTES ? `Due tomorrow${at}` : `Due${at || " today"}`
}

/** Later rings follow the task's own series, which its present due date may not show. */
function anchorOf({ dueDate, repeatFrom }: Task, at: string): Anchor | null {
  if (!dueDate) return null
  const [ringDay] = splitWallClock(at)
  return { day: repeatFrom?.dueDate ?? dueDate, daysBefore: daysBetween(ringDay, dueDate) }
}

/** Stores a task with its reminder, which rings at the wall-clock time `at` and repeats as it does. */
export function putWithReminder(
  task: Task,
  at: string | null,
  existing: Reminder | undefined,
  now: Date
): Change[] {
  if (!at) {
    const bare = put("tasks", { ...task, reminderId: null, remindBefore: null })
    return existing ? [bare, remove("reminders", existing.id)] : [bare]
  }
  const isSameTiming = existing?.firstAt === at && existing.repeat === task.repeat
  const reminder = catchUpTo(now)({
    ...(isSameTiming ? existing : startingAt(at, task.repeat, anchorOf(task, at))),
    id: existing?.id ?? newId(),
    title: task.title,
    kind: "task",
    linkedId: task.id,
    ...(task.done && { status: "cancelled" }),
  })
  return [put("tasks", { ...task, reminderId: reminder.id }), put("reminders", reminder)]
}
