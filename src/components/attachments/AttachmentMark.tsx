import Paperclip from "lucide-react-native/icons/paperclip"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { useHasAttachments } from "@/hooks/attachments/useHasAttachments"

/**
 * A small paperclip for a row whose record has attachments; otherwise nothing.
 *
 * @example <AttachmentMark ownerId={task.id} />
 */
export function AttachmentMark({ ownerId }: { ownerId: string }): ReactElement | null {
  return useHasAttachments(ownerId) ? (
    <View role="img" aria-label="With an attachment" className="min-h-5 justify-center">
      <Icon icon={Paperclip} size={14} color="muted-foreground" />
    </View>
  ) : null
}
