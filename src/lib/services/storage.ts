/** Calls are not ordered, so await each one. A call takes at most `KEYS_PER_CALL` keys. */
export interface KeyValueStorage {
  /** A missing key gives null; a failed read rejects. */
  getMany(keys: string[]): Promise<Record<string, string | null>>
  /** One transaction: every entry is written, or none. */
  setMany(entries: Record<string, string>): Promise<void>
  removeMany(keys: string[]): Promise<void>
  getAllKeys(): Promise<string[]>
}

// Older Android versions bind at most 999 values in one query.
export const KEYS_PER_CALL = 400
