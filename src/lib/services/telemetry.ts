import type { StoreApi } from "zustand/vanilla"

export interface Telemetry {
  /** `event` is a fixed name and never holds the owner's text. */
  track(event: string): void
  recordError(error: unknown): void
}

export interface LogEntry {
  id: string
  at: string
  /** An event's name or an error's type. */
  name: string
  /** Where an error was thrown. An event has none. */
  frames?: string[]
}

export interface LogState {
  isOn: boolean
  /** Newest first. */
  entries: readonly LogEntry[]
}

/** The owner's view of what telemetry has kept. None of its calls rejects. */
export interface UsageLog {
  state: Omit<StoreApi<LogState>, "setState">
  /** Switching it off clears it too. */
  setOn(isOn: boolean): Promise<void>
  clear(): Promise<void>
  /** Resolves once everything recorded so far is stored. */
  flush(): Promise<void>
}
