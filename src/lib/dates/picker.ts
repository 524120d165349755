type Mode = "date" | "time"

// After travel JavaScript keeps the old time zone while the system picker has the new one, so
// both sides are given one fixed zone.
export const PICKER_ZONE = "UTC"

export function toPickerInstant(mode: Mode, value: string): Date {
  return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)
}

export function fromPickerInstant(mode: Mode, instant: Date): string {
  const text = instant.toISOString()
  return mode === "date" ? text.slice(0, 10) : text.slice(11, 16)
}
