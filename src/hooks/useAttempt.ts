import { messageFor, UserFacingError } from "@/lib/errors"
import { Cancelled } from "@/lib/progress"

import { showError } from "./notices"
import { useServices } from "./useServices"

export type Attempt = (work: () => Promise<unknown>, whenFailed: string) => Promise<boolean>

/** Runs work that can fail, shows the owner why if it does, and says whether it succeeded. */
export function useAttempt(show: (message: string) => void = showError): Attempt {
  const { telemetry } = useServices()
  return async (work, whenFailed) => {
    try {
      await work()
      return true
    } catch (error) {
      if (error instanceof Cancelled) return false
      if (!(error instanceof UserFacingError)) telemetry.recordError(error)
      show(messageFor(error, whenFailed))
      return false
    }
  }
}
