import type { ReactElement } from "react"

import { Amount } from "@/components/ui/Amount"
import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { useDateFormat } from "@/hooks/useRegion"
import { withDayHeadings } from "@/lib/finance/month"
import type { Transaction } from "@/lib/records/schemas/finance"

import { TransactionRow } from "./TransactionRow"

interface Props {
  entries: readonly Transaction[]
  header: ReactElement
  whenEmpty: ReactElement
}

export function TransactionList({ entries, header, whenEmpty }: Props): ReactElement {
  const format = useDateFormat()
  return (
    <List
      data={withDayHeadings(entries)}
      getItemType={item => (item.type === "day" ? "day" : "entry")}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item }) =>
        item.type === "day" ? (
          <SectionHeading title={format.day(item.date)}>
            <Amount value={item.balance} plus variant="caption" />
          </SectionHeading>
        ) : (
          <TransactionRow transaction={item} />
        )
      }
    />
  )
}
