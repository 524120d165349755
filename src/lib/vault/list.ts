import { compareText } from "@/lib/lists"
import type { Settings } from "@/lib/records/schemas/settings"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { Table } from "@/lib/records/table"
import { cached, sortedView } from "@/lib/records/views"
import { fold } from "@/lib/search/fold"
import { createTableSearch, type TableSearch } from "@/lib/search/tableSearch"

import { fileNameOf } from "./kinds"

export type VaultSort = Settings["vaultSort"]

const isInVault = (doc: VaultDoc): boolean => !doc.trash
const withoutTrashed = cached((docs: readonly VaultDoc[]) => docs.filter(isInVault))
const nameSearch = createTableSearch(fileNameOf)

/** Leaves out what is in Trash, as `listDocuments` does. */
export const documentSearch: TableSearch<VaultDoc> = {
  ...nameSearch,
  find: (docs, query) => nameSearch.find(docs, query).filter(isInVault),
}

// Numbers are padded so that "Scan 2" comes before "Scan 10".
const sortName = cached((doc: VaultDoc) =>
  fold(doc.name).replace(/\d+/g, digits => digits.padStart(16, "0"))
)
const newestFirst = (a: VaultDoc, b: VaultDoc): number =>
  compareText(b.addedAt, a.addedAt) || compareText(a.id, b.id)

const ORDERS: Record<VaultSort, (docs: Table<VaultDoc>) => readonly VaultDoc[]> = {
  newest: sortedView(newestFirst),
  name: sortedView((a, b) => compareText(sortName(a), sortName(b)) || newestFirst(a, b)),
  largest: sortedView((a, b) => b.sizeBytes - a.sizeBytes || newestFirst(a, b)),
}

export function listDocuments(
  docs: Table<VaultDoc>,
  query: string,
  sort: VaultSort
): readonly VaultDoc[] {
  const sorted = withoutTrashed(ORDERS[sort](docs))
  if (query.trim() === "") return sorted
  const matches = new Set(documentSearch.find(docs, query))
  return sorted.filter(doc => matches.has(doc))
}

export function totalBytes(docs: readonly VaultDoc[]): number {
  return docs.reduce((total, doc) => total + doc.sizeBytes, 0)
}
