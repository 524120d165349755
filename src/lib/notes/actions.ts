import { UserFacingError } from "@/lib/errors"
import { newId } from "@/lib/ids"
import { put, remove, update, type Action } from "@/lib/records/changes"
import type { Note } from "@/lib/records/schemas/note"
import { justTrashed } from "@/lib/trash/mark"

import { lengthProblem, type NoteText } from "./limits"

export function newNote(now: Date, fields: Partial<Note>): Note {
  const stamp = now.toISOString()
  return {
    id: newId(),
    title: "",
    body: "",
    pinned: false,
    locked: false,
    createdAt: stamp,
    updatedAt: stamp,
    folderId: null,
    trash: null,
    ...fields,
  }
}

export function isBlank({ title, body }: NoteText): boolean {
  return !/\S/.test(title) && !/\S/.test(body)
}

/** `locked` says that the body is already sealed, and was measured before it was. */
export type StoredText = NoteText & { locked?: boolean }

/** Unchanged text changes nothing, and blank text starts no note. */
export function saveNoteText(id: string, text: StoredText): Action {
  return ({ notes }, now) => {
    const problem = !text.locked && lengthProblem(text)
    if (problem) throw new UserFacingError(problem)
    const note = notes.get(id)
    if (Boolean(note?.locked) !== Boolean(text.locked))
      throw new UserFacingError("This note’s lock has changed. Open it again to edit it.")
    if (note ? note.title === text.title && note.body === text.body : isBlank(text)) return []
    return [put("notes", newNote(now, { ...note, ...text, id, updatedAt: now.toISOString() }))]
  }
}

export function discardIfBlank(id: string): Action {
  return ({ notes }) => {
    const note = notes.get(id)
    return note && isBlank(note) ? [remove("notes", id)] : []
  }
}

export function setNotePinned(id: string, pinned: boolean): Action {
  return records => update(records, "notes", id, { pinned })
}

/** Moves the note to Trash. */
export function deleteNote(id: string): Action {
  return (records, now) => update(records, "notes", id, { trash: justTrashed(now) })
}
