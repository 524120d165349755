import type { ReactElement } from "react"

import { Button } from "@/components/ui/Button"
import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import type { Search } from "@/hooks/search/useSearch"
import { useScrollReset } from "@/hooks/useScrollReset"
import type { GroupName, Hit, ResultGroup } from "@/lib/search/everything"
import { searchTerms } from "@/lib/search/fold"

import { TermsContext } from "./Highlighted"
import { Result } from "./Result"

const PREVIEWED = 3

type Line = { id: string; hit: Hit } | { id: string; heading: ResultGroup }

function linesOf(group: ResultGroup, scope: GroupName | undefined): Line[] {
  if (scope && scope !== group.name) return []
  const hits = scope ? group.hits : group.hits.slice(0, PREVIEWED)
  const results = hits.map(hit => ({ id: `${group.name}/${hit.item.id}`, hit }))
  return [{ id: group.name, heading: group }, ...results]
}

export function ResultList({
  query,
  scope,
  groups,
  narrowTo,
  showMore,
  whenEmpty,
}: Search & { query: string; whenEmpty: ReactElement }): ReactElement {
  const scrollReset = useScrollReset(`${scope}/${query}`)

  function renderLine({ item }: { item: Line }): ReactElement {
    if ("hit" in item) return <Result hit={item.hit} />
    const { name, hits } = item.heading
    return (
      <SectionHeading title={name}>
        {!scope && hits.length > PREVIEWED && (
          <Button
            variant="ghost"
            label={`More ${name.toLowerCase()}`}
            className="-mr-3"
            onPress={() => narrowTo(name)}
          />
        )}
      </SectionHeading>
    )
  }

  return (
    <TermsContext value={searchTerms(query)}>
      <List
        {...scrollReset}
        data={groups.flatMap(group => linesOf(group, scope))}
        getItemType={line => ("hit" in line ? line.hit.group : "heading")}
        ListEmptyComponent={whenEmpty}
        renderItem={renderLine}
        onEndReached={showMore}
      />
    </TermsContext>
  )
}
