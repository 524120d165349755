import FolderInput from "lucide-react-native/icons/folder-input"
import Lock from "lucide-react-native/icons/lock"
import LockOpen from "lucide-react-native/icons/lock-open"
import Pin from "lucide-react-native/icons/pin"
import PinOff from "lucide-react-native/icons/pin-off"
import Share2 from "lucide-react-native/icons/share-2"
import Trash from "lucide-react-native/icons/trash"

import { useFolderActions } from "@/components/folders/useFolderActions"
import { usePin } from "@/components/locks/usePin"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { showMenu, type MenuItem } from "@/components/sheets/showMenu"
import { modules } from "@/components/shell/modules"
import { showNotice } from "@/hooks/notices"
import { useAttempt } from "@/hooks/useAttempt"
import { useCommit } from "@/hooks/useCommit"
import { useDateFormat } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { deleteNote, isBlank, setNotePinned } from "@/lib/notes/actions"
import type { NoteDraft } from "@/lib/notes/draft"
import { setNoteLocked, unsealBody } from "@/lib/notes/locking"
import { asSharedText, summariseNote } from "@/lib/notes/summary"
import type { Note } from "@/lib/records/schemas/note"
import type { Key } from "@/lib/sealing/keys"
import { TRASH_DAYS } from "@/lib/trash/mark"

/** The editor that a menu was opened from. */
interface Editor {
  draft: NoteDraft
  attachItem: MenuItem
}

export interface NoteActions {
  pinItem(note: Note): MenuItem
  deleteItem(note: Note): MenuItem
  openMenu(note: Note, editor?: Editor): Promise<void>
}

/** What can be done to a note, the same from a swipe, the list's menu and the editor's. */
export function useNoteActions(): NoteActions {
  const { cryptography, sharing } = useServices()
  const pin = usePin()
  const { chooseAndMove } = useFolderActions()
  const commit = useCommit()
  const attempt = useAttempt()
  const format = useDateFormat()

  const pinItem = ({ id, pinned }: Note): MenuItem => ({
    label: pinned ? "Unpin" : "Pin",
    icon: pinned ? PinOff : Pin,
    onPress: () => commit(setNotePinned(id, !pinned)),
  })

  // A note that is open has already been given its PIN.
  const keyFor = async (title: string, editor?: Editor): Promise<Key | undefined> =>
    editor?.draft.heldKey() ?? pin.ask(title)

  const lockItem = ({ id, locked }: Note, editor?: Editor): MenuItem => ({
    label: locked ? "Unlock" : "Lock",
    icon: locked ? LockOpen : Lock,
    onPress: async () => {
      const key = await pin.askOrChoose(locked ? "Unlock this note" : "Lock this note")
      if (!key) return
      editor?.draft.holdKey(key)
      if (await commit(setNoteLocked(cryptography, key, id, !locked)))
        showNotice(locked ? "Note unlocked" : "Note locked. Its title stays visible.")
    },
  })

  async function share(note: Note, editor?: Editor): Promise<void> {
    const key = note.locked ? await keyFor("Share this note", editor) : undefined
    if (note.locked && !key) return
    const body = key ? await unsealBody(cryptography, key, note) : note.body
    await sharing.shareText(note.title, asSharedText({ ...note, body }))
  }

  const shareItem = (note: Note, editor?: Editor): MenuItem => ({
    label: "Share",
    icon: Share2,
    onPress: () => attempt(() => share(note, editor), "Couldn’t open the share sheet."),
  })

  const deleteItem = (note: Note, editor?: Editor): MenuItem => ({
    label: "Delete",
    icon: Trash,
    isDestructive: true,
    onPress: async () => {
      const isSure = await askToConfirm({
        title: "Delete this note?",
        message: `“${summariseNote(note).heading}” stays in Trash for ${TRASH_DAYS} days.`,
        confirmLabel: "Delete",
        isDestructive: true,
      })
      if (!isSure || (note.locked && !(await keyFor("Delete this note", editor)))) return
      await commit(deleteNote(note.id), { undo: "Moved to Trash" })
    },
  })

  const openMenu = (note: Note, editor?: Editor): Promise<void> =>
    showMenu({
      title: summariseNote(note).heading,
      ...modules.Notes,
      details: [
        ["Created", format.instant(note.createdAt)],
        ["Changed", format.instant(note.updatedAt)],
      ],
      items: [
        pinItem(note),
        editor?.attachItem ?? false,
        { label: "Move to a folder", icon: FolderInput, onPress: () => chooseAndMove(note) },
        lockItem(note, editor),
        !isBlank(note) && shareItem(note, editor),
        deleteItem(note, editor),
      ],
    })

  return { pinItem, deleteItem, openMenu }
}
