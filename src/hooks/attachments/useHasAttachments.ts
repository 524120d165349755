import { useRecords } from "@/hooks/useRecords"
import { hasAttachments } from "@/lib/attachments/lookup"

/** One map lookup, so any row can ask: `useHasAttachments(note.id)`. `AttachmentMark` draws it. */
export function useHasAttachments(ownerId: string): boolean {
  return useRecords(records => hasAttachments(records, ownerId))
}
