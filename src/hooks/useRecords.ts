import { createContext, use } from "react"
import { useStore } from "zustand"

import type { Records } from "@/lib/records/collections"
import type { RecordStore, StoreState } from "@/lib/records/store"
import { selectIfRead, UNREAD } from "@/lib/records/unread"

import { useProvided } from "./useProvided"

export const RecordStoreContext = createContext<RecordStore | null>(null)

export function useRecordStore(): RecordStore {
  return useProvided(RecordStoreContext)
}

export function useStoreState<Value>(select: (state: StoreState) => Value): Value {
  return useStore(useRecordStore().state, select)
}

/**
 * Select a table, a record or a setting; a selector that builds a new object never settles. It
 * suspends while launch is still reading what the selector asks for.
 */
export function useRecords<Value>(select: (records: Records) => Value): Value {
  const store = useRecordStore()
  const selected = useStore(store.state, () => selectIfRead(store.records(), select))
  if (selected !== UNREAD) return selected
  use(store.whenRead())
  return select(store.records())
}
