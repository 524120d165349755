import type { ReactElement } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import { cellSpans, spansOf } from "@/lib/markdown/reading"
import type { Row } from "@/lib/markdown/rows"

import { MONOSPACE, Spans } from "./Spans"

const HEADINGS = [
  "text-[24px] leading-[32px]",
  "text-[20px] leading-[28px]",
  "text-[17px] leading-[24px]",
]

export function RowContent({ row, isDone }: { row: Row; isDone: boolean }): ReactElement {
  const { kind, source, level, cells, quotes } = row
  if (kind === "gap") return <View className="h-2" />
  if (kind === "rule") return <View role="separator" className="my-3 h-px bg-border" />
  if (kind === "code")
    return (
      <Text className="text-sm leading-[20px]" style={MONOSPACE}>
        {source || " "}
      </Text>
    )
  if (cells)
    return (
      <View className="flex-row flex-wrap gap-x-3 border-b border-border py-2.5">
        {cells.map((cell, column) => (
          <Text key={column} variant={level ? "strong" : "body"} className="min-w-12 flex-1">
            <Spans spans={cellSpans(cell)} />
          </Text>
        ))}
      </View>
    )
  return (
    <Text
      className={classes(
        "leading-[24px]",
        level !== undefined && ["font-bold", HEADINGS[Math.min(level, HEADINGS.length) - 1]],
        (isDone || quotes > 0) && "text-muted-foreground",
        isDone && "line-through"
      )}
    >
      <Spans spans={spansOf(row)} isInHeading={kind === "heading"} />
    </Text>
  )
}
