import CalendarDays from "lucide-react-native/icons/calendar-days"
import Clock from "lucide-react-native/icons/clock"
import type { ReactElement } from "react"

import { askForDate, type DateQuestion } from "@/components/sheets/askForDate"
import { Chip } from "@/components/ui/Chip"
import { useDateFormat } from "@/hooks/useRegion"

interface Props extends DateQuestion {
  onChange(value: string | null): void
}

/** Shows a day or a time, and opens the sheet that changes it. */
export function DateChip({ onChange, ...question }: Props): ReactElement {
  const format = useDateFormat()
  const { title, mode, value } = question
  const shown = value && (mode === "date" ? format.day(value) : format.time(value))

  async function change(): Promise<void> {
    const answer = await askForDate(question)
    if (answer !== undefined) onChange(answer)
  }

  return (
    <Chip
      icon={mode === "date" ? CalendarDays : Clock}
      label={shown || title}
      spokenLabel={shown ? `${title}: ${shown}` : title}
      selected={Boolean(shown)}
      onPress={change}
    />
  )
}
