import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { repeatLabels } from "@/lib/reminders/labels"
import { repeats, type Repeat } from "@/lib/reminders/repeat"

interface Props {
  value: Repeat
  offersYearly: boolean
  onChange(repeat: Repeat): void
}

export function RepeatField({ value, offersYearly, onChange }: Props): ReactElement {
  const options = repeats
    .filter(repeat => offersYearly || repeat !== "yearly")
    .map(repeat => ({ value: repeat, label: repeatLabels[repeat] }))
  return (
    <Field label="Repeat">
      <SlidingSwitch label="Repeat" options={options} value={value} onChange={onChange} />
    </Field>
  )
}
