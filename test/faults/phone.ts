import { createLocks } from "@/lib/locks/locks"
import { createRecordStore } from "@/lib/records/store"
import { createPlanner } from "@/lib/reminders/planner"
import { createTrashAgeing } from "@/lib/trash/ageing"
import { keepFilesTidy } from "@/lib/vault/upkeep"

import { codec } from "../../dev/standIns/codec"
import { createMemoryNotifications } from "../../dev/standIns/memoryNotifications"
import { createCollectedTelemetry } from "../../dev/standIns/telemetry"
import { createTestClock } from "../support/records"
import { cryptography } from "./cryptography"
import { createDisk } from "./disk"
import { FIRST_DAY, NOW } from "./model"

const ALLOWED = {
  permission: () => "granted",
  isInexact: () => false,
  failsScheduling: () => false,
}

/** What outlives a process. `launch` starts the app on it as `App` does, without the screens. */
export function createPhone() {
  const disk = createDisk()
  const clock = createTestClock(`${FIRST_DAY}T${NOW}`)
  const keychain = new Map<string, string>()
  const telemetry = createCollectedTelemetry()
  const pending = { alarms: [] }
  const centre = createMemoryNotifications(clock, ALLOWED, pending)

  async function launch({ expose }) {
    const services = {
      clock,
      codec,
      cryptography,
      telemetry,
      storage: expose("storage", disk.storage),
      files: expose("files", {
        ...disk.files,
        create: async path => expose("files", await disk.files.create(path)),
        open: async path => expose("files", await disk.files.open(path)),
      }),
      secureStorage: expose("keychain", {
        get: async name => keychain.get(name) ?? null,
        set: async (name, value) => void keychain.set(name, value),
        remove: async name => void keychain.delete(name),
      }),
      reminderScheduler: expose("scheduler", centre.reminderScheduler),
      notifications: centre.notifications,
      // This keeps timers out: the steps say when time passes.
      foreground: { current: () => "inactive", onChange: () => () => {} },
      photos: { recover: async () => [] },
      system: { regionCode: () => "US" },
    }
    const store = createRecordStore(services)
    const locks = createLocks(store, services)
    keepFilesTidy(store, services)
    await store.open()
    const planner = createPlanner(store, services)
    if (store.state.getState().records) planner.start()
    const ageTrash = createTrashAgeing(store, () => clock.now().getTime())
    return { services, store, locks, planner, ageTrash }
  }

  let picks = 0
  return {
    disk,
    keychain,
    telemetry,
    pending,
    launch,
    /** What a picker leaves in the cache. */
    pick(name, bytes) {
      const path = `cache/DocumentPicker/${picks++}`
      disk.contents.set(path, bytes)
      return { path, name, mimeType: "application/octet-stream" }
    },
    sleepUntil(day) {
      clock.set(`${day}T${NOW}`)
      centre.ringDue()
    },
    /** What would ring if the app stayed closed until that day. */
    ringsUntil: day =>
      createMemoryNotifications(createTestClock(`${day}T${NOW}`), ALLOWED, {
        ...pending,
      }).ringDue(),
  }
}
