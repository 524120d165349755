import Lock from "lucide-react-native/icons/lock"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { lookOf } from "@/components/vault/documentLooks"
import { useDocumentAccess } from "@/components/vault/useDocumentAccess"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { isProtected } from "@/lib/vault/password"

interface Props {
  doc: VaultDoc
  onRemove(): void
}

/** A chip in two halves: the name opens the document through its gate, the cross takes it off. */
export function AttachedDocument({ doc, onRemove }: Props): ReactElement {
  const open = useSingleRun(useDocumentAccess().open)
  const { icon, hue } = lookOf(doc)
  return (
    <View className="max-w-64 flex-row">
      <View className="absolute inset-x-0 inset-y-[3px] rounded-xl bg-muted" />
      <Pressable
        role="button"
        aria-label={`Open ${doc.name}${isProtected(doc) ? ", which has a password" : ""}`}
        className="min-h-11 shrink flex-row items-center gap-1.5 py-2 pl-3 active:opacity-60"
        onPress={() => open(doc)}
      >
        <Icon icon={icon} size={16} color={`${hue}-ink`} />
        <Text variant="label" numberOfLines={1} className="shrink">
          {doc.name}
        </Text>
        {isProtected(doc) && <Icon icon={Lock} size={14} color="violet-ink" />}
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Remove ${doc.name}`}
        className="w-11 items-center justify-center active:opacity-60"
        onPress={() => onRemove()}
      >
        <Icon icon={X} size={16} color="muted-foreground" />
      </Pressable>
    </View>
  )
}
