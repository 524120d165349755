import { useNavigation } from "@react-navigation/native"
import ChartPie from "lucide-react-native/icons/chart-pie"
import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { CategoryPie } from "@/components/finance/analysis/CategoryPie"
import { MonthChange } from "@/components/finance/analysis/MonthChange"
import { TrendChart } from "@/components/finance/analysis/TrendChart"
import { TrendTable } from "@/components/finance/analysis/TrendTable"
import { MonthSelector } from "@/components/finance/MonthSelector"
import { CATEGORY_TYPES } from "@/components/finance/typeOptions"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useLedger } from "@/hooks/finance/useLedger"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import { rankCategories, type CategoryAmount } from "@/lib/finance/analysis"
import { monthByCategory, sixMonths } from "@/lib/finance/month"
import type { Category } from "@/lib/records/schemas/finance"

export function AnalysisScreen(): ReactElement {
  const navigation = useNavigation()
  const { transactions, categories } = useLedger()
  const [month] = useShownMonth()
  const [type, setType] = useState<Category["type"]>("expense")
  const ranked = rankCategories(monthByCategory(transactions, month, type), categories)
  const months = sixMonths(transactions, month)
  const [before, now] = months.slice(-2)

  function openEntries(parts: CategoryAmount[]): void {
    const categoryIds = parts.map(part => part.categoryId)
    navigation.navigate("Entries", { month, filter: { types: [type], categoryIds } })
  }

  return (
    <Screen title="Analysis" hue={modules.Finance.hue}>
      <MonthSelector />
      <Scroll>
        <View className="gap-3 px-4 pt-1">
          <SlidingSwitch<Category["type"]>
            label="Type"
            options={CATEGORY_TYPES}
            value={type}
            onChange={setType}
          />
          {before[type] + now[type] > 0 && <MonthChange type={type} before={before} now={now} />}
        </View>
        {ranked.length > 0 ? (
          <CategoryPie ranked={ranked} onOpen={openEntries} />
        ) : (
          <EmptyState
            icon={ChartPie}
            title={`No ${type === "income" ? "income" : "expenses"} this month`}
            message="Each category’s share shows here once there are entries."
          >
            <Button
              variant="tinted"
              label={type === "income" ? "Record income" : "Record an expense"}
              onPress={() => navigation.navigate("TransactionForm", { draft: { type } })}
            />
          </EmptyState>
        )}
        {months.some(({ income, expense }) => income + expense > 0) && (
          <>
            <SectionHeading title="Six months" />
            <TrendChart months={months} />
            <TrendTable months={months} />
          </>
        )}
      </Scroll>
    </Screen>
  )
}
