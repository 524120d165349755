import CalendarDays from "lucide-react-native/icons/calendar-days"
import Clock from "lucide-react-native/icons/clock"
import { useState, type ReactElement } from "react"
import { useUniwind } from "uniwind"

import { Button } from "@/components/ui/Button"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useColors, useHue } from "@/hooks/useColors"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { comingDays, type DayChoice } from "@/lib/dates/days"

import { SheetBody } from "./SheetBody"

const USUAL_TIMES = ["09:00", "13:00", "18:00", "21:00"]

export interface DateQuestion {
  title: string
  mode: "date" | "time"
  value: string | null
  /** One-tap choices; by default Today, Tomorrow and Next week, or the usual times. */
  choices?: readonly DayChoice[]
  /** Offers to take the value away, under this label. */
  clearLabel?: string
}

/** Resolves to `YYYY-MM-DD` or `HH:mm`, to null if cleared, and to undefined if dismissed. */
export function askForDate(question: DateQuestion): Promise<string | null | undefined> {
  return openSheet<string | null>(close => <DateSheet {...question} close={close} />)
}

function DateSheet({
  title,
  mode,
  value,
  choices,
  clearLabel,
  close,
}: DateQuestion & { close: CloseSheet<string | null> }): ReactElement {
  const { DatePicker } = useServices()
  const { theme } = useUniwind()
  const accentColor = useColors()[`${useHue()}-ink`]
  const today = useCurrentDay()
  const format = useDateFormat()
  const isDate = mode === "date"
  const [picked, setPicked] = useState(value ?? (isDate ? today : USUAL_TIMES[0]))
  const usual = isDate
    ? comingDays(today)
    : USUAL_TIMES.map(time => ({ label: format.time(time), value: time }))
  return (
    <SheetBody title={title} onClose={close}>
      <ChipRow>
        {(choices ?? usual).map(choice => (
          <Chip
            key={choice.label}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => close(choice.value)}
          />
        ))}
      </ChipRow>
      <DatePicker
        mode={mode}
        value={picked}
        accentColor={accentColor}
        theme={theme}
        onChange={setPicked}
        onConfirm={close}
        renderOpener={open => (
          <Button
            icon={isDate ? CalendarDays : Clock}
            label={isDate ? format.fullDay(picked) : format.time(picked)}
            onPress={open}
          />
        )}
      />
      <RaisedButton label="Done" onPress={() => close(picked)} />
      {clearLabel && value ? <Button label={clearLabel} onPress={() => close(null)} /> : null}
    </SheetBody>
  )
}
