import type { ReactElement } from "react"
import { View } from "react-native"

import { SectionHeading } from "@/components/ui/SectionHeading"
import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { groupReminders } from "@/lib/reminders/list"

import { DeliveryBanner } from "./DeliveryBanner"
import { ReminderRow } from "./ReminderRow"

const SHOWN = 3

export function NextReminders(): ReactElement | null {
  const { upcoming } = groupReminders(
    useRecords(records => records.reminders),
    useNow()
  )
  if (upcoming.length === 0) return null
  return (
    <View>
      <SectionHeading title="Next reminders" />
      {upcoming.slice(0, SHOWN).map(reminder => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      <DeliveryBanner className="mx-4 mt-3" />
    </View>
  )
}
