import type { ReactElement } from "react"
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form"

import { TextBox, type TextBoxProps } from "./TextBox"

export interface TextFieldProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** A text box bound to a form's field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...box
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextBox
      {...box}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text)
        onChangeText?.(text)
      }}
    />
  )
}
