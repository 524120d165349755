import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"

import { TextField, type TextFieldProps } from "@/components/form/TextField"
import { Text } from "@/components/ui/Text"

/** A text field with a number pad, and its unit after the number. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...field
}: TextFieldProps<Values, Output> & { unit?: string }): ReactElement {
  const after = unit ? (
    <Text variant="strong" className="text-muted-foreground">
      {unit}
    </Text>
  ) : null
  return <TextField inputMode="decimal" after={after} {...field} />
}
