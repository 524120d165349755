import { createLocks } from "@/lib/locks/locks"
import { newPinLock, pinLockOf, setPin } from "@/lib/locks/pin"
import { createRecordStore } from "@/lib/records/store"
import { newKey } from "@/lib/sealing/keys"

import { withQuickStretch } from "../../dev/sample/quickStretch"
import { TEST_PIN } from "../../dev/secrets"
import { codec } from "../../dev/standIns/codec"
import { cryptography as fullStrength } from "../../dev/standIns/cryptography"
import { createSecureStorage } from "../../dev/standIns/secureStorage"
import { createCollectedTelemetry } from "../../dev/standIns/telemetry"
import { createMemoryFiles } from "./files"
import { createMemoryStorage, createTestClock } from "./records"

/** A phone's services in memory. `launch` starts the app on it, and again for each restart. */
export function createTestPhone(overrides = {}) {
  const secure = { values: new Map<string, string>(), fails: false }
  const services = {
    clock: createTestClock(),
    codec,
    cryptography: withQuickStretch(fullStrength),
    files: createMemoryFiles(),
    secureStorage: createSecureStorage(
      {
        getItem: name => secure.values.get(name) ?? null,
        setItem: (name, value) => secure.values.set(name, value),
        removeItem: name => secure.values.delete(name),
      },
      () => secure.fails
    ),
    storage: createMemoryStorage(),
    system: { regionCode: () => "US" },
    telemetry: createCollectedTelemetry(),
    ...overrides,
  }

  async function launch(beforeOpening?) {
    const store = createRecordStore(services)
    const locks = createLocks(store, services)
    beforeOpening?.(store)
    await store.open()
    const pinLock = () => pinLockOf(store.records().settings)
    return {
      store,
      locks,
      pinLock,
      enterPin: (pin = TEST_PIN) => locks.gatekeeper.unwrap(pinLock(), pin, "PIN"),
      /** Sets a first PIN or, given the notes' key, changes it. Returns that key. */
      async choosePin(pin = TEST_PIN, keptKey?) {
        const key = keptKey ?? (await newKey(services.cryptography))
        await store.commit(setPin(await newPinLock(services.cryptography, key, pin), pinLock()))
        return key
      },
    }
  }

  let picks = 0
  /** What a picker leaves in the cache. */
  function pick(name, content, mimeType = "application/pdf") {
    const path = `cache/DocumentPicker/${picks++}`
    services.files.blobs.set(path, new Blob([content]))
    return { path, name, mimeType }
  }

  /** Everything at rest, as text. */
  async function dump() {
    const { files, storage, telemetry } = services
    const contents = await Promise.all([...files.blobs.values()].map(blob => blob.text()))
    const logs = [...telemetry.events, ...telemetry.errors.map(String)]
    return [...storage.values, ...secure.values, ...files.blobs.keys(), ...contents, ...logs].join()
  }

  const wait = milliseconds => services.clock.set(services.clock.now().getTime() + milliseconds)
  return { ...services, secure, launch, pick, dump, wait }
}
