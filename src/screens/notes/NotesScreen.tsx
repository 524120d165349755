import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { useDeferredValue, useEffect, useState, type ReactElement } from "react"

import { SearchBox } from "@/components/form/SearchBox"
import { NoteRow } from "@/components/notes/NoteRow"
import { useNoteActions } from "@/components/notes/useNoteActions"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { List } from "@/components/ui/List"
import { Screen } from "@/components/ui/Screen"
import { useRecords } from "@/hooks/useRecords"
import { newId } from "@/lib/ids"
import { listNotes, noteSearch } from "@/lib/notes/list"

export function NotesScreen(): ReactElement {
  const navigation = useNavigation()
  const actions = useNoteActions()
  const notes = useRecords(records => records.notes)
  const [query, setQuery] = useState("")
  const shown = listNotes(notes, useDeferredValue(query))
  const add = (): void => navigation.navigate("NoteEditor", { id: newId() })

  useEffect(() => void noteSearch.prepare(notes), [notes])

  return (
    <Screen
      title="Notes"
      hue={modules.Notes.hue}
      mainAction={{ label: "New note", icon: Plus, onPress: add }}
    >
      {notes.size === 0 ? (
        <EmptyState
          icon={modules.Notes.icon}
          title="No notes yet"
          message="Ideas, lists and anything worth keeping. They stay on this phone."
        >
          <Button variant="tinted" label="Write your first note" onPress={add} />
        </EmptyState>
      ) : (
        <>
          <SearchBox label="Search notes" value={query} onChange={setQuery} />
          <List
            data={shown}
            renderItem={({ item }) => <NoteRow note={item} actions={actions} />}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No notes match"
                message="Try fewer or different words."
              />
            }
          />
        </>
      )}
    </Screen>
  )
}
