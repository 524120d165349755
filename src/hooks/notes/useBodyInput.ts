import { useState } from "react"
import type { TextInputChangeEvent, TextInputProps } from "react-native"

import { caretAt, type Edit, type Selection } from "@/lib/markdown/edit"
import { continueList, restoreMarker } from "@/lib/markdown/lines"
import type { NoteDraft } from "@/lib/notes/draft"

export interface BodyInput {
  current: Edit
  apply(edit: Edit): void
  select(selection: Selection): void
  inputProps: Pick<TextInputProps, "value" | "selection" | "onChange" | "onSelectionChange">
}

/** Phones send the selection with each change, which React Native's TypeScript types leave out. */
type Change = TextInputChangeEvent["nativeEvent"] & { selection?: Selection }

/** Ties the body's text field to the draft, and follows its caret. */
export function useBodyInput(draft: NoteDraft, body: string): BodyInput {
  // The field is told where its caret is only when the app moves it, or it would fight the keyboard.
  const [{ selection, isPlaced }, setCaret] = useState({ selection: caretAt(0), isPlaced: false })
  const current = { text: body, selection }
  const select = (placed: Selection): void => setCaret({ selection: placed, isPlaced: true })

  function follow(moved: Selection): void {
    // A keystroke reports its caret twice: with the text, and then alone.
    setCaret(caret =>
      !caret.isPlaced && caret.selection.start === moved.start && caret.selection.end === moved.end
        ? caret
        : { selection: moved, isPlaced: false }
    )
  }

  function apply(edit: Edit): void {
    if (edit.text === body || draft.edit({ body: edit.text })) select(edit.selection)
  }

  function type({ text, selection: reported }: Change): void {
    const caret = reported?.end ?? Math.max(0, selection.end + text.length - body.length)
    const continued = continueList(body, text, caret) ?? restoreMarker(current, text, caret)
    if (continued) apply(continued)
    else if (draft.edit({ body: text }, caret)) follow(caretAt(caret))
  }

  return {
    current,
    apply,
    select,
    inputProps: {
      value: body,
      selection: isPlaced ? selection : undefined,
      onChange: event => type(event.nativeEvent),
      onSelectionChange: event => follow(event.nativeEvent.selection),
    },
  }
}
