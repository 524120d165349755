import { UserFacingError } from "@/lib/errors"
import { newId } from "@/lib/ids"
import type { Action } from "@/lib/records/changes"
import { TITLE_LIMIT } from "@/lib/reminders/form"
import { saveTask } from "@/lib/tasks/actions"
import { isLongerThan, startOf } from "@/lib/text"

/** Adds a task with a line's words as its title, linked back to the note. The line stays. */
export function addTaskFromLine(noteId: string, words: string, dueDate: string): Action {
  return (records, now) => {
    const note = records.notes.get(noteId)
    if (!note || note.trash) throw new UserFacingError("This note has been deleted.")
    if (note.locked) throw new UserFacingError("A locked note’s lines can’t become tasks.")
    const line = words.trim().replace(/\s+/g, " ")
    if (line === "") throw new UserFacingError("This line is empty.")
    const title = isLongerThan(line, TITLE_LIMIT) ? `${startOf(line, TITLE_LIMIT - 1)}…` : line
    return saveTask(newId(), { title, dueDate, noteId })(records, now)
  }
}
