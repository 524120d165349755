import { DAY_MS } from "@/lib/dates/days"
import { builtInCategories } from "@/lib/finance/builtIn"
import { patchSettings, type Action } from "@/lib/records/changes"
import { collectionNames, type CollectionName, type Records } from "@/lib/records/collections"
import { listCollections } from "@/lib/records/labels"
import type { RecordStore } from "@/lib/records/store"
import { countOf } from "@/lib/text"

import type { Gaps } from "./format"
import type { MadeBackup } from "./make"

const FIRST_PROMPT_DAYS = 7
const LATER_PROMPT_DAYS = 30
const DOCUMENTS_NAMED = 5
const STARTING_SIZES: Partial<Record<CollectionName, number>> = {
  accounts: 1,
  categories: builtInCategories.length,
}

export function isBackupDue(records: Records, now: Date): boolean {
  const { changedSince, lastBackupAt, backupPutOffAt } = records.settings
  const daysSince = (instant: string): number => (now.getTime() - Date.parse(instant)) / DAY_MS
  if (!changedSince) return false
  if (backupPutOffAt && Math.abs(daysSince(backupPutOffAt)) < LATER_PROMPT_DAYS) return false
  return (
    daysSince(changedSince) >= (lastBackupAt ? LATER_PROMPT_DAYS : FIRST_PROMPT_DAYS) &&
    collectionNames.some(name => records[name].size > (STARTING_SIZES[name] ?? 0))
  )
}

export const putOffBackup: Action = (_records, now) => [
  patchSettings({ backupPutOffAt: now.toISOString() }),
]

/** For a backup that has left the app. Changes made since its snapshot still await the next one. */
export function noteBackup(store: RecordStore, { createdAt, revision }: MadeBackup): Action {
  return () => {
    const isCurrent = store.state.getState().revision === revision
    return [patchSettings({ lastBackupAt: createdAt, changedSince: isCurrent ? null : createdAt })]
  }
}

/** One line for each thing that a backup lacks. */
export function describeGaps({ collections, documents, settings }: Gaps): string[] {
  const unnamed = documents.length - DOCUMENTS_NAMED
  return [
    ...(collections.length > 0 ? [`Some ${listCollections(collections)}`] : []),
    ...(settings ? ["Some settings"] : []),
    ...documents.slice(0, DOCUMENTS_NAMED),
    ...(unnamed > 0 ? [countOf(unnamed, "more document")] : []),
  ]
}
