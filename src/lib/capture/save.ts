import { dayOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { saveTransaction } from "@/lib/finance/transactions"
import { saveNoteText } from "@/lib/notes/actions"
import { put, type Action, type Change } from "@/lib/records/changes"
import { saveReminder } from "@/lib/reminders/actions"
import { saveTask } from "@/lib/tasks/actions"

import type { Entry } from "./entry"

/** Why the entry can't be saved yet, if so. */
function whatIsMissing({ kind, title, body, money, ...entry }: Entry): string | undefined {
  if (money && !entry.amountMinor) return entry.amountProblem ?? "Add an amount."
  if (kind === "expense" || kind === "income" || title || body) return undefined
  return kind === "note" ? "Write the note first." : `Give the ${kind} a title.`
}

/** Counts a new series from the day that was meant, such as a 31st that this month lacks. */
function countedFrom(day: string, change: Change): Change {
  if (change.collection === "reminders" && change.record) {
    const reminder = change.record
    return put("reminders", { ...reminder, firstAt: day + reminder.firstAt.slice(day.length) })
  }
  if (change.collection === "tasks" && change.record) {
    const task = change.record
    return put("tasks", { ...task, repeatFrom: { dueDate: day, dueTime: task.dueTime } })
  }
  return change
}

function actionFor(id: string, entry: Entry, decimals: number, today: string): Action {
  const { kind, title, body = "", money, amountMinor = 0, date, time, repeat = "none" } = entry
  if (kind === "note") return saveNoteText(id, { title, body })
  if (kind === "reminder") return saveReminder(id, { title, date, time, repeat })
  if (money) {
    const fields = { amountMinor, decimals, date: date ?? today, note: title, toAccountId: null }
    return saveTransaction({ id, ...money, ...fields })
  }
  const dueDate = date ?? (time ? today : null)
  return saveTask(id, { title, dueDate, dueTime: time ?? null, repeat })
}

/** Adds the entry under `id`, in the module that it belongs to. */
export function saveEntry(id: string, entry: Entry): Action {
  return (records, now) => {
    const missing = whatIsMissing(entry)
    if (missing) throw new UserFacingError(missing)
    const { repeatFrom } = entry
    const changes = actionFor(
      id,
      entry,
      records.settings.currencyDecimals,
      dayOf(now)
    )(records, now)
    return repeatFrom ? changes.map(change => countedFrom(repeatFrom, change)) : changes
  }
}
