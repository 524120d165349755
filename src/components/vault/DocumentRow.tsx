import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, IconBadge } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Row } from "@/components/ui/Row"
import { useDateFormat } from "@/hooks/useRegion"
import { formatBytes } from "@/lib/files/size"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { typeLabelOf } from "@/lib/vault/kinds"
import { isProtected } from "@/lib/vault/password"

import { lookOf } from "./documentLooks"

interface Props {
  doc: VaultDoc
  onOpen(doc: VaultDoc): void
  onMenu?(doc: VaultDoc): void
}

export function DocumentRow({ doc, onOpen, onMenu }: Props): ReactElement {
  const format = useDateFormat()
  return (
    <Row
      title={doc.name}
      detail={`${typeLabelOf(doc)} · ${formatBytes(doc.sizeBytes)} · ${format.recent(doc.addedAt)}`}
      leading={<IconBadge {...lookOf(doc)} />}
      trailing={
        isProtected(doc) && (
          <View role="img" aria-label="Has a password">
            <Icon icon={Lock} size={18} color="violet-ink" />
          </View>
        )
      }
      control={
        onMenu && (
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${doc.name}`}
            color="muted-foreground"
            onPress={() => onMenu(doc)}
          />
        )
      }
      onPress={() => onOpen(doc)}
    />
  )
}
