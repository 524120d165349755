import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { Services } from "@/lib/services"
import { createUsageLog, recordBeforeCrash } from "@/lib/telemetry/log"

import { clock } from "./system"

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean
    onUnhandled(id: number, rejection: unknown): void
  }): void
}

/** No vendor is taken: events and errors go to a log on the phone. */
export function createTelemetryServices(): Pick<Services, "telemetry" | "usageLog"> {
  const log = createUsageLog(createAsyncStorage("pocketfold-log"), clock)
  ErrorUtils.setGlobalHandler(recordBeforeCrash(log, ErrorUtils.getGlobalHandler()))
  // There is one tracker, and in development React Native's shows rejections on screen.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, rejection) => log.recordError(rejection),
    })
  }
  return { telemetry: log, usageLog: log }
}
