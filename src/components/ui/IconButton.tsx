import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { useColors, useHue, type ColorToken } from "@/hooks/useColors"
import { useStableHandler } from "@/hooks/useStableHandler"

import { classes } from "./classes"
import { Icon } from "./Icon"

interface Props {
  icon: LucideIcon
  label: string
  color?: ColorToken
  disabled?: boolean
  /** Makes it a switch, tinted while on. */
  isOn?: boolean
  onPress(): void
}

export function IconButton({ icon, label, color, disabled, isOn, onPress }: Props): ReactElement {
  const press = useStableHandler(onPress)
  const colors = useColors()
  const hue = useHue()
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-label={label}
      disabled={disabled}
      className={classes(
        "size-11 items-center justify-center rounded-xl active:bg-border",
        disabled && "opacity-35"
      )}
      style={isOn && { backgroundColor: colors[`${hue}-wash`] }}
      onPress={press}
    >
      <Icon icon={icon} size={22} color={isOn ? `${hue}-ink` : color} />
    </Pressable>
  )
}
