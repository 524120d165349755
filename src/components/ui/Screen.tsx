import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useContext, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { AdSpace } from "@/components/shell/AdSpace"
import { useSheets } from "@/hooks/sheets"
import { HueContext } from "@/hooks/useColors"
import { InTabsContext } from "@/hooks/useDrawer"
import type { Hue } from "@/lib/hues"

import type { ButtonProps } from "./Button"
import { Header, type HeaderProps } from "./Header"
import { RaisedButton } from "./RaisedButton"

/** The padding that lets the end of a scrolling list clear the floating button. */
export const FLOATING_BUTTON_ROOM = 96

export interface ScreenProps extends HeaderProps {
  hue: Hue
  /** The raised button that floats at the bottom right. */
  mainAction?: ButtonProps
  children: ReactNode
}

export function Screen({ title, actions, hue, mainAction, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isTab = useContext(InTabsContext)
  useFocusEffect(useCallback(() => useSheets.setState({ hue }), [hue]))
  return (
    <HueContext value={hue}>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isTab ? 0 : insets.bottom,
        }}
      >
        <View className="w-full max-w-3xl flex-1 self-center">
          <Header title={title} actions={actions} />
          <View className="flex-1">
            {children}
            {mainAction && <RaisedButton {...mainAction} className="absolute bottom-4 right-4" />}
          </View>
          <AdSpace />
        </View>
      </View>
    </HueContext>
  )
}
