import type { AdSlot } from "./ads"
import type { Codec } from "./codec"
import type { Cryptography } from "./crypto"
import type { DatePicker } from "./datePicker"
import type { FilePicker, Files, Photos } from "./files"
import type { LockServices } from "./locks"
import type { ReminderServices } from "./reminders"
import type { Printer, Sharing, Viewer } from "./sharing"
import type { KeyValueStorage } from "./storage"
import type { BackButton, Clock, Foreground, Haptics, System } from "./system"
import type { Telemetry, UsageLog } from "./telemetry"

/** Everything that differs between a phone, a browser and a test. An entry point hands it in. */
export interface Services extends LockServices, ReminderServices {
  AdSlot: AdSlot
  backButton: BackButton
  clock: Clock
  codec: Codec
  cryptography: Cryptography
  DatePicker: DatePicker
  filePicker: FilePicker
  files: Files
  foreground: Foreground
  haptics: Haptics
  photos: Photos
  printer: Printer
  sharing: Sharing
  storage: KeyValueStorage
  system: System
  telemetry: Telemetry
  usageLog: UsageLog
  viewer: Viewer
}
