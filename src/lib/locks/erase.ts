import { UserFacingError } from "@/lib/errors"
import { removePlainCopies } from "@/lib/files/plainCopies"
import { startingRecords } from "@/lib/records/starting"
import type { RecordStore } from "@/lib/records/store"
import { fold } from "@/lib/search/fold"
import type { Services } from "@/lib/services"
import { sweepOrphans } from "@/lib/vault/folder"

export const ERASE_WARNING =
  "Every note, task, reminder, document, money record and setting goes for good. If you have a backup file, you can restore it afterwards."

/** Back to a fresh install. Records go first: without their keys, any file left is unreadable. */
export async function eraseEverything(
  store: RecordStore,
  { files, system }: Pick<Services, "files" | "system">
): Promise<void> {
  // An opt-out is no data of the owner's, and only they take it back.
  const analyticsEnabled = store.state.getState().records?.settings.analyticsEnabled
  await store.replaceAll(startingRecords(system.regionCode(), { analyticsEnabled }))
  await Promise.allSettled([sweepOrphans(store, files), removePlainCopies(files)])
}

/** The check behind a typed confirmation. */
export function requireWord(typed: string, word: string): void {
  if (fold(typed.trim()) !== fold(word)) throw new UserFacingError(`Type ${word} to go ahead.`)
}
