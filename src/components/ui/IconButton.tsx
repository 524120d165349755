import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import type { ColorToken } from "@/hooks/useColors"

import { classes } from "./classes"
import { Icon } from "./Icon"

interface Props {
  icon: LucideIcon
  label: string
  color?: ColorToken
  disabled?: boolean
  onPress(): void
}

export function IconButton({ icon, label, color, disabled, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={classes(
        "size-11 items-center justify-center rounded-xl active:bg-border",
        disabled && "opacity-35"
      )}
      onPress={() => onPress()}
    >
      <Icon icon={icon} size={22} color={color} />
    </Pressable>
  )
}
