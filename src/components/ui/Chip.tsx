import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { useColors, useHue, type ColorToken } from "@/hooks/useColors"
import { useStableHandler } from "@/hooks/useStableHandler"
import type { Hue } from "@/lib/hues"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface Props {
  label: string
  /** What a screen reader says, where the label is only a value. */
  spokenLabel?: string
  icon?: LucideIcon
  hue?: Hue
  /** One of several choices, one of many that can be on, or a button. */
  role?: "radio" | "checkbox" | "button"
  selected?: boolean
  onPress(): void
}

export function Chip({
  label,
  spokenLabel,
  icon,
  hue: ownHue,
  role = "button",
  selected = false,
  onPress,
}: Props): ReactElement {
  const press = useStableHandler(onPress)
  const colors = useColors()
  const hue = useHue(ownHue)
  const isChoice = role !== "button"
  const ground: ColorToken = selected ? `${hue}-wash` : "muted"
  const ink: ColorToken = selected ? `${hue}-ink` : "foreground"
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isChoice ? selected : undefined}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-xl active:opacity-60"
      onPress={press}
    >
      <View
        className="min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-xl border-[1.5px] px-2.5"
        style={{
          backgroundColor: colors[ground],
          borderColor: colors[selected && isChoice ? ink : ground],
        }}
      >
        {icon && (
          <Icon
            icon={icon}
            size={16}
            color={selected || ownHue ? `${hue}-ink` : "muted-foreground"}
          />
        )}
        <Text variant="label" numberOfLines={1} className="shrink" style={{ color: colors[ink] }}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipStrip({
  className,
  children,
}: {
  className?: string
  children: ReactNode
}): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        {children}
      </ScrollView>
    </View>
  )
}
