import { daysBetween } from "@/lib/dates/calendar"
import { addDays, dayOf, instantAt, splitWallClock } from "@/lib/dates/days"
import { newId } from "@/lib/ids"
import type { Task } from "@/lib/records/schemas/task"
import { occurrencesAfter } from "@/lib/reminders/repeat"

import { reminderTime, type TaskReminder } from "./reminder"

/** The task that follows a repeating one. Those that were missed are skipped. */
export function nextInSeries(
  task: Task,
  reminder: TaskReminder,
  now: Date
): { task: Task; remindAt: string | null } | null {
  if (task.repeat === "none" || !task.dueDate) return null
  const { dueDate: firstDay, dueTime } = task.repeatFrom ?? task
  const endOfDueDay = instantAt(task.dueDate, "23:59")
  const after = endOfDueDay > now ? endOfDueDay : now
  const [due] = occurrencesAfter(`${firstDay}T${dueTime ?? "00:00"}`, task.repeat, after, 1)
  const next = { ...task, id: newId(), dueDate: dayOf(due), dueTime }
  if (typeof reminder !== "string")
    return { task: next, remindAt: reminderTime({ ...next, reminder }) }

  // A reminder with a time of its own stays as many days from the due date.
  const [day, time] = splitWallClock(reminder)
  const daysOn = daysBetween(task.dueDate, next.dueDate)
  return { task: next, remindAt: `${addDays(day, daysOn)}T${time}` }
}
