import { createContext, useContext } from "react"

export const AppLockedContext = createContext(false)

/** True while the lock screen covers the app. */
export function useIsAppLocked(): boolean {
  return useContext(AppLockedContext)
}
