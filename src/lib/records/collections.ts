import type { z } from "zod"

import type { recordSchemas } from "./schemas"
import type { Settings } from "./schemas/settings"
import type { Table } from "./table"

/** The one list that storage, backup and restore go by. */
export const collectionNames = [
  "notes",
  "folders",
  "tasks",
  "reminders",
  "vaultDocs",
  "attachments",
  "accounts",
  "categories",
  "transactions",
  "budgets",
] as const

export type CollectionName = (typeof collectionNames)[number]
export type RecordOf<Name extends CollectionName> = z.infer<(typeof recordSchemas)[Name]>

/** An immutable snapshot of everything the owner has. */
export type Records = { readonly [Name in CollectionName]: Table<RecordOf<Name>> } & {
  readonly settings: Settings
}

/** The same as plain lists. */
export type RecordLists = { [Name in CollectionName]: readonly RecordOf<Name>[] } & {
  settings: Settings
}

export function mapCollections<Value>(
  valueFor: (name: CollectionName) => Value
): Record<CollectionName, Value> {
  const entries = collectionNames.map(name => [name, valueFor(name)])
  return Object.fromEntries(entries) as Record<CollectionName, Value>
}

export function toLists(records: Records): RecordLists {
  return {
    ...mapCollections(name => records[name].all()),
    settings: records.settings,
  } as RecordLists
}
