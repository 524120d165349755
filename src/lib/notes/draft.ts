import { createStore, type StoreApi } from "zustand/vanilla"

import type { Locks } from "@/lib/locks/locks"
import type { AsyncAction } from "@/lib/records/changes"
import type { Note } from "@/lib/records/schemas/note"
import type { RecordStore } from "@/lib/records/store"
import type { Key } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"
import type { Unsubscribe } from "@/lib/services/system"

import { saveNoteText, type StoredText } from "./actions"
import { createAutosave, type SaveStatus } from "./autosave"
import type { NoteText } from "./limits"
import { sealBody, unsealBody } from "./locking"

export interface DraftState {
  /** Null for a locked note that awaits its PIN or has been deleted. */
  text: NoteText | null
  status: SaveStatus
}

/** A note in its editor. It alone holds a locked note's key and plain text. */
export interface NoteDraft {
  state: Omit<StoreApi<DraftState>, "setState">
  edit(text: NoteText): void
  /** Saves now, and says whether storage then holds the latest text. */
  flush(): Promise<boolean>
  reveal(key: Key): Promise<void>
  heldKey(): Key | null
  /** Takes the key ahead of locking the note, so that it stays open. */
  holdKey(key: Key): void
  /** Follows the note's lock and the dropping of keys until the result is called. */
  watch(): Unsubscribe
}

interface Surroundings {
  store: RecordStore
  locks: Locks
  cryptography: Cryptography
  commit(action: AsyncAction): Promise<boolean>
}

const visibleText = (note?: Note): NoteText | null =>
  note?.locked ? null : { title: note?.title ?? "", body: note?.body ?? "" }

export function createNoteDraft(
  id: string,
  { store, locks, cryptography, commit }: Surroundings
): NoteDraft {
  const stored = (): Note | undefined => store.state.getState().records?.notes.get(id)
  const isLocked = (): boolean => stored()?.locked ?? false
  const state = createStore<DraftState>(() => ({ text: visibleText(stored()), status: "saved" }))
  const autosave = createAutosave<() => Promise<StoredText>>(
    prepare => commit(async (records, now) => saveNoteText(id, await prepare())(records, now)),
    status => state.setState({ status })
  )
  let key: Key | null = null
  /** Edits that storage hadn't taken when the key was dropped. */
  let sealedEdits: Promise<StoredText> | null = null

  async function toStored(text: NoteText, withKey: Key | null): Promise<StoredText> {
    if (!withKey) return text
    const body = await sealBody(cryptography, withKey, { id, body: text.body })
    return { title: text.title, body, locked: true }
  }

  function conceal(): void {
    const { text, status } = state.getState()
    if (isLocked() && text && status !== "saved") {
      const sealed = (sealedEdits = toStored(text, key))
      autosave.edit(() => sealed)
    }
    key = null
    if (isLocked()) state.setState({ text: null })
  }

  function followLock(): void {
    if (isLocked() && key) return
    key = sealedEdits = null
    autosave.discard()
    const note = stored()
    state.setState({ text: note ? visibleText(note) : null, status: "saved" })
  }

  return {
    state,
    flush: autosave.flush,
    heldKey: () => key,
    holdKey: given => void (key = given),
    edit(text) {
      if (!state.getState().text) return
      // Settled now: what is typed into a locked note stays sealed, whatever happens to the note.
      const withKey = isLocked() ? key : null
      sealedEdits = null
      state.setState({ text })
      autosave.edit(() => toStored(text, withKey))
    },
    async reveal(given) {
      const latest = (await sealedEdits) ?? stored()
      if (!latest?.locked) return
      key = given
      const body = await unsealBody(cryptography, given, { id, body: latest.body })
      if (key) state.setState({ text: { title: latest.title, body } })
    },
    watch() {
      let wasLocked = isLocked()
      const stops = [
        locks.onKeysDropped(conceal),
        store.state.subscribe(() => {
          if (wasLocked !== isLocked()) followLock()
          wasLocked = isLocked()
        }),
      ]
      return () => stops.forEach(stop => stop())
    },
  }
}
