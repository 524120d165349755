import { TAKEOUT, zipOf } from "../noteFiles"
import { fileOf, type Leg } from "./guide"

export const noteLegs: Leg[] = [
  {
    name: "the notes list",
    routes: ["Notes", "NoteTransfer"],
    async walk(guide, app) {
      await guide.open("Notes")
      await guide.screen("Notes")
      await guide.sheet("A note's menu", /^Options for Weekend/)
      await guide.sheet("Move to a folder", "Move to a folder")
      await guide.peek("New folder", "New folder")
      await app.choice(/^Recipes/).click()
      await guide.sheet("A folder's menu", "More")
      await guide.peek("Delete a folder", "Delete folder")
      await guide.screen("Import and export", "More", "Import and export")
      await app.pick("Choose files", fileOf("takeout.zip", zipOf(TAKEOUT)))
      await app.heading("3 notes added").waitFor()
      await guide.screen("Imported notes")
      await guide.peek("Skipped files", "1 file not imported")
    },
  },
  {
    name: "the note editor",
    routes: ["NoteEditor"],
    async walk(guide, app) {
      await guide.open("Notes")
      await guide.screen("New note", "New note")
      await guide.screen("A formatted note", "Back", /^Team catch-up/)
      await guide.screen("A checklist", "Back", /^Market list/)
      await guide.sheet("A line's menu", "Coriander")
      await guide.screen("Editing a note", "Edit this line")
      await guide.peek("A line as a task", "Make this line a task")
      await guide.tap("Back")
      await guide.fill({ "Search notes": "door codes" })
      await guide.screen("A locked note", /^Door codes/)
      await guide.peek("Reset the PIN", "Forgot PIN?")
      await app.enterPin()
      await app.field("Title").waitFor()
      await guide.screen("An unlocked note")
    },
  },
]
