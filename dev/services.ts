import type { Services } from "@/lib/services"

import { addDataCommands } from "./dataCommands"
import { AdSlot } from "./standIns/AdSlot"
import { clock } from "./standIns/clock"
import { codec } from "./standIns/codec"
import { cryptography } from "./standIns/cryptography"
import { DatePicker } from "./standIns/DatePicker"
import { filePicker, files } from "./standIns/files"
import { lockServices } from "./standIns/locks"
import { photos } from "./standIns/photos"
import { printer } from "./standIns/printer"
import { createReminderServices } from "./standIns/reminders"
import { sharing } from "./standIns/sharing"
import { storage } from "./standIns/storage"
import { backButton, foreground, haptics, system } from "./standIns/system"
import { createTelemetryServices } from "./standIns/usageLog"
import { viewer } from "./standIns/viewer"
import { exposeControls } from "./workbench/controls"

export function createBrowserServices(): Services {
  const services: Services = {
    ...createReminderServices(),
    ...createTelemetryServices(),
    ...lockServices,
    AdSlot,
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
    storage,
    system,
    viewer,
  }
  addDataCommands(services)
  exposeControls()
  return services
}
