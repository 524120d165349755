import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { Outcome } from "@/lib/calculators/outcome"

import { ResultFigure } from "./ResultFigure"

interface Props {
  outcome: Outcome
  children?: ReactNode
}

export function ResultCard({ outcome, children }: Props): ReactElement {
  const { headline, facts, working } = outcome
  return (
    <View testID="result-card" className="gap-3 rounded-[18px] bg-muted p-4">
      <View>
        <Text variant="label" className="text-muted-foreground">
          {headline.label}
        </Text>
        <ResultFigure shown={headline.shown} copied={headline.copied} />
      </View>
      {children}
      {facts.map(([name, value]) => (
        <View key={name} accessible className="flex-row flex-wrap items-baseline gap-x-3">
          <Text className="text-muted-foreground">{name}</Text>
          <Text
            variant="strong"
            className="max-w-full grow text-right"
            style={{ fontVariant: ["tabular-nums"] }}
          >
            {value}
          </Text>
        </View>
      ))}
      <View className="gap-0.5 border-t border-outline/30 pt-3">
        <Text variant="label">How it’s worked out</Text>
        {working.map((step, index) => (
          <Text key={index} variant="caption">
            {step}
          </Text>
        ))}
      </View>
    </View>
  )
}
