import type { ReactElement } from "react"
import { View } from "react-native"
import { CircularProgress } from "react-native-circular-progress"

import { Text } from "@/components/ui/Text"
import { useColors } from "@/hooks/useColors"
import { useMarkColor } from "@/hooks/useMarkColor"
import type { BudgetProgress } from "@/lib/finance/budgets"

import { levelLook, percentText } from "./levels"

export function BudgetRing({ progress }: { progress: BudgetProgress }): ReactElement {
  const colors = useColors()
  const markColor = useMarkColor()
  const { hue, words, className } = levelLook(progress)
  return (
    <View
      accessible
      role="img"
      aria-label={`${percentText(progress)} spent. ${words}.`}
      className="self-center"
    >
      <CircularProgress
        size={164}
        width={14}
        rotation={0}
        lineCap="round"
        fill={progress.percent}
        tintColor={markColor(hue)}
        backgroundColor={colors.border}
      >
        {() => (
          <>
            <Text variant="display" maxFontSizeMultiplier={1.2}>
              {percentText(progress)}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.2} className={className}>
              {words}
            </Text>
          </>
        )}
      </CircularProgress>
    </View>
  )
}
