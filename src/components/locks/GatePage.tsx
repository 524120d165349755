import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

import { Text } from "@/components/ui/Text"

// Keeps a field's error and the button below it above the keyboard.
const FOCUS_CLEARANCE = 120
const EMBLEM_FROM_HEIGHT = 640
const CENTRED = { flexGrow: 1, justifyContent: "center" } as const

interface Props {
  emblem: ReactElement
  title: string
  message: string
  children: ReactNode
}

/** The page in front of something locked. */
export function GatePage({ emblem, title, message, children }: Props): ReactElement {
  const hasRoom = useWindowDimensions().height >= EMBLEM_FROM_HEIGHT
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUS_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CENTRED}
    >
      <View className="w-full max-w-sm gap-3 self-center px-4 py-3">
        <View className="items-center gap-1">
          {hasRoom && <View className="mb-3">{emblem}</View>}
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text className="text-center text-muted-foreground">{message}</Text>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}
