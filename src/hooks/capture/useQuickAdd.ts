import { useRef, useState } from "react"

import { useAttempt } from "@/hooks/useAttempt"
import { useHaptic } from "@/hooks/useHaptic"
import { useNow } from "@/hooks/useNow"
import { useRecordStore, useStoreState } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { useSingleRun } from "@/hooks/useSingleRun"
import {
  picksAfterEdit,
  prepareReading,
  readEntry,
  type Entry,
  type Picks,
} from "@/lib/capture/entry"
import { describeSaved } from "@/lib/capture/kinds"
import { saveEntry } from "@/lib/capture/save"
import { newId } from "@/lib/ids"
import { isAllRead } from "@/lib/records/store"

import { useFullForm } from "./useFullForm"

interface Draft {
  text: string
  picks: Picks
  error?: string
}

export interface QuickAdd extends Omit<Draft, "picks"> {
  /** Null while nothing is typed. */
  entry: Entry | null
  prepare(): void
  type(text: string): void
  pick(picks: Picks): void
  save(): void
  openForm(): void
}

const EMPTY: Draft = { text: "", picks: {} }

export function useQuickAdd(afterSave: () => void): QuickAdd {
  const store = useRecordStore()
  const haptic = useHaptic()
  const setting = { now: useNow(), countryCode: useCountry().code }
  // Typing may start while launch is still reading the ledger; the preview follows once it has.
  const ledger = useStoreState(state => (isAllRead(state) ? state.records : null))
  const context = ledger && { ...setting, ledger }
  const isPrepared = useRef(false)
  const [{ text, picks, error }, setDraft] = useState(EMPTY)
  const attempt = useAttempt(message => setDraft(draft => ({ ...draft, error: message })))
  const fullForm = useFullForm(() => setDraft(EMPTY))
  const entry = !context || text.trim() === "" ? null : readEntry(text, picks, context)

  const saveThen = useSingleRun(async (next: (id: string | null) => void) => {
    if (!entry) return
    const id = newId()
    const isSaved = await attempt(
      () => store.commit(saveEntry(id, entry), { undo: describeSaved(entry) }),
      "Couldn’t save. Check that the phone has free space, then try again."
    )
    if (isSaved) {
      haptic()
      // What was typed during the save starts the next item.
      setDraft(({ text: latest }) => ({
        text: latest.startsWith(text) ? latest.slice(text.length) : latest,
        picks: {},
      }))
    }
    next(isSaved ? id : null)
  })

  return {
    text,
    error,
    entry,
    async prepare() {
      if (isPrepared.current) return
      isPrepared.current = true
      await store.whenRead()
      const { records } = store.state.getState()
      if (records) await prepareReading({ ...setting, ledger: records })
    },
    type: typed =>
      setDraft({
        text: typed,
        picks: context ? picksAfterEdit(picks, [text, typed], context) : {},
      }),
    pick: picked => setDraft(draft => ({ text: draft.text, picks: { ...draft.picks, ...picked } })),
    save: () => saveThen(afterSave),
    openForm() {
      // The note editor has no Save, so a note is stored on the way there.
      if (entry?.kind === "note") saveThen(id => id && fullForm.openNote(id))
      else if (entry) fullForm.open(entry)
    },
  }
}
