import { NoteEditorScreen } from "@/screens/notes/NoteEditorScreen"
import { NotesScreen } from "@/screens/notes/NotesScreen"

export const noteRoutes = {
  Notes: () => NotesScreen,
  NoteEditor: () => NoteEditorScreen,
}
