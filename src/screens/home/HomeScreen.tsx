import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"
import { View } from "react-native"

import { BackupPrompt } from "@/components/backup/BackupPrompt"
import { DueBills } from "@/components/bills/DueBills"
import { QuickAddField } from "@/components/capture/QuickAddField"
import { MoneyCard } from "@/components/finance/MoneyCard"
import { WelcomeCard } from "@/components/home/WelcomeCard"
import { NextReminders } from "@/components/reminders/NextReminders"
import { DamageBanner } from "@/components/shell/DamageBanner"
import { moduleNames, modules, useOpenModule } from "@/components/shell/modules"
import { WhenRead } from "@/components/shell/WhenRead"
import { TodayTasks } from "@/components/tasks/TodayTasks"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { Tile, TileGrid } from "@/components/ui/Tile"
import { useCurrentDay } from "@/hooks/useNow"
import { useStoreState } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { isAllRead } from "@/lib/records/store"
import { isUntouched } from "@/lib/records/untouched"

export function HomeScreen(): ReactElement {
  const navigation = useNavigation()
  const openModule = useOpenModule()
  const title = useDateFormat().longDay(useCurrentDay())
  const isNew = useStoreState(
    state => isAllRead(state) && state.damaged.length === 0 && isUntouched(state.records)
  )
  return (
    <Screen
      title={title}
      hue="blue"
      actions={
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate("Search")} />
      }
      mainAction={{
        label: "Expense",
        icon: Plus,
        onPress: () => navigation.navigate("TransactionForm", {}),
      }}
    >
      <Scroll>
        <View className="gap-3 px-4 pt-1">
          <DamageBanner />
          <QuickAddField offersExamples={isNew} />
          <TileGrid>
            {moduleNames.map(name => (
              <Tile key={name} label={name} {...modules[name]} onPress={() => openModule(name)} />
            ))}
          </TileGrid>
          {isNew ? <WelcomeCard /> : <MoneyCard />}
          <WhenRead>
            <BackupPrompt />
          </WhenRead>
        </View>
        <TodayTasks />
        <DueBills />
        <NextReminders />
      </Scroll>
    </Screen>
  )
}
