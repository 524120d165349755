import type { Telemetry } from "@/lib/services/telemetry"

/** No vendor is taken, so events and errors go nowhere. */
export const telemetry: Telemetry = { track: () => undefined, recordError: () => undefined }
