import { useEffect, useState } from "react"

import { showError } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useServices } from "@/hooks/useServices"
import { saveNoteText } from "@/lib/notes/actions"
import { createAutosave, type SaveStatus } from "@/lib/notes/autosave"
import { lengthProblem, type NoteText } from "@/lib/notes/limits"

export interface NoteDraft {
  text: NoteText
  status: SaveStatus
  /** Takes the edit, or refuses all of it with a message if it is too long. */
  edit(fields: Partial<NoteText>): void
  flush(): Promise<boolean>
  discard(): void
}

export function useNoteDraft(id: string, initial: NoteText): NoteDraft {
  const { foreground } = useServices()
  const commit = useCommit()
  const [text, setText] = useState(initial)
  const [status, setStatus] = useState<SaveStatus>("saved")
  const [autosave] = useState(() =>
    createAutosave<NoteText>(draft => commit(saveNoteText(id, draft)), setStatus)
  )

  useEffect(() => foreground.onChange(() => void autosave.flush()), [foreground, autosave])

  function edit(fields: Partial<NoteText>): void {
    const edited = { ...text, ...fields }
    const problem = lengthProblem(edited)
    if (problem) return showError(`${problem} That text wasn’t added.`)
    setText(edited)
    autosave.edit(edited)
  }

  return { text, status, edit, flush: autosave.flush, discard: autosave.discard }
}
