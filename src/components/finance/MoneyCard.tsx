import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { useOpenModule } from "@/components/shell/modules"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { showThisMonth } from "@/hooks/finance/useShownMonth"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords, useStoreState } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { monthOf } from "@/lib/dates/days"
import { headlineOf, monthBudget } from "@/lib/finance/budgets"
import { ledgerForMonth } from "@/lib/finance/ledger"
import { monthTotals } from "@/lib/finance/month"

import { BudgetBar } from "./budget/BudgetBar"
import { Figure, FigureRow } from "./Figure"

/** This month's balance and budget, on Home. */
export function MoneyCard(): ReactElement {
  const openModule = useOpenModule()
  const format = useDateFormat()
  const month = monthOf(useCurrentDay())
  const firstMonth = useStoreState(state => state.firstMonth)
  const ledger = useRecords(useShallow(records => ledgerForMonth(records, firstMonth, month)))
  const { balance, income, expense } = monthTotals(ledger.transactions, month)
  const headline = headlineOf(monthBudget(ledger, month))

  function open(): void {
    showThisMonth()
    openModule("Finance")
  }

  return (
    <Card className="gap-3" onPress={open}>
      <View className="flex-row items-center">
        <Figure label={`${format.month(month)} balance`} value={balance} variant="display" />
        <Icon icon={ChevronRight} color="muted-foreground" />
      </View>
      {headline && <BudgetBar name={headline.name} progress={headline} />}
      {!headline && income > 0 && expense > 0 && (
        <FigureRow>
          <Figure label="In" value={income} className="text-green-ink" />
          <Figure label="Out" value={expense} />
        </FigureRow>
      )}
    </Card>
  )
}
