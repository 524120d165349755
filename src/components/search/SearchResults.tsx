import SearchIcon from "lucide-react-native/icons/search"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { EmptyState } from "@/components/ui/EmptyState"
import { useSearch } from "@/hooks/search/useSearch"
import { useColors } from "@/hooks/useColors"

import { GroupChips } from "./GroupChips"
import { ResultList } from "./ResultList"

export function SearchResults({ query }: { query: string }): ReactElement {
  const search = useSearch(query)
  return (
    <>
      <GroupChips {...search} />
      <ResultList
        {...search}
        query={query}
        whenEmpty={<NoResults query={query} isReady={search.isReady} />}
      />
    </>
  )
}

function NoResults({ query, isReady }: { query: string; isReady: boolean }): ReactElement {
  const colors = useColors()
  if (query.trim() === "") {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Find anything"
        message="Notes, tasks, reminders, documents, transactions and calculators. Type a word or an amount."
      />
    )
  }
  if (!isReady)
    return <ActivityIndicator aria-label="Searching" color={colors["blue-ink"]} className="py-12" />
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
      message="Try other words. Trash and the text of locked notes aren’t searched."
    />
  )
}
