import type { ReactElement, ReactNode } from "react"
import { Keyboard, ScrollView, View } from "react-native"

import { useEndPadding } from "./useEndPadding"

/** The scrolling body of a screen that is neither a long list nor a form. */
export function Scroll({
  className,
  children,
}: {
  className?: string
  children: ReactNode
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useEndPadding()}
      onScrollBeginDrag={Keyboard.dismiss}
    >
      <View className={className}>{children}</View>
    </ScrollView>
  )
}
