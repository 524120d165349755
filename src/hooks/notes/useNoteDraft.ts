import { useEffect, useState } from "react"
import { useStore } from "zustand"

import { useLocks } from "@/hooks/locks/useLocks"
import { showError } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { createNoteDraft, type DraftState, type NoteDraft } from "@/lib/notes/draft"
import { lengthProblem, type NoteText } from "@/lib/notes/limits"

export interface OpenDraft extends DraftState {
  draft: NoteDraft
  /** Takes the edit, or refuses all of it with a message if it is too long. */
  edit(fields: Partial<NoteText>): void
}

export function useNoteDraft(id: string): OpenDraft {
  const { cryptography, foreground } = useServices()
  const store = useRecordStore()
  const locks = useLocks()
  const commit = useCommit()
  const [draft] = useState(() => createNoteDraft(id, { store, locks, cryptography, commit }))
  const { text, status } = useStore(draft.state)

  useEffect(() => draft.watch(), [draft])
  useEffect(() => foreground.onChange(() => void draft.flush()), [foreground, draft])

  function edit(fields: Partial<NoteText>): void {
    if (!text) return
    const edited = { ...text, ...fields }
    const problem = lengthProblem(edited)
    if (problem) showError(`${problem} That text wasn’t added.`)
    else draft.edit(edited)
  }

  return { draft, text, status, edit }
}
