import Target from "lucide-react-native/icons/target"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"
import { useCurrentDay } from "@/hooks/useNow"
import { useCountry } from "@/hooks/useRegion"
import { dailyAllowance, headlineOf, type MonthBudget } from "@/lib/finance/budgets"
import { formatMoney } from "@/lib/money/format"
import { countOf } from "@/lib/text"

import { Figure, FigureRow } from "../Figure"
import { BudgetRing } from "./BudgetRing"

interface Props {
  month: string
  budget: MonthBudget
  onEdit(): void
}

export function BudgetSummary({ month, budget, onEdit }: Props): ReactElement {
  const country = useCountry()
  const today = useCurrentDay()
  const headline = headlineOf(budget)
  const button = (
    <Button
      variant="tinted"
      label={budget.overall ? "Edit monthly limit" : "Set a monthly limit"}
      onPress={onEdit}
    />
  )
  if (!headline) {
    return (
      <EmptyState
        icon={Target}
        title="No budget yet"
        message="Limit the whole month, or a category below. Limits carry on into later months."
      >
        {button}
      </EmptyState>
    )
  }
  const { name, spent, limit, left } = headline
  const allowance = dailyAllowance(left, month, today, country.decimals)
  return (
    <Card className="mx-4 mt-1 gap-4">
      <Text role="heading" variant="label">
        {name}
      </Text>
      <BudgetRing progress={headline} />
      {allowance && (
        <Text className="text-center text-muted-foreground">
          <Text variant="strong">{formatMoney(allowance.perDay, country)} a day</Text> for{" "}
          {countOf(allowance.days, "day")}
        </Text>
      )}
      <FigureRow>
        <Figure label="Limit" value={limit} />
        <Figure label="Spent" value={spent} />
        {left < 0 ? (
          <Figure label="Over by" value={-left} className="text-red-ink" />
        ) : (
          <Figure label="Left" value={left} />
        )}
      </FigureRow>
      {button}
    </Card>
  )
}
