import type { StaticScreenProps } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import { useRef, type ReactElement } from "react"
import type { TextInput } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { Input } from "@/components/form/Input"
import { SaveBadge } from "@/components/notes/SaveBadge"
import { useNoteActions } from "@/components/notes/useNoteActions"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { modules } from "@/components/shell/modules"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { useNoteDraft } from "@/hooks/notes/useNoteDraft"
import { useCommit } from "@/hooks/useCommit"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { discardIfBlank, isBlank } from "@/lib/notes/actions"

/** Edits the note with this id, or starts one under it. */
export function NoteEditorScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { id } = route.params
  const store = useRecordStore()
  const commit = useCommit()
  const actions = useNoteActions()
  const note = useRecords(({ notes }) => notes.get(id))
  const draft = useNoteDraft(id, { title: note?.title ?? "", body: note?.body ?? "" })
  const body = useRef<TextInput>(null)

  const leave = useLeaveGuard(
    draft.status !== "saved" || (note !== undefined && isBlank(note)),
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

  async function openMenu(): Promise<void> {
    const saved = (await draft.flush()) && store.records().notes.get(id)
    if (saved) await actions.openMenu(saved, leave)
  }

  return (
    <Screen
      hue={modules.Notes.hue}
      title={
        <Input
          aria-label="Title"
          placeholder="Title"
          value={draft.text.title}
          enterKeyHint="next"
          submitBehavior="submit"
          className="min-h-11 font-semibold text-[20px]"
          onChangeText={title => draft.edit({ title })}
          onSubmitEditing={() => body.current?.focus()}
        />
      }
      actions={
        <>
          {(note || draft.status === "failed") && <SaveBadge status={draft.status} />}
          <IconButton
            icon={EllipsisVertical}
            label="Note options"
            disabled={!note && isBlank(draft.text)}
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
          value={draft.text.body}
          multiline
          autoFocus={!note}
          className="flex-1 px-4 pb-4 pt-2 leading-[24px]"
          onChangeText={text => draft.edit({ body: text })}
        />
      </KeyboardAvoidingView>
    </Screen>
  )
}
