import { useState, type ReactElement } from "react"
import { Pressable, useWindowDimensions, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { addMonths } from "@/lib/dates/days"

import { askForMonth } from "./askForMonth"
import { Stepper } from "./Stepper"

// "September" in the title's type.
const LONGEST_NAME_WIDTH = 112

export function MonthSelector(): ReactElement {
  const format = useDateFormat()
  const thisYear = useCurrentDay().slice(0, 4)
  const { fontScale } = useWindowDimensions()
  const [month, show] = useShownMonth()
  const [room, setRoom] = useState(Infinity)
  const [year, number] = month.split("-")
  const fits = room >= LONGEST_NAME_WIDTH * fontScale
  return (
    <Stepper unit="month" onStep={count => show(addMonths(month, count))}>
      <View className="w-36 shrink" onLayout={event => setRoom(event.nativeEvent.layout.width)}>
        <Pressable
          role="button"
          aria-label={`Month: ${format.month(month)}`}
          className="min-h-11 items-center justify-center rounded-xl active:bg-border"
          onPress={async () => show((await askForMonth(month)) ?? month)}
        >
          <Text variant="title" numberOfLines={1}>
            {fits ? format.month(`${thisYear}-${number}`) : format.shortMonth(month)}
          </Text>
          {year !== thisYear && (
            <Text variant="caption" className="-mt-1">
              {year}
            </Text>
          )}
        </Pressable>
      </View>
    </Stepper>
  )
}
