import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { useColors, useHue } from "@/hooks/useColors"

import { classes } from "./classes"
import { Text } from "./Text"

const THUMB_TRAVEL = 20

interface Props {
  title: string
  detail?: string
  isOn: boolean
  disabled?: boolean
  className?: string
  onChange(isOn: boolean): void
}

/** An on/off setting. The whole row is the switch, and it moves only once the change is made. */
export function ToggleRow({
  title,
  detail,
  isOn,
  disabled,
  className,
  onChange,
}: Props): ReactElement {
  const backgroundColor = useColors()[`${useHue()}-fill`]
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }))
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      className={classes(
        "min-h-14 flex-row items-center gap-3 border-b border-border px-4 py-2.5 active:bg-muted",
        className
      )}
      onPress={() => onChange(!isOn)}
    >
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <View
        className={classes(
          "w-12 items-start rounded-full bg-outline p-[3px]",
          disabled && "opacity-40"
        )}
        style={isOn && { backgroundColor }}
      >
        <Animated.View style={slide}>
          <View className="size-[22px] rounded-full bg-on-fill" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
