import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { Services } from "@/lib/services"

import { cryptography } from "./cryptography"
import { DatePicker } from "./DatePicker"
import { filePicker, files } from "./files"
import { printer } from "./printer"
import { createReminderServices } from "./reminders"
import { sharing } from "./sharing"
import { backButton, clock, createSystem, foreground, haptics } from "./system"
import { telemetry } from "./telemetry"

export function createDeviceServices(): Services {
  return {
    ...createReminderServices(),
    backButton,
    clock,
    cryptography,
    DatePicker,
    filePicker,
    files,
    foreground,
    haptics,
    printer,
    sharing,
    storage: createAsyncStorage("pocketfold"),
    system: createSystem(),
    telemetry,
  }
}
