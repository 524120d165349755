import { importNotes } from "@/lib/import/notes/importNotes"
import { ignoreProgress } from "@/lib/progress"

import { createTestPhone } from "./locks"

/** A launched phone. `bringIn` imports files given by name; `filed` lists where the notes went. */
export async function openImportingPhone() {
  const phone = createTestPhone()
  const { store } = await phone.launch()
  function bringIn(files, report = ignoreProgress) {
    const picked = Object.entries(files).map(([name, content]) => phone.pick(name, content, ""))
    return importNotes(store, phone, picked, report)
  }
  const notes = () => store.records().notes.all()
  const folderOf = note => store.records().folders.get(note.folderId)?.name ?? ""
  const filed = () => notes().map(note => [folderOf(note), note.title, note.body])
  return { ...phone, store, bringIn, notes, folderOf, filed }
}
