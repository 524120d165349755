import { createStore, type StoreApi } from "zustand/vanilla"

import type { Locks } from "@/lib/locks/locks"
import { withItem } from "@/lib/markdown/checklist"
import type { Selection } from "@/lib/markdown/edit"
import type { AsyncAction } from "@/lib/records/changes"
import type { Note } from "@/lib/records/schemas/note"
import type { RecordStore } from "@/lib/records/store"
import type { Key } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"
import type { Unsubscribe } from "@/lib/services/system"

import { isBlank, saveNoteText, type StoredText } from "./actions"
import { createAutosave, type SaveStatus } from "./autosave"
import { createHistory, type Direction } from "./history"
import { lengthProblem, type NoteText } from "./limits"
import { sealBody, unsealBody } from "./locking"

export interface DraftState {
  /** Null for a locked note that awaits its PIN, and for a note that is gone. */
  text: NoteText | null
  status: SaveStatus
  /** What is typed in the checklist's add row. */
  item: string
  canUndo: boolean
  canRedo: boolean
  /** The folder for a note that isn't stored yet. */
  startIn: string | null
}

/** A note in its editor. It alone holds a locked note's key, plain text and undo history. */
export interface NoteDraft {
  state: Omit<StoreApi<DraftState>, "setState">
  /** Takes the edit, or refuses all of it if it is too long. Typing gives the `caret` after it. */
  edit(fields: Partial<NoteText>, caret?: number): boolean
  /** Undoes or redoes a change to the body, and says where it was. */
  step(direction: Direction): Selection | null
  typeItem(item: string): void
  /** Moves what is in the add row into the checklist, and says whether the row is then empty. */
  addItem(): boolean
  setStartIn(folderId: string | null): void
  /** Saves now, and says whether storage then holds the latest text. */
  flush(): Promise<boolean>
  reveal(key: Key): Promise<void>
  heldKey(): Key | null
  /** Takes the key ahead of locking the note, so that it stays open. */
  holdKey(key: Key): void
  /** Follows the stored note and the dropping of keys until the result is called. */
  watch(): Unsubscribe
}

interface Surroundings {
  store: RecordStore
  locks: Locks
  cryptography: Cryptography
  commit(action: AsyncAction): Promise<boolean>
  onRefused(message: string): void
}

const NO_EDITS = { item: "", canUndo: false, canRedo: false }

const visibleText = (note?: Note): NoteText | null =>
  note?.locked ? null : { title: note?.title ?? "", body: note?.body ?? "" }

export function createNoteDraft(
  id: string,
  { store, locks, cryptography, commit, onRefused }: Surroundings,
  startIn: string | null = null
): NoteDraft {
  const stored = (): Note | undefined => store.state.getState().records?.notes.get(id)
  const isLocked = (): boolean => stored()?.locked ?? false
  const state = createStore<DraftState>(() => ({
    text: visibleText(stored()),
    status: "saved",
    startIn,
    ...NO_EDITS,
  }))
  const autosave = createAutosave<() => Promise<StoredText>>(
    prepare =>
      commit(async (records, now) =>
        saveNoteText(id, await prepare(), state.getState().startIn)(records, now)
      ),
    status => state.setState({ status })
  )
  let history = createHistory()
  let key: Key | null = null
  /** Edits that storage hadn't taken when the key was dropped. */
  let sealedEdits: Promise<StoredText> | null = null

  async function toStored(text: NoteText, withKey: Key | null): Promise<StoredText> {
    if (!withKey) return text
    const body = await sealBody(cryptography, withKey, { id, body: text.body })
    return { title: text.title, body, locked: true }
  }

  function show(text: NoteText): void {
    // Settled now: what is typed into a locked note stays sealed, whatever happens to the note.
    const withKey = isLocked() ? key : null
    sealedEdits = null
    state.setState({ text, canUndo: history.can("undo"), canRedo: history.can("redo") })
    autosave.edit(() => toStored(text, withKey))
  }

  function edit(fields: Partial<NoteText>, caret?: number): boolean {
    const { text } = state.getState()
    if (!text) return false
    const edited = { ...text, ...fields }
    const problem = lengthProblem(edited)
    if (problem) {
      onRefused(`${problem} That text wasn’t added.`)
      return false
    }
    history.record(text.body, edited.body, caret)
    show(edited)
    return true
  }

  function addItem(): boolean {
    const { text, item } = state.getState()
    if (text && item.trim() !== "" && !edit({ body: withItem(text.body, item) })) return false
    state.setState({ item: "" })
    return true
  }

  function startOver(text: NoteText | null): void {
    history = createHistory()
    state.setState({ text, ...NO_EDITS })
  }

  function conceal(): void {
    if (isLocked()) addItem()
    const { text, status } = state.getState()
    if (isLocked() && text && status !== "saved") {
      const sealed = (sealedEdits = toStored(text, key))
      autosave.edit(() => sealed)
    }
    key = null
    if (isLocked()) startOver(null)
  }

  function reload(): void {
    key = sealedEdits = null
    autosave.discard()
    const note = stored()
    startOver(note ? visibleText(note) : null)
    state.setState({ status: "saved" })
  }

  function follow(before: Note | undefined, note: Note | undefined): void {
    if (before?.locked ? !note?.locked : note?.locked && !key) return reload()
    if (!before || before.trash || (note && !note.trash)) return
    // Undo has taken the note away. What was typed since is still saved, and a blank note is just new.
    addItem()
    if (!note && !isBlank(before) && state.getState().status === "saved") startOver(null)
  }

  return {
    state,
    flush: autosave.flush,
    heldKey: () => key,
    holdKey: given => void (key = given),
    edit,
    addItem,
    typeItem: item => state.setState({ item }),
    setStartIn: folderId => state.setState({ startIn: folderId }),
    step(direction) {
      const { text } = state.getState()
      const stepped = text && history.step(direction, text.body)
      if (!stepped) return null
      show({ ...text, body: stepped.text })
      return stepped.selection
    },
    async reveal(given) {
      const latest = (await sealedEdits) ?? stored()
      if (!latest?.locked) return
      key = given
      const body = await unsealBody(cryptography, given, { id, body: latest.body })
      if (key) state.setState({ text: { title: latest.title, body } })
    },
    watch() {
      const stops = [
        locks.onKeysDropped(conceal),
        store.state.subscribe((now, before) => {
          if (now.generation !== before.generation) reload()
          else follow(before.records?.notes.get(id), stored())
        }),
      ]
      return () => stops.forEach(stop => stop())
    },
  }
}
