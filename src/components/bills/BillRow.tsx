import CircleAlert from "lucide-react-native/icons/circle-alert"
import RepeatIcon from "lucide-react-native/icons/repeat"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { EntryAmount, EntryBadge } from "@/components/finance/EntryLook"
import { Fact } from "@/components/reminders/Facts"
import { Text } from "@/components/ui/Text"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import type { Occurrence } from "@/lib/bills/list"
import { billWords, describeDueDay } from "@/lib/bills/words"
import { repeatLabels } from "@/lib/reminders/labels"

import { useSettleBill } from "./useSettleBill"

export function BillRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { reminder, day } = occurrence
  const { title, bill, repeat } = reminder
  const settle = useSettleBill()
  const today = useCurrentDay()
  const format = useDateFormat()
  const isOverdue = day < today && bill.type !== "income"
  return (
    <Pressable
      role="button"
      className="min-h-14 flex-row items-center gap-3 border-b border-border px-4 py-2 active:bg-muted"
      onPress={() => settle(reminder, day)}
    >
      <EntryBadge entry={bill} />
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <Text numberOfLines={1} className="flex-1 font-medium">
            {title}
          </Text>
          <EntryAmount entry={bill} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Fact
            icon={isOverdue ? CircleAlert : undefined}
            text={describeDueDay(day, today, format)}
            isUrgent={isOverdue}
          />
          {day <= today ? (
            <Text variant="label" className="text-green-ink">
              Mark {billWords[bill.type].done.toLowerCase()}
            </Text>
          ) : (
            repeat !== "none" && <Fact icon={RepeatIcon} text={repeatLabels[repeat]} />
          )}
        </View>
      </View>
    </Pressable>
  )
}
