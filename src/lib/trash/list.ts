import { compareText, joinLists } from "@/lib/lists"
import { summariseNote } from "@/lib/notes/summary"
import type { Records } from "@/lib/records/collections"
import type { Note } from "@/lib/records/schemas/note"
import type { TrashMark } from "@/lib/records/schemas/trash"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { perPage } from "@/lib/records/views"
import { isProtected } from "@/lib/vault/password"

export type TrashItem = { id: string; mark: TrashMark } & (
  { collection: "notes"; record: Note } | { collection: "vaultDocs"; record: VaultDoc }
)

type Trashable = Pick<Records, TrashItem["collection"]>

const trashedNotes = perPage<Note, TrashItem[]>(notes =>
  notes.flatMap(record =>
    record.trash ? { collection: "notes", id: record.id, mark: record.trash, record } : []
  )
)
const trashedDocuments = perPage<VaultDoc, TrashItem[]>(docs =>
  docs.flatMap(record =>
    record.trash ? { collection: "vaultDocs", id: record.id, mark: record.trash, record } : []
  )
)

export function itemsInTrash({ notes, vaultDocs }: Trashable): TrashItem[] {
  return joinLists([...trashedNotes(notes), ...trashedDocuments(vaultDocs)])
}

/** The latest deletion first. */
export function listTrash(records: Trashable): TrashItem[] {
  return itemsInTrash(records).sort((a, b) => compareText(b.mark.deletedAt, a.mark.deletedAt))
}

export function nameOf(item: TrashItem): string {
  return item.collection === "notes" ? summariseNote(item.record).heading : item.record.name
}

export function isLocked(item: TrashItem): boolean {
  return item.collection === "notes" ? item.record.locked : isProtected(item.record)
}
