import { useEffect, useState } from "react"

import { useRecords, useRecordStore } from "@/hooks/useRecords"
import {
  prepareSearch,
  searchEverything,
  type GroupName,
  type ResultGroup,
} from "@/lib/search/everything"

const FIRST_PAGE = 30

export interface Search {
  isReady: boolean
  groups: ResultGroup[]
  /** The group that is listed in full, if any. */
  scope: GroupName | undefined
  narrowTo(scope: GroupName | undefined): void
  showMore(): void
}

export function useSearch(query: string): Search {
  const store = useRecordStore()
  const records = useRecords(all => all)
  const [isReady, setIsReady] = useState(false)
  const [paged, setPaged] = useState({ query, limit: FIRST_PAGE })
  const [chosen, narrowTo] = useState<GroupName>()
  const limit = paged.query === query ? paged.limit : FIRST_PAGE

  useEffect(() => void prepareSearch(store.records()).then(() => setIsReady(true)), [store])

  const groups = isReady ? searchEverything(records, query, limit) : []
  const whole = groups.length === 1 ? groups[0] : groups.find(({ name }) => name === chosen)
  return {
    isReady,
    groups,
    scope: whole?.name,
    narrowTo,
    showMore() {
      if (whole?.hits.length === limit) setPaged({ query, limit: limit * 2 })
    },
  }
}
