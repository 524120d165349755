import { compareText } from "@/lib/lists"
import type { Note } from "@/lib/records/schemas/note"
import type { Table } from "@/lib/records/table"
import { sortedView } from "@/lib/records/views"
import { createTableSearch } from "@/lib/search/tableSearch"

export const noteSearch = createTableSearch<Note>(note =>
  note.locked ? note.title : `${note.title}\n${note.body}`
)

const inOrder = sortedView<Note>(
  (a, b) =>
    Number(b.pinned) - Number(a.pinned) ||
    compareText(b.updatedAt, a.updatedAt) ||
    compareText(a.id, b.id)
)

/** The notes that match the query: pinned first, then the most recently changed. */
export function listNotes(notes: Table<Note>, query: string): readonly Note[] {
  if (query.trim() === "") return inOrder(notes)
  const matches = new Set(noteSearch.find(notes, query))
  return inOrder(notes).filter(note => matches.has(note))
}
