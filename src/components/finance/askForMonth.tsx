import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { addMonths, monthOf } from "@/lib/dates/days"

import { Stepper } from "./Stepper"

export function askForMonth(current: string): Promise<string | undefined> {
  return openSheet<string>(close => <MonthSheet current={current} close={close} />)
}

function MonthSheet({
  current,
  close,
}: {
  current: string
  close: CloseSheet<string>
}): ReactElement {
  const format = useDateFormat()
  const today = useCurrentDay()
  const [year, setYear] = useState(Number(current.slice(0, 4)))
  const months = Array.from({ length: 12 }, (_, offset) => addMonths(`${year}-01`, offset))
  return (
    <SheetBody title="Go to a month" onClose={close}>
      <Stepper unit="year" onStep={count => setYear(year + count)}>
        <Text variant="strong" className="px-8">
          {year}
        </Text>
      </Stepper>
      <View role="radiogroup" aria-label="Month" className="-mx-1 flex-row flex-wrap">
        {months.map(month => (
          <View key={month} className="w-1/4 px-1">
            <Chip
              role="radio"
              label={format.shortMonth(month)}
              selected={month === current}
              onPress={() => close(month)}
            />
          </View>
        ))}
      </View>
      <Button label="This month" onPress={() => close(monthOf(today))} />
    </SheetBody>
  )
}
