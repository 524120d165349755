import type { ReactElement } from "react"
import { useController, type Control } from "react-hook-form"
import { useWindowDimensions } from "react-native"

import { FieldError } from "@/components/form/Field"
import { Input } from "@/components/form/Input"
import { classes } from "@/components/ui/classes"
import type { TaxForm, TaxOutcome } from "@/lib/calculators/tax"
import type { SlabRow } from "@/lib/calculators/taxSlabs"

interface Cell {
  control: Control<TaxForm, unknown, TaxOutcome>
  name: `slabs.${number}.${keyof SlabRow}`
}

/** One input of the slab table. The column's heading is its visible label. */
export function SlabCell({
  label,
  placeholder,
  ...cell
}: Cell & { label: string; placeholder: string }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(cell)
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < 360
  return (
    <Input
      ref={ref}
      aria-label={label}
      maxFontSizeMultiplier={1.2}
      inputMode="decimal"
      placeholder={placeholder}
      value={value}
      className={classes(
        "min-h-12 rounded-xl border-[1.5px] px-2",
        isNarrow && "px-1.5 text-[14px]",
        fieldState.error ? "border-red-ink" : "border-border focus:border-teal-ink"
      )}
      onChangeText={onChange}
    />
  )
}

/** A cell's error, which goes under the whole row since the cell is too narrow for it. */
export function SlabError(cell: Cell): ReactElement {
  return <FieldError message={useController(cell).fieldState.error?.message} />
}
