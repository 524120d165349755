import { createStore, type StoreApi } from "zustand/vanilla"

import { UserFacingError } from "@/lib/errors"
import { createQueue } from "@/lib/scheduling"
import type { Services } from "@/lib/services"

import {
  applyChanges,
  invert,
  patchSettings,
  put,
  type Action,
  type Applied,
  type AsyncAction,
  type Change,
} from "./changes"
import {
  collectionNames,
  mapCollections,
  type CollectionName,
  type RecordLists,
  type Records,
} from "./collections"
import { PAGE_PREFIX, type Layout } from "./head"
import { withLinkedChanges } from "./links"
import { loadRecords, type OpenProblem } from "./load"
import { discardKeys, saveRecords } from "./save"
import { startingRecords } from "./starting"
import { Table } from "./table"

export interface StoreState {
  /** Null until storage has been read. */
  records: Records | null
  problem: OpenProblem | null
  /** Collections with a page that didn't read, and so with records missing. */
  damaged: readonly CollectionName[]
  undo: { label: string; changes: Change[] } | null
  /** Whether this launch found no data at all. */
  isFreshInstall: boolean
  /** Goes up when everything is replaced; whatever was held from before must be dropped. */
  generation: number
  /** Goes up with each of the owner's changes to a record, and when everything is replaced. */
  revision: number
}

export interface CommitOptions {
  /** Offers to undo the commit, under this label. */
  undo?: string
  /** The app's own bookkeeping, which leaves the owner's undo in place. */
  upkeep?: boolean
}

export interface RecordStore {
  state: Omit<StoreApi<StoreState>, "setState">
  /** The current records. Throws until the store is open. */
  records(): Records
  open(): Promise<void>
  /** Runs after earlier commits, as one storage transaction. Memory changes once storage has. */
  commit(action: Action | AsyncAction, options?: CommitOptions): Promise<void>
  undo(): Promise<void>
  dropUndo(): void
  /** Switches to other data in one step, even if the present data didn't open. */
  replaceAll(lists: RecordLists): Promise<void>
}

const emptyLayout: Layout = { keys: mapCollections(() => []), damaged: mapCollections(() => []) }

export function createRecordStore({
  storage,
  clock,
  system,
  telemetry,
}: Pick<Services, "storage" | "clock" | "system" | "telemetry">): RecordStore {
  const state = createStore<StoreState>(() => ({
    records: null,
    problem: null,
    damaged: [],
    undo: null,
    isFreshInstall: false,
    generation: 0,
    revision: 0,
  }))
  const enqueue = createQueue()
  let layout = emptyLayout
  let replacements = 0
  // A head whose write failed may have landed all the same, so the next save writes it again.
  let isHeadInDoubt = false

  function records(): Records {
    const current = state.getState().records
    if (!current) throw new Error("The records are not open")
    return current
  }

  async function save(from: Layout, applied: Applied, settingsChanged: boolean): Promise<void> {
    const writesHead = settingsChanged || isHeadInDoubt
    isHeadInDoubt = true
    layout = await saveRecords(storage, from, applied, writesHead)
    isHeadInDoubt = false
  }

  async function writeAll(lists: RecordLists): Promise<Partial<StoreState>> {
    const empty = { ...mapCollections(() => new Table<never>()), settings: lists.settings }
    const applied = applyChanges(
      empty,
      collectionNames.flatMap(name => lists[name].map(record => put(name, record)))
    )
    await save(emptyLayout, applied, true)
    return { records: applied.records, problem: null, damaged: [], undo: null }
  }

  async function read(): Promise<Partial<StoreState>> {
    const loaded = await loadRecords(storage)
    if (loaded.outcome === "refused") return { records: null, problem: loaded.problem }
    if (loaded.outcome === "fresh") {
      const changedSince = clock.now().toISOString()
      const starting = startingRecords(system.regionCode(), { changedSince })
      return { ...(await writeAll(starting)), isFreshInstall: true }
    }
    layout = loaded.layout
    const damaged = collectionNames.filter(name => layout.damaged[name].length > 0)
    if (damaged.length === 0) await discardKeys(storage, loaded.strayKeys)
    return { records: loaded.records, problem: null, damaged, undo: null }
  }

  async function commit(action: Action | AsyncAction, options: CommitOptions = {}): Promise<void> {
    if (replacements > 0)
      throw new UserFacingError("Your data is being replaced. Try again in a moment.")
    await enqueue(async () => {
      const before = records()
      const now = clock.now()
      const changes = withLinkedChanges(before, await action(before, now))
      if (changes.length === 0) return
      const undo = options.undo ? { label: options.undo, changes: invert(before, changes) } : null
      const isEdit = !options.upkeep && changes.some(change => change.collection !== "settings")
      const isFirstSinceBackup = isEdit && !before.settings.changedSince
      const stamp = isFirstSinceBackup ? [patchSettings({ changedSince: now.toISOString() })] : []
      const applied = applyChanges(before, changes.concat(stamp))
      await save(layout, applied, applied.records.settings !== before.settings)
      state.setState(current => ({
        records: applied.records,
        undo: options.upkeep ? current.undo : undo,
        revision: current.revision + (isEdit ? 1 : 0),
      }))
    })
  }

  return {
    state,
    records,
    commit,
    open: () =>
      enqueue(async () => {
        try {
          state.setState(await read())
        } catch (error) {
          telemetry.recordError(error)
          state.setState({ records: null, problem: "readFailed" })
        }
      }),
    undo() {
      const offered = state.getState().undo
      // A commit that was already waiting may have withdrawn the offer by now.
      return commit(() => (offered && offered === state.getState().undo ? offered.changes : []))
    },
    dropUndo: () => state.setState({ undo: null }),
    replaceAll(lists) {
      replacements++
      return enqueue(async () => {
        let replaced: Partial<StoreState>
        try {
          const oldKeys = (await storage.getAllKeys()).filter(key => key.startsWith(PAGE_PREFIX))
          replaced = await writeAll(lists)
          await discardKeys(storage, oldKeys)
        } finally {
          replacements--
        }
        state.setState(({ generation, revision }) => ({
          ...replaced,
          generation: generation + 1,
          revision: revision + 1,
        }))
      })
    },
  }
}
