import { useIsFocused, type StaticScreenProps } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Paperclip from "lucide-react-native/icons/paperclip"
import { useEffect, useRef, type ReactElement } from "react"
import type { TextInput } from "react-native"
import { useStore } from "zustand"

import { useAttach } from "@/components/attachments/useAttach"
import { Input } from "@/components/form/Input"
import { NoteBody } from "@/components/notes/editor/NoteBody"
import { NoteGate } from "@/components/notes/NoteGate"
import { SaveBadge } from "@/components/notes/SaveBadge"
import { useNoteActions } from "@/components/notes/useNoteActions"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { showMenu } from "@/components/sheets/showMenu"
import { modules } from "@/components/shell/modules"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { useSecretOnScreen } from "@/hooks/locks/useLocks"
import { useNoteDraft } from "@/hooks/notes/useNoteDraft"
import { useCommit } from "@/hooks/useCommit"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { discardIfBlank, isBlank, startNote } from "@/lib/notes/actions"
import { summariseNote } from "@/lib/notes/summary"

type Props = StaticScreenProps<{ id: string; folderId?: string; asChecklist?: boolean }>

/** Opens the note with this id, or starts one under it, in a folder or as a checklist if asked. */
export function NoteEditorScreen({ route }: Props): ReactElement | null {
  const { id, folderId, asChecklist = false } = route.params
  const store = useRecordStore()
  const commit = useCommit()
  const actions = useNoteActions()
  const note = useRecords(({ notes }) => notes.get(id))
  const attach = useAttach()
  const draft = useNoteDraft(id, folderId)
  const { text, status, item, startIn } = useStore(draft.state)
  const fieldRef = useRef<TextInput>(null)

  const leave = useLeaveGuard(
    status !== "saved" || item !== "" || (note !== undefined && isBlank(note)),
    async () => {
      const isItemAdded = draft.addItem()
      if (!(await draft.flush()) || !isItemAdded) {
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

  // Delete, Undo or a PIN reset takes the note from under its editor.
  const isGone = useIsFocused() && (note ? note.trash !== null : !text)
  useEffect(() => {
    if (isGone) leave()
  }, [isGone, leave])

  async function openMenu(): Promise<void> {
    draft.addItem()
    if (!(await draft.flush())) return
    const saved = store.records().notes.get(id)
    const attachItem = {
      label: "Attach",
      icon: Paperclip,
      onPress: () => attach(id, startNote(id, startIn)),
    }
    if (saved) await actions.openMenu(saved, { draft, attachItem })
    else await showMenu({ title: "New note", ...modules.Notes, items: [attachItem] })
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
          className="min-h-11 font-semibold text-[20px] web:text-ellipsis"
          onChangeText={title => draft.edit({ title })}
          onSubmitEditing={() => fieldRef.current?.focus()}
        />
      }
      actions={
        <>
          {(note || status === "failed") && <SaveBadge status={status} />}
          <IconButton icon={EllipsisVertical} label="Note options" onPress={openMenu} />
        </>
      }
    >
      <NoteBody
        fieldRef={fieldRef}
        noteId={id}
        draft={draft}
        body={text.body}
        isNew={!note}
        isLocked={note?.locked ?? false}
        asChecklist={asChecklist}
      />
    </Screen>
  )
}
