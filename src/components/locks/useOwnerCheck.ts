import { useAttempt } from "@/hooks/useAttempt"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { requirePhoneOwner } from "@/lib/locks/biometrics"

import { usePin } from "./usePin"

/** The gate before everything is replaced: the PIN or, if that can't be read, the phone's own lock. */
export function useOwnerCheck(): (reason: string) => Promise<boolean> {
  const { biometrics } = useServices()
  const store = useRecordStore()
  const attempt = useAttempt()
  const pin = usePin()
  return reason =>
    store.state.getState().records
      ? pin.confirm(reason)
      : attempt(() => requirePhoneOwner(biometrics, reason), "The phone’s lock didn’t answer.")
}
