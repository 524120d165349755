import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable, useWindowDimensions, View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useHue } from "@/hooks/useColors"
import { useHaptic } from "@/hooks/useHaptic"

// On a shorter screen, full-size keys would push the last row out of view.
const ROOMY_HEIGHT = 740

export interface PadAction {
  label: string
  /** Drawn in place of the label. */
  icon?: LucideIcon
  disabled?: boolean
  onPress(): void
}

export function PadKey({ label, icon, disabled, onPress }: PadAction): ReactElement {
  const hue = useHue()
  const tick = useHaptic()
  const isShort = useWindowDimensions().height < ROOMY_HEIGHT
  return (
    <View className={classes("w-1/3", isShort ? "p-1" : "p-1.5")}>
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        className={classes(
          "items-center justify-center rounded-[18px] active:bg-border",
          isShort ? "h-12" : "h-16",
          !icon && "bg-muted",
          disabled && "opacity-35"
        )}
        onPress={() => {
          tick()
          onPress()
        }}
      >
        {icon ? (
          <Icon icon={icon} size={28} strokeWidth={1.8} color={`${hue}-ink`} />
        ) : (
          <Text maxFontSizeMultiplier={1.3} className="font-medium text-[26px] leading-[32px]">
            {label}
          </Text>
        )}
      </Pressable>
    </View>
  )
}
