import type { ReactElement } from "react"
import { View } from "react-native"

import { Amount } from "@/components/ui/Amount"
import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import { useMarkColor } from "@/hooks/useMarkColor"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import type { MonthTotals } from "@/lib/finance/month"
import { typeLabels } from "@/lib/finance/transactions"
import { formatMoney } from "@/lib/money/format"

import { SERIES } from "./series"

const ROW = "flex-row flex-wrap items-center gap-x-2 border-b border-border px-4 py-2.5"

/** The bar chart's legend and its figures, newest first. */
export function TrendTable({ months }: { months: MonthTotals[] }): ReactElement {
  const markColor = useMarkColor()
  const country = useCountry()
  const format = useDateFormat()
  const spoken = ({ month, income, expense }: MonthTotals): string =>
    `${format.month(month)}: income ${formatMoney(income, country)}, expense ${formatMoney(expense, country)}`
  return (
    <View>
      <View className={ROW}>
        <View className="w-10" />
        {SERIES.map(({ type, hue }) => (
          <View key={type} className="min-w-[38%] grow flex-row items-center justify-end gap-1.5">
            <View className="size-2.5 rounded-full" style={{ backgroundColor: markColor(hue) }} />
            <Text variant="label">{typeLabels[type]}</Text>
          </View>
        ))}
      </View>
      {months.toReversed().map(totals => (
        <View
          key={totals.month}
          accessible
          role="group"
          aria-label={spoken(totals)}
          className={ROW}
        >
          <Text variant="label" className="min-w-10">
            {format.shortMonth(totals.month)}
          </Text>
          {SERIES.map(({ type }) => (
            <Amount
              key={type}
              value={totals[type]}
              variant="caption"
              className={classes(
                "min-w-[38%] grow text-right",
                type === "income" ? "text-green-ink" : "text-foreground"
              )}
            />
          ))}
        </View>
      ))}
    </View>
  )
}
