import type { ReactElement } from "react"
import { View } from "react-native"

import { Amount } from "@/components/ui/Amount"
import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import type { Totals } from "@/lib/finance/month"

export function TotalsCard({ income, expense, balance }: Totals): ReactElement {
  return (
    <Card className="mx-4 mt-1 gap-3">
      <View testID="balance">
        <Text variant="caption">Balance</Text>
        <Amount value={balance} variant="display" />
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <View testID="income" className="grow">
          <Text variant="caption">Income</Text>
          <Amount value={income} className="text-green-ink" />
        </View>
        <View testID="expense" className="grow">
          <Text variant="caption">Expense</Text>
          <Amount value={expense} />
        </View>
      </View>
    </Card>
  )
}
