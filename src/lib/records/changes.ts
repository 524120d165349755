import { forEachPaced, type Pacer } from "@/lib/scheduling"

import {
  collectionNames,
  mapCollections,
  type CollectionName,
  type RecordLists,
  type RecordOf,
  type Records,
} from "./collections"
import { editTable, type Edits } from "./paging"
import type { Settings } from "./schemas/settings"
import { Table, type Identified } from "./table"

export type RecordChange = {
  [Name in CollectionName]: { collection: Name; id: string; record: RecordOf<Name> | null }
}[CollectionName]

export type Change = RecordChange | { collection: "settings"; patch: Partial<Settings> }

/** What a feature does, as changes to the current records. It throws to refuse. */
export type Action = (records: Records, now: Date) => Change[]

/** An action that must wait for something, such as encryption. Later commits wait for it. */
export type AsyncAction = (records: Records, now: Date) => Promise<Change[]>

export function put<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): Change {
  return { collection, id: record.id, record } as RecordChange
}

export function remove(collection: CollectionName, id: string): Change {
  return { collection, id, record: null }
}

/** Sets some fields of a record; no change if the record is gone. */
export function update<Name extends CollectionName>(
  records: Records,
  collection: Name,
  id: string,
  fields: Partial<RecordOf<Name>>
): Change[] {
  const record = records[collection].get(id)
  return record ? [put(collection, { ...record, ...fields } as RecordOf<Name>)] : []
}

export function patchSettings(patch: Partial<Settings>): Change {
  return { collection: "settings", patch }
}

/** The changes that lead back to `records` once `changes` are applied to them. */
export async function invert(
  records: Records,
  changes: readonly Change[],
  pace: Pacer
): Promise<Change[]> {
  const inverses: Change[] = []
  await forEachPaced(changes, pace, change => inverses.push(inverseOf(records, change)))
  return inverses
}

function inverseOf(records: Records, change: Change): Change {
  if (change.collection === "settings") {
    const names = Object.keys(change.patch) as (keyof Settings)[]
    return patchSettings(Object.fromEntries(names.map(name => [name, records.settings[name]])))
  }
  const before = records[change.collection].get(change.id)
  return before ? put(change.collection, before) : remove(change.collection, change.id)
}

interface PageWrite {
  collection: CollectionName
  position: number
  text: string
}

export interface Applied {
  records: Records
  writes: PageWrite[]
}

type Groupings = Partial<Record<CollectionName, (record: Identified) => string>>

// Launch reads only the pages that hold this month, so an import is laid out by date.
const BY_DATE: Groupings = {
  transactions: entry => (entry as RecordOf<"transactions">).date,
}

/** Of several changes to one record, the last wins. */
export async function applyChanges(
  records: Records,
  changes: readonly Change[],
  pace: Pacer
): Promise<Applied> {
  let { settings } = records
  const edits = mapCollections((): Edits<Identified> => new Map())
  await forEachPaced(changes, pace, change => {
    if (change.collection === "settings") settings = { ...settings, ...change.patch }
    else edits[change.collection].set(change.id, change.record)
  })
  return editTables({ ...records, settings }, edits, pace, BY_DATE)
}

/** New tables that hold the lists, in the lists' own order. */
export async function fromLists(lists: RecordLists, pace: Pacer): Promise<Applied> {
  const edits = mapCollections((): Edits<Identified> => new Map())
  for (const name of collectionNames)
    await forEachPaced<Identified>(lists[name], pace, record => edits[name].set(record.id, record))
  const empty = mapCollections(() => new Table<never>())
  return editTables({ ...empty, settings: lists.settings }, edits, pace)
}

async function editTables(
  records: Records,
  edits: Record<CollectionName, Edits<Identified>>,
  pace: Pacer,
  groupings: Groupings = {}
): Promise<Applied> {
  let next = records
  const writes: PageWrite[] = []
  for (const name of collectionNames.filter(each => edits[each].size > 0)) {
    const { table, texts } = await editTable(records[name], edits[name], pace, groupings[name])
    next = { ...next, [name]: table }
    texts.forEach((text, position) => writes.push({ collection: name, position, text }))
  }
  return { records: next, writes }
}
