import type { ReactElement } from "react"

import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { joinLists } from "@/lib/lists"
import type { Reminder } from "@/lib/records/schemas/reminder"
import { groupReminders } from "@/lib/reminders/list"

import { DeliveryBanner } from "./DeliveryBanner"
import { ReminderRow } from "./ReminderRow"

type Line = Reminder | { id: string; count: number }

const underHeading = (id: string, reminders: Reminder[]): Line[] =>
  reminders.length > 0 ? joinLists<Line>([[{ id, count: reminders.length }], reminders]) : []

function renderLine({ item }: { item: Line }): ReactElement {
  if (!("count" in item)) return <ReminderRow reminder={item} />
  return (
    <SectionHeading title={item.id}>
      <Text variant="caption">{item.count}</Text>
    </SectionHeading>
  )
}

export function ReminderList({ whenEmpty }: { whenEmpty: ReactElement }): ReactElement {
  const { upcoming, past } = groupReminders(
    useRecords(records => records.reminders),
    useNow()
  )
  return (
    <List
      data={underHeading("Upcoming", upcoming).concat(underHeading("Past", past))}
      getItemType={line => ("count" in line ? "heading" : "reminder")}
      renderItem={renderLine}
      ListHeaderComponent={<DeliveryBanner withLateness className="mx-4 mt-1" />}
      ListEmptyComponent={whenEmpty}
    />
  )
}
