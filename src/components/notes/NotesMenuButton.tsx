import { useNavigation } from "@react-navigation/native"
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import FolderPen from "lucide-react-native/icons/folder-pen"
import FolderPlus from "lucide-react-native/icons/folder-plus"
import FolderX from "lucide-react-native/icons/folder-x"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"

import { useFolderActions } from "@/components/folders/useFolderActions"
import { showMenu } from "@/components/sheets/showMenu"
import { IconButton } from "@/components/ui/IconButton"
import type { Folder } from "@/lib/records/schemas/note"

/** The list's menu. With a `folder` on show, it can edit and delete that too. */
export function NotesMenuButton({ folder }: { folder?: Folder }): ReactElement {
  const navigation = useNavigation()
  const { addFolder, editFolder, removeFolder } = useFolderActions()
  const items = [
    !!folder && { label: "Edit folder", icon: FolderPen, onPress: () => editFolder(folder) },
    { label: "New folder", icon: FolderPlus, onPress: addFolder },
    {
      label: "Import and export",
      icon: ArrowDownUp,
      onPress: () => navigation.navigate("NoteTransfer"),
    },
    { label: "Trash", icon: Trash, onPress: () => navigation.navigate("Trash") },
    !!folder && {
      label: "Delete folder",
      icon: FolderX,
      isDestructive: true,
      onPress: () => removeFolder(folder),
    },
  ]
  return (
    <IconButton
      icon={EllipsisVertical}
      label="More"
      onPress={() => showMenu({ title: folder?.name ?? "Notes", items })}
    />
  )
}
