import RepeatIcon from "lucide-react-native/icons/repeat"
import type { ReactElement } from "react"

import { DateChip } from "@/components/form/DateChip"
import { askToChoose } from "@/components/sheets/askToChoose"
import { Chip } from "@/components/ui/Chip"
import { useCurrentDay } from "@/hooks/useNow"
import type { Entry, Picks } from "@/lib/capture/entry"
import { recentDays } from "@/lib/dates/days"
import { repeatLabels } from "@/lib/reminders/labels"
import { repeats } from "@/lib/reminders/repeat"

const UNDATED: Picks = { date: undefined, time: undefined, repeat: undefined }

interface Props {
  entry: Entry
  onPick(picks: Picks): void
}

export function WhenChips({ entry: { kind, date, time, repeat }, onPick }: Props): ReactElement {
  const today = useCurrentDay()
  const isTask = kind === "task"
  const isPlan = isTask || kind === "reminder"

  async function chooseRepeat(): Promise<void> {
    const options = repeats.map(value => ({ value, label: repeatLabels[value] }))
    const chosen = await askToChoose({ title: "Repeat", options, current: repeat })
    if (chosen && chosen !== repeat) onPick({ repeat: chosen === "none" ? undefined : chosen })
  }

  return (
    <>
      <DateChip
        title="Date"
        mode="date"
        value={date ?? null}
        choices={isPlan ? undefined : recentDays(today)}
        clearLabel={isTask ? "No date" : undefined}
        onChange={day => day !== date && onPick(day ? { date: day } : UNDATED)}
      />
      {isPlan && date ? (
        <DateChip
          title="Time"
          mode="time"
          value={time ?? null}
          clearLabel={isTask ? "No time" : undefined}
          onChange={at => onPick({ time: at ?? undefined })}
        />
      ) : null}
      {isPlan && repeat ? (
        <Chip
          selected
          icon={RepeatIcon}
          label={repeatLabels[repeat]}
          spokenLabel={`Repeat: ${repeatLabels[repeat]}`}
          onPress={chooseRepeat}
        />
      ) : null}
    </>
  )
}
