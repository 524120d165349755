import { monthOf } from "@/lib/dates/days"

import type { CollectionName } from "./collections"
import type { Transaction } from "./schemas/finance"
import type { Settings } from "./schemas/settings"

/** The version of the stored data and of backups. */
export const FORMAT_VERSION = 1

// Settings hold the lock, so the head is stored twice.
export const HEAD_KEYS = ["head/1", "head/2"]
export const PAGE_PREFIX = "page/"

export type PageKeys = Record<CollectionName, readonly string[]>
export type MonthSpan = readonly [first: string, last: string]

/** By the key of a page of transactions. A page that isn't listed may hold any month. */
type PageMonths = Record<string, MonthSpan | undefined>

/** Names the live pages, so that writing it switches from one set of data to another. */
export interface Head {
  format: number
  settings: Settings
  pages: PageKeys
  months: PageMonths
}

/** Where the records in memory are stored. */
export interface Layout {
  /** The key of each page, by position. */
  keys: PageKeys
  /** Pages that didn't read. They stay listed in the head and are never written. */
  damaged: PageKeys
  months: PageMonths
}

export function monthSpanOf(entries: readonly Transaction[]): MonthSpan | undefined {
  const days = entries.map(entry => entry.date)
  // A misshapen record must not stop its page from being saved.
  const sorted = [...new Set(days)].filter(day => typeof day === "string").sort()
  return sorted.length > 0 ? [monthOf(sorted[0]), monthOf(sorted[sorted.length - 1])] : undefined
}

export function mayHoldMonth(span: MonthSpan | undefined, month: string): boolean {
  return !span || !(month < span[0] || month > span[1])
}
