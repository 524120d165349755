import type { ReactElement } from "react"

import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { groupReminders } from "@/lib/reminders/list"

import { DeliveryBanner } from "./DeliveryBanner"
import { HeadedList } from "./HeadedList"
import { ReminderRow } from "./ReminderRow"

export function ReminderList({ whenEmpty }: { whenEmpty: ReactElement }): ReactElement {
  const { upcoming, past } = groupReminders(
    useRecords(records => records.reminders),
    useNow()
  )
  return (
    <HeadedList
      groups={{ Upcoming: upcoming, Past: past }}
      renderRow={reminder => <ReminderRow reminder={reminder} />}
      header={<DeliveryBanner withLateness className="mx-4 mt-1" />}
      whenEmpty={whenEmpty}
    />
  )
}
