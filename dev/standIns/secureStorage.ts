import type { SecureStorage } from "@/lib/services/locks"

const MAX_VALUE_LENGTH = 2048

type Entries = Pick<Storage, "getItem" | "setItem" | "removeItem">

/** A keychain's limits over any store of text, and failures on demand. */
export function createSecureStorage(entries: Entries, fails: () => boolean): SecureStorage {
  function checked(name: string, value = ""): string {
    if (fails() || !/^[\w.-]+$/.test(name) || value.length > MAX_VALUE_LENGTH)
      throw new Error("The secure storage call failed")
    return name
  }
  return {
    get: async name => entries.getItem(checked(name)),
    set: async (name, value) => entries.setItem(checked(name, value), value),
    remove: async name => entries.removeItem(checked(name)),
  }
}
