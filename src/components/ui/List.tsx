import { FlashList, type FlashListProps } from "@shopify/flash-list"
import type { ReactElement } from "react"

import { FLOATING_BUTTON_ROOM } from "./Screen"

const idOf = (item: { id: string }): string => item.id
// Otherwise a row that moves to the top would arrive above the visible part.
const STAY_AT_OFFSET = { disabled: true }
const CONTENT_STYLE = { paddingBottom: FLOATING_BUTTON_ROOM }

/** A long list that draws only the rows in view. */
export function List<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  )
}
