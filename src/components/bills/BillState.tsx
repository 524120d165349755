import Check from "lucide-react-native/icons/check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement } from "react"

import { Fact } from "@/components/reminders/Facts"
import { useCurrentDay } from "@/hooks/useNow"
import { useCountry } from "@/hooks/useRegion"
import { countDue, upcomingDay } from "@/lib/bills/openDays"
import type { BillReminder } from "@/lib/bills/terms"
import { moneyOf } from "@/lib/money/amount"
import { formatMoney } from "@/lib/money/format"

/** A bill's small print in a list of reminders. */
export function BillState({ reminder }: { reminder: BillReminder }): ReactElement {
  const { bill } = reminder
  const country = useCountry()
  const today = useCurrentDay()
  const due = countDue(reminder, today)
  return (
    <>
      <Fact text={formatMoney(moneyOf(bill), country, { plus: bill.type === "income" })} />
      {due > 0 && <Fact icon={CircleAlert} text={`${due} due`} isUrgent />}
      {due === 0 && !upcomingDay(reminder, today) && <Fact icon={Check} text="Settled" />}
    </>
  )
}
