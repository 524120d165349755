import { useIsFocused } from "@react-navigation/native"
import { useLayoutEffect, useState } from "react"

import { useRecordStore } from "@/hooks/useRecords"
import { lockedCount } from "@/lib/notes/list"
import type { Note } from "@/lib/records/schemas/note"
import type { Table } from "@/lib/records/table"

/**
 * The notes for a list, which doesn't follow each autosave while it is covered by an editor.
 * It does follow a lock, so that it never holds a locked note's old preview.
 */
export function useListedNotes(): Table<Note> {
  const store = useRecordStore()
  const isFocused = useIsFocused()
  const [listed, setListed] = useState(() => store.records().notes)

  useLayoutEffect(() => {
    function catchUp(): void {
      const { notes } = store.records()
      if (isFocused || lockedCount(notes) !== lockedCount(listed)) setListed(notes)
    }
    catchUp()
    return store.state.subscribe(catchUp)
  }, [store, isFocused, listed])

  return listed
}
