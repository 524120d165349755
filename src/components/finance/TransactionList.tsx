import type { ReactElement } from "react"

import { Amount } from "@/components/ui/Amount"
import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { useGrowingLimit } from "@/hooks/useGrowingLimit"
import { useDateFormat } from "@/hooks/useRegion"
import { useScrollReset } from "@/hooks/useScrollReset"
import { FIRST_DAYS, latestDays, withDayHeadings } from "@/lib/finance/dayList"
import { totalsOf } from "@/lib/finance/totals"
import type { Transaction } from "@/lib/records/schemas/finance"

import { TransactionRow } from "./TransactionRow"

interface Props {
  entries: readonly Transaction[]
  /** Names what is listed. When it changes, the list goes back to its top. */
  subject: string
  header?: ReactElement
  whenEmpty: ReactElement
}

export function TransactionList({ entries, subject, header, whenEmpty }: Props): ReactElement {
  const format = useDateFormat()
  const scrolling = useScrollReset(subject)
  const [days, grow] = useGrowingLimit(subject, FIRST_DAYS)
  const listed = latestDays(entries, days)
  return (
    <List
      {...scrolling}
      data={withDayHeadings(listed)}
      onEndReached={listed.length < entries.length ? grow : undefined}
      getItemType={item => (item.type === "day" ? "day" : "entry")}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item }) =>
        item.type === "day" ? (
          <SectionHeading title={format.day(item.date)}>
            <DayTotal entries={item.entries} />
          </SectionHeading>
        ) : (
          <TransactionRow transaction={item} />
        )
      }
    />
  )
}

function DayTotal({ entries }: Pick<Props, "entries">): ReactElement | null {
  const { income, expense, balance } = totalsOf(entries)
  return income + expense > 0 ? <Amount value={balance} plus variant="caption" /> : null
}
