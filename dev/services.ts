import type { Services } from "@/lib/services"

import { addDataCommands } from "./dataCommands"
import { clock } from "./standIns/clock"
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
import { createCollectedTelemetry } from "./standIns/telemetry"
import { viewer } from "./standIns/viewer"
import { addCommand, exposeControls } from "./workbench/controls"

export function createBrowserServices(): Services {
  const telemetry = createCollectedTelemetry()
  const services: Services = {
    ...createReminderServices(),
    ...lockServices,
    backButton,
    clock,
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
    telemetry,
    viewer,
  }
  addCommand("readTelemetry", () => ({
    events: telemetry.events,
    errors: telemetry.errors.map(String),
  }))
  addDataCommands(services)
  exposeControls()
  return services
}
