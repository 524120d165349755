import { copyAttachments } from "@/lib/attachments/actions"
import { dayOf, timeOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { newId } from "@/lib/ids"
import { put, remove, type Action, type Change } from "@/lib/records/changes"
import type { Task } from "@/lib/records/schemas/task"
import type { When } from "@/lib/reminders/actions"
import { catchUpTo, hasPassed, startingAt, TIME_HAS_PASSED } from "@/lib/reminders/timing"

import { groupTasks } from "./groups"
import { putWithReminder, reminderOf, reminderTime, type TaskReminder } from "./reminder"
import { nextInSeries } from "./series"

export function newTask(now: Date, fields: Partial<Task>): Task {
  return {
    id: newId(),
    title: "",
    notes: "",
    dueDate: null,
    dueTime: null,
    done: false,
    doneAt: null,
    reminderId: null,
    noteId: null,
    remindBefore: null,
    repeat: "none",
    repeatFrom: null,
    createdAt: now.toISOString(),
    ...fields,
  }
}

const NO_SERIES = { repeat: "none", repeatFrom: null } as const

type TaskEdit = Partial<Omit<Task, "repeatFrom">> &
  Pick<When, "repeatFrom"> & { reminder?: TaskReminder }

/** Adds a task under `id`, or sets these fields of the one that has it. Its reminder follows. */
export function saveTask(
  id: string,
  { reminder: chosen, repeatFrom, ...fields }: TaskEdit
): Action {
  return ({ tasks, reminders }, now) => {
    const before = tasks.get(id) ?? newTask(now, { id })
    const existing = reminders.get(before.reminderId)
    const earlier = reminderOf(before, reminders)
    const reminder = chosen === undefined ? earlier : chosen
    const remindBefore = typeof reminder === "number" ? reminder : null
    const task = withSeries({ ...before, ...fields, id, remindBefore }, before, repeatFrom)

    const at = reminderTime({ ...task, reminder })
    const isMoved = at !== reminderTime({ ...before, reminder: earlier })
    if (at && isMoved && !task.done && hasPassed(at, now))
      throw new UserFacingError(TIME_HAS_PASSED)
    return putWithReminder(task, existing && !isMoved ? existing.firstAt : at, existing, now)
  }
}

/** A series starts again from a newly chosen day, and keeps its day when only the time changes. */
function withSeries(task: Task, before: Task, firstDay: string | undefined): Task {
  const { dueDate, dueTime, repeat } = task
  if (!dueDate) return { ...task, dueTime: null, ...NO_SERIES }
  if (repeat === "none" || task.done) return { ...task, ...NO_SERIES }
  const kept = dueDate === before.dueDate && repeat === before.repeat ? before.repeatFrom : null
  if (kept && dueTime === before.dueTime) return task
  return { ...task, repeatFrom: { dueDate: kept?.dueDate ?? firstDay ?? dueDate, dueTime } }
}

/** Ticking a task silences its reminders, and brings the next of a series. */
export function setTaskDone(id: string, done: boolean): Action {
  return (records, now) => {
    const { tasks, reminders } = records
    const task = tasks.get(id)
    if (!task || task.done === done) return []
    const next = done ? nextInSeries(task, reminderOf(task, reminders), now) : null
    const catchUp = catchUpTo(now)
    const status = done ? "cancelled" : "scheduled"

    const followed = reminders
      .all()
      .filter(reminder => reminder.linkedId === id)
      .map((reminder): Change => {
        if (next && reminder.id !== task.reminderId)
          return put("reminders", { ...reminder, linkedId: next.task.id })
        const own = next ? { ...reminder, ...startingAt(reminder.firstAt, "none") } : reminder
        return put("reminders", catchUp({ ...catchUp(own), status, snoozedUntil: null }))
      })
    return [
      // The series moves on to the next task, so ticking this one again can't bring a second.
      put("tasks", { ...task, ...NO_SERIES, done, doneAt: done ? now.toISOString() : null }),
      ...followed,
      ...(next ? putWithReminder(next.task, next.remindAt, undefined, now) : []),
      ...(next ? copyAttachments(records, id, next.task.id) : []),
    ]
  }
}

/** A time that has already passed today is dropped, or the task would still be overdue. */
export const moveOverdueToToday: Action = ({ tasks, reminders }, now) => {
  const [today, time] = [dayOf(now), timeOf(now)]
  return groupTasks(tasks, now).Overdue.flatMap(task => {
    const moved = { ...task, dueDate: today }
    const at = reminderTime({ ...moved, reminder: reminderOf(task, reminders) })
    if (moved.dueTime && moved.dueTime <= time) moved.dueTime = null
    return putWithReminder(moved, at, reminders.get(task.reminderId), now)
  })
}

export function deleteTask(id: string): Action {
  return () => [remove("tasks", id)]
}
