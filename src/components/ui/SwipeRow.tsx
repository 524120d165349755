import { useRecyclingState } from "@shopify/flash-list"
import type { LucideIcon } from "lucide-react-native"
import { useEffect, type ReactElement, type ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { useColors } from "@/hooks/useColors"
import type { Hue } from "@/lib/hues"

import { Icon } from "./Icon"
import { Text } from "./Text"

const ACTION_WIDTH = 80
const DRAG_START = 10
/** How far a flick would carry the row, as seconds at its speed. */
const FLICK_SECONDS = 0.1
const SPRING = { duration: 200, dampingRatio: 1 }

interface Action {
  label: string
  icon: LucideIcon
  hue: Hue
  onPress(): void
}

interface Props {
  /** Lists reuse a row for other items; this closes it when they do. */
  itemId: string
  actions: Action[]
  /** A button that offers the same actions without a swipe. */
  control: ReactNode
  children: ReactNode
  onPress(): void
}

/** One gesture and one animated view a row, where the library's Swipeable mounts two and six. */
export function SwipeRow({ itemId, actions, control, children, onPress }: Props): ReactElement {
  const width = actions.length * ACTION_WIDTH
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId])
  const offset = useSharedValue(0)
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => offset.set(0), [itemId, offset])

  const settle = (staysOpen: boolean): void => {
    "worklet"
    offset.set(
      withSpring(staysOpen ? -width : 0, SPRING, isFinished => {
        if (isFinished && !staysOpen) scheduleOnRN(setIsRevealed, false)
      })
    )
  }
  const drag = Gesture.Pan()
    // A closed row leaves a drag to the right alone, since that means Back.
    .activeOffsetX(isRevealed ? [-DRAG_START, DRAG_START] : -DRAG_START)
    .onStart(() => {
      "worklet"
      scheduleOnRN(setIsRevealed, true)
    })
    .onChange(({ changeX }) => {
      "worklet"
      offset.set(clamp(offset.get() + changeX, -width, 0))
    })
    .onEnd(({ velocityX }) => {
      "worklet"
      settle(offset.get() + velocityX * FLICK_SECONDS < -width / 2)
    })

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isRevealed && (
          <View className="absolute inset-y-0 right-0 flex-row" style={{ width }}>
            {actions.map(action => (
              <ActionButton
                key={action.label}
                {...action}
                onPress={() => {
                  settle(false)
                  action.onPress()
                }}
              />
            ))}
          </View>
        )}
        <Animated.View style={slide}>
          <View className="flex-row items-center border-b border-border bg-background pr-2">
            <Pressable
              role="button"
              className="flex-1 active:bg-muted"
              // A drag with a mouse ends in a press, which must not open the item.
              onPress={() => isRevealed || onPress()}
            >
              {children}
            </Pressable>
            {control}
          </View>
          {isRevealed && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={() => settle(false)}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

function ActionButton({ label, icon, hue, onPress }: Action): ReactElement {
  return (
    <Pressable
      role="button"
      className="flex-1 items-center justify-center gap-1 active:opacity-80"
      style={{ backgroundColor: useColors()[`${hue}-fill`] }}
      onPress={onPress}
    >
      <Icon icon={icon} color="on-fill" />
      <Text variant="label" maxFontSizeMultiplier={1.4} className="text-on-fill">
        {label}
      </Text>
    </Pressable>
  )
}
