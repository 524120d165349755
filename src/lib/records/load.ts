import { inBatches, joinLists } from "@/lib/lists"
import type { KeyValueStorage } from "@/lib/services/storage"

import { collectionNames, mapCollections, type CollectionName, type Records } from "./collections"
import {
  FORMAT_VERSION,
  HEAD_KEYS,
  mayHoldMonth,
  PAGE_PREFIX,
  type Head,
  type Layout,
} from "./head"
import { Table, type Identified, type Page } from "./table"
import { withholdUnread, type FirstStage } from "./unread"

// The screen draws between two reads, so one read's parsing should fit in a frame.
const PAGES_PER_READ = 8

export type OpenProblem = "readFailed" | "settingsDamaged" | "newerFormat"

export type Loaded =
  | { outcome: "fresh" }
  | { outcome: "refused"; problem: OpenProblem }
  | { outcome: "opened"; records: Records; layout: Layout; deadKeys: string[] }

/** Null for a page that is missing or damaged. */
type PagesByKey = Map<string, Page<Identified> | null>

/**
 * Reads everything and writes nothing. Rejects if storage does. If there is much more than Home
 * shows for `month`, that part is handed over first.
 */
export async function loadRecords(
  storage: KeyValueStorage,
  month: string,
  onFirstStage: (stage: FirstStage) => void
): Promise<Loaded> {
  const [headTexts, storedKeys] = await Promise.all([
    storage.getMany(HEAD_KEYS),
    storedPageKeys(storage),
  ])
  if (storedKeys.length === 0 && HEAD_KEYS.every(key => headTexts[key] === null))
    return { outcome: "fresh" }

  const copies = HEAD_KEYS.map(key => parseJson(headTexts[key]) as Partial<Head> | null)
  if (copies.some(copy => Number(copy?.format) > FORMAT_VERSION)) {
    return { outcome: "refused", problem: "newerFormat" }
  }
  const stored = new Set(storedKeys)
  const heads = copies.filter(isHead)
  const head = heads.find(copy => hasAllPages(copy, stored)) ?? heads.at(0)
  if (!head) return { outcome: "refused", problem: "settingsDamaged" }

  const listed = joinLists(collectionNames.map(name => head.pages[name]))
  const canWait = new Set([
    ...head.pages.notes,
    ...head.pages.transactions.filter(key => !mayHoldMonth(head.months[key], month)),
  ])
  const pages: PagesByKey = new Map()
  if (canWait.size > PAGES_PER_READ) {
    const first = listed.filter(key => !canWait.has(key))
    await readPages(storage, first, pages)
    const { records, layout } = assemble(head, pages)
    onFirstStage({ ...withholdUnread(records, month), damaged: damagedIn(layout) })
  }
  const rest = listed.filter(key => !pages.has(key))
  await readPages(storage, rest, pages)

  const { records, layout } = assemble(head, pages)
  // After damage, a page that isn't listed may hold what was lost.
  const deadKeys = damagedIn(layout).length > 0 ? [] : storedKeys.filter(key => !pages.has(key))
  return { outcome: "opened", records, layout, deadKeys }
}

export async function storedPageKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(PAGE_PREFIX))
}

export function damagedIn({ damaged }: Layout): CollectionName[] {
  return collectionNames.filter(name => damaged[name].length > 0)
}

function hasAllPages({ pages }: Head, stored: ReadonlySet<string>): boolean {
  return collectionNames.every(name => pages[name].every(key => stored.has(key)))
}

async function readPages(
  storage: KeyValueStorage,
  keys: string[],
  into: PagesByKey
): Promise<void> {
  for (const batch of inBatches(keys, PAGES_PER_READ)) {
    const texts = await storage.getMany(batch)
    for (const key of batch) into.set(key, parsePage(texts[key]))
  }
}

function assemble(head: Head, pages: PagesByKey): { records: Records; layout: Layout } {
  const keys = mapCollections(name =>
    head.pages[name].filter(key => pages.get(key)?.records.length)
  )
  const damaged = mapCollections(name => head.pages[name].filter(key => pages.get(key) === null))
  const tables = mapCollections(name => new Table(keys[name].flatMap(key => pages.get(key) ?? [])))
  return {
    records: { ...tables, settings: head.settings } as Records,
    layout: { keys, damaged, months: head.months },
  }
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "null")
  } catch {
    return null
  }
}

function isHead(copy: Partial<Head> | null): copy is Head {
  return (
    copy?.format === FORMAT_VERSION &&
    typeof copy.settings?.countryCode === "string" &&
    Boolean(copy.months) &&
    collectionNames.every(name => Array.isArray(copy.pages?.[name]))
  )
}

function parsePage(text: string | null): Page<Identified> | null {
  const records = parseJson(text)
  const isWhole = Array.isArray(records) && records.every(record => typeof record?.id === "string")
  return text && isWhole ? { records, length: text.length } : null
}
