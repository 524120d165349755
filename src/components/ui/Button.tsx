import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { useColors, useHue, type ColorToken } from "@/hooks/useColors"
import { useStableHandler } from "@/hooks/useStableHandler"

import { classes } from "./classes"
import { Icon } from "./Icon"
import { Text } from "./Text"

export interface ButtonProps {
  label: string
  icon?: LucideIcon
  disabled?: boolean
  className?: string
  onPress(): void
}

interface Props extends ButtonProps {
  variant?: "outline" | "tinted" | "ghost" | "danger"
}

export function Button({
  label,
  icon,
  variant = "outline",
  disabled,
  className,
  onPress,
}: Props): ReactElement {
  const press = useStableHandler(onPress)
  const colors = useColors()
  const hue = useHue()
  const ink: ColorToken =
    variant === "outline" ? "foreground" : variant === "danger" ? "red-ink" : `${hue}-ink`
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={classes(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-[14px] px-4 py-2 active:opacity-60",
        (variant === "outline" || variant === "danger") && "border border-border",
        variant === "ghost" && "min-h-11 px-3",
        disabled && "opacity-40",
        className
      )}
      style={variant === "tinted" && { backgroundColor: colors[`${hue}-wash`] }}
      onPress={press}
    >
      {icon && <Icon icon={icon} size={18} color={ink} />}
      <Text variant="strong" className="shrink text-center" style={{ color: colors[ink] }}>
        {label}
      </Text>
    </Pressable>
  )
}
