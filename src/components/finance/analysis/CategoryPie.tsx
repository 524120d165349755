import type { ReactElement } from "react"
import { View, type GestureResponderEvent } from "react-native"
import { PieChart } from "react-native-gifted-charts"

import { Amount } from "@/components/ui/Amount"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"
import { useColors } from "@/hooks/useColors"
import { useMarkColor } from "@/hooks/useMarkColor"
import { useCountry } from "@/hooks/useRegion"
import { sliceAt, toSlices, type CategoryAmount } from "@/lib/finance/analysis"
import { roughly, sumOf } from "@/lib/money/amount"
import { formatShare } from "@/lib/money/format"

import { categoryIcon } from "../categoryIcons"

const RADIUS = 104
const HOLE_RADIUS = 68

interface Props {
  /** At least one, largest first. */
  ranked: CategoryAmount[]
  onOpen(parts: CategoryAmount[]): void
}

/** The pie and its legend, which is also its text equivalent. */
export function CategoryPie({ ranked, onOpen }: Props): ReactElement {
  const colors = useColors()
  const markColor = useMarkColor()
  const country = useCountry()
  const slices = toSlices(ranked)
  const total = sumOf(ranked, part => part.amount)
  const [largest] = ranked

  // The chart's own hit test goes by where it was first laid out, which scrolling changes.
  function openSlice({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const [right, down] = [locationX - RADIUS, locationY - RADIUS]
    const distance = Math.hypot(right, down)
    const slice = distance < HOLE_RADIUS ? slices[0] : sliceAt(slices, right, down)
    if (slice && distance <= RADIUS) onOpen(slice.parts)
  }

  const centre = (
    <View className="w-28 items-center">
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {formatShare(largest.amount, total, country)}
      </Text>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {largest.name}
      </Text>
    </View>
  )
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Pie chart of the categories listed next"
        className="items-center border-b border-border py-5"
      >
        <View>
          <PieChart
            donut
            radius={RADIUS}
            innerRadius={HOLE_RADIUS}
            innerCircleColor={colors.background}
            strokeColor={colors.background}
            strokeWidth={slices.length > 1 ? 2 : 0}
            centerLabelComponent={() => centre}
            data={slices.map(({ amount, hue }) => ({
              value: roughly(amount),
              color: markColor(hue),
            }))}
          />
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={openSlice}
          />
        </View>
      </View>
      {slices.flatMap(({ hue, parts }) =>
        parts.map(part => (
          <Row
            key={String(part.categoryId)}
            title={part.name}
            detail={formatShare(part.amount, total, country)}
            leading={
              <View
                className="size-9 items-center justify-center rounded-full"
                style={{ backgroundColor: markColor(hue) }}
              >
                <Icon icon={categoryIcon(part.icon)} size={18} color="background" />
              </View>
            }
            trailing={<Amount value={part.amount} />}
            onPress={() => onOpen([part])}
          />
        ))
      )}
    </>
  )
}
