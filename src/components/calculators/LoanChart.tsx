import type { ReactElement } from "react"
import { View } from "react-native"
import { PieChart } from "react-native-gifted-charts"

import { Text } from "@/components/ui/Text"
import { useColors } from "@/hooks/useColors"
import { useMarkColor } from "@/hooks/useMarkColor"

/** How all that is paid divides into principal and interest. */
export function LoanChart({ interestShare }: { interestShare: number }): ReactElement {
  const colors = useColors()
  const markColor = useMarkColor()
  const parts = [
    { name: "Principal", value: 100 - interestShare, color: markColor("teal") },
    { name: "Interest", value: interestShare, color: markColor("orange") },
  ]
  return (
    <View className="flex-row items-center gap-4">
      <View aria-hidden pointerEvents="none">
        <PieChart
          donut
          radius={44}
          innerRadius={28}
          innerCircleColor={colors.muted}
          data={parts.filter(({ value }) => value > 0)}
        />
      </View>
      <View className="flex-1 gap-2">
        {parts.map(({ name, value, color }) => (
          <View key={name} accessible className="flex-row items-center gap-2">
            <View className="size-3 rounded-full" style={{ backgroundColor: color }} />
            <Text className="flex-1 text-muted-foreground">{name}</Text>
            <Text variant="strong">{`${value}%`}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
