import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useOpenModule } from "@/components/shell/modules"
import { Amount } from "@/components/ui/Amount"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useToday } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { monthOf } from "@/lib/dates/days"
import { entriesInMonth, totalsOf } from "@/lib/finance/month"

/** This month's balance, on Home. */
export function MoneyCard(): ReactElement {
  const openModule = useOpenModule()
  const format = useDateFormat()
  const month = monthOf(useToday())
  const transactions = useRecords(records => records.transactions)
  const { balance } = totalsOf(entriesInMonth(transactions, month))
  return (
    <Card className="flex-row items-center" onPress={() => openModule("Finance")}>
      <View className="flex-1">
        <Text variant="caption">{format.month(month)} balance</Text>
        <Amount value={balance} variant="display" />
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Card>
  )
}
