import { useState, type ReactElement, type RefObject } from "react"
import type { TextInput } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { AttachmentStrip } from "@/components/attachments/AttachmentStrip"
import { askForDate } from "@/components/sheets/askForDate"
import { useBodyInput } from "@/hooks/notes/useBodyInput"
import { useLineTask } from "@/hooks/notes/useLineTask"
import { showNotice } from "@/hooks/notices"
import { caretAt } from "@/lib/markdown/edit"
import { lineAt } from "@/lib/markdown/lines"
import { opensForReading } from "@/lib/markdown/reading"
import { plainWords } from "@/lib/markdown/spans"
import type { NoteDraft } from "@/lib/notes/draft"
import type { Direction } from "@/lib/notes/history"

import { ReadingView } from "../reader/ReadingView"
import { BodyEditor } from "./BodyEditor"
import { NoteTools } from "./NoteTools"

interface Props {
  /** Whichever field takes typing: the body's, or the checklist's add row. */
  fieldRef: RefObject<TextInput | null>
  noteId: string
  draft: NoteDraft
  body: string
  isNew: boolean
  isLocked: boolean
  asChecklist: boolean
}

/** An open note below its title, for reading or for editing. */
export function NoteBody({
  fieldRef,
  noteId,
  draft,
  body,
  isNew,
  isLocked,
  asChecklist,
}: Props): ReactElement {
  const input = useBodyInput(draft, body)
  const { select } = input
  const addTask = useLineTask(noteId, draft)
  const [isReading, setIsReading] = useState(() => asChecklist || opensForReading(body))
  const [wantsKeyboard, setWantsKeyboard] = useState(isNew)

  function read(): void {
    setWantsKeyboard(false)
    setIsReading(true)
  }

  function editAt(caret: number): void {
    if (!draft.addItem()) return
    select(caretAt(Math.min(caret, draft.state.getState().text?.body.length ?? 0)))
    setWantsKeyboard(true)
    setIsReading(false)
  }

  function step(direction: Direction): void {
    if (!isReading) fieldRef.current?.focus()
    const changed = draft.step(direction)
    if (changed) select(changed)
  }

  async function makeTask(): Promise<void> {
    const words = plainWords(lineAt(body, input.current.selection.start).text)
    if (words === "") return showNotice("Put the cursor on the line that should become a task.")
    const day = await askForDate({ title: `Task: ${words}`, mode: "date", value: null })
    if (day) await addTask(words, day)
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <NoteTools
        noteId={noteId}
        draft={draft}
        isReading={isReading}
        onStep={step}
        onSwitchView={isReading ? () => editAt(Infinity) : read}
        onMakeTask={isReading || isLocked ? undefined : makeTask}
      />
      <AttachmentStrip ownerId={noteId} />
      {isReading ? (
        <ReadingView
          fieldRef={fieldRef}
          draft={draft}
          body={body}
          asChecklist={asChecklist}
          autoFocus={wantsKeyboard}
          isSecret={isLocked}
          onEdit={editAt}
          onAddTask={isLocked ? undefined : addTask}
        />
      ) : (
        <BodyEditor
          fieldRef={fieldRef}
          input={input}
          autoFocus={wantsKeyboard}
          isSecret={isLocked}
        />
      )}
    </KeyboardAvoidingView>
  )
}
