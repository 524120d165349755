import type { CollectionName, RecordOf, Records } from "./collections"
import { editTable, type Edits } from "./paging"
import type { Settings } from "./schemas/settings"
import type { Identified } from "./table"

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
export function invert(records: Records, changes: readonly Change[]): Change[] {
  return changes.map(change => {
    if (change.collection === "settings") {
      const names = Object.keys(change.patch) as (keyof Settings)[]
      return patchSettings(Object.fromEntries(names.map(name => [name, records.settings[name]])))
    }
    const before = records[change.collection].get(change.id)
    return before ? put(change.collection, before) : remove(change.collection, change.id)
  })
}

export interface PageWrite {
  collection: CollectionName
  position: number
  text: string
}

export interface Applied {
  records: Records
  writes: PageWrite[]
}

/** Of several changes to one record, the last wins. */
export function applyChanges(records: Records, changes: readonly Change[]): Applied {
  let { settings } = records
  const edits = new Map<CollectionName, Edits<Identified>>()
  for (const change of changes) {
    if (change.collection === "settings") settings = { ...settings, ...change.patch }
    else if (edits.has(change.collection))
      edits.get(change.collection)?.set(change.id, change.record)
    else edits.set(change.collection, new Map([[change.id, change.record]]))
  }

  let next = { ...records, settings }
  const writes: PageWrite[] = []
  edits.forEach((collectionEdits, collection) => {
    const { table, texts } = editTable<Identified>(records[collection], collectionEdits)
    next = { ...next, [collection]: table }
    texts.forEach((text, position) => writes.push({ collection, position, text }))
  })
  return { records: next, writes }
}
