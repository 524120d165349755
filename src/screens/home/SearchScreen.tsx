import SearchIcon from "lucide-react-native/icons/search"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { SearchBox } from "@/components/form/SearchBox"
import { GroupChips } from "@/components/search/GroupChips"
import { ResultList } from "@/components/search/ResultList"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { useSearch, type Search } from "@/hooks/search/useSearch"
import { useColors } from "@/hooks/useColors"

export function SearchScreen(): ReactElement {
  const search = useSearch()
  return (
    <Screen
      hue="blue"
      title={
        <SearchBox
          autoFocus
          label="Search everything"
          className="mb-0 ml-0 mr-1.5"
          value={search.typed}
          onChange={search.type}
        />
      }
    >
      <GroupChips {...search} />
      {search.groups.length > 0 ? (
        <ResultList {...search} />
      ) : (
        <Scroll>
          <NoResults {...search} />
        </Scroll>
      )}
    </Screen>
  )
}

function NoResults({ query, isReady }: Pick<Search, "query" | "isReady">): ReactElement {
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
      message="Try other words. The trash and the text of locked notes aren’t searched."
    />
  )
}
