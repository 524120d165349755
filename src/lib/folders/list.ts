import { compareText } from "@/lib/lists"
import type { Folder, Note } from "@/lib/records/schemas/note"
import type { Table } from "@/lib/records/table"
import { cached, perPage, sortedView } from "@/lib/records/views"
import { fold } from "@/lib/search/fold"

type Counts = Map<string, number>

export const listFolders = sortedView<Folder>((a, b) => compareText(fold(a.name), fold(b.name)))

function addTo(counts: Counts, folderId: string, count: number): void {
  counts.set(folderId, (counts.get(folderId) ?? 0) + count)
}

const pageCounts = perPage((notes: readonly Note[]) => {
  const counts: Counts = new Map()
  for (const { folderId, trash } of notes) if (folderId && !trash) addTo(counts, folderId, 1)
  return counts
})

/** How many notes outside Trash each folder holds, by its id. */
export const folderSizes = cached((notes: Table<Note>): ReadonlyMap<string, number> => {
  const counts: Counts = new Map()
  for (const page of pageCounts(notes)) page.forEach((count, id) => addTo(counts, id, count))
  return counts
})
