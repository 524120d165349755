import { createStore, type StoreApi } from "zustand/vanilla"

import { dayOf, monthOf } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { createQueue, createStepPacer, type Pacer } from "@/lib/scheduling"
import type { Services } from "@/lib/services"

import {
  applyChanges,
  fromLists,
  invert,
  patchSettings,
  type Action,
  type AsyncAction,
  type Change,
} from "./changes"
import { collectionNames, type CollectionName, type RecordLists, type Records } from "./collections"
import { PAGE_PREFIX } from "./head"
import { withLinkedChanges } from "./links"
import { damagedIn, loadRecords, type OpenProblem } from "./load"
import { createPageWriter } from "./save"
import { startingRecords } from "./starting"
import type { FirstStage } from "./unread"

export interface StoreState {
  /** Null until Home can be shown. Until `isAllRead`, its notes and transactions throw. */
  records: Records | null
  /** This month's transactions, while the others are still being read. */
  firstMonth: FirstStage["firstMonth"] | null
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
  /** The state's `records`. Throws while there are none. */
  records(): Records
  /** Resolves once everything is read, or the state has a `problem`. Commits wait for it. */
  open(): Promise<void>
  /** The promise of the latest `open`. */
  whenRead(): Promise<void>
  /** Runs after earlier commits, as one storage transaction. Memory changes once storage has. */
  commit(action: Action | AsyncAction, options?: CommitOptions): Promise<void>
  undo(): Promise<void>
  dropUndo(): void
  /** Switches to other data in one step, even if the present data didn't open. */
  replaceAll(lists: RecordLists): Promise<void>
  /** Whether storage may hold a change that was reported as failed. The next save takes it back. */
  isInDoubt(): boolean
}

export function isAllRead(state: StoreState): state is StoreState & { records: Records } {
  return state.records !== null && state.firstMonth === null
}

const cleared = { firstMonth: null, problem: null, damaged: [], undo: null }

export function createRecordStore({
  storage,
  clock,
  system,
  telemetry,
}: Pick<Services, "storage" | "clock" | "system" | "telemetry">): RecordStore {
  const state = createStore<StoreState>(() => ({
    ...cleared,
    records: null,
    isFreshInstall: false,
    generation: 0,
    revision: 0,
  }))
  const queue = createQueue()
  let writer = createPageWriter(storage)
  let opening = Promise.resolve()
  let replacements = 0

  const enqueue = (job: () => Promise<void>): Promise<void> =>
    queue(() => job().finally(() => writer.sweep()))

  // A save must finish in the background, where timers stop. Any call to storage lets the screen draw.
  const newPacer = (): Pacer =>
    createStepPacer(() => storage.getMany([PAGE_PREFIX]).catch(() => null))

  function records(): Records {
    const current = state.getState().records
    if (!current) throw new Error("The records are not open")
    return current
  }

  async function writeAll(lists: RecordLists): Promise<Partial<StoreState>> {
    const applied = await fromLists(lists, newPacer())
    await writer.replace(applied)
    return { ...cleared, records: applied.records }
  }

  async function read(): Promise<Partial<StoreState>> {
    const now = clock.now()
    const loaded = await loadRecords(storage, monthOf(dayOf(now)), stage =>
      state.setState({ ...cleared, ...stage })
    )
    if (loaded.outcome === "refused") return { ...cleared, records: null, problem: loaded.problem }
    if (loaded.outcome === "fresh") {
      const starting = startingRecords(system.regionCode(), { changedSince: now.toISOString() })
      return { ...(await writeAll(starting)), isFreshInstall: true }
    }
    writer = createPageWriter(storage, loaded.layout, loaded.deadKeys)
    return { ...cleared, records: loaded.records, damaged: damagedIn(loaded.layout) }
  }

  async function open(): Promise<void> {
    try {
      state.setState(await read())
    } catch (error) {
      telemetry.recordError(error)
      state.setState({ ...cleared, records: null, problem: "readFailed" })
    }
    const pace = newPacer()
    for (const name of collectionNames) await state.getState().records?.[name].prepare(pace)
  }

  async function commit(action: Action | AsyncAction, options: CommitOptions = {}): Promise<void> {
    if (replacements > 0)
      throw new UserFacingError("Your data is being replaced. Try again in a moment.")
    await enqueue(async () => {
      const before = records()
      const now = clock.now()
      const changes = withLinkedChanges(before, await action(before, now))
      if (changes.length === 0) return
      const pace = newPacer()
      const undo = options.undo
        ? { label: options.undo, changes: await invert(before, changes, pace) }
        : null
      const isEdit = !options.upkeep && changes.some(change => change.collection !== "settings")
      const isFirstSinceBackup = isEdit && !before.settings.changedSince
      const stamp = isFirstSinceBackup ? [patchSettings({ changedSince: now.toISOString() })] : []
      const applied = await applyChanges(before, changes.concat(stamp), pace)
      await writer.save(applied, applied.records.settings !== before.settings)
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
    open: () => (opening = enqueue(open)),
    whenRead: () => opening,
    isInDoubt: () => writer.isInDoubt(),
    undo() {
      const offered = state.getState().undo
      // A commit that was already waiting may have withdrawn the offer by now.
      return commit(() => (offered && offered === state.getState().undo ? offered.changes : []))
    },
    dropUndo: () => state.setState({ undo: null }),
    replaceAll(lists) {
      replacements++
      return enqueue(async () => {
        const replaced = await writeAll(lists).finally(() => replacements--)
        state.setState(({ generation, revision }) => ({
          ...replaced,
          generation: generation + 1,
          revision: revision + 1,
        }))
      })
    },
  }
}
