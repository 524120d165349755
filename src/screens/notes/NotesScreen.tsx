import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import ListTodo from "lucide-react-native/icons/list-todo"
import Plus from "lucide-react-native/icons/plus"
import { useDeferredValue, useEffect, useState, type ReactElement } from "react"

import { FolderFilter } from "@/components/folders/FolderFilter"
import { SearchBox } from "@/components/form/SearchBox"
import { NoNotes } from "@/components/notes/NoNotes"
import { NoteRow } from "@/components/notes/NoteRow"
import { NotesMenuButton } from "@/components/notes/NotesMenuButton"
import { useNoteActions } from "@/components/notes/useNoteActions"
import { modules } from "@/components/shell/modules"
import { IconButton } from "@/components/ui/IconButton"
import { List } from "@/components/ui/List"
import { Screen } from "@/components/ui/Screen"
import { useListedNotes } from "@/hooks/notes/useListedNotes"
import { useGrowingLimit } from "@/hooks/useGrowingLimit"
import { useRecords } from "@/hooks/useRecords"
import { useScrollReset } from "@/hooks/useScrollReset"
import { newId } from "@/lib/ids"
import { listNotes, noteSearch } from "@/lib/notes/list"

type Props = StaticScreenProps<{ folderId?: string } | undefined>

export function NotesScreen({ route }: Props): ReactElement {
  const navigation = useNavigation()
  const actions = useNoteActions()
  const notes = useListedNotes()
  const folder = useRecords(({ folders }) => folders.get(route.params?.folderId))
  const folderId = folder?.id
  const [query, setQuery] = useState("")
  const sought = useDeferredValue(query)
  const subject = `${folderId} ${sought}`
  const scroll = useScrollReset(subject)
  const [limit, grow] = useGrowingLimit(subject)

  const show = (id?: string): void => navigation.navigate("Notes", { folderId: id })

  function add(asChecklist?: boolean): void {
    // The second tap of a double tap would stack another editor.
    if (navigation.isFocused())
      navigation.navigate("NoteEditor", { id: newId(), folderId, asChecklist })
  }

  useEffect(() => void noteSearch.prepare(notes), [notes])

  const listed = listNotes(notes, sought, folderId)
  const shown = listed.slice(0, limit)

  return (
    <Screen
      title={folder?.name ?? "Notes"}
      hue={modules.Notes.hue}
      actions={
        <>
          <IconButton icon={ListTodo} label="New checklist" onPress={() => add(true)} />
          <NotesMenuButton folder={folder} />
        </>
      }
      mainAction={{ label: "New note", icon: Plus, onPress: add }}
    >
      {(query !== "" || listNotes(notes, "").length > 0) && (
        <SearchBox label="Search notes" value={query} onChange={setQuery} />
      )}
      <FolderFilter folderId={folderId} onChange={show} />
      <List
        {...scroll}
        data={shown}
        onEndReached={listed.length > limit ? grow : undefined}
        renderItem={({ item }) => <NoteRow note={item} actions={actions} />}
        ListEmptyComponent={
          <NoNotes
            folder={folder}
            isSearching={sought.trim() !== ""}
            onWrite={add}
            onShowAll={show}
          />
        }
      />
    </Screen>
  )
}
