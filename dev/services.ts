import type { Services } from "@/lib/services"

import { addDataCommands } from "./dataCommands"
import { clock } from "./standIns/clock"
import { DatePicker } from "./standIns/DatePicker"
import { sharing } from "./standIns/sharing"
import { storage } from "./standIns/storage"
import { backButton, foreground, haptics, system } from "./standIns/system"
import { createCollectedTelemetry } from "./standIns/telemetry"
import { addCommand, exposeControls } from "./workbench/controls"

export function createBrowserServices(): Services {
  const telemetry = createCollectedTelemetry()
  const services: Services = {
    backButton,
    clock,
    DatePicker,
    foreground,
    haptics,
    sharing,
    storage,
    system,
    telemetry,
  }
  addCommand("readTelemetry", () => ({
    events: telemetry.events,
    errors: telemetry.errors.map(String),
  }))
  addDataCommands(services)
  exposeControls()
  return services
}
