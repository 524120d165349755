import { newId } from "@/lib/ids"
import { inBatches } from "@/lib/lists"
import { KEYS_PER_CALL, type KeyValueStorage } from "@/lib/services/storage"

import type { Applied } from "./changes"
import { mapCollections } from "./collections"
import { FORMAT_VERSION, HEAD_KEYS, PAGE_PREFIX, type Head, type Layout } from "./head"
import type { Settings } from "./schemas/settings"

const PAGES_PER_WRITE = 48

type Entry = [key: string, text: string]

/**
 * Stores a change whole or not at all. A small one rewrites its pages in one transaction. A large
 * one is written under new keys, which the head then makes live.
 */
export async function saveRecords(
  storage: KeyValueStorage,
  layout: Layout,
  { records, writes }: Applied,
  writesHead: boolean
): Promise<Layout> {
  const isStaged = writes.length > PAGES_PER_WRITE
  const keys = mapCollections(name => [...layout.keys[name]])
  const newKeys: string[] = []
  const retiredKeys: string[] = []
  const entries = writes.map(({ collection, position, text }): Entry => {
    const current = keys[collection].at(position)
    if (current && !isStaged) return [current, text]
    if (current) retiredKeys.push(current)
    const key = `${PAGE_PREFIX}${collection}/${newId()}`
    newKeys.push(key)
    keys[collection][position] = key
    return [key, text]
  })
  const next = { keys, damaged: layout.damaged }
  const head = writesHead || newKeys.length > 0 ? headEntries(next, records.settings) : []

  const transactions = isStaged
    ? [...inBatches(entries, PAGES_PER_WRITE), head]
    : [[...entries, ...head]]
  for (const transaction of transactions) {
    try {
      await storage.setMany(Object.fromEntries(transaction))
    } catch (error) {
      // A failed head write may still have landed. Unless storage says so, its pages wait for
      // the sweep at launch.
      if (isStaged && transaction !== head) await discardKeys(storage, newKeys)
      else if (newKeys.length > 0 && (await isStored(storage, head[0]))) break
      throw error
    }
  }
  await discardKeys(storage, retiredKeys)
  return next
}

async function isStored(storage: KeyValueStorage, [key, text]: Entry): Promise<boolean> {
  const stored = await storage.getMany([key]).catch(() => null)
  return stored?.[key] === text
}

/** Removes keys that no head lists. Whatever a failure leaves is swept at the next launch. */
export async function discardKeys(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<void> {
  for (const batch of inBatches(keys, KEYS_PER_CALL))
    await storage.removeMany(batch).catch(() => undefined)
}

function headEntries({ keys, damaged }: Layout, settings: Settings): Entry[] {
  const pages = mapCollections(name => [...damaged[name], ...keys[name]])
  const text = JSON.stringify({ format: FORMAT_VERSION, settings, pages } satisfies Head)
  return HEAD_KEYS.map(key => [key, text])
}
