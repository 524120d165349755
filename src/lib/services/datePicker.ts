import type { ComponentType, ReactElement } from "react"

export interface DatePickerProps {
  mode: "date" | "time"
  /** `YYYY-MM-DD` or `HH:mm`, as are the values reported. */
  value: string
  accentColor: string
  theme: "light" | "dark"
  /** An inline picker moved; the owner has yet to confirm. */
  onChange(value: string): void
  /** A dialog picker was confirmed. */
  onConfirm(value: string): void
  /** Draws the button that opens the picker where it is a dialog. */
  renderOpener(open: () => void): ReactElement
}

export type DatePicker = ComponentType<DatePickerProps>
