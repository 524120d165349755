export type Unsubscribe = () => void

export interface Clock {
  now(): Date
  /** Called when the time may have moved without timers running. */
  onJump(listener: () => void): Unsubscribe
}

/** iOS is "inactive" under a system prompt; Android is "background" even under a picker. */
export type Presence = "active" | "inactive" | "background"

export interface Foreground {
  current(): Presence
  onChange(listener: (presence: Presence) => void): Unsubscribe
}

export interface BackButton {
  /** The newest handler is asked first, and returns true to keep the press from the others. */
  onPress(handler: () => boolean): Unsubscribe
  /** What Back does on the first screen. */
  leaveApp(): void
}

export interface Haptics {
  tick(): void
}

export interface System {
  appVersion: string
  /** The ISO 3166 code of the phone's region, if it has one. */
  regionCode(): string | null
  hideSplash(): void
  /** The app's page in the phone's settings. */
  openSettings(): Promise<void>
}
