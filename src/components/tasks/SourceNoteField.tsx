import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { modules } from "@/components/shell/modules"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useRecords } from "@/hooks/useRecords"
import { summariseNote } from "@/lib/notes/summary"

/** Leads back to the note that a task was made from, unless that is in Trash. */
export function SourceNoteField({ taskId }: { taskId: string }): ReactElement | null {
  const navigation = useNavigation()
  const note = useRecords(({ notes, tasks }) => notes.get(tasks.get(taskId)?.noteId))
  if (!note || note.trash) return null

  const { heading } = summariseNote(note)
  return (
    <Field label="From the note">
      <ChipRow>
        <Chip
          {...modules.Notes}
          selected
          label={heading}
          spokenLabel={`Open the note ${heading}`}
          onPress={() => navigation.navigate("NoteEditor", { id: note.id }, { pop: true })}
        />
      </ChipRow>
    </Field>
  )
}
