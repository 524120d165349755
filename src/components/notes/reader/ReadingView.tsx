import type { FlashListRef } from "@shopify/flash-list"
import BookOpen from "lucide-react-native/icons/book-open"
import ListTodo from "lucide-react-native/icons/list-todo"
import { useEffect, useRef, type ReactElement, type RefObject } from "react"
import type { TextInput } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { List } from "@/components/ui/List"
import type { AddLineTask } from "@/hooks/notes/useLineTask"
import { useRows } from "@/hooks/notes/useRows"
import { useCopy } from "@/hooks/useCopy"
import { isTicked, setTicked } from "@/lib/markdown/checklist"
import { endOfRow, linesOf, wordsAround } from "@/lib/markdown/reading"
import type { Row } from "@/lib/markdown/rows"
import type { NoteDraft } from "@/lib/notes/draft"

import { AddItemRow } from "./AddItemRow"
import { ReadingRow } from "./ReadingRow"
import { showLineMenu } from "./showLineMenu"

const CONTENT_STYLE = { paddingTop: 8, paddingBottom: 16 }
const typeOf = (row: Row): string => (row.boxAt === undefined ? row.kind : "box")

interface Props {
  fieldRef: RefObject<TextInput | null>
  draft: NoteDraft
  body: string
  /** Offers the add row before there is any item. */
  asChecklist: boolean
  autoFocus: boolean
  isSecret: boolean
  onEdit(caret: number): void
  onAddTask?: AddLineTask
}

export function ReadingView({
  fieldRef,
  draft,
  body,
  asChecklist,
  autoFocus,
  isSecret,
  onEdit,
  onAddTask,
}: Props): ReactElement {
  const rows = useRows(body)
  const copy = useCopy()
  const list = useRef<FlashListRef<Row>>(null)
  const hasJustAdded = useRef(false)
  const lastItem = rows.findLastIndex(row => row.boxAt !== undefined)

  useEffect(() => {
    if (hasJustAdded.current) list.current?.scrollToIndex({ index: lastItem, viewPosition: 0.5 })
    hasJustAdded.current = false
  }, [lastItem])

  // Read when needed, so that a tick draws its own row again and no other.
  const latestBody = (): string => draft.state.getState().text?.body ?? ""

  function tick(boxAt: number, ticked: boolean): void {
    draft.edit({ body: setTicked(latestBody(), boxAt, ticked) })
  }

  const openMenu = (row: Row): Promise<void> =>
    showLineMenu({
      lines: linesOf(row),
      isSecret,
      onAddTask,
      onCopy: () => copy(wordsAround(rows, row)),
      onEdit: () => onEdit(endOfRow(latestBody(), rows, row)),
    })

  return (
    <>
      <List
        {...{ ref: list }}
        data={rows}
        getItemType={typeOf}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => (
          <ReadingRow
            row={item}
            isDone={item.boxAt !== undefined && isTicked(body, item.boxAt)}
            onTick={tick}
            onPress={openMenu}
          />
        )}
        ListEmptyComponent={
          asChecklist ? (
            <EmptyState
              icon={ListTodo}
              title="A new checklist"
              message="Add its first item below."
            />
          ) : (
            <EmptyState
              icon={BookOpen}
              title="Nothing to read"
              message="This note has no text yet."
            >
              <Button variant="tinted" label="Start writing" onPress={() => onEdit(0)} />
            </EmptyState>
          )
        }
      />
      {(asChecklist || lastItem >= 0) && (
        <AddItemRow
          fieldRef={fieldRef}
          draft={draft}
          autoFocus={autoFocus}
          isSecret={isSecret}
          onAdded={() => {
            hasJustAdded.current = true
          }}
        />
      )}
    </>
  )
}
