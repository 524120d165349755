import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { Uniwind, useCSSVariable, useUniwind } from "uniwind"

import { ColorsContext, loneTokens, hueRoles, type Colors } from "@/hooks/useColors"
import { useStoreState } from "@/hooks/useRecords"
import { hueNames } from "@/lib/hues"

const tokens = [...loneTokens, ...hueNames.flatMap(hue => hueRoles.map(role => `${hue}-${role}`))]
const variables = tokens.map(token => `--color-${token}`)

/** Applies the chosen theme, and reads its colours once for the whole app. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const choice = useStoreState(({ records }) => records?.settings.theme ?? "system")
  const { theme } = useUniwind()
  const values = useCSSVariable(variables)
  const colors = Object.fromEntries(tokens.map((token, index) => [token, values[index]])) as Colors

  useLayoutEffect(() => Uniwind.setTheme(choice), [choice])
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background])

  return (
    <ColorsContext value={colors}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      <View className="flex-1 overflow-hidden bg-background">{children}</View>
    </ColorsContext>
  )
}
