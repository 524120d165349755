import { spansOf } from "@/lib/markdown/reading"
import { readRows } from "@/lib/markdown/rows"
import { wordsIn } from "@/lib/markdown/spans"
import { summariseNote } from "@/lib/notes/summary"
import type { Note } from "@/lib/records/schemas/note"
import type { Task } from "@/lib/records/schemas/task"
import { cached } from "@/lib/records/views"
import { startOf } from "@/lib/text"

import { fold } from "./fold"
import { excerpt, firstMatch, passageOf } from "./highlight"

const REACH = 200
const MARKUP = /[*_#`~[|>]|^\s*[-+] /m

const bodyOf = cached((note: Note) => passageOf(note.locked ? "" : note.body))

function missingFrom(title: string, terms: readonly string[]): string[] {
  const folded = fold(title)
  return terms.filter(term => !folded.includes(term))
}

/** Drops the Markdown around the match, unless the match lies in it, as in a link's address. */
function bodyExcerpt(note: Note, terms: readonly string[]): string {
  const body = bodyOf(note)
  const at = firstMatch(body, terms) ?? 0
  const start = Math.max(body.text.lastIndexOf("\n", at) + 1, at - REACH)
  const source = startOf(body.text.slice(start), at - start + REACH).trimStart()
  if (!MARKUP.test(source)) return excerpt(passageOf(source), terms)
  const lines = readRows(source).map(row => wordsIn(spansOf(row)).trim())
  const plain = passageOf(lines.filter(Boolean).join(" · "))
  return excerpt(firstMatch(plain, terms) === undefined ? body : plain, terms)
}

/** A note's heading, and the part of its body that holds what the heading doesn't. */
export function previewNote(
  note: Note,
  terms: readonly string[]
): { heading: string; preview: string } {
  const { heading, preview } = summariseNote(note)
  const inBody = missingFrom(heading, terms)
  return { heading, preview: inBody.length > 0 ? bodyExcerpt(note, inBody) : preview }
}

/** The part of a task's notes that holds what its title doesn't, if anything. */
export function previewTask({ title, notes }: Task, terms: readonly string[]): string {
  const inNotes = missingFrom(title, terms)
  return inNotes.length > 0 ? excerpt(passageOf(notes), inNotes) : ""
}
