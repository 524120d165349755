import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState, type ReactElement } from "react"

import type { Option } from "@/components/sheets/askToChoose"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet } from "@/hooks/sheets"

interface Props<Value> {
  title: string
  /** What it says while nothing is picked, which lets everything through. */
  allLabel: string
  options: readonly Option<Value>[]
  picked?: readonly Value[]
  onChange(picked: Value[]): void
}

/** Shows which of several things are picked, and opens the sheet that changes it. */
export function FilterChip<Value extends string | null>(props: Props<Value>): ReactElement {
  const { title, allLabel, options, picked = [] } = props
  const first = options.find(({ value }) => picked.includes(value))?.label ?? allLabel
  const label = picked.length > 1 ? `${first} +${picked.length - 1}` : first
  return (
    <Chip
      icon={ChevronDown}
      label={label}
      spokenLabel={`${title}: ${label}`}
      selected={picked.length > 0}
      onPress={() => openSheet(close => <FilterSheet {...props} close={close} />)}
    />
  )
}

function FilterSheet<Value extends string | null>({
  title,
  allLabel,
  options,
  picked: initial = [],
  onChange,
  close,
}: Props<Value> & { close(): void }): ReactElement {
  const [picked, setPicked] = useState(initial)

  function pick(values: Value[]): void {
    setPicked(values)
    onChange(values)
  }
  const toggle = (value: Value): void =>
    pick(picked.includes(value) ? picked.filter(each => each !== value) : [...picked, value])

  return (
    <SheetBody title={title} onClose={close}>
      <ChipRow>
        <Chip
          role="checkbox"
          label={allLabel}
          selected={picked.length === 0}
          onPress={() => pick([])}
        />
        {options.map(({ value, ...look }) => (
          <Chip
            key={String(value)}
            {...look}
            role="checkbox"
            selected={picked.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRow>
      <RaisedButton label="Done" onPress={close} />
    </SheetBody>
  )
}
