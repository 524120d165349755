import { UserFacingError } from "@/lib/errors"
import { createCopySweep, removePlainCopies } from "@/lib/files/plainCopies"
import type { RecordStore } from "@/lib/records/store"
import type { Services } from "@/lib/services"
import type { Unsubscribe } from "@/lib/services/system"
import { createTrashAgeing } from "@/lib/trash/ageing"

import { addPickedFiles, namePhotos } from "./add"
import { pathsAwaitingUndo, sweepOrphans } from "./folder"
import type { VaultServices } from "./seal"

const SWEEP_EVERY_MS = 60_000
// A copy that waited for the folder picker is read right after the return.
const SWEEP_AFTER_RETURN_MS = 3000

/** Clears plain copies, orphans and what has had its time in Trash. Start it before the store opens. */
export function keepFilesTidy(
  store: RecordStore,
  services: VaultServices & Pick<Services, "foreground" | "photos" | "telemetry">
): Unsubscribe {
  const { clock, files, foreground, photos, telemetry } = services
  const sweepCopies = createCopySweep(files, clock)
  const ageTrash = createTrashAgeing(store)
  let timer: ReturnType<typeof setTimeout> | undefined

  // Whatever a failed sweep leaves, the next one finds.
  const run = (work: Promise<void>): void =>
    void work.catch(error => error instanceof UserFacingError || telemetry.recordError(error))

  async function tidyAtLaunch(): Promise<void> {
    // Android may kill the app while the camera is open; the photo then waits in the cache.
    const waiting = await photos.recover().catch(() => [])
    try {
      if (waiting.length > 0)
        await addPickedFiles(store, services, namePhotos(waiting, clock.now()))
    } finally {
      await removePlainCopies(files)
    }
  }

  function sweepIn(delay: number): void {
    clearTimeout(timer)
    if (foreground.current() !== "active") return
    timer = setTimeout(() => {
      run(sweepCopies())
      if (store.state.getState().records) run(ageTrash())
      sweepIn(SWEEP_EVERY_MS)
    }, delay)
  }

  sweepIn(SWEEP_EVERY_MS)
  const stops = [
    () => clearTimeout(timer),
    foreground.onChange(() => sweepIn(SWEEP_AFTER_RETURN_MS)),
    store.state.subscribe((now, before) => {
      if (!now.records) return
      if (!before.records) {
        run(tidyAtLaunch())
        sweepIn(SWEEP_AFTER_RETURN_MS)
      }
      const hasUndoEnded = now.undo !== before.undo && pathsAwaitingUndo(before).length > 0
      if (hasUndoEnded || now.records.vaultDocs !== before.records?.vaultDocs)
        run(sweepOrphans(store, files))
    }),
  ]
  return () => stops.forEach(stop => stop())
}
