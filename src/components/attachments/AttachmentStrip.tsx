import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { editAttachments } from "@/lib/attachments/actions"
import { attachedIds, presentDocuments } from "@/lib/attachments/lookup"

import { AttachedDocument } from "./AttachedDocument"

/**
 * One scrolling line of stored attachments, with its own margins; nothing if there are none.
 * Taking one off is committed at once. `useAttach` adds to it.
 *
 * @example <AttachmentStrip ownerId={note.id} />
 */
export function AttachmentStrip({ ownerId }: { ownerId: string }): ReactElement | null {
  const commit = useCommit()
  const attachments = useRecords(records => records.attachments)
  const vaultDocs = useRecords(records => records.vaultDocs)
  const docs = presentDocuments(vaultDocs, attachedIds(attachments, ownerId))
  if (docs.length === 0) return null

  const takeOff = (docId: string): Promise<boolean> =>
    commit(editAttachments(ownerId, new Map([[docId, false]])), { undo: "Attachment removed" })
  return (
    <View role="group" aria-label="Attachments">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row gap-1.5 px-4">
          {docs.map(doc => (
            <AttachedDocument key={doc.id} doc={doc} onRemove={() => takeOff(doc.id)} />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}
