import type { ReactElement } from "react"

import type { DatePickerProps } from "@/lib/services/datePicker"

export function DatePicker({ mode, value, theme, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={mode === "date" ? "Pick a date" : "Pick a time"}
      defaultValue={value}
      required
      {...(mode === "date" && { min: "1900-01-01", max: "2100-12-31" })}
      style={{
        minHeight: 52,
        padding: "0 14px",
        border: "1.5px solid var(--color-border)",
        borderRadius: 14,
        color: "var(--color-foreground)",
        colorScheme: theme,
        font: "16px FigtreeRegular",
      }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  )
}
