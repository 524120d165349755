import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DueBills } from "@/components/bills/DueBills"
import { FinanceLinks } from "@/components/finance/FinanceLinks"
import { FinanceMenuButton } from "@/components/finance/FinanceMenuButton"
import { MonthSelector } from "@/components/finance/MonthSelector"
import { TotalsCard } from "@/components/finance/TotalsCard"
import { TransactionList } from "@/components/finance/TransactionList"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import { useRecords } from "@/hooks/useRecords"
import { entriesInMonth } from "@/lib/finance/month"

export function FinanceScreen(): ReactElement {
  const navigation = useNavigation()
  const [month] = useShownMonth()
  const transactions = useRecords(records => records.transactions)
  const add = (): void => navigation.navigate("TransactionForm", {})
  const search = (): void => navigation.navigate("Entries", { month, isSearch: true })
  return (
    <Screen
      title={<MonthSelector />}
      hue={modules.Finance.hue}
      mainAction={{ label: "Add", icon: Plus, onPress: add }}
      actions={
        <>
          <IconButton icon={Search} label="Search entries" onPress={search} />
          <FinanceMenuButton />
        </>
      }
    >
      <TransactionList
        entries={entriesInMonth(transactions, month)}
        subject={month}
        header={
          <>
            <View className="gap-3 px-4 pt-1">
              <TotalsCard month={month} />
              <FinanceLinks />
            </View>
            <DueBills />
          </>
        }
        whenEmpty={
          <EmptyState
            icon={modules.Finance.icon}
            title="Nothing this month"
            message="Record what you spend and earn to see where the money goes."
          >
            <Button variant="tinted" label="Record an expense" onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
