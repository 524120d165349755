import { useDeferredValue, useState, type ReactElement } from "react"

import { SearchBox } from "@/components/form/SearchBox"
import { SearchResults } from "@/components/search/SearchResults"
import { Screen } from "@/components/ui/Screen"

export function SearchScreen(): ReactElement {
  const [typed, setTyped] = useState("")
  const query = useDeferredValue(typed)
  return (
    <Screen
      hue="blue"
      title={
        <SearchBox
          autoFocus
          label="Search everything"
          className="mb-0 ml-0 mr-1.5"
          value={typed}
          onChange={setTyped}
        />
      }
    >
      <SearchResults query={query} />
    </Screen>
  )
}
