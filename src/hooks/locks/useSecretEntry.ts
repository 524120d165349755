import { useEffect, useState } from "react"
import { useStore } from "zustand"

import { useAttempt } from "@/hooks/useAttempt"
import { pauseMessage } from "@/lib/locks/tries"
import type { Key, WrappedKey } from "@/lib/sealing/keys"

import { useLocks } from "./useLocks"

const COUNTDOWN_TICK_MS = 250

export interface SecretEntry {
  /** Why the last try failed, or the countdown of the pause. */
  error: string | undefined
  isPaused: boolean
  clearError(): void
  submit(secret: string): Promise<boolean>
}

function useSecondsPaused(salt: string): number {
  const { gatekeeper } = useLocks()
  const until = useStore(gatekeeper.state, tries => tries[salt]?.lockoutUntil)
  const [seconds, setSeconds] = useState(0)
  useEffect(() => {
    const read = (): void => void gatekeeper.secondsPaused(salt).then(setSeconds)
    read()
    const timer = until ? setInterval(read, COUNTDOWN_TICK_MS) : undefined
    return () => clearInterval(timer)
  }, [gatekeeper, salt, until])
  return seconds
}

/** Checks a typed PIN or password, and hands the key it wraps to `onOpened`. */
export function useSecretEntry(
  lock: WrappedKey,
  noun: "PIN" | "password",
  onOpened: (key: Key) => unknown
): SecretEntry {
  const locks = useLocks()
  const seconds = useSecondsPaused(lock.salt)
  const [error, setError] = useState<string>()
  const attempt = useAttempt(setError)
  return {
    error: seconds > 0 ? pauseMessage(seconds) : error,
    isPaused: seconds > 0,
    clearError: () => setError(undefined),
    submit: secret =>
      attempt(async () => {
        const { keyDrops } = locks.state.getState()
        const key = await locks.gatekeeper.unwrap(lock, secret, noun)
        if (keyDrops === locks.state.getState().keyDrops) await onOpened(key)
      }, `Couldn’t check the ${noun}. Try again.`),
  }
}
