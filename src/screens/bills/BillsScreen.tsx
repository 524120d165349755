import { useNavigation } from "@react-navigation/native"
import CalendarSync from "lucide-react-native/icons/calendar-sync"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { BillList } from "@/components/bills/BillList"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import type { BillTerms } from "@/lib/bills/terms"

export function BillsScreen(): ReactElement {
  const navigation = useNavigation()
  const add = (type: BillTerms["type"]): void =>
    navigation.navigate("ReminderForm", { draft: { repeat: "monthly", bill: { type } } })
  return (
    <Screen
      title="Bills and income"
      hue={modules.Finance.hue}
      mainAction={{ label: "New bill", icon: Plus, onPress: () => add("expense") }}
    >
      <BillList
        whenEmpty={
          <EmptyState
            icon={CalendarSync}
            title="Nothing to pay"
            message="Rent, subscriptions, your salary: set each up once, and mark it paid when it comes round."
          >
            <Button variant="tinted" label="Add a bill" onPress={() => add("expense")} />
            <Button variant="ghost" label="Add regular income" onPress={() => add("income")} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
