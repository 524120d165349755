import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet"
import { useEffect, useRef, type ReactElement } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { InSheetContext } from "@/components/form/Input"
import { CrashBoundary } from "@/components/shell/CrashBoundary"
import { useIsAppLocked } from "@/hooks/locks/useIsAppLocked"
import { forgetSheet, type OpenSheet } from "@/hooks/sheets"
import { useBackButton } from "@/hooks/useBackButton"
import { HueContext } from "@/hooks/useColors"

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) }

export function Sheet({ sheet, isTop }: { sheet: OpenSheet; isTop: boolean }): ReactElement {
  const { id, hue, content, isLeaving, isDismissible } = sheet
  const insets = useSafeAreaInsets()
  const isLocked = useIsAppLocked()
  const panel = useRef<BottomSheet>(null)
  const position = useSharedValue(-1)
  const shade = useAnimatedStyle(() => ({ opacity: Math.min(1, position.get() + 1) }))
  const dismiss = (): void => {
    if (isDismissible) sheet.dismiss()
  }

  useBackButton(!isLeaving && !isLocked, dismiss)
  useEffect(() => {
    if (!isLeaving) return undefined
    panel.current?.forceClose()
    // The library reports no close for a sheet that was answered before it had opened.
    const timer = setTimeout(() => forgetSheet(id), SLIDE.duration)
    return () => clearTimeout(timer)
  }, [id, isLeaving])

  return (
    <View aria-hidden={!isTop} className="absolute inset-0">
      <Animated.View style={[StyleSheet.absoluteFill, shade]}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-black/50" onPress={dismiss} />
      </Animated.View>
      {/* Clipped, or a browser scrolls the sliding sheet to reach a focused field. */}
      <View
        pointerEvents="box-none"
        className="w-full max-w-xl flex-1 self-center web:*:overflow-clip!"
      >
        <BottomSheet
          ref={panel}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={position}
          animationConfigs={SLIDE}
          topInset={insets.top + 24}
          enablePanDownToClose={isDismissible}
          // A drag on the content belongs to what is in it: a list, a wheel or a calendar.
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          backgroundComponent={Ground}
          handleComponent={Grip}
          onClose={dismiss}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="px-4"
              pointerEvents={isLeaving ? "none" : "auto"}
              style={{ paddingBottom: insets.bottom + 16 }}
              onAccessibilityEscape={dismiss}
            >
              <HueContext value={hue}>
                <InSheetContext value>
                  <CrashBoundary onBack={sheet.dismiss}>{content}</CrashBoundary>
                </InSheetContext>
              </HueContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  )
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-3xl bg-card" style={style} />
}

function Grip(): ReactElement {
  return (
    <View className="h-7 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  )
}
