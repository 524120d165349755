import { remove, update, type Action } from "@/lib/records/changes"
import { restoreDocument } from "@/lib/vault/actions"

import { itemsInTrash } from "./list"

/** A note or a document comes back as it was: its lock, its folder and its links. */
export function restoreFromTrash(id: string): Action {
  return (records, now) =>
    records.notes.get(id)?.trash
      ? update(records, "notes", id, { trash: null })
      : restoreDocument(id)(records, now)
}

/** Only what is still in Trash goes. Links follow in the commit, and the sweep removes files. */
export function deleteForever(ids: readonly string[]): Action {
  const chosen = new Set(ids)
  return records =>
    itemsInTrash(records)
      .filter(item => chosen.has(item.id))
      .map(item => remove(item.collection, item.id))
}
