import type { LucideIcon } from "lucide-react-native"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { Pressable, View } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"
import { useRecyclingState } from "@shopify/flash-list"

import { useColors } from "@/hooks/useColors"
import type { Hue } from "@/lib/hues"

import { Icon } from "./Icon"
import { Text } from "./Text"

const ACTION_WIDTH = 80

interface Props {
  /** Lists reuse a row for other items; this closes it when they do. */
  itemId: string
  actions: { label: string; icon: LucideIcon; hue: Hue; onPress(): void }[]
  /** A button that offers the same actions without a swipe. */
  control: ReactNode
  children: ReactNode
  onPress(): void
}

export function SwipeRow({ itemId, actions, control, children, onPress }: Props): ReactElement {
  const colors = useColors()
  const swipeable = useRef<SwipeableMethods>(null)
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId])

  useEffect(() => {
    swipeable.current?.reset()
  }, [itemId])

  const renderActions = (): ReactElement => (
    <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {isRevealed &&
        actions.map(action => (
          <Pressable
            key={action.label}
            role="button"
            className="flex-1 items-center justify-center gap-1 active:opacity-80"
            style={{ backgroundColor: colors[`${action.hue}-fill`] }}
            onPress={() => {
              swipeable.current?.close()
              action.onPress()
            }}
          >
            <Icon icon={action.icon} color="on-fill" />
            <Text variant="label" className="text-on-fill">
              {action.label}
            </Text>
          </Pressable>
        ))}
    </View>
  )

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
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
    </Swipeable>
  )
}
