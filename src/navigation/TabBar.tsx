import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import House from "lucide-react-native/icons/house"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { modules } from "@/components/shell/modules"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useColors, type ColorToken } from "@/hooks/useColors"

import { useWarmUp } from "./useWarmUp"

const looks = {
  Home: { icon: House, hue: "blue" },
  Tasks: modules.Tasks,
  Finance: modules.Finance,
} as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors()
  useWarmUp(navigation)
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, hue } = looks[name as keyof typeof looks]
        const isCurrent = index === state.index
        const ink: ColorToken = isCurrent ? `${hue}-ink` : "muted-foreground"
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isCurrent}
            className="min-h-[60px] max-w-40 flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
            onPress={() => navigation.navigate(name)}
          >
            <View
              className="h-[30px] w-14 items-center justify-center overflow-hidden rounded-full"
              style={isCurrent && { backgroundColor: colors[`${hue}-wash`] }}
            >
              <Icon icon={icon} color={ink} />
            </View>
            <Text
              variant="label"
              maxFontSizeMultiplier={1.4}
              className="text-xs leading-[16px]"
              style={{ color: colors[ink] }}
            >
              {name}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
