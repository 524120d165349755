import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useRecords } from "@/hooks/useRecords"
import type { Transaction } from "@/lib/records/schemas/finance"

import { categoryIcon } from "./categoryIcons"

interface Props {
  type: Transaction["type"]
  value: string | null
  onChange(categoryId: string): void
}

export function CategoryChips({ type, value, onChange }: Props): ReactElement {
  const categories = useRecords(records => records.categories)
  const offered = categories.all().filter(category => category.type === type && !category.hidden)
  return (
    <Field label="Category">
      <ChipRow>
        {offered.map(({ id, name, icon, hue }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            icon={categoryIcon(icon)}
            hue={hue}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
