import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { Services } from "@/lib/services"
import type { Telemetry } from "@/lib/services/telemetry"
import { createUsageLog } from "@/lib/telemetry/log"

import { addCommand } from "../workbench/controls"
import { clock } from "./clock"
import { createCollectedTelemetry } from "./telemetry"

/** The phone's own log, and beside it everything that was handed to it, for tests to read. */
export function createTelemetryServices(): Pick<Services, "telemetry" | "usageLog"> {
  const usageLog = createUsageLog(createAsyncStorage("pocketfold-log"), clock)
  const collected = createCollectedTelemetry()
  const telemetry: Telemetry = {
    track: event => [usageLog, collected].forEach(each => each.track(event)),
    recordError: error => [usageLog, collected].forEach(each => each.recordError(error)),
  }
  window.addEventListener("error", event => telemetry.recordError(event.error))
  window.addEventListener("unhandledrejection", event => telemetry.recordError(event.reason))
  addCommand("readTelemetry", () => ({
    events: collected.events,
    errors: collected.errors.map(String),
  }))
  return { telemetry, usageLog }
}
