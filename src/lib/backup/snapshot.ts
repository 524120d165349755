import {
  collectionNames,
  mapCollections,
  type RecordLists,
  type Records,
} from "@/lib/records/collections"
import { recordSchemas } from "@/lib/records/schemas"
import { startingRecords } from "@/lib/records/starting"
import type { RecordStore } from "@/lib/records/store"
import type { Identified } from "@/lib/records/table"

import type { Contents } from "./format"
import { mend } from "./mend"

/** The owner's data at one moment, in a state that restores. */
export interface Snapshot extends Contents {
  revision: number
  /** The length of the records as JSON. */
  length: number
}

/** Given the files found unreadable, it leaves out their documents and any misshapen record. */
export function takeSnapshot(
  store: RecordStore,
  now: Date,
  unreadable: ReadonlySet<string> | null
): Snapshot {
  const records = store.records()
  const { settings } = records
  const { damaged, revision } = store.state.getState()
  const lost = records.vaultDocs.all().filter(doc => unreadable?.has(doc.filePath))
  const leftOut = new Set<Identified>(lost)
  const holed = new Set(damaged)

  const kept = mapCollections(name => {
    let list: readonly Identified[] = records[name].all()
    if (unreadable) {
      list = list.filter(record => recordSchemas[name].safeParse(record).success)
      if (list.length < records[name].size) holed.add(name)
      list = list.filter(record => !leftOut.has(record))
    }
    if (!holed.has(name)) return list
    // The built-in records are known even if their page is gone.
    const present = new Set(list.map(record => record.id))
    const builtIn: readonly Identified[] = startingRecords(settings.countryCode)[name]
    return [...builtIn.filter(record => !present.has(record.id)), ...list]
  })

  const { lists, incomplete } = mend({ ...kept, settings } as RecordLists)
  // Lost documents are listed by name.
  for (const name of incomplete) if (name !== "vaultDocs" || lost.length === 0) holed.add(name)
  const gaps = {
    collections: collectionNames.filter(name => holed.has(name)),
    documents: lost.map(doc => String(doc.name)),
  }
  return { createdAt: now.toISOString(), gaps, lists, revision, length: lengthOf(records) }
}

function lengthOf(records: Records): number {
  let length = 0
  for (const name of collectionNames) for (const page of records[name].pages) length += page.length
  return length
}
