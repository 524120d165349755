import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { Services } from "@/lib/services"

import { DatePicker } from "./DatePicker"
import { sharing } from "./sharing"
import { backButton, clock, createSystem, foreground, haptics } from "./system"
import { telemetry } from "./telemetry"

export function createDeviceServices(): Services {
  return {
    backButton,
    clock,
    DatePicker,
    foreground,
    haptics,
    sharing,
    storage: createAsyncStorage("pocketfold"),
    system: createSystem(),
    telemetry,
  }
}
