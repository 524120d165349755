import { newId } from "@/lib/ids"
import { put, remove, update, type Action } from "@/lib/records/changes"
import type { Task } from "@/lib/records/schemas/task"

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
    createdAt: now.toISOString(),
    ...fields,
  }
}

/** Adds a task under `id`, or sets these fields of the one that has it. */
export function saveTask(id: string, fields: Partial<Task>): Action {
  return ({ tasks }, now) => {
    const task = newTask(now, { ...tasks.get(id), ...fields, id })
    return [put("tasks", task.dueDate ? task : { ...task, dueTime: null })]
  }
}

export function setTaskDone(id: string, done: boolean): Action {
  return (records, now) =>
    update(records, "tasks", id, { done, doneAt: done ? now.toISOString() : null })
}

export function deleteTask(id: string): Action {
  return () => [remove("tasks", id)]
}
