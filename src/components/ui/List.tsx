import { FlashList, type FlashListProps } from "@shopify/flash-list"
import { useState, type ReactElement } from "react"
import { Keyboard } from "react-native"

import { useEndPadding } from "./useEndPadding"

const idOf = (item: { id: string }): string => item.id
// Otherwise a row that moves to the top would arrive above the visible part.
const STAY_AT_OFFSET = { disabled: true }
// The first rows otherwise come two at a time, with a layout after each pair.
const FIRST_DRAW = { initialDrawBatchSize: 16 }
// Rows out of view cost as much as those in it, so most wait until the list is scrolled.
const DRAW_DISTANCE = { atRest: 40, scrolled: 250 }
// A list that grows at its end does so before a fling gets there.
const SCREENS_AHEAD = 1.5

/** A long list that draws only the rows in view. */
export function List<Item extends { id: string }>({
  onScroll,
  ...props
}: FlashListProps<Item>): ReactElement {
  const [wasScrolled, setWasScrolled] = useState(false)
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      contentContainerStyle={useEndPadding()}
      overrideProps={FIRST_DRAW}
      drawDistance={wasScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atRest}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReachedThreshold={SCREENS_AHEAD}
      {...props}
      onScroll={event => {
        if (event.nativeEvent.contentOffset.y > 0) setWasScrolled(true)
        onScroll?.(event)
      }}
    />
  )
}
