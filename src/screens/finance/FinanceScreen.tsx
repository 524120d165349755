import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useState, type ReactElement } from "react"

import { MonthSelector } from "@/components/finance/MonthSelector"
import { TotalsCard } from "@/components/finance/TotalsCard"
import { TransactionList } from "@/components/finance/TransactionList"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { useToday } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { monthOf } from "@/lib/dates/days"
import { entriesInMonth, totalsOf } from "@/lib/finance/month"

export function FinanceScreen(): ReactElement {
  const navigation = useNavigation()
  const today = useToday()
  const [chosenMonth, setChosenMonth] = useState<string>()
  const month = chosenMonth ?? monthOf(today)
  const transactions = useRecords(records => records.transactions)
  const entries = entriesInMonth(transactions, month)
  const add = (): void => navigation.navigate("TransactionForm", {})
  return (
    <Screen
      title={<MonthSelector month={month} onChange={setChosenMonth} />}
      hue={modules.Finance.hue}
      mainAction={{ label: "Add", icon: Plus, onPress: add }}
    >
      <TransactionList
        entries={entries}
        header={<TotalsCard {...totalsOf(entries)} />}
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
