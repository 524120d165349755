import type { ReactElement } from "react"

import { List } from "@/components/ui/List"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { joinLists } from "@/lib/lists"
import type { Identified } from "@/lib/records/table"

interface Heading extends Identified {
  count: number
}

interface Props<Item> {
  /** The rows under each heading. A heading without rows is left out. */
  groups: Record<string, readonly Item[]>
  renderRow(item: Item): ReactElement
  header?: ReactElement
  whenEmpty: ReactElement
}

const isHeading = (line: Identified): line is Heading => "count" in line

export function HeadedList<Item extends Identified>({
  groups,
  renderRow,
  header,
  whenEmpty,
}: Props<Item>): ReactElement {
  const lines = joinLists<Item | Heading>(
    Object.entries(groups).flatMap<readonly (Item | Heading)[]>(([id, items]) =>
      items.length > 0 ? [[{ id, count: items.length }], items] : []
    )
  )
  return (
    <List
      data={lines}
      getItemType={line => (isHeading(line) ? "heading" : "row")}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item }) =>
        isHeading(item) ? (
          <SectionHeading title={item.id}>
            <Text variant="caption">{item.count}</Text>
          </SectionHeading>
        ) : (
          renderRow(item)
        )
      }
    />
  )
}
