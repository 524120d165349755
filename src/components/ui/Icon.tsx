import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useColors, useHue, type ColorToken } from "@/hooks/useColors"
import type { Hue } from "@/lib/hues"

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorToken
  strokeWidth?: number
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = "foreground",
  strokeWidth = 2,
}: IconProps): ReactElement {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={useColors()[color]}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  )
}

interface IconBadgeProps {
  icon: LucideIcon
  hue?: Hue
  size?: number
}

/** An icon on a rounded square of its hue's wash. */
export function IconBadge({ icon, hue: ownHue, size = 40 }: IconBadgeProps): ReactElement {
  const hue = useHue(ownHue)
  const backgroundColor = useColors()[`${hue}-wash`]
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={`${hue}-ink`} />
    </View>
  )
}
