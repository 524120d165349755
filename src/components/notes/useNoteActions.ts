import Pin from "lucide-react-native/icons/pin"
import PinOff from "lucide-react-native/icons/pin-off"
import Share2 from "lucide-react-native/icons/share-2"
import Trash from "lucide-react-native/icons/trash"

import { askToConfirm } from "@/components/sheets/askToConfirm"
import { showMenu, type MenuItem } from "@/components/sheets/showMenu"
import { modules } from "@/components/shell/modules"
import { useAttempt } from "@/hooks/useAttempt"
import { useCommit } from "@/hooks/useCommit"
import { useDateFormat } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { deleteNote, setNotePinned } from "@/lib/notes/actions"
import { asSharedText, summariseNote } from "@/lib/notes/summary"
import type { Note } from "@/lib/records/schemas/note"

export interface NoteActions {
  pinItem(note: Note): MenuItem
  deleteItem(note: Note, onDeleted?: () => void): MenuItem
  openMenu(note: Note, onDeleted?: () => void): Promise<void>
}

/** What can be done to a note, the same from a swipe, the list's menu and the editor's. */
export function useNoteActions(): NoteActions {
  const { sharing } = useServices()
  const commit = useCommit()
  const attempt = useAttempt()
  const format = useDateFormat()

  const pinItem = ({ id, pinned }: Note): MenuItem => ({
    label: pinned ? "Unpin" : "Pin",
    icon: pinned ? PinOff : Pin,
    onPress: () => commit(setNotePinned(id, !pinned)),
  })

  const shareItem = (note: Note): MenuItem => ({
    label: "Share",
    icon: Share2,
    onPress: () =>
      attempt(
        () => sharing.shareText(note.title, asSharedText(note)),
        "Couldn’t open the share sheet."
      ),
  })

  const deleteItem = (note: Note, onDeleted?: () => void): MenuItem => ({
    label: "Delete",
    icon: Trash,
    isDestructive: true,
    onPress: async () => {
      const isSure = await askToConfirm({
        title: "Delete this note?",
        message: summariseNote(note).heading,
        confirmLabel: "Delete",
        isDestructive: true,
      })
      if (isSure && (await commit(deleteNote(note.id), { undo: "Note deleted" }))) onDeleted?.()
    },
  })

  const openMenu = (note: Note, onDeleted?: () => void): Promise<void> =>
    showMenu({
      title: summariseNote(note).heading,
      ...modules.Notes,
      details: [
        ["Created", format.instant(note.createdAt)],
        ["Changed", format.instant(note.updatedAt)],
      ],
      items: [pinItem(note), shareItem(note), deleteItem(note, onDeleted)],
    })

  return { pinItem, deleteItem, openMenu }
}
