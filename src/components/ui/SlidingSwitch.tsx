import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated"

import { useHaptic } from "@/hooks/useHaptic"

import { classes } from "./classes"
import { Text } from "./Text"

const TRACK_PADDING = 3
const SPRING = { duration: 240, dampingRatio: 0.85 }

interface Props<Value extends string> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

/** A choice among a few options, with a thumb that springs to the chosen one. */
export function SlidingSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const tick = useHaptic()
  const width = `${100 / options.length}%` as const
  const chosen = options.findIndex(option => option.value === value)
  const position = useDerivedValue(() => withSpring(chosen, SPRING))
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }))
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-[14px] bg-muted">
      <Animated.View
        style={[{ position: "absolute", top: 0, bottom: 0, padding: TRACK_PADDING, width }, slide]}
      >
        <View className="flex-1 rounded-[11px] bg-thumb shadow-sm" />
      </Animated.View>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          className="min-h-11 flex-1 items-center justify-center rounded-[14px] px-1.5 py-1 active:opacity-60"
          onPress={() => {
            if (option.value === value) return
            tick()
            onChange(option.value)
          }}
        >
          <Text
            variant="label"
            className={classes("text-center", option.value !== value && "text-muted-foreground")}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
