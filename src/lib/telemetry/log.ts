import { createStore } from "zustand/vanilla"

import { newId } from "@/lib/ids"
import type { RecordStore } from "@/lib/records/store"
import { createQueue } from "@/lib/scheduling"
import type { KeyValueStorage } from "@/lib/services/storage"
import type { Clock, Unsubscribe } from "@/lib/services/system"
import type { LogEntry, LogState, Telemetry, UsageLog } from "@/lib/services/telemetry"

import { describeError } from "./describeError"

const STORAGE_KEY = "log"
const MAX_EVENTS = 200
const MAX_ERRORS = 20
const SAVE_EVENTS_AFTER_MS = 2000
const CRASH_DELAY_MS = 1000

/** Counted apart, so that everyday events don't push an error out. */
function newest(entries: readonly LogEntry[]): LogEntry[] {
  let events = 0
  let errors = 0
  return entries.filter(({ frames }) => (frames ? errors++ < MAX_ERRORS : events++ < MAX_EVENTS))
}

/** The opt-out is stored with the log, so it holds even when the settings don't open. */
export function createUsageLog(storage: KeyValueStorage, clock: Clock): Telemetry & UsageLog {
  const state = createStore<LogState>(() => ({ isOn: false, entries: [] }))
  const queue = createQueue()
  // The log has nowhere to report its own failures, and must never cause one.
  const enqueue = (job: () => Promise<void>): Promise<void> => queue(job).catch(() => undefined)
  let timer: ReturnType<typeof setTimeout> | undefined

  function save(change: Partial<LogState> = {}): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    state.setState(change)
    return storage.setMany({ [STORAGE_KEY]: JSON.stringify(state.getState()) })
  }

  const flush = (): Promise<void> => enqueue(() => save())

  function add(describe: () => Pick<LogEntry, "name" | "frames">): void {
    void enqueue(async () => {
      const { isOn, entries } = state.getState()
      if (!isOn) return
      const entry = { id: newId(), at: clock.now().toISOString(), ...describe() }
      state.setState({ entries: newest([entry, ...entries]) })
      if (entry.frames) await save()
      else timer ??= setTimeout(flush, SAVE_EVENTS_AFTER_MS)
    })
  }

  void enqueue(async () => {
    const stored = (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY]
    const { isOn = true, entries = [] }: Partial<LogState> = JSON.parse(stored ?? "{}")
    state.setState({ isOn, entries: newest(entries) })
  })

  return {
    state,
    flush,
    track: name => add(() => ({ name })),
    recordError: error => add(() => describeError(error)),
    clear: () => enqueue(() => save({ entries: [] })),
    setOn: isOn =>
      enqueue(async () => {
        if (!isOn) await save({ isOn, entries: [] })
        else if (!state.getState().isOn) await save({ isOn })
      }),
  }
}

/** Keeps the log to the owner's choice, and empties it when their data is erased or replaced. */
export function followOptOut(store: RecordStore, log: UsageLog): Unsubscribe {
  return store.state.subscribe(({ records, generation }, before) => {
    if (generation !== before.generation) void log.clear()
    if (records && records.settings.analyticsEnabled !== before.records?.settings.analyticsEnabled)
      void log.setOn(records.settings.analyticsEnabled)
  })
}

type ErrorHandler = (error: unknown, isFatal?: boolean) => void

/** The system's handler ends the app, so it waits, briefly, for the error to be stored. */
export function recordBeforeCrash(log: Telemetry & UsageLog, crash: ErrorHandler): ErrorHandler {
  return (error, isFatal) => {
    log.recordError(error)
    const timeout = new Promise(resolve => setTimeout(resolve, CRASH_DELAY_MS))
    void Promise.race([log.flush(), timeout]).then(() => crash(error, isFatal))
  }
}

export function logAsText(entries: readonly LogEntry[], appVersion: string): string {
  const lines = entries.map(({ at, name, frames = [] }) =>
    [`${at} ${name}`, ...frames].join("\n    at ")
  )
  return [`Pocketfold ${appVersion}`, ...lines].join("\n")
}
