import { useState } from "react"

import { useRecords } from "@/hooks/useRecords"
import { applyLinkEdits, editAttachments, type LinkEdits } from "@/lib/attachments/actions"
import { attachedIds, presentDocuments } from "@/lib/attachments/lookup"
import type { Action } from "@/lib/records/changes"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"

export interface PendingAttachments {
  docs: VaultDoc[]
  isDirty: boolean
  setAttached(docId: string, isAttached: boolean): void
  /** The form's own action and the links, as one. */
  saveWith(saveOwner: Action): Action
}

/**
 * A form's attachments, which are stored only when the form is.
 *
 * @example
 * const receipts = usePendingAttachments(id)
 * const leave = useDiscardGuard(formState.isDirty || receipts.isDirty)
 * await commit(receipts.saveWith(saveTransaction(entry)))
 * <ChipRow><AttachmentChips label="Receipt" pending={receipts} /></ChipRow>
 */
export function usePendingAttachments(ownerId: string): PendingAttachments {
  const attachments = useRecords(records => records.attachments)
  const vaultDocs = useRecords(records => records.vaultDocs)
  // Kept by owner, so a form that goes on to a new record starts it with none.
  const [editsByOwner, setEditsByOwner] = useState<Partial<Record<string, LinkEdits>>>({})
  const edits = editsByOwner[ownerId] ?? new Map<string, boolean>()
  const stored = attachedIds(attachments, ownerId)
  return {
    docs: presentDocuments(vaultDocs, applyLinkEdits(stored, edits)),
    isDirty: [...edits].some(([docId, isAttached]) => isAttached !== stored.includes(docId)),
    setAttached: (docId, isAttached) =>
      setEditsByOwner(all => ({ [ownerId]: new Map(all[ownerId]).set(docId, isAttached) })),
    saveWith: saveOwner => editAttachments(ownerId, edits, saveOwner),
  }
}
