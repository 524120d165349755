import { KEYS_PER_CALL, type KeyValueStorage } from "@/lib/services/storage"

// Android can't read a larger row back.
const MAX_VALUE_BYTES = 2_000_000

export interface StorageFaults {
  failsRead(): boolean
  failsWrite(): boolean
}

/** Gives any storage a phone's limits, and failures on demand. */
export function withPhoneLimits(
  storage: KeyValueStorage,
  { failsRead, failsWrite }: StorageFaults
): KeyValueStorage {
  function check(fails: boolean, keys: string[] = []): void {
    if (fails) throw new Error("The storage call failed")
    if (keys.length > KEYS_PER_CALL) throw new Error("Too many keys in one storage call")
  }
  const isOversized = (value: string): boolean =>
    value.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(value).length > MAX_VALUE_BYTES
  return {
    async getAllKeys() {
      check(failsRead())
      return storage.getAllKeys()
    },
    async getMany(keys) {
      check(failsRead(), keys)
      return storage.getMany(keys)
    },
    async setMany(entries) {
      check(failsWrite() || Object.values(entries).some(isOversized), Object.keys(entries))
      return storage.setMany(entries)
    },
    async removeMany(keys) {
      check(failsWrite(), keys)
      return storage.removeMany(keys)
    },
  }
}
