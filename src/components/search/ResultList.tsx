import type { ReactElement } from "react"
import { Keyboard } from "react-native"

import { useScrollReset } from "@/components/finance/useScrollReset"
import { Button } from "@/components/ui/Button"
import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import type { Search } from "@/hooks/search/useSearch"
import { useCountry } from "@/hooks/useRegion"
import { formatNumber } from "@/lib/money/format"
import type { Hit, ResultGroup } from "@/lib/search/everything"
import { searchTerms } from "@/lib/search/fold"

import { TermsContext } from "./Highlighted"
import { Result } from "./Result"

type Line = { id: string; hit: Hit } | { id: string; heading: ResultGroup }

function linesOf(group: ResultGroup): Line[] {
  const results = group.hits.map(hit => ({ id: `${group.name}/${hit.item.id}`, hit }))
  return [{ id: group.name, heading: group }, ...results]
}

export function ResultList({
  query,
  scope,
  shown,
  narrowTo,
  showMore,
}: Pick<Search, "query" | "scope" | "shown" | "narrowTo" | "showMore">): ReactElement {
  const country = useCountry()
  const scrollReset = useScrollReset(`${scope}/${query}`)

  function renderLine({ item }: { item: Line }): ReactElement {
    if ("hit" in item) return <Result hit={item.hit} />
    const { name, count, hits } = item.heading
    return (
      <SectionHeading title={name}>
        {!scope && count > hits.length && (
          <Button
            variant="ghost"
            label={`See all ${formatNumber(String(count), country)}`}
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
        data={shown.flatMap(linesOf)}
        getItemType={line => ("hit" in line ? line.hit.group : "heading")}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={renderLine}
        onEndReached={showMore}
      />
    </TermsContext>
  )
}
