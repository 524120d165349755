import { useNavigation } from "@react-navigation/native"
import ChartPie from "lucide-react-native/icons/chart-pie"
import FileDown from "lucide-react-native/icons/file-down"
import Landmark from "lucide-react-native/icons/landmark"
import Target from "lucide-react-native/icons/target"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"

const LINKS = [
  ["Accounts", Landmark],
  ["Budget", Target],
  ["Analysis", ChartPie],
  ["Export", FileDown],
] as const

export function FinanceLinks(): ReactElement {
  const navigation = useNavigation()
  return (
    <View className="flex-row rounded-[18px] bg-muted px-1.5">
      {LINKS.map(([name, icon]) => (
        <Pressable
          key={name}
          role="button"
          className="min-h-16 flex-1 items-center justify-center gap-1 rounded-[18px] py-2 active:bg-border"
          onPress={() => navigation.navigate(name)}
        >
          <Icon icon={icon} color="green-ink" />
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
