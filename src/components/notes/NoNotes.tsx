import { useNavigation } from "@react-navigation/native"
import FolderOpen from "lucide-react-native/icons/folder-open"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import type { Folder } from "@/lib/records/schemas/note"

interface Props {
  folder?: Folder
  isSearching: boolean
  onWrite(): void
  onShowAll(): void
}

/** What stands in for an empty list of notes. */
export function NoNotes({ folder, isSearching, onWrite, onShowAll }: Props): ReactElement {
  const navigation = useNavigation()
  if (isSearching)
    return (
      <EmptyState icon={SearchX} title="No notes match" message="Try fewer or different words.">
        {folder && <Button variant="tinted" label="Search all notes" onPress={onShowAll} />}
      </EmptyState>
    )
  if (folder)
    return (
      <EmptyState
        icon={FolderOpen}
        hue={folder.hue}
        title="This folder is empty"
        message="Write a note here, or move one in from its menu."
      >
        <Button variant="tinted" label="Write a note" onPress={onWrite} />
      </EmptyState>
    )
  return (
    <EmptyState
      icon={modules.Notes.icon}
      title="No notes yet"
      message="Ideas, lists and anything worth keeping. They stay on this phone."
    >
      <Button variant="tinted" label="Write your first note" onPress={onWrite} />
      <Button
        variant="ghost"
        label="Or import your notes"
        onPress={() => navigation.navigate("NoteTransfer")}
      />
    </EmptyState>
  )
}
