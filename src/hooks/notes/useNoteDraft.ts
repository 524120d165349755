import { useEffect, useState } from "react"

import { useLocks } from "@/hooks/locks/useLocks"
import { showError } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { createNoteDraft, type NoteDraft } from "@/lib/notes/draft"

export function useNoteDraft(id: string, startIn?: string): NoteDraft {
  const { cryptography, foreground } = useServices()
  const store = useRecordStore()
  const locks = useLocks()
  const commit = useCommit()
  const [draft] = useState(() =>
    createNoteDraft(id, { store, locks, cryptography, commit, onRefused: showError }, startIn)
  )

  useEffect(() => draft.watch(), [draft])
  useEffect(() => foreground.onChange(() => void draft.flush()), [foreground, draft])

  return draft
}
