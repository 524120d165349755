import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react"

import { LocksContext } from "@/hooks/locks/useLocks"
import { clearNotice } from "@/hooks/notices"
import { removeSheets } from "@/hooks/sheets"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { createLocks } from "@/lib/locks/locks"
import { keepFilesTidy } from "@/lib/vault/upkeep"

/** Sits above every crash boundary, so time away is counted even while a screen is broken. */
export function LocksProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices()
  const store = useRecordStore()
  const [locks] = useState(() => createLocks(store, services))

  useLayoutEffect(() => {
    locks.setPresence(services.foreground.current())
    const stops = [
      services.foreground.onChange(locks.setPresence),
      keepFilesTidy(store, services),
      locks.onKeysDropped(() => removeSheets(sheet => sheet.holdsSecret)),
      store.state.subscribe((now, before) => {
        if (now.generation === before.generation) return
        // These may quote the data that has just gone.
        removeSheets(sheet => sheet.isDismissible)
        clearNotice()
      }),
    ]
    return () => stops.forEach(stop => stop())
  }, [locks, services, store])

  return <LocksContext value={locks}>{children}</LocksContext>
}
