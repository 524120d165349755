import { useEffect, useState } from "react"

import { useGrowingLimit } from "@/hooks/useGrowingLimit"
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
  const [limit, grow] = useGrowingLimit(query, FIRST_PAGE)
  const [chosen, narrowTo] = useState<GroupName>()

  useEffect(() => void prepareSearch(store.records()).then(() => setIsReady(true)), [store])

  const groups = isReady ? searchEverything(records, query, limit) : []
  const whole = groups.length === 1 ? groups[0] : groups.find(({ name }) => name === chosen)
  return {
    isReady,
    groups,
    scope: whole?.name,
    narrowTo,
    showMore() {
      if (whole?.hits.length === limit) grow()
    },
  }
}
