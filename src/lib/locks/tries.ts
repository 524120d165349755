import { createStore, type StoreApi } from "zustand/vanilla"

import { UserFacingError } from "@/lib/errors"
import { createQueue } from "@/lib/scheduling"
import { unwrapKey, type Key, type WrappedKey } from "@/lib/sealing/keys"
import type { Services } from "@/lib/services"

const TRIES_BEFORE_PAUSE = 5
const PAUSE_MS = 30_000

interface Tries {
  failedAttempts: number
  lockoutUntil: string | null
}

const NO_TRIES: Tries = { failedAttempts: 0, lockoutUntil: null }

/** The one place where a typed PIN or password is checked, so every prompt shares its count. */
export interface Gatekeeper {
  /** Wrong tries by salt. A new secret has a new salt, so no stale count applies to it. */
  state: Omit<StoreApi<Partial<Record<string, Tries>>>, "setState">
  /** Throws for a wrong secret, and for any during the pause. */
  unwrap(wrapped: WrappedKey, secret: string, noun: "PIN" | "password"): Promise<Key>
  secondsPaused(salt: string): Promise<number>
}

export function pauseMessage(seconds: number): string {
  return `Too many wrong tries. Try again in ${seconds} s.`
}

export function createGatekeeper({
  clock,
  cryptography,
  secureStorage,
  telemetry,
}: Pick<Services, "clock" | "cryptography" | "secureStorage" | "telemetry">): Gatekeeper {
  const state = createStore<Partial<Record<string, Tries>>>(() => ({}))
  const enqueue = createQueue()
  const nameFor = (salt: string): string => `tries.${salt}`
  const pauseEnd = (): string => new Date(clock.now().getTime() + PAUSE_MS).toISOString()

  // If secure storage fails, the count lives on in memory and the right secret still works.
  async function load(salt: string): Promise<Tries> {
    try {
      return { ...NO_TRIES, ...JSON.parse((await secureStorage.get(nameFor(salt))) ?? "{}") }
    } catch (error) {
      telemetry.recordError(error)
      return NO_TRIES
    }
  }

  async function save(salt: string, tries: Tries): Promise<void> {
    try {
      if (tries === NO_TRIES) await secureStorage.remove(nameFor(salt))
      else await secureStorage.set(nameFor(salt), JSON.stringify(tries))
    } catch (error) {
      telemetry.recordError(error)
    }
    state.setState({ [salt]: tries })
  }

  async function triesAt(salt: string): Promise<Tries> {
    if (!state.getState()[salt]) state.setState({ [salt]: await load(salt) })
    return state.getState()[salt] ?? NO_TRIES
  }

  async function secondsPaused(salt: string): Promise<number> {
    const tries = await triesAt(salt)
    if (!tries.lockoutUntil) return 0
    const left = Date.parse(tries.lockoutUntil) - clock.now().getTime()
    // A clock set back mustn't stretch the pause.
    if (left > PAUSE_MS) await save(salt, { ...tries, lockoutUntil: pauseEnd() })
    if (left > 0) return Math.ceil(Math.min(left, PAUSE_MS) / 1000)
    await save(salt, NO_TRIES)
    return 0
  }

  async function unwrap(wrapped: WrappedKey, secret: string, noun: string): Promise<Key> {
    const { salt } = wrapped
    const seconds = await secondsPaused(salt)
    if (seconds > 0) throw new UserFacingError(pauseMessage(seconds))
    const earlier = (await triesAt(salt)).failedAttempts
    const key = await unwrapKey(cryptography, wrapped, secret)
    if (key) {
      if (earlier > 0) await save(salt, NO_TRIES)
      return key
    }
    const failedAttempts = earlier + 1
    const lockoutUntil = failedAttempts >= TRIES_BEFORE_PAUSE ? pauseEnd() : null
    // Saved before the answer shows, so killing the app wins no free try.
    await save(salt, { failedAttempts, lockoutUntil })
    throw new UserFacingError(`Wrong ${noun}. Try again.`)
  }

  return {
    state,
    unwrap: (...input) => enqueue(() => unwrap(...input)),
    secondsPaused: salt => enqueue(() => secondsPaused(salt)),
  }
}
