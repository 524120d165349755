import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface Props {
  title: string
  count: number
  isOpen: boolean
  onToggle(): void
}

/** The heading of a section that stays folded until it is asked for. */
export function FoldHeading({ title, count, isOpen, onToggle }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      className="mt-3 min-h-11 flex-row items-center gap-2 border-b border-border px-4 active:bg-muted"
      onPress={() => onToggle()}
    >
      <Text variant="label" className="flex-1 text-muted-foreground">
        {title}
      </Text>
      <Text variant="caption">{count}</Text>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="muted-foreground" />
    </Pressable>
  )
}
