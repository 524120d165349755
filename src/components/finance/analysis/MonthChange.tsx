import Equal from "lucide-react-native/icons/equal"
import TrendingDown from "lucide-react-native/icons/trending-down"
import TrendingUp from "lucide-react-native/icons/trending-up"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useCurrentDay } from "@/hooks/useNow"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import type { MonthTotals } from "@/lib/finance/month"
import { formatMoney, formatShare } from "@/lib/money/format"
import type { Category } from "@/lib/records/schemas/finance"

import { Figure } from "../Figure"

interface Props {
  type: Category["type"]
  before: MonthTotals
  now: MonthTotals
}

/** A month's total, and how it differs from the month before. */
export function MonthChange({ type, before, now }: Props): ReactElement {
  const country = useCountry()
  const earlier = useDateFormat().month(before.month)
  const isUnderWay = useCurrentDay().startsWith(now.month)
  const change = now[type] - before[type]
  const isSame = now[type] === before[type]
  const size = change < 0 ? -change : change
  const share = before[type] > 0 ? ` (${formatShare(size, before[type], country)})` : ""
  const label = `${type === "income" ? "Earned" : "Spent"}${isUnderWay ? " so far" : ""}`
  return (
    <Card className="gap-1">
      <Figure label={label} value={now[type]} variant="display" />
      <View className="flex-row items-center gap-2">
        <Icon
          icon={isSame ? Equal : change > 0 ? TrendingUp : TrendingDown}
          size={16}
          color="muted-foreground"
        />
        <Text variant="caption" className="flex-1">
          {isSame
            ? `The same as in ${earlier}`
            : `${formatMoney(size, country)}${share} ${change > 0 ? "more" : "less"} than in ${earlier}`}
        </Text>
      </View>
    </Card>
  )
}
