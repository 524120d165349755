export interface Telemetry {
  /** `event` is a fixed name and never holds the owner's text. */
  track(event: string): void
  recordError(error: unknown): void
}
