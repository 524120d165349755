import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { dueBills } from "@/lib/bills/list"

import { BillRow } from "./BillRow"

const SHOWN = 4

/** What waits to be paid or skipped, on Home and in Finance. */
export function DueBills(): ReactElement | null {
  const navigation = useNavigation()
  const reminders = useRecords(records => records.reminders)
  const { due, more } = dueBills(reminders, useCurrentDay(), SHOWN)
  if (due.length === 0) return null
  return (
    <View>
      <SectionHeading title="Bills due" />
      {due.map(occurrence => (
        <BillRow key={occurrence.id} occurrence={occurrence} />
      ))}
      {more > 0 && (
        <Button
          variant="ghost"
          label={`${more} more due`}
          className="ml-1 self-start"
          onPress={() => navigation.navigate("Bills")}
        />
      )}
    </View>
  )
}
