import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { repeatLabels } from "@/lib/reminders/labels"
import { repeats, type Repeat } from "@/lib/reminders/repeat"

interface Props {
  value: Repeat
  offersYearly: boolean
  onChange(repeat: Repeat): void
}

const USUAL = repeats
  .filter(repeat => repeat !== "yearly")
  .map(repeat => ({ value: repeat, label: repeatLabels[repeat] }))

/** Five choices don't fit a switch on a small phone, so with Yearly they are chips that wrap. */
export function RepeatField({ value, offersYearly, onChange }: Props): ReactElement {
  return (
    <Field label="Repeat">
      {offersYearly ? (
        <ChipRow>
          {repeats.map(repeat => (
            <Chip
              key={repeat}
              role="radio"
              label={repeatLabels[repeat]}
              selected={repeat === value}
              onPress={() => onChange(repeat)}
            />
          ))}
        </ChipRow>
      ) : (
        <SlidingSwitch<Repeat> label="Repeat" options={USUAL} value={value} onChange={onChange} />
      )}
    </Field>
  )
}
