import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { Services } from "@/lib/services"

import { codec } from "./codec"
import { cryptography } from "./cryptography"
import { DatePicker } from "./DatePicker"
import { filePicker, files } from "./files"
import { lockServices } from "./locks"
import { photos } from "./photos"
import { printer } from "./printer"
import { createReminderServices } from "./reminders"
import { sharing } from "./sharing"
import { backButton, clock, createSystem, foreground, haptics } from "./system"
import { createTelemetryServices } from "./telemetry"
import { viewer } from "./viewer"

export function createDeviceServices(): Services {
  return {
    ...createReminderServices(),
    ...createTelemetryServices(),
    ...lockServices,
    // No ad vendor is taken, so every slot stays collapsed.
    AdSlot: () => null,
    backButton,
    clock,
    codec,
    cryptography,
    DatePicker,
    filePicker,
    files,
    foreground,
    haptics,
    photos,
    printer,
    sharing,
    storage: createAsyncStorage("pocketfold"),
    system: createSystem(),
    viewer,
  }
}
