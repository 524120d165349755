import type { DatePicker } from "./datePicker"
import type { KeyValueStorage } from "./storage"
import type { BackButton, Clock, Foreground, Haptics, System } from "./system"
import type { Sharing } from "./sharing"
import type { Telemetry } from "./telemetry"

/** Everything that differs between a phone, a browser and a test. An entry point hands it in. */
export interface Services {
  backButton: BackButton
  clock: Clock
  DatePicker: DatePicker
  foreground: Foreground
  haptics: Haptics
  sharing: Sharing
  storage: KeyValueStorage
  system: System
  telemetry: Telemetry
}
