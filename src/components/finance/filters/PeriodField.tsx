import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { recentDays } from "@/lib/dates/days"
import { moveEnd, usualPeriods, type Period } from "@/lib/finance/periods"

const ENDS = [
  ["from", "From"],
  ["to", "To"],
] as const

interface Props {
  value: Period
  onChange(period: Period): void
}

export function PeriodField({ value, onChange }: Props): ReactElement {
  const today = useCurrentDay()
  const format = useDateFormat()
  const choices = usualPeriods(useRecords(records => records.transactions).all(), today)
  const [chosen, setChosen] = useState(
    () => choices.find(({ period }) => period.from === value.from && period.to === value.to)?.label
  )
  const isCustom = chosen === undefined
  const days = `${format.fullDay(value.from)} to ${format.fullDay(value.to)}`
  return (
    <Field label="Dates" hint={isCustom ? undefined : days}>
      <ChipRow>
        {choices.map(({ label, period }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={label === chosen}
            onPress={() => {
              setChosen(label)
              onChange(period)
            }}
          />
        ))}
        <Chip
          role="radio"
          label="Custom"
          selected={isCustom}
          onPress={() => setChosen(undefined)}
        />
      </ChipRow>
      {isCustom && (
        <View className="flex-row flex-wrap gap-x-3">
          {ENDS.map(([end, title]) => (
            <Field key={end} label={title} className="grow gap-0">
              <DateChip
                title={title}
                mode="date"
                value={value[end]}
                choices={recentDays(today)}
                onChange={day => onChange(moveEnd(value, end, day ?? value[end]))}
              />
            </Field>
          ))}
        </View>
      )}
    </Field>
  )
}
