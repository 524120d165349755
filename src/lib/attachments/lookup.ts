import { groupBy } from "@/lib/lists"
import type { Records } from "@/lib/records/collections"
import type { Attachment } from "@/lib/records/schemas/attachment"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"

const byOwner = cached((attachments: Table<Attachment>) =>
  groupBy(attachments.all(), attachment => attachment.ownerId)
)

/** All of an owner's links, those to documents in Trash included. */
export function linksOf(attachments: Table<Attachment>, ownerId: string): readonly Attachment[] {
  return byOwner(attachments).get(ownerId) ?? []
}

export function attachedIds(attachments: Table<Attachment>, ownerId: string): string[] {
  return linksOf(attachments, ownerId).map(link => link.docId)
}

/** A document in Trash keeps its links, and shows again once it is restored. */
export function presentDocuments(docs: Table<VaultDoc>, ids: readonly string[]): VaultDoc[] {
  return ids.flatMap(id => docs.get(id) ?? []).filter(doc => !doc.trash)
}

export function hasAttachments({ attachments, vaultDocs }: Records, ownerId: string): boolean {
  return presentDocuments(vaultDocs, attachedIds(attachments, ownerId)).length > 0
}
