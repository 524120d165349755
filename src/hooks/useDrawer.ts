import { createContext } from "react"

import { useProvided } from "./useProvided"

export interface DrawerControl {
  /** On a wide screen the drawer stays open beside the content. */
  isPermanent: boolean
  open(): void
  close(): void
}

export const DrawerContext = createContext<DrawerControl | null>(null)

/** True in the tabs, which have a menu button and a tab bar where other screens have Back. */
export const InTabsContext = createContext(false)

export function useDrawer(): DrawerControl {
  return useProvided(DrawerContext)
}
