import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { BarChart } from "react-native-gifted-charts"

import { Text } from "@/components/ui/Text"
import { useColors } from "@/hooks/useColors"
import { useMarkColor } from "@/hooks/useMarkColor"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { axisStep } from "@/lib/finance/analysis"
import type { MonthTotals } from "@/lib/finance/month"
import { roughly } from "@/lib/money/amount"
import { formatCompact } from "@/lib/money/format"

import { SERIES } from "./series"

const HEIGHT = 160
const AXIS_WIDTH = 40
const STEPS = 4
const PAIR_GAP = 3

export function TrendChart({ months }: { months: MonthTotals[] }): ReactElement {
  const colors = useColors()
  const markColor = useMarkColor()
  const country = useCountry()
  const format = useDateFormat()
  const [width, setWidth] = useState(0)
  const slot = (width - AXIS_WIDTH) / months.length
  const barWidth = Math.min(24, Math.floor(slot * 0.3))
  const between = slot - barWidth * 2 - PAIR_GAP
  const bars = months.flatMap(totals =>
    SERIES.map(({ type, hue }, index) => ({
      value: roughly(totals[type]),
      frontColor: markColor(hue),
      spacing: index === 0 ? PAIR_GAP : between,
    }))
  )
  const step = axisStep(Math.max(...bars.map(bar => bar.value)), STEPS)
  return (
    <View
      accessible
      role="img"
      aria-label="Bar chart of the table that follows"
      className="mx-4 mt-4 min-h-52 overflow-hidden"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          // An empty bar makes the first gap, since the chart can apply `initialSpacing` twice.
          data={[{ value: 0, barWidth: between / 2, spacing: 0 }, ...bars]}
          width={width - AXIS_WIDTH}
          height={HEIGHT}
          barWidth={barWidth}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          initialSpacing={0}
          endSpacing={0}
          disablePress
          disableScroll
          maxValue={step * STEPS}
          noOfSections={STEPS}
          rulesType="solid"
          rulesColor={colors.border}
          xAxisColor={colors.outline}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisLabelTexts={Array.from({ length: STEPS + 1 }, (_, line) =>
            formatCompact(line * step, country)
          )}
          yAxisTextStyle={{
            color: colors["muted-foreground"],
            fontFamily: "FigtreeRegular",
            fontSize: 12,
          }}
        />
      )}
      <View className="flex-row" style={{ paddingLeft: AXIS_WIDTH }}>
        {months.map(({ month }) => (
          <Text
            key={month}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {format.shortMonth(month)}
          </Text>
        ))}
      </View>
    </View>
  )
}
