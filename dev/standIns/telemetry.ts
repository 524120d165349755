import type { Telemetry } from "@/lib/services/telemetry"

export interface CollectedTelemetry extends Telemetry {
  events: string[]
  errors: unknown[]
}

export function createCollectedTelemetry(): CollectedTelemetry {
  const events: string[] = []
  const errors: unknown[] = []
  return {
    events,
    errors,
    track: event => void events.push(event),
    recordError: error => void errors.push(error),
  }
}
