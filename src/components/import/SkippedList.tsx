import type { ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { List } from "@/components/ui/List"
import { Row } from "@/components/ui/Row"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { groupBy } from "@/lib/lists"

export interface SkippedItem {
  /** A file's name, or "Line 12". */
  name: string
  detail?: string
  reason: string
}

type Line = { id: string } & ({ reason: string; count: number } | { item: SkippedItem })

const FEW_LINES = 12

/** The rarest reason comes first, so that a thousand alike can't bury it. */
function linesOf(items: readonly SkippedItem[]): Line[] {
  return [...groupBy(items, item => item.reason)]
    .sort(([, a], [, b]) => a.length - b.length)
    .flatMap(([reason, group]) => [
      { id: reason, reason, count: group.length },
      ...group.map((item, index) => ({ id: `${index} ${reason}`, item })),
    ])
}

function drawLine(line: Line): ReactElement {
  if ("item" in line) return <Row title={line.item.name} detail={line.item.detail} />
  return (
    <SectionHeading title={line.reason}>
      <Text variant="caption">{line.count}</Text>
    </SectionHeading>
  )
}

/** What an import left out, under each reason. A long list scrolls in a box of its own. */
export function SkippedList({ items }: { items: readonly SkippedItem[] }): ReactElement {
  const { height } = useWindowDimensions()
  const lines = linesOf(items)
  if (lines.length <= FEW_LINES) {
    return (
      <View>
        {lines.map(line => (
          <View key={line.id}>{drawLine(line)}</View>
        ))}
      </View>
    )
  }
  return (
    <View style={{ height: height * 0.6 }}>
      <List
        nestedScrollEnabled
        data={lines}
        contentContainerStyle={undefined}
        getItemType={line => ("item" in line ? "item" : "reason")}
        renderItem={({ item }) => drawLine(item)}
      />
    </View>
  )
}
