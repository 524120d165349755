import { createContext } from "react"
import { useStore } from "zustand"

import type { Records } from "@/lib/records/collections"
import type { RecordStore, StoreState } from "@/lib/records/store"

import { useProvided } from "./useProvided"

export const RecordStoreContext = createContext<RecordStore | null>(null)

export function useRecordStore(): RecordStore {
  return useProvided(RecordStoreContext)
}

export function useStoreState<Value>(select: (state: StoreState) => Value): Value {
  return useStore(useRecordStore().state, select)
}

/** Select a table, a record or a setting; a selector that builds a new object never settles. */
export function useRecords<Value>(select: (records: Records) => Value): Value {
  const store = useRecordStore()
  return useStore(store.state, () => select(store.records()))
}
