import type { ReactElement } from "react"
import { View } from "react-native"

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
        <Text variant="label" aria-live="polite">
          {countOf(entries.length, "entry", "entries")}
        </Text>
        <FigureRow>
          {income > 0 && <Figure label="Income" value={income} className="text-green-ink" />}
          {expense > 0 && <Figure label="Expense" value={expense} />}
          {income > 0 && expense > 0 && <Figure label="Net" value={balance} />}
          {moved !== undefined && (
            <Figure label="Transfers" value={moved} className="text-muted-foreground" />
          )}
        </FigureRow>
      </View>
    </Card>
  )
}
