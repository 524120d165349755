import AlarmClock from "lucide-react-native/icons/alarm-clock"
import Check from "lucide-react-native/icons/check"
import RepeatIcon from "lucide-react-native/icons/repeat"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { BillState } from "@/components/bills/BillState"
import { EntryBadge } from "@/components/finance/EntryLook"
import { modules } from "@/components/shell/modules"
import { classes } from "@/components/ui/classes"
import { IconBadge } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { isBill } from "@/lib/bills/terms"
import type { Reminder } from "@/lib/records/schemas/reminder"
import { kindLabels, repeatLabels } from "@/lib/reminders/labels"
import { ringTime } from "@/lib/reminders/timing"

import { Fact, Facts } from "./Facts"
import { kindLooks } from "./kindLooks"
import { useOpenReminder } from "./useOpenReminder"

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const openReminder = useOpenReminder()
  const format = useDateFormat()
  const { title, kind, repeat, status, snoozedUntil } = reminder
  const doc = useRecords(({ vaultDocs }) => vaultDocs.get(reminder.linkedId))
  const { icon, hue } = doc ? modules.Vault : kindLooks[kind]
  const isPast = status !== "scheduled"
  return (
    <Pressable
      role="button"
      accessibilityHint={`${doc ? "Document" : kindLabels[kind]} reminder`}
      className="min-h-14 flex-row items-center gap-3 border-b border-border px-4 py-2.5 active:bg-muted"
      onPress={() => openReminder(reminder)}
    >
      {isBill(reminder) && !isPast ? (
        <EntryBadge entry={reminder.bill} />
      ) : (
        <IconBadge icon={icon} hue={isPast ? "slate" : hue} />
      )}
      {/* An amount that would squeeze the title goes below it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="grow basis-36">
          <Text
            numberOfLines={2}
            className={classes("font-medium", isPast && "text-muted-foreground")}
          >
            {title}
          </Text>
          <Facts>
            <Fact text={format.instant(ringTime(reminder))} />
            {snoozedUntil !== null && <Fact icon={AlarmClock} text="Snoozed" />}
            {repeat !== "none" && <Fact icon={RepeatIcon} text={repeatLabels[repeat]} />}
            {status === "cancelled" && <Fact icon={Check} text="Task done" />}
          </Facts>
        </View>
        {isBill(reminder) && <BillState reminder={reminder} />}
      </View>
    </Pressable>
  )
}
