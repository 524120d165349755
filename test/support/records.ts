import { put } from "@/lib/records/changes"
import { createRecordStore } from "@/lib/records/store"

import { withPhoneLimits } from "../../dev/standIns/faultyStorage"
import { createCollectedTelemetry } from "../../dev/standIns/telemetry"

/** Storage in a Map. `faults.writesLeft` counts down, and at zero every write fails. */
export function createMemoryStorage(values = new Map<string, string>()) {
  const faults = { failReads: false, writesLeft: Infinity }
  const reads: string[][] = []
  const writes: string[][] = []
  const storage = withPhoneLimits(
    {
      getAllKeys: async () => [...values.keys()],
      getMany: async keys => {
        reads.push(keys)
        return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]))
      },
      setMany: async entries => {
        writes.push(Object.keys(entries))
        for (const [key, value] of Object.entries(entries)) values.set(key, value)
      },
      removeMany: async keys => keys.forEach(key => values.delete(key)),
    },
    { failsRead: () => faults.failReads, failsWrite: () => faults.writesLeft-- <= 0 }
  )
  return { ...storage, values, faults, reads, writes }
}

/** A clock that stands still until it is set. */
export function createTestClock(start = "2027-03-10T10:00") {
  let now = new Date(start)
  return {
    now: () => now,
    onJump: () => () => {},
    set: (to: Date | string | number) => void (now = new Date(to)),
  }
}

/** A fresh install. `reopen` is a restart: a new store over the same storage. */
export async function openTestStore({
  region = "US",
  storage = createMemoryStorage(),
  clock = createTestClock(),
} = {}) {
  const telemetry = createCollectedTelemetry()
  const system = { regionCode: () => region, hideSplash() {} }
  const createStore = () => createRecordStore({ storage, clock, system, telemetry })
  async function reopen() {
    const store = createStore()
    await store.open()
    return store
  }
  return { store: await reopen(), reopen, createStore, storage, clock, telemetry }
}

export const putAll = (collection, records) => () => records.map(record => put(collection, record))
