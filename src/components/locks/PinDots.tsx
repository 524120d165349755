import { useEffect, type ReactElement } from "react"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated"

import { useColors, useHue } from "@/hooks/useColors"
import { countOf } from "@/lib/text"

const SHAKE = [-10, 9, -6, 4, 0]

interface Props {
  count: number
  filled: number
  isWrong: boolean
}

export function PinDots({ count, filled, isWrong }: Props): ReactElement {
  const colors = useColors()
  const ink = colors[`${useHue()}-ink`]
  const outline = colors[isWrong ? "red-ink" : "outline"]
  const offset = useSharedValue(0)
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    if (isWrong) offset.set(withSequence(...SHAKE.map(to => withTiming(to, { duration: 55 }))))
  }, [isWrong, offset])

  return (
    <Animated.View style={shake}>
      <View
        accessible
        role="img"
        aria-label={`${countOf(filled, "digit")} entered`}
        className="h-10 flex-row items-center justify-center gap-4"
      >
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            className="size-4 rounded-full border-2"
            style={
              index < filled ? { borderColor: ink, backgroundColor: ink } : { borderColor: outline }
            }
          />
        ))}
      </View>
    </Animated.View>
  )
}
