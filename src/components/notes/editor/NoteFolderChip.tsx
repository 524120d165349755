import FolderIcon from "lucide-react-native/icons/folder"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { useFolderActions } from "@/components/folders/useFolderActions"
import { Chip } from "@/components/ui/Chip"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import type { NoteDraft } from "@/lib/notes/draft"

interface Props {
  noteId: string
  draft: NoteDraft
}

export function NoteFolderChip({ noteId, draft }: Props): ReactElement {
  const store = useRecordStore()
  const { chooseFolder, chooseAndMove } = useFolderActions()
  const startIn = useStore(draft.state, state => state.startIn)
  const folder = useRecords(({ notes, folders }) => {
    const note = notes.get(noteId)
    return folders.get(note ? note.folderId : startIn)
  })

  async function change(): Promise<void> {
    await draft.flush()
    const note = store.records().notes.get(noteId)
    if (note) return chooseAndMove(note)
    const chosen = await chooseFolder(startIn)
    if (chosen !== undefined) draft.setStartIn(chosen)
  }

  return (
    <Chip
      icon={FolderIcon}
      label={folder?.name ?? "No folder"}
      spokenLabel={folder && `Folder: ${folder.name}`}
      hue={folder?.hue}
      selected={folder !== undefined}
      onPress={change}
    />
  )
}
