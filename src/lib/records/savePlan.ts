import { newId } from "@/lib/ids"

import type { Applied } from "./changes"
import { collectionNames, mapCollections } from "./collections"
import { FORMAT_VERSION, HEAD_KEYS, monthSpanOf, PAGE_PREFIX, type Head, type Layout } from "./head"
import type { Settings } from "./schemas/settings"

export const PAGES_PER_WRITE = 48

export type Entry = [key: string, text: string]

export interface SavePlan {
  next: Layout
  /** Pages under new keys, which count for nothing until `switching` is written. */
  staged: Entry[]
  /** The one transaction that makes the change live. */
  switching: Entry[]
  newKeys: string[]
  retiredKeys: string[]
}

/** A small change rewrites its pages in place. A large one is staged, and the head switches to it. */
export function planSave(
  layout: Layout,
  { records, writes }: Applied,
  writesHead: boolean
): SavePlan {
  const isStaged = writes.length > PAGES_PER_WRITE
  const keys = mapCollections(name => [...layout.keys[name]])
  const newMonths: Layout["months"] = {}
  const newKeys: string[] = []
  const retiredKeys: string[] = []
  const entries = writes.map(({ collection, position, text }): Entry => {
    let key = keys[collection].at(position)
    if (!key || isStaged) {
      if (key) retiredKeys.push(key)
      key = keys[collection][position] = `${PAGE_PREFIX}${collection}/${newId()}`
      newKeys.push(key)
    }
    if (collection === "transactions") {
      const span = monthSpanOf(records.transactions.pages[position].records)
      if (String(span) !== String(layout.months[key])) newMonths[key] = span
    }
    return [key, text]
  })

  const isRelaid = newKeys.length > 0 || Object.keys(newMonths).length > 0
  const next = isRelaid ? { ...layout, keys, months: { ...layout.months, ...newMonths } } : layout
  const head = writesHead || isRelaid ? headEntries(next, records.settings) : []
  const [staged, switching] = isStaged ? [entries, head] : [[], [...entries, ...head]]
  return { next, staged, switching, newKeys, retiredKeys }
}

/** Adds a write of each live page among `keys` that the change doesn't write already. */
export function withRewrites(
  layout: Layout,
  { records, writes }: Applied,
  keys: ReadonlySet<string>
): Applied {
  const written = new Set(
    writes.map(({ collection, position }) => layout.keys[collection][position])
  )
  const rewrites = collectionNames.flatMap(collection =>
    layout.keys[collection].flatMap((key, position) => {
      if (!keys.has(key) || written.has(key)) return []
      const text = JSON.stringify(records[collection].pages[position].records)
      return { collection, position, text }
    })
  )
  return { records, writes: [...writes, ...rewrites] }
}

function headEntries({ keys, damaged, months: spans }: Layout, settings: Settings): Entry[] {
  const pages = mapCollections(name => [...damaged[name], ...keys[name]])
  const months = Object.fromEntries(pages.transactions.map(key => [key, spans[key]]))
  const text = JSON.stringify({ format: FORMAT_VERSION, settings, pages, months } satisfies Head)
  return HEAD_KEYS.map(key => [key, text])
}
