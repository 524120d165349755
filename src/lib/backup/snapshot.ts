import {
  collectionNames,
  mapCollections,
  toLists,
  type CollectionName,
  type RecordLists,
  type Records,
} from "@/lib/records/collections"
import { recordSchemas } from "@/lib/records/schemas"
import { settingsSchema, type Settings } from "@/lib/records/schemas/settings"
import { startingRecords } from "@/lib/records/starting"
import type { RecordStore } from "@/lib/records/store"
import type { Identified } from "@/lib/records/table"

import type { Contents } from "./format"
import { mend } from "./mend"
import { salvage } from "./salvage"
import { isKeptIn } from "./verify"

/** The owner's data at one moment, in a state that restores. */
export interface Snapshot extends Contents {
  revision: number
  /** The length of the records as JSON. */
  length: number
}

/** Given the files found unreadable, it leaves out their documents and salvages misshapen records. */
export function takeSnapshot(
  store: RecordStore,
  now: Date,
  unreadable: ReadonlySet<string> | null
): Snapshot {
  const records = store.records()
  const stored = toLists(records)
  const { damaged, revision } = store.state.getState()
  const createdAt = now.toISOString()
  const starting = startingRecords(stored.settings.countryCode)
  const readable = {
    ...stored,
    vaultDocs: stored.vaultDocs.filter(doc => !unreadable?.has(doc.filePath)),
  }
  const holed = new Set(damaged)

  function salvageList(name: CollectionName): Identified[] {
    return readable[name].flatMap((record: Identified) => {
      const kept = salvage(recordSchemas[name], record, () => [undefined, null, "", createdAt])
      if (!isKeptIn(record, kept)) holed.add(name)
      return kept ?? []
    })
  }

  const kept = mapCollections(name => {
    const list: readonly Identified[] = unreadable ? salvageList(name) : readable[name]
    if (!holed.has(name)) return list
    // The built-in records are known even if their page is gone.
    const present = new Set(list.map(record => record.id))
    return [...starting[name].filter(record => !present.has(record.id)), ...list]
  })
  const settings = unreadable
    ? salvageSettings(stored.settings, starting.settings)
    : stored.settings

  const { lists, incomplete } = mend({ ...kept, settings } as RecordLists)
  const docIds = new Set(lists.vaultDocs.map(doc => doc.id))
  const lost = stored.vaultDocs.filter(doc => !docIds.has(doc.id))
  // Lost documents are listed by name.
  for (const name of incomplete) if (name !== "vaultDocs" || lost.length === 0) holed.add(name)
  const gaps = {
    collections: collectionNames.filter(name => holed.has(name)),
    documents: lost.map(doc => String(doc.name)),
    settings: !isKeptIn(stored.settings, settings),
  }
  return { createdAt, gaps, lists, revision, length: lengthOf(records) }
}

function salvageSettings(stored: Settings, fresh: Settings): Settings {
  return salvage(settingsSchema, stored, name => [fresh[name as keyof Settings]]) ?? fresh
}

function lengthOf(records: Records): number {
  let length = 0
  for (const name of collectionNames) for (const page of records[name].pages) length += page.length
  return length
}
