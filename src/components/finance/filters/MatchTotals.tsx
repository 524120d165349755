import type { ReactElement } from "react"
import { View } from "react-native"

import { Amount } from "@/components/ui/Amount"
import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import { totalsByCategory, totalsOf } from "@/lib/finance/totals"
import type { Transaction } from "@/lib/records/schemas/finance"
import { countOf } from "@/lib/text"

import { Figure, FigureRow } from "../Figure"

export function MatchTotals({ entries }: { entries: readonly Transaction[] }): ReactElement {
  const { income, expense, balance } = totalsOf(entries)
  const moved = totalsByCategory(entries, "transfer").get(null)
  return (
    <Card>
      <View testID="matches" className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text variant="label" aria-live="polite">
            {countOf(entries.length, "entry", "entries")}
          </Text>
          {moved !== undefined && (
            <View accessible className="flex-row gap-1.5">
              <Text variant="caption">Transfers</Text>
              <Amount value={moved} variant="caption" />
            </View>
          )}
        </View>
        {income + expense > 0 && (
          <FigureRow>
            {income > 0 && <Figure label="Income" value={income} className="text-green-ink" />}
            {expense > 0 && <Figure label="Expense" value={expense} />}
            {income > 0 && expense > 0 && <Figure label="Net" value={balance} />}
          </FigureRow>
        )}
      </View>
    </Card>
  )
}
