import { useIsFocused, type StaticScreenProps } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import { useEffect, useRef, type ReactElement } from "react"
import type { TextInput } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { Input } from "@/components/form/Input"
import { NoteGate } from "@/components/notes/NoteGate"
import { SaveBadge } from "@/components/notes/SaveBadge"
import { useNoteActions } from "@/components/notes/useNoteActions"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { modules } from "@/components/shell/modules"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { useSecretOnScreen } from "@/hooks/locks/useLocks"
import { useNoteDraft } from "@/hooks/notes/useNoteDraft"
import { useCommit } from "@/hooks/useCommit"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { discardIfBlank, isBlank } from "@/lib/notes/actions"
import { summariseNote } from "@/lib/notes/summary"

/** Edits the note with this id, or starts one under it. */
export function NoteEditorScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement | null {
  const { id } = route.params
  const store = useRecordStore()
  const commit = useCommit()
  const actions = useNoteActions()
  const note = useRecords(({ notes }) => notes.get(id))
  const { draft, text, status, edit } = useNoteDraft(id)
  const body = useRef<TextInput>(null)

  const leave = useLeaveGuard(
    status !== "saved" || (note !== undefined && isBlank(note)),
    async () => {
      if (!(await draft.flush())) {
        return askToConfirm({
          title: "This note isn’t saved",
          message: "If you leave now, your latest changes are lost.",
          confirmLabel: "Leave anyway",
          cancelLabel: "Keep editing",
          isDestructive: true,
        })
      }
      await commit(discardIfBlank(id))
      return true
    }
  )

  useSecretOnScreen(note?.locked === true && text !== null)

  // A PIN reset, or a delete from elsewhere, takes a locked note from under its editor.
  const isGone = useIsFocused() && !note && !text
  useEffect(() => {
    if (isGone) leave()
  }, [isGone, leave])

  async function openMenu(): Promise<void> {
    const saved = (await draft.flush()) && store.records().notes.get(id)
    if (saved) await actions.openMenu(saved, { draft, leave })
  }

  if (!text)
    return note ? <NoteGate title={summariseNote(note).heading} onOpened={draft.reveal} /> : null

  return (
    <Screen
      hue={modules.Notes.hue}
      title={
        <Input
          aria-label="Title"
          placeholder="Title"
          value={text.title}
          enterKeyHint="next"
          submitBehavior="submit"
          className="min-h-11 font-semibold text-[20px]"
          onChangeText={title => edit({ title })}
          onSubmitEditing={() => body.current?.focus()}
        />
      }
      actions={
        <>
          {(note || status === "failed") && <SaveBadge status={status} />}
          <IconButton
            icon={EllipsisVertical}
            label="Note options"
            disabled={!note && isBlank(text)}
            onPress={openMenu}
          />
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <Input
          ref={body}
          aria-label="Note"
          placeholder="Start writing"
          value={text.body}
          multiline
          autoFocus={!note}
          // Keyboards learn the words that they are allowed to correct.
          autoCorrect={!note?.locked}
          className="flex-1 px-4 pb-4 pt-2 leading-[24px]"
          onChangeText={typed => edit({ body: typed })}
        />
      </KeyboardAvoidingView>
    </Screen>
  )
}
