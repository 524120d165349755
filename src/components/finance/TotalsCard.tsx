import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { BillsLink } from "@/components/bills/BillsLink"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useLedger } from "@/hooks/finance/useLedger"
import { headlineOf, monthBudget } from "@/lib/finance/budgets"
import { monthTotals } from "@/lib/finance/month"

import { BudgetBar } from "./budget/BudgetBar"
import { Figure, FigureRow } from "./Figure"

export function TotalsCard({ month }: { month: string }): ReactElement {
  const navigation = useNavigation()
  const ledger = useLedger()
  const { income, expense, balance } = monthTotals(ledger.transactions, month)
  const budget = monthBudget(ledger, month)
  const headline = headlineOf(budget)
  const overspent = budget.limited.filter(({ level }) => level === "over")
  return (
    <Card className="p-0">
      <View className="gap-3 p-4">
        <Figure testID="balance" label="Balance" value={balance} variant="display" />
        <FigureRow>
          <Figure testID="income" label="Income" value={income} className="text-green-ink" />
          <Figure testID="expense" label="Expense" value={expense} />
        </FigureRow>
      </View>
      <Pressable
        role="button"
        className="min-h-11 gap-1.5 border-t border-border px-4 py-3 active:bg-muted"
        onPress={() => navigation.navigate("Budget")}
      >
        {headline ? (
          <BudgetBar name={headline.name} progress={headline} />
        ) : (
          <View className="-mr-1 flex-row items-center justify-between">
            <Text variant="label">Set a budget</Text>
            <Icon icon={ChevronRight} size={18} color="muted-foreground" />
          </View>
        )}
        {headline?.level !== "over" && overspent.length > 0 && (
          <Text variant="caption" numberOfLines={2} className="text-red-ink">
            Over budget in {overspent.map(({ category }) => category.name).join(", ")}
          </Text>
        )}
      </Pressable>
      <BillsLink month={month} />
    </Card>
  )
}
