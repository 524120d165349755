import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { View } from "react-native"

import { MoneyCard } from "@/components/finance/MoneyCard"
import { NextReminders } from "@/components/reminders/NextReminders"
import { DamageBanner } from "@/components/shell/DamageBanner"
import { moduleNames, modules, useOpenModule } from "@/components/shell/modules"
import { TodayTasks } from "@/components/tasks/TodayTasks"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { Tile, TileGrid } from "@/components/ui/Tile"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"

export function HomeScreen(): ReactElement {
  const navigation = useNavigation()
  const openModule = useOpenModule()
  const title = useDateFormat().longDay(useCurrentDay())
  return (
    <Screen
      title={title}
      hue="blue"
      mainAction={{
        label: "Expense",
        icon: Plus,
        onPress: () => navigation.navigate("TransactionForm", {}),
      }}
    >
      <Scroll>
        <View className="gap-3 px-4 pt-1">
          <DamageBanner />
          <TileGrid>
            {moduleNames.map(name => (
              <Tile key={name} label={name} {...modules[name]} onPress={() => openModule(name)} />
            ))}
          </TileGrid>
          <MoneyCard />
        </View>
        <TodayTasks />
        <NextReminders />
      </Scroll>
    </Screen>
  )
}
