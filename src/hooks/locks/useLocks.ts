import { createContext, useLayoutEffect } from "react"
import { useStore } from "zustand"

import { useProvided } from "@/hooks/useProvided"
import type { Locks, LockState } from "@/lib/locks/locks"

export const LocksContext = createContext<Locks | null>(null)

export function useLocks(): Locks {
  return useProvided(LocksContext)
}

export function useLockState<Value>(select: (state: LockState) => Value): Value {
  return useStore(useLocks().state, select)
}

/** Keeps the app out of the switcher and screenshots while a secret is on screen. */
export function useSecretOnScreen(isShown: boolean): void {
  const locks = useLocks()
  useLayoutEffect(() => (isShown ? locks.showSecret() : undefined), [locks, isShown])
}
