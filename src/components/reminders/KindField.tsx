import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { kindLabels, reminderKinds, type ReminderKind } from "@/lib/reminders/labels"

import { kindLooks } from "./kindLooks"

interface Props {
  value: ReminderKind
  onChange(kind: ReminderKind): void
}

export function KindField({ value, onChange }: Props): ReactElement {
  return (
    <Field label="Kind">
      <ChipRow>
        {reminderKinds.map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={kindLabels[kind]}
            {...kindLooks[kind]}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
