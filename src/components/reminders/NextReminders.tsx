import type { ReactElement } from "react"
import { View } from "react-native"

import { SectionHeading } from "@/components/ui/SectionHeading"
import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { nextReminders } from "@/lib/reminders/list"

import { DeliveryBanner } from "./DeliveryBanner"
import { ReminderRow } from "./ReminderRow"

const SHOWN = 3

export function NextReminders(): ReactElement | null {
  const upcoming = nextReminders(
    useRecords(records => records.reminders),
    useNow(),
    SHOWN
  )
  if (upcoming.length === 0) return null
  return (
    <View>
      <SectionHeading title="Next reminders" />
      {upcoming.map(reminder => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      <DeliveryBanner className="mx-4 mt-3" />
    </View>
  )
}
