import type { ReactElement } from "react"
import { View } from "react-native"

import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useCountry } from "@/hooks/useRegion"
import type { BudgetProgress } from "@/lib/finance/budgets"
import type { Money } from "@/lib/money/amount"
import { formatMoney } from "@/lib/money/format"

import { levelLook, percentText } from "./levels"

const LINE = "flex-row flex-wrap justify-between gap-x-3"

interface Props {
  name: string
  progress: BudgetProgress
  /** What can be spent on each remaining day. */
  perDay?: Money
  showsLimit?: boolean
}

export function BudgetBar({ name, progress, perDay, showsLimit }: Props): ReactElement {
  const { spent, limit, left, percent } = progress
  const country = useCountry()
  const look = levelLook(progress)
  const money = (value: Money): string => formatMoney(value, country)
  return (
    <View className="gap-1.5">
      <View className={LINE}>
        <Text variant="label" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Text variant="label" className="shrink">
          {left < 0 ? `${money(-left)} over` : `${money(left)} left`}
        </Text>
      </View>
      <ProgressBar label={name} percent={percent} hue={look.hue} />
      <View>
        <View className={LINE}>
          <Text variant="caption" className={look.className}>
            {percentText(progress)} · {look.words}
          </Text>
          {perDay !== undefined && <Text variant="caption">{money(perDay)} a day</Text>}
        </View>
        {showsLimit && (
          <Text variant="caption">
            {money(spent)} of {money(limit)}
          </Text>
        )}
      </View>
    </View>
  )
}
