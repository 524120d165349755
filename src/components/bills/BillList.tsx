import type { ReactElement } from "react"

import { Figure, FigureRow } from "@/components/finance/Figure"
import { HeadedList } from "@/components/reminders/HeadedList"
import { DeliveryBanner } from "@/components/reminders/DeliveryBanner"
import { Card } from "@/components/ui/Card"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { dueBills, openInMonth, upcomingBills } from "@/lib/bills/list"
import { monthOf } from "@/lib/dates/days"

import { BillRow } from "./BillRow"

export function BillList({ whenEmpty }: { whenEmpty: ReactElement }): ReactElement {
  const reminders = useRecords(records => records.reminders)
  const today = useCurrentDay()
  const { due } = dueBills(reminders, today)
  const upcoming = upcomingBills(reminders, today)
  const { expense, income, transfer } = openInMonth(reminders, monthOf(today), today)
  const summary = (
    <>
      <Card className="mx-4 mt-1 gap-3">
        <Figure testID="to-pay" label="Still to pay this month" value={expense} variant="display" />
        {income + transfer > 0 && (
          <FigureRow>
            {income > 0 && <Figure label="To receive" value={income} className="text-green-ink" />}
            {transfer > 0 && <Figure label="To transfer" value={transfer} />}
          </FigureRow>
        )}
      </Card>
      <DeliveryBanner className="mx-4 mt-3" />
    </>
  )
  return (
    <HeadedList
      groups={{ Due: due, Upcoming: upcoming }}
      renderRow={occurrence => <BillRow occurrence={occurrence} />}
      header={due.length + upcoming.length > 0 ? summary : undefined}
      whenEmpty={whenEmpty}
    />
  )
}
