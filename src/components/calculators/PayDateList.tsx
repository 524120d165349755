import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Row } from "@/components/ui/Row"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useCopy } from "@/hooks/useCopy"
import { useDateFormat } from "@/hooks/useRegion"
import { describeWait, weekdayName } from "@/lib/dates/calendar"
import type { PayDate } from "@/lib/calculators/salaryDate"

export function PayDateList({ dates }: { dates: PayDate[] }): ReactElement {
  const format = useDateFormat()
  const copy = useCopy()
  return (
    <View testID="pay-dates">
      <SectionHeading title={`Next ${dates.length} pay dates`}>
        <Button
          variant="ghost"
          label="Copy all"
          className="-mr-3"
          onPress={() => copy(dates.map(({ day }) => format.fullDay(day)).join("\n"))}
        />
      </SectionHeading>
      {dates.map(({ day, due, daysToGo }) => (
        <Row
          key={day}
          title={format.fullDay(day)}
          detail={weekdayName(day) + (day === due ? "" : `, not ${weekdayName(due)}`)}
          trailing={<Text variant="caption">{describeWait(daysToGo)}</Text>}
        />
      ))}
    </View>
  )
}
