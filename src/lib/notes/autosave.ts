import { createQueue } from "@/lib/scheduling"

export type SaveStatus = "saved" | "unsaved" | "failed"

export interface Autosave<Draft> {
  edit(draft: Draft): void
  /** Saves now, and says whether storage then holds the latest draft. */
  flush(): Promise<boolean>
  /** Forgets what is unsaved. */
  discard(): void
}

// Counted from the first unsaved keystroke, not the last, so steady typing is saved too.
const SAVE_DELAY_MS = 400

export function createAutosave<Draft>(
  save: (draft: Draft) => Promise<boolean>,
  onStatus: (status: SaveStatus) => void
): Autosave<Draft> {
  const enqueue = createQueue()
  let unsaved: Draft | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let isFailing = false

  function stopTimer(): void {
    clearTimeout(timer)
    timer = undefined
  }

  function flush(): Promise<boolean> {
    stopTimer()
    return enqueue(async () => {
      while (unsaved !== null) {
        const draft = unsaved
        isFailing = !(await save(draft))
        if (isFailing) {
          onStatus("failed")
          return false
        }
        if (unsaved === draft) unsaved = null
      }
      onStatus("saved")
      return true
    })
  }

  return {
    flush,
    edit(draft) {
      unsaved = draft
      if (!isFailing) onStatus("unsaved")
      timer ??= setTimeout(flush, SAVE_DELAY_MS)
    },
    discard() {
      stopTimer()
      unsaved = null
    },
  }
}
