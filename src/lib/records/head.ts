import type { CollectionName } from "./collections"
import type { Settings } from "./schemas/settings"

/** The version of the stored data and of backups. */
export const FORMAT_VERSION = 1

// Settings hold the lock, so the head is stored twice.
export const HEAD_KEYS = ["head/1", "head/2"]
export const PAGE_PREFIX = "page/"

export type PageKeys = Record<CollectionName, readonly string[]>

/** Names the live pages, so that writing it switches from one set of data to another. */
export interface Head {
  format: number
  settings: Settings
  pages: PageKeys
}

/** Where the records in memory are stored. */
export interface Layout {
  /** The key of each page, by position. */
  keys: PageKeys
  /** Pages that didn't read. They stay listed in the head and are never written. */
  damaged: PageKeys
}
