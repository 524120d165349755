import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Amount } from "@/components/ui/Amount"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { openInMonth } from "@/lib/bills/list"
import { monthOf } from "@/lib/dates/days"

/** The foot of Finance's card: what is still to pay in the month, and the way to all bills. */
export function BillsLink({ month }: { month: string }): ReactElement {
  const navigation = useNavigation()
  const format = useDateFormat()
  const today = useCurrentDay()
  const reminders = useRecords(records => records.reminders)
  const { expense } = openInMonth(reminders, month, today)
  const period = month === monthOf(today) ? "this month" : `in ${format.month(month)}`
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-1 border-t border-border py-3 pl-4 pr-3 active:bg-muted"
      onPress={() => navigation.navigate("Bills")}
    >
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">
          {expense > 0 ? `Still to pay ${period}` : "Bills and regular income"}
        </Text>
        {expense > 0 && <Amount value={expense} variant="label" />}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  )
}
