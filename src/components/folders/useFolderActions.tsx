import FolderIcon from "lucide-react-native/icons/folder"
import FolderMinus from "lucide-react-native/icons/folder-minus"
import FolderPlus from "lucide-react-native/icons/folder-plus"

import { askToChoose } from "@/components/sheets/askToChoose"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { openSheet } from "@/hooks/sheets"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { deleteFolder, newFolder } from "@/lib/folders/actions"
import { listFolders } from "@/lib/folders/list"
import { moveNote } from "@/lib/notes/actions"
import type { Folder, Note } from "@/lib/records/schemas/note"

import { FolderForm } from "./FolderForm"

/** Those that ask for a folder resolve to its id, or to undefined if the owner backs out. */
interface FolderActions {
  addFolder(): Promise<string | undefined>
  editFolder(folder: Folder): Promise<string | undefined>
  removeFolder(folder: Folder): Promise<void>
  /** Null stands for no folder. */
  chooseFolder(current: string | null): Promise<string | null | undefined>
  chooseAndMove(note: Note): Promise<void>
}

/** No folder has an empty id. */
const NEW_FOLDER = ""

const showForm = (title: string, folder: Folder): Promise<string | undefined> =>
  openSheet<string>(close => <FolderForm title={title} folder={folder} close={close} />)

export function useFolderActions(): FolderActions {
  const store = useRecordStore()
  const commit = useCommit()

  const addFolder = (): Promise<string | undefined> =>
    showForm("New folder", newFolder("", store.records().folders.all()))

  async function removeFolder({ id, name }: Folder): Promise<void> {
    const isSure = await askToConfirm({
      title: `Delete “${name}”?`,
      message: "Its notes are kept, in no folder.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (isSure) await commit(deleteFolder(id), { undo: "Folder deleted" })
  }

  async function chooseFolder(current: string | null): Promise<string | null | undefined> {
    const folders = listFolders(store.records().folders)
    const chosen = await askToChoose<string | null>({
      title: "Move to a folder",
      current,
      options: [
        { value: null, label: "No folder", icon: FolderMinus, hue: "slate" },
        ...folders.map(({ id, name, hue }) => ({ value: id, label: name, icon: FolderIcon, hue })),
        { value: NEW_FOLDER, label: "New folder", icon: FolderPlus, hue: "slate" },
      ],
    })
    return chosen === NEW_FOLDER ? addFolder() : chosen
  }

  async function chooseAndMove({ id, folderId }: Note): Promise<void> {
    const chosen = await chooseFolder(folderId)
    if (chosen === undefined) return
    const folder = store.records().folders.get(chosen)
    const undo = folder ? `Moved to ${folder.name}` : "Taken out of its folder"
    await commit(moveNote(id, chosen), { undo })
  }

  return {
    addFolder,
    editFolder: folder => showForm("Edit folder", folder),
    removeFolder,
    chooseFolder,
    chooseAndMove,
  }
}
