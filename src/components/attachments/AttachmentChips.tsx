import Paperclip from "lucide-react-native/icons/paperclip"
import type { ReactElement } from "react"

import { Chip } from "@/components/ui/Chip"
import type { PendingAttachments } from "@/hooks/attachments/usePendingAttachments"
import { useSingleRun } from "@/hooks/useSingleRun"

import { AttachedDocument } from "./AttachedDocument"
import { useChooseDocuments } from "./useChooseDocuments"

interface Props {
  /** On the chip that adds one. */
  label: string
  pending: PendingAttachments
}

/**
 * A form's attachments and the chip that adds one. Put it in a `ChipRow`, alone or after others.
 *
 * @example
 * const receipts = usePendingAttachments(id)
 * <ChipRow><AttachmentChips label="Receipt" pending={receipts} /></ChipRow>
 */
export function AttachmentChips({ label, pending: { docs, setAttached } }: Props): ReactElement {
  const choose = useChooseDocuments()
  const add = useSingleRun(async () => {
    for (const { id } of await choose(docs.map(doc => doc.id))) setAttached(id, true)
  })
  return (
    <>
      <Chip icon={Paperclip} label={label} onPress={add} />
      {docs.map(doc => (
        <AttachedDocument key={doc.id} doc={doc} onRemove={() => setAttached(doc.id, false)} />
      ))}
    </>
  )
}
