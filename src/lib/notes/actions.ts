import { linksOf } from "@/lib/attachments/lookup"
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

/** Unchanged text changes nothing, and blank text starts no note. A new note goes in `startIn`. */
export function saveNoteText(id: string, text: StoredText, startIn?: string | null): Action {
  return ({ notes, folders }, now) => {
    const problem = !text.locked && lengthProblem(text)
    if (problem) throw new UserFacingError(problem)
    const note = notes.get(id)
    if (Boolean(note?.locked) !== Boolean(text.locked))
      throw new UserFacingError("This note’s lock has changed. Open it again to edit it.")
    if (note ? note.title === text.title && note.body === text.body : isBlank(text)) return []
    const folderId = folders.get(startIn)?.id ?? null
    return [
      put("notes", newNote(now, { folderId, ...note, ...text, id, updatedAt: now.toISOString() })),
    ]
  }
}

/** Stores a note that has no words yet, so that something can be attached to it. */
export function startNote(id: string, startIn: string | null): Action {
  return ({ notes, folders }, now) =>
    notes.get(id)
      ? []
      : [put("notes", newNote(now, { id, folderId: folders.get(startIn)?.id ?? null }))]
}

/** A note without words is kept only for its attachments. */
export function discardIfBlank(id: string): Action {
  return ({ notes, attachments }) => {
    const note = notes.get(id)
    return note && isBlank(note) && linksOf(attachments, id).length === 0
      ? [remove("notes", id)]
      : []
  }
}

export function setNotePinned(id: string, pinned: boolean): Action {
  return records => update(records, "notes", id, { pinned })
}

/** Filing a note doesn't count as changing it, so it keeps its place in the list. */
export function moveNote(id: string, folderId: string | null): Action {
  return records => {
    if (folderId && !records.folders.get(folderId))
      throw new UserFacingError("That folder has been deleted.")
    const isThere = records.notes.get(id)?.folderId === folderId
    return isThere ? [] : update(records, "notes", id, { folderId })
  }
}

/** Moves the note to Trash. */
export function deleteNote(id: string): Action {
  return (records, now) => update(records, "notes", id, { trash: justTrashed(now) })
}
