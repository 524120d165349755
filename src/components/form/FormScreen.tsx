import type { ReactElement, Ref } from "react"
import { View } from "react-native"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import type { ButtonProps } from "@/components/ui/Button"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { Screen, type ScreenProps } from "@/components/ui/Screen"

// Keeps the focused field and its error above the pinned button.
const FOCUS_CLEARANCE = 130

interface Props extends ScreenProps {
  mainAction: ButtonProps
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
}

/** A screen of fields, with its main button pinned above the keyboard. */
export function FormScreen({ mainAction, scrollRef, children, ...screen }: Props): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Screen {...screen}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUS_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View className="border-t border-border bg-background px-4 pb-3 pt-2.5">
          <RaisedButton {...mainAction} />
        </View>
      </KeyboardStickyView>
    </Screen>
  )
}
