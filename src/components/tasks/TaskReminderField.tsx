import Bell from "lucide-react-native/icons/bell"
import type { ReactElement } from "react"

import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { askToChoose, type Option } from "@/components/sheets/askToChoose"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useNow } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { splitWallClock } from "@/lib/dates/days"
import { hasPassed, suggestedTime } from "@/lib/reminders/timing"
import {
  leadChoices,
  reminderTime,
  usableLead,
  type Due,
  type TaskReminder,
} from "@/lib/tasks/reminder"

interface Props {
  due: Due
  error?: string
  onChange(reminder: TaskReminder): void
}

export function TaskReminderField({ due, error, onChange }: Props): ReactElement {
  const format = useDateFormat()
  const now = useNow()
  const { reminder, dueTime } = due
  const current = typeof reminder === "number" ? usableLead(reminder, dueTime) : reminder
  const ownTime = typeof reminder === "string" ? reminder : null

  const leads = leadChoices(dueTime).flatMap(({ minutes, label }) => {
    const at = reminderTime({ ...due, reminder: minutes })
    const isOffered = at !== null && (minutes === current || !hasPassed(at, now))
    return isOffered
      ? { value: minutes, label, detail: format.dayAndTime(...splitWallClock(at)) }
      : []
  })
  const whenDue = reminderTime({ ...due, reminder: 0 })
  const suggested = whenDue && !hasPassed(whenDue, now) ? whenDue : suggestedTime(now)
  const options: Option<TaskReminder>[] = [
    ...leads,
    { value: ownTime ?? suggested, label: "At a chosen time" },
  ]
  const chosen = options.find(option => option.value === current)

  async function choose(): Promise<void> {
    const answer = await askToChoose({
      title: "Remind me",
      options: [...options, { value: null, label: "No reminder" }],
      current,
    })
    if (answer !== undefined) onChange(answer)
  }

  const [day, time] = splitWallClock(ownTime ?? "")
  return (
    <Field label="Reminder" hint={chosen?.detail} error={error}>
      <ChipRow>
        <Chip
          icon={Bell}
          label={chosen?.label ?? "Remind me"}
          spokenLabel={chosen && `Reminder: ${chosen.label}`}
          selected={reminder !== null}
          onPress={choose}
        />
        {ownTime !== null && (
          <>
            <DateChip
              title="Reminder date"
              mode="date"
              value={day}
              onChange={picked => onChange(`${picked ?? day}T${time}`)}
            />
            <DateChip
              title="Reminder time"
              mode="time"
              value={time}
              onChange={picked => onChange(`${day}T${picked ?? time}`)}
            />
          </>
        )}
      </ChipRow>
    </Field>
  )
}
