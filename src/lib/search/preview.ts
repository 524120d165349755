import { summariseNote } from "@/lib/notes/summary"
import type { Note } from "@/lib/records/schemas/note"
import type { Task } from "@/lib/records/schemas/task"
import { cached } from "@/lib/records/views"

import { fold } from "./fold"
import { excerpt, passageOf } from "./highlight"

const bodyOf = cached((note: Note) => passageOf(note.locked ? "" : note.body))

function missingFrom(title: string, terms: readonly string[]): string[] {
  const folded = fold(title)
  return terms.filter(term => !folded.includes(term))
}

/** A note's heading, and the part of its body that holds what the heading doesn't. */
export function previewNote(
  note: Note,
  terms: readonly string[]
): { heading: string; preview: string } {
  const { heading, preview } = summariseNote(note)
  const inBody = missingFrom(heading, terms)
  return { heading, preview: inBody.length > 0 ? excerpt(bodyOf(note), inBody) : preview }
}

/** The part of a task's notes that holds what its title doesn't, if anything. */
export function previewTask({ title, notes }: Task, terms: readonly string[]): string {
  const inNotes = missingFrom(title, terms)
  return inNotes.length > 0 ? excerpt(passageOf(notes), inNotes) : ""
}
