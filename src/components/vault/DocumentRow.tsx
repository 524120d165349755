import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Icon, IconBadge } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { formatBytes } from "@/lib/files/size"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { describeExpiry } from "@/lib/vault/expiry"
import { typeLabelOf } from "@/lib/vault/kinds"
import { isProtected } from "@/lib/vault/password"

import { lookOf } from "./documentLooks"

const EXPIRY_STYLES = {
  expired: "font-medium text-red-ink",
  soon: "font-medium text-amber-ink",
  later: "",
}

interface Props {
  doc: VaultDoc
  onOpen(doc: VaultDoc): void
  onMenu?(doc: VaultDoc): void
}

export function DocumentRow({ doc, onOpen, onMenu }: Props): ReactElement {
  const format = useDateFormat()
  const today = useCurrentDay()
  const expiry = doc.expiresOn ? describeExpiry(doc.expiresOn, today, format) : null
  return (
    <View className={classes("flex-row items-center border-b border-border", onMenu && "pr-2")}>
      <Pressable
        role="button"
        className={classes(
          "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2 active:bg-muted",
          onMenu && "pr-1"
        )}
        onPress={() => onOpen(doc)}
      >
        <IconBadge {...lookOf(doc)} />
        <View className="flex-1">
          <Text numberOfLines={1} className="font-medium">
            {doc.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {`${typeLabelOf(doc)} · ${formatBytes(doc.sizeBytes)} · ${format.recent(doc.addedAt)}`}
          </Text>
          {expiry && (
            <Text variant="caption" className={EXPIRY_STYLES[expiry.urgency]}>
              {expiry.text}
            </Text>
          )}
        </View>
        {isProtected(doc) && (
          <View role="img" aria-label="Has a password">
            <Icon icon={Lock} size={18} color="violet-ink" />
          </View>
        )}
      </Pressable>
      {onMenu && (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${doc.name}`}
          color="muted-foreground"
          onPress={() => onMenu(doc)}
        />
      )}
    </View>
  )
}
