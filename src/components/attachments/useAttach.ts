import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { editAttachments } from "@/lib/attachments/actions"
import { attachedIds } from "@/lib/attachments/lookup"
import type { Action } from "@/lib/records/changes"

import { useChooseDocuments } from "./useChooseDocuments"

/**
 * Asks for documents, attaches them at once and says whether it did. For an owner that may not be
 * stored yet, such as a blank note, `saveOwner` runs in the same commit.
 *
 * @example
 * const attach = useAttach()
 * attach(id, ({ notes }, now) => (notes.get(id) ? [] : [put("notes", newNote(now, { id }))]))
 */
export function useAttach(): (ownerId: string, saveOwner?: Action) => Promise<boolean> {
  const store = useRecordStore()
  const commit = useCommit()
  const choose = useChooseDocuments()
  return async (ownerId, saveOwner) => {
    const docs = await choose(attachedIds(store.records().attachments, ownerId))
    const edits = new Map(docs.map(doc => [doc.id, true]))
    return docs.length > 0 && commit(editAttachments(ownerId, edits, saveOwner))
  }
}
