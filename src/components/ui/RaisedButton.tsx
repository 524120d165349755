import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { useColors, useHue } from "@/hooks/useColors"
import { useHaptic } from "@/hooks/useHaptic"
import type { Hue } from "@/lib/hues"

import type { ButtonProps } from "./Button"
import { classes } from "./classes"
import { Icon } from "./Icon"
import { Text } from "./Text"

const EDGE_HEIGHT = 4

/** The main action of a screen or sheet. Its face sinks onto the lower edge when pressed. */
export function RaisedButton({
  label,
  icon,
  hue: ownHue,
  disabled,
  className,
  onPress,
}: ButtonProps & { hue?: Hue }): ReactElement {
  const colors = useColors()
  const hue = useHue(ownHue)
  const tick = useHaptic()
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={classes("rounded-2xl pb-1", disabled && "opacity-40", className)}
      onPress={() => {
        tick()
        onPress()
      }}
    >
      {({ pressed }) => (
        <>
          <View
            className="absolute inset-x-0 bottom-0 top-1 rounded-2xl"
            style={{ backgroundColor: colors[`${hue}-edge`] }}
          />
          <View
            className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-2xl px-5 py-2"
            style={{
              backgroundColor: colors[`${hue}-fill`],
              transform: [{ translateY: pressed ? EDGE_HEIGHT : 0 }],
            }}
          >
            {icon && <Icon icon={icon} color="on-fill" strokeWidth={2.6} />}
            <Text className="shrink text-center font-bold text-on-fill">{label}</Text>
          </View>
        </>
      )}
    </Pressable>
  )
}
