import { deleteReminder, saveReminder } from "@/lib/reminders/actions"
import { deleteTask, saveTask, setTaskDone } from "@/lib/tasks/actions"

import { PERIODS, plusDays } from "../model"
import { committing, deleting, isKept, undoable } from "./step"

export const EVENING = "18:00"
const REPEATS = ["none", "none", "daily", "weekly", "weekly"]

/** The reminder that belongs to a task or document. */
export function addOwnReminder(model, link, day, repeat = "none") {
  const at = `${day}T${EVENING}`
  model.set(`reminder of ${link}`, { kind: "reminder", at, repeat, link, silenced: false })
}

export function addAttachment(model, document, owner) {
  model.set(`${document} on ${owner}`, { kind: "attachment", document, owner })
}

function addTask(model, task, rings) {
  const name = `${task.title} ${task.dueDate}`
  const reminder = rings ? `reminder of ${name}` : null
  model.set(name, { ...task, kind: "task", done: false, reminder })
  if (rings) addOwnReminder(model, name, task.dueDate, task.repeat)
  return name
}

function toggleDone(model, task, today) {
  const { name, done, repeat, reminder } = task
  model.set(name, { done: !done, repeat: "none" })
  if (repeat !== "none") {
    let dueDate = task.dueDate
    do dueDate = plusDays(dueDate, PERIODS[repeat])
    while (dueDate < today)
    const next = addTask(model, { ...task, dueDate }, reminder !== null)
    for (const { document } of model.all("attachment", it => it.owner === name))
      addAttachment(model, document, next)
    for (const each of model.all("reminder", it => it.link === name))
      model.set(each.name, each.name === reminder ? { repeat: "none" } : { link: next })
  }
  for (const each of model.all("reminder", it => it.link === name))
    model.set(each.name, { silenced: !done })
}

export const planSteps = {
  addTask({ dice, newName, perhaps, idOf, today }) {
    const dueDate = plusDays(today, dice.below(3))
    const task = { title: newName("task"), notes: "", dueDate, repeat: dice.oneOf(REPEATS) }
    const [note, rings] = [perhaps("note", isKept), dice.chance(0.6)]
    const fields = { ...task, dueTime: EVENING, noteId: idOf(note), reminder: rings ? 0 : null }
    return undoable(saveTask(task.title, fields), model => addTask(model, { ...task, note }, rings))
  },
  editTask({ any, idOf, newName }) {
    const [task, notes] = [any("task"), newName("detail")]
    if (!task) return
    return committing(saveTask(idOf(task.name), { notes }), model =>
      model.set(task.name, { notes })
    )
  },
  toggleDone({ any, idOf, today }) {
    const task = any("task")
    if (!task) return
    return undoable(setTaskDone(idOf(task.name), !task.done), model =>
      toggleDone(model, task, today)
    )
  },
  deleteTask: world => deleting(world, deleteTask, "task"),
  saveReminder({ dice, model, newName, perhaps, idOf, today }) {
    const title = perhaps("reminder", it => it.name.startsWith("call")) ?? newName("call")
    const date = plusDays(today, 1 + dice.below(2))
    const time = dice.oneOf(["08:30", EVENING].filter(each => !model.get(title)?.at.endsWith(each)))
    const [repeat, link] = [dice.oneOf(REPEATS), perhaps("task", it => !it.done)]
    const fields = { title, date, time, repeat, linkedId: idOf(link) }
    return committing(saveReminder(title, fields), next =>
      next.set(title, { kind: "reminder", at: `${date}T${time}`, repeat, link, silenced: false })
    )
  },
  deleteReminder: world =>
    deleting(
      world,
      deleteReminder,
      "reminder",
      it => world.model.get(it.link)?.kind !== "document"
    ),
}
