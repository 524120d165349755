import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { BudgetBar } from "@/components/finance/budget/BudgetBar"
import { BudgetSummary } from "@/components/finance/budget/BudgetSummary"
import { useLimitEditor } from "@/components/finance/budget/useLimitEditor"
import { categoryIcon } from "@/components/finance/categoryIcons"
import { MonthSelector } from "@/components/finance/MonthSelector"
import { modules } from "@/components/shell/modules"
import { IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useLedger } from "@/hooks/finance/useLedger"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import { useCurrentDay } from "@/hooks/useNow"
import { useCountry } from "@/hooks/useRegion"
import { dailyAllowance, monthBudget } from "@/lib/finance/budgets"
import { formatMoney } from "@/lib/money/format"

export function BudgetScreen(): ReactElement {
  const country = useCountry()
  const today = useCurrentDay()
  const [month] = useShownMonth()
  const budget = monthBudget(useLedger(), month)
  const edit = useLimitEditor(month)
  return (
    <Screen title="Budget" hue={modules.Finance.hue}>
      <MonthSelector />
      <Scroll>
        <BudgetSummary month={month} budget={budget} onEdit={() => edit(null)} />
        {budget.limited.length > 0 && <SectionHeading title="Category limits" />}
        {budget.limited.map(({ category, ...progress }) => (
          <Pressable
            key={category.id}
            role="button"
            className="flex-row gap-3 border-b border-border px-4 py-3 active:bg-muted"
            onPress={() => edit(category)}
          >
            <IconBadge icon={categoryIcon(category.icon)} hue={category.hue} />
            <View className="flex-1">
              <BudgetBar
                name={category.name}
                progress={progress}
                perDay={dailyAllowance(progress.left, month, today, country.decimals)?.perDay}
                showsLimit
              />
            </View>
          </Pressable>
        ))}
        {budget.unlimited.length > 0 && <SectionHeading title="Without a limit" />}
        {budget.unlimited.map(({ category, spent }) => (
          <Row
            key={category.id}
            title={category.name}
            detail={spent > 0 ? `${formatMoney(spent, country)} spent` : undefined}
            leading={<IconBadge icon={categoryIcon(category.icon)} hue={category.hue} />}
            trailing={
              <Text variant="label" className="text-green-ink">
                Set limit
              </Text>
            }
            onPress={() => edit(category)}
          />
        ))}
      </Scroll>
    </Screen>
  )
}
