import { useState, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { useColors, useHue } from "@/hooks/useColors"

import { Field } from "./Field"
import { Input, type InputProps } from "./Input"

export interface TextBoxProps extends InputProps {
  label: string
  hint?: string
  error?: string
  /** A symbol, unit or button inside the box, before or after the text. */
  before?: ReactNode
  after?: ReactNode
  fieldClassName?: string
}

export function TextBox({
  label,
  hint,
  error,
  before,
  after,
  fieldClassName,
  className,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const colors = useColors()
  const hue = useHue()
  const [isFocused, setIsFocused] = useState(false)
  const borderColor = colors[error ? "red-ink" : isFocused ? (`${hue}-ink` as const) : "border"]
  return (
    <Field label={label} hint={hint} error={error} className={fieldClassName}>
      <View
        className="flex-row items-center gap-2 rounded-[14px] border-[1.5px] px-3.5"
        style={{ borderColor }}
      >
        {before}
        <Input
          aria-label={label}
          {...input}
          className={classes("min-h-12 flex-1", input.multiline && "min-h-24 py-3", className)}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {after}
      </View>
    </Field>
  )
}
