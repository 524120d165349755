import type { ReactElement } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"

const DIGIT_WIDTH = 9
const NARROW_WIDTH = 4

// Rows are laid out one by one, for screen readers, so the columns' widths are worked out here.
function widthOf(text: string): number {
  const wide = text.replace(/[.,'\sil]/g, "").length
  return wide * DIGIT_WIDTH + (text.length - wide + 1) * NARROW_WIDTH
}

interface Props {
  headings: string[]
  rows: string[][]
}

/** Columns of figures. The table scrolls sideways rather than break a number. */
export function FigureTable({ headings, rows }: Props): ReactElement {
  const { fontScale } = useWindowDimensions()
  const lines = [headings, ...rows]
  const widths = headings.map(
    (_, column) => Math.max(...lines.map(line => widthOf(line[column]))) * fontScale
  )
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View role="table" className="grow">
        {lines.map((cells, line) => (
          <View
            key={line}
            accessible
            role="row"
            className="flex-row border-b border-border px-4 py-2.5"
          >
            {cells.map((cell, column) => (
              <Text
                key={column}
                role={line === 0 ? "columnheader" : "cell"}
                variant="caption"
                className={classes(line > 0 && "text-foreground", column > 0 && "grow text-right")}
                style={{ width: widths[column], fontVariant: ["tabular-nums"] }}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  )
}
