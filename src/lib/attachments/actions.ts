import { UserFacingError } from "@/lib/errors"
import { newId } from "@/lib/ids"
import { put, remove, type Action, type Change } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"

import { attachedIds, linksOf } from "./lookup"

const OWNERS = ["notes", "tasks", "transactions"] as const

/** By document id: true attaches it, and false takes it off. Other links are left alone. */
export type LinkEdits = ReadonlyMap<string, boolean>

export function applyLinkEdits(docIds: readonly string[], edits: LinkEdits): string[] {
  return [...new Set([...docIds, ...edits.keys()])].filter(id => edits.get(id) !== false)
}

/** Edits the links of a note, task or transaction, which `saveOwner` may be about to create. */
export function editAttachments(ownerId: string, edits: LinkEdits, saveOwner?: Action): Action {
  return (records, now) => {
    const saved = saveOwner?.(records, now) ?? []
    const { attachments, vaultDocs } = records
    const before = attachedIds(attachments, ownerId)
    const added = applyLinkEdits([], edits).filter(id => !before.includes(id) && vaultDocs.get(id))
    if (added.length > 0 && !ownerRemains(records, saved, ownerId))
      throw new UserFacingError("There is nothing to attach this to. It stays in the vault.")
    const removed = linksOf(attachments, ownerId).filter(link => edits.get(link.docId) === false)
    return [
      ...saved,
      ...added.map(docId => newLink(ownerId, docId)),
      ...removed.map(link => remove("attachments", link.id)),
    ]
  }
}

export function copyAttachments({ attachments }: Records, fromId: string, toId: string): Change[] {
  return attachedIds(attachments, fromId).map(docId => newLink(toId, docId))
}

function newLink(ownerId: string, docId: string): Change {
  return put("attachments", { id: newId(), ownerId, docId })
}

function ownerRemains(records: Records, changes: readonly Change[], id: string): boolean {
  return OWNERS.some(owners => {
    const last = changes.findLast(change => change.collection === owners && change.id === id)
    return Boolean(last && "record" in last ? last.record : records[owners].get(id))
  })
}
