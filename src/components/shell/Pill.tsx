import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, Pressable, View } from "react-native"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import { useIsAppLocked } from "@/hooks/locks/useIsAppLocked"
import { clearNotice, useNotice } from "@/hooks/notices"
import { useAttempt } from "@/hooks/useAttempt"
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"
import { useRecordStore, useStoreState } from "@/hooks/useRecords"

const SHOWN_MS = 6000
// Clear of the tab bar and the floating button, or of a button pinned above the keyboard.
const ABOVE_TABS = 144
const ABOVE_KEYBOARD = 84

/** Shows the latest notice, or else the offer to undo. It moves to the top when a sheet is open. */
export function Pill({ isAtTop }: { isAtTop: boolean }): ReactElement | null {
  const store = useRecordStore()
  const attempt = useAttempt()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const notice = useNotice()
  const undo = useStoreState(state => state.undo)
  // Under the lock screen a notice waits, unspoken, until the owner is back.
  const text = useIsAppLocked() ? undefined : (notice?.text ?? undo?.label)

  useEffect(
    () =>
      store.state.subscribe((now, before) => now.undo && now.undo !== before.undo && clearNotice()),
    [store]
  )
  useEffect(() => {
    if (!text) return undefined
    AccessibilityInfo.announceForAccessibility(text)
    const timer = setTimeout(notice ? clearNotice : store.dropUndo, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [notice, undo, text, store])

  if (!text || (isAtTop && !notice)) return null
  const bottom = keyboardHeight > 0 ? keyboardHeight + ABOVE_KEYBOARD : insets.bottom + ABOVE_TABS
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={isAtTop ? { top: insets.top + 12 } : { bottom }}
    >
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={{ maxWidth: "100%", pointerEvents: notice ? "none" : "auto" }}
      >
        <View
          role={notice?.isError ? "alert" : "status"}
          className={classes(
            "min-h-12 max-w-lg flex-row items-center rounded-2xl bg-foreground shadow-lg",
            notice?.isError && "bg-red-fill"
          )}
        >
          <Text
            variant="label"
            className={classes(
              "shrink px-4 py-3 text-background",
              notice?.isError && "text-on-fill"
            )}
          >
            {text}
          </Text>
          {!notice && (
            <Pressable
              role="button"
              className="min-h-12 justify-center pl-1 pr-4 active:opacity-60"
              onPress={() => attempt(store.undo, "Couldn’t undo. Try again.")}
            >
              <Text variant="label" className="font-bold text-background underline">
                Undo
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </View>
  )
}
