import { createStore, type StoreApi } from "zustand/vanilla"

import type { RecordStore } from "@/lib/records/store"
import type { Services } from "@/lib/services"
import type { Presence, Unsubscribe } from "@/lib/services/system"

import { isAppLockOn } from "./pin"
import { createGatekeeper, type Gatekeeper } from "./tries"

const LOCK_AFTER_MS = 60_000

export interface LockState {
  /** Whether the owner is past the app lock. It starts false, so the app fails closed. */
  isAdmitted: boolean
  /** The app is in the switcher, in the background or under a system prompt. */
  isAway: boolean
  /** How many things on screen must stay out of the app switcher. */
  secretsShown: number
  /** Goes up each time keys are dropped. A key obtained at an earlier count must not be used. */
  keyDrops: number
}

/** Lives as long as the app does, above every crash boundary. It holds no key itself. */
export interface Locks {
  state: Omit<StoreApi<LockState>, "setState">
  gatekeeper: Gatekeeper
  admit(): void
  /** In front and unlocked. A system sheet opened at any other time would sit above the lock. */
  isOwnerPresent(): boolean
  /** Makes whatever holds a key or decrypted text let go of it, and withdraws the undo. */
  dropKeys(): void
  onKeysDropped(listener: () => void): Unsubscribe
  /** Keeps the screen private until the returned function is called. */
  showSecret(): Unsubscribe
  setPresence(presence: Presence): void
}

export function createLocks(
  store: RecordStore,
  services: Pick<Services, "clock" | "cryptography" | "secureStorage" | "telemetry">
): Locks {
  const state = createStore<LockState>(() => ({
    isAdmitted: false,
    isAway: false,
    secretsShown: 0,
    keyDrops: 0,
  }))
  // Anyone can set the wall clock, and the steady one stops while the phone sleeps: ask both.
  const readClocks = (): number[] => [services.clock.now().getTime(), performance.now()]
  let leftAt: number[] | null = null

  function dropKeys(): void {
    store.dropUndo()
    state.setState(({ keyDrops }) => ({ keyDrops: keyDrops + 1 }))
  }

  function wasLongAway(since: number[]): boolean {
    const spans = readClocks().map((now, index) => now - since[index])
    return spans.some(span => span < 0 || span >= LOCK_AFTER_MS)
  }

  function setPresence(presence: Presence): void {
    if (presence === "background") leftAt ??= readClocks()
    if (presence === "active" && leftAt) {
      if (wasLongAway(leftAt)) {
        state.setState({ isAdmitted: hasNoLock() })
        dropKeys()
      }
      leftAt = null
    }
    // Last, so that nothing is uncovered before it is locked.
    state.setState({ isAway: presence !== "active" })
  }

  function hasNoLock(): boolean {
    const { records } = store.state.getState()
    return records !== null && !isAppLockOn(records)
  }

  const admit = (): void => state.setState({ isAdmitted: true })
  const countSecret = (step: number): void =>
    state.setState(({ secretsShown }) => ({ secretsShown: secretsShown + step }))

  store.state.subscribe((now, before) => {
    const isReplaced = now.generation !== before.generation
    // A restore leaves the app open or locked as it was; unreadable data had no lock to pass.
    if (hasNoLock() || (isReplaced && before.records === null)) admit()
    if (isReplaced) dropKeys()
  })

  return {
    state,
    gatekeeper: createGatekeeper(services),
    admit,
    isOwnerPresent: () => state.getState().isAdmitted && !state.getState().isAway,
    dropKeys,
    setPresence,
    onKeysDropped: listener =>
      state.subscribe((now, before) => now.keyDrops !== before.keyDrops && listener()),
    showSecret() {
      countSecret(1)
      return () => countSecret(-1)
    },
  }
}
