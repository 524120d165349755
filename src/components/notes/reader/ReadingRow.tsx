import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Checkbox } from "@/components/ui/Checkbox"
import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import { spansOf } from "@/lib/markdown/reading"
import type { Row } from "@/lib/markdown/rows"
import { wordsIn } from "@/lib/markdown/spans"

import { RowContent } from "./RowContent"

const INDENT = 24
/** Deeper nesting is drawn at this depth, to leave room for the words. */
const MOST_INDENTS = 4

interface Props {
  row: Row
  isDone: boolean
  onTick(boxAt: number, ticked: boolean): void
  onPress(row: Row): void
}

export function ReadingRow({ row, isDone, onTick, onPress }: Props): ReactElement {
  const { kind, quotes, lists, bullet, boxAt } = row
  const words = wordsIn(spansOf(row)).trim()
  const indents = Math.min(bullet ? lists - 1 : lists, MOST_INDENTS)
  const content = <RowContent row={row} isDone={isDone} />
  const frame = classes(
    "flex-1",
    row.passage && [!row.joinsAbove && "pt-2.5", !row.joinsBelow && "pb-2.5"],
    kind === "code" && "bg-muted px-3"
  )
  return (
    <View className="flex-row px-4">
      {Array.from({ length: Math.min(quotes, MOST_INDENTS) }, (_, depth) => (
        <View key={depth} className="mr-3 w-[3px] bg-orange-ink opacity-50" />
      ))}
      <View className="flex-1 flex-row items-start" style={{ marginLeft: indents * INDENT }}>
        {boxAt !== undefined ? (
          <View className="-ml-2.5">
            <Checkbox
              label={words || "Empty item"}
              checked={isDone}
              onChange={ticked => onTick(boxAt, ticked)}
            />
          </View>
        ) : bullet ? (
          <Text className="min-w-6 pr-1.5 pt-2.5 text-center font-semibold leading-[24px] text-muted-foreground">
            {bullet}
          </Text>
        ) : null}
        {words === "" ? (
          <View className={frame}>{content}</View>
        ) : (
          <Pressable
            role="button"
            testID="note-line"
            className={classes(frame, "min-h-11 active:opacity-60")}
            onPress={() => onPress(row)}
          >
            {content}
          </Pressable>
        )}
      </View>
    </View>
  )
}
