import { useCommit } from "@/hooks/useCommit"
import { useDateFormat } from "@/hooks/useRegion"
import type { NoteDraft } from "@/lib/notes/draft"
import { addTaskFromLine } from "@/lib/notes/lineTask"

export type AddLineTask = (words: string, day: string) => Promise<void>

export function useLineTask(noteId: string, draft: NoteDraft): AddLineTask {
  const commit = useCommit()
  const format = useDateFormat()
  return async (words, day) => {
    // Saved first: the task needs a note to link to, and a later save would withdraw the undo.
    if (await draft.flush())
      await commit(addTaskFromLine(noteId, words, day), { undo: `Task added · ${format.day(day)}` })
  }
}
