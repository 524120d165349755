import { compareText } from "@/lib/lists"
import type { Note } from "@/lib/records/schemas/note"
import type { Table } from "@/lib/records/table"
import { perPage, sortedView } from "@/lib/records/views"
import { createTableSearch } from "@/lib/search/tableSearch"

export const noteSearch = createTableSearch<Note>(note =>
  note.locked ? note.title : `${note.title}\n${note.body}`
)

const outsideTrash = sortedView<Note>(
  (a, b) =>
    Number(b.pinned) - Number(a.pinned) ||
    compareText(b.updatedAt, a.updatedAt) ||
    compareText(a.id, b.id),
  note => !note.trash
)

const lockedPerPage = perPage((notes: readonly Note[]) => notes.filter(note => note.locked).length)

export function lockedCount(notes: Table<Note>): number {
  return lockedPerPage(notes).reduce((sum, count) => sum + count, 0)
}

/** The notes outside Trash that match the query: pinned first, then the most recently changed. */
export function listNotes(notes: Table<Note>, query: string, folderId?: string): readonly Note[] {
  const all = outsideTrash(notes)
  const inFolder = folderId ? all.filter(note => note.folderId === folderId) : all
  if (query.trim() === "") return inFolder
  const matches = new Set(noteSearch.find(notes, query))
  return inFolder.filter(note => matches.has(note))
}
