import type { Action, AsyncAction } from "@/lib/records/changes"
import type { CommitOptions } from "@/lib/records/store"

import { useAttempt } from "./useAttempt"
import { useRecordStore } from "./useRecords"

export type Commit = (action: Action | AsyncAction, options?: CommitOptions) => Promise<boolean>

/** Commits an action and says whether it was stored. A failure is shown to the owner. */
export function useCommit(): Commit {
  const store = useRecordStore()
  const attempt = useAttempt()
  return (action, options) =>
    attempt(
      () => store.commit(action, options),
      "Couldn’t save. Check that the phone has free space, then try again."
    )
}
