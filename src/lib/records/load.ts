import { inBatches, joinLists } from "@/lib/lists"
import type { KeyValueStorage } from "@/lib/services/storage"

import { collectionNames, mapCollections, type Records } from "./collections"
import { FORMAT_VERSION, HEAD_KEYS, PAGE_PREFIX, type Head, type Layout } from "./head"
import { Table, type Identified, type Page } from "./table"

const PAGES_PER_READ = 100

export type OpenProblem = "readFailed" | "settingsDamaged" | "newerFormat"

export type Loaded =
  | { outcome: "fresh" }
  | { outcome: "refused"; problem: OpenProblem }
  | { outcome: "opened"; records: Records; layout: Layout; strayKeys: string[] }

/** Reads everything and writes nothing. Rejects if storage does. */
export async function loadRecords(storage: KeyValueStorage): Promise<Loaded> {
  const headTexts = await storage.getMany(HEAD_KEYS)
  const storedKeys = (await storage.getAllKeys()).filter(key => key.startsWith(PAGE_PREFIX))
  if (storedKeys.length === 0 && HEAD_KEYS.every(key => headTexts[key] === null))
    return { outcome: "fresh" }

  const copies = HEAD_KEYS.map(key => parseJson(headTexts[key]) as Partial<Head> | null)
  if (copies.some(copy => Number(copy?.format) > FORMAT_VERSION)) {
    return { outcome: "refused", problem: "newerFormat" }
  }
  const head = copies.find(isHead)
  if (!head) return { outcome: "refused", problem: "settingsDamaged" }

  const keys = mapCollections((): string[] => [])
  const damaged = mapCollections((): string[] => [])
  const pages = mapCollections((): Page<Identified>[] => [])
  for (const name of collectionNames) {
    for (const batch of inBatches(head.pages[name], PAGES_PER_READ)) {
      const texts = await storage.getMany(batch)
      for (const key of batch) {
        const page = parsePage(texts[key])
        if (!page) damaged[name].push(key)
        else if (page.records.length > 0) {
          keys[name].push(key)
          pages[name].push(page)
        }
      }
    }
  }

  const listed = new Set(joinLists(Object.values(head.pages)))
  return {
    outcome: "opened",
    records: {
      ...mapCollections(name => new Table(pages[name])),
      settings: head.settings,
    } as Records,
    layout: { keys, damaged },
    strayKeys: storedKeys.filter(key => !listed.has(key)),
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
    collectionNames.every(name => Array.isArray(copy.pages?.[name]))
  )
}

function parsePage(text: string | null): Page<Identified> | null {
  const records = parseJson(text)
  const isWhole = Array.isArray(records) && records.every(record => typeof record?.id === "string")
  return text && isWhole ? { records, length: text.length } : null
}
