import { dayOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { saveTransaction } from "@/lib/finance/transactions"
import { countryOf } from "@/lib/money/country"
import { saveNoteText } from "@/lib/notes/actions"
import type { Action } from "@/lib/records/changes"
import { saveReminder } from "@/lib/reminders/actions"
import { saveTask } from "@/lib/tasks/actions"

import type { Entry } from "./entry"

/** Why the entry can't be saved yet, if so. */
function whatIsMissing({ kind, title, body, money, ...entry }: Entry): string | undefined {
  if (money && !entry.amountMinor) return entry.amountProblem ?? "Add an amount."
  if (kind === "expense" || kind === "income" || title || body) return undefined
  return kind === "note" ? "Write the note first." : `Give the ${kind} a title.`
}

function actionFor(id: string, entry: Entry, decimals: number, today: string): Action {
  const { kind, title, body = "", money, amountMinor = 0, date = today, time, repeatFrom } = entry
  const terms = money && { ...money, amountMinor, decimals, toAccountId: null }
  const repeat = entry.repeat ?? "none"
  if (kind === "note") return saveNoteText(id, { title, body })
  if (kind === "reminder")
    return saveReminder(id, { title, date, time, repeat, repeatFrom, bill: terms })
  if (terms) return saveTransaction({ id, ...terms, date, note: title })
  return saveTask(id, {
    title,
    dueDate: entry.date ?? null,
    dueTime: time ?? null,
    repeat,
    repeatFrom,
  })
}

/** Adds the entry under `id`, in the module that it belongs to. */
export function saveEntry(id: string, entry: Entry): Action {
  return (records, now) => {
    const missing = whatIsMissing(entry)
    if (missing) throw new UserFacingError(missing)
    const { decimals } = countryOf(records.settings.countryCode)
    return actionFor(id, entry, decimals, dayOf(now))(records, now)
  }
}
