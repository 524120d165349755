import { useDeferredValue, useEffect, useState } from "react"

import { useRecords, useRecordStore } from "@/hooks/useRecords"
import {
  prepareSearch,
  searchEverything,
  type GroupName,
  type ResultGroup,
} from "@/lib/search/everything"

const FIRST_PAGE = 30

export interface Search {
  typed: string
  /** What the results are for. It trails `typed`, so that typing never waits for them. */
  query: string
  isReady: boolean
  groups: ResultGroup[]
  /** The group that is listed in full, if any. */
  scope: GroupName | undefined
  type(text: string): void
  narrowTo(scope: GroupName | undefined): void
  showMore(): void
}

export function useSearch(): Search {
  const store = useRecordStore()
  const records = useRecords(all => all)
  const [isReady, setIsReady] = useState(false)
  const [wanted, setWanted] = useState({ query: "", limit: FIRST_PAGE })
  const [chosen, narrowTo] = useState<GroupName>()
  const { query, limit } = useDeferredValue(wanted)

  useEffect(() => void prepareSearch(store.records()).then(() => setIsReady(true)), [store])

  const groups = isReady ? searchEverything(records, query, limit) : []
  const whole = groups.length === 1 ? groups[0] : groups.find(({ name }) => name === chosen)
  return {
    typed: wanted.query,
    query,
    isReady,
    groups,
    scope: whole?.name,
    type: text => setWanted({ query: text, limit: FIRST_PAGE }),
    narrowTo,
    showMore() {
      if (whole?.hits.length === limit) setWanted(latest => ({ ...latest, limit: limit * 2 }))
    },
  }
}
