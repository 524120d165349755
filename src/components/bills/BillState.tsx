import Check from "lucide-react-native/icons/check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Fact } from "@/components/reminders/Facts"
import { Amount } from "@/components/ui/Amount"
import { useCurrentDay } from "@/hooks/useNow"
import { countDue, upcomingDay } from "@/lib/bills/openDays"
import type { BillReminder } from "@/lib/bills/terms"
import { moneyOf } from "@/lib/money/amount"

/** A bill's amount and standing, at the right of its row among the reminders. */
export function BillState({ reminder }: { reminder: BillReminder }): ReactElement {
  const { bill } = reminder
  const isIncome = bill.type === "income"
  const today = useCurrentDay()
  const due = countDue(reminder, today)
  return (
    <View className="items-end">
      <Amount
        value={moneyOf(bill)}
        plus={isIncome}
        variant="label"
        className={isIncome ? "text-green-ink" : undefined}
      />
      {due > 0 && <Fact icon={CircleAlert} text={`${due} due`} isUrgent />}
      {due === 0 && !upcomingDay(reminder, today) && <Fact icon={Check} text="Settled" />}
    </View>
  )
}
