import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { useColors } from "@/hooks/useColors"
import type { Hue } from "@/lib/hues"

import { classes } from "./classes"
import { Icon } from "./Icon"
import { Text } from "./Text"

interface Props {
  label: string
  /** A few words under the label, on a taller tile. */
  caption?: string
  icon: LucideIcon
  hue: Hue
  onPress(): void
}

export function Tile({ label, caption, icon, hue, onPress }: Props): ReactElement {
  const colors = useColors()
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={caption}
        className={classes(
          "min-h-20 grow items-center justify-center gap-1.5 rounded-[18px] px-1 py-3 active:opacity-60",
          caption && "justify-start px-1.5 pb-4 pt-6"
        )}
        style={{ backgroundColor: colors[`${hue}-wash`] }}
        onPress={() => onPress()}
      >
        <Icon icon={icon} size={26} color={`${hue}-ink`} />
        <Text
          variant="label"
          maxFontSizeMultiplier={1.3}
          className="text-center"
          style={{ color: colors[`${hue}-ink`] }}
        >
          {label}
        </Text>
        {caption ? (
          <Text
            maxFontSizeMultiplier={1.3}
            className="-mt-1 text-center text-xs leading-[16px]"
            style={{ color: colors[`${hue}-ink`] }}
          >
            {caption}
          </Text>
        ) : null}
      </Pressable>
    </View>
  )
}

/** Lays tiles out three to a row. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="-m-1 flex-row flex-wrap">{children}</View>
}
