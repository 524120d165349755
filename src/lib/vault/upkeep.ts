import { UserFacingError } from "@/lib/errors"
import { createCopySweep, removePlainCopies } from "@/lib/files/plainCopies"
import type { RecordStore } from "@/lib/records/store"
import type { Services } from "@/lib/services"
import type { Unsubscribe } from "@/lib/services/system"

import { addPickedFiles, namePhotos } from "./add"
import { pathsAwaitingUndo, sweepOrphans } from "./folder"
import type { VaultServices } from "./seal"

const SWEEP_EVERY_MS = 60_000
// A copy that waited for the folder picker is read right after the return.
const SWEEP_AFTER_RETURN_MS = 3000

/** Keeps the app's folders free of plain copies and orphans. Start it before the store opens. */
export function keepFilesTidy(
  store: RecordStore,
  services: VaultServices & Pick<Services, "foreground" | "photos" | "telemetry">
): Unsubscribe {
  const { clock, files, foreground, photos, telemetry } = services
  const sweepCopies = createCopySweep(files, clock)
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

  function sweepCopiesIn(delay: number): void {
    clearTimeout(timer)
    if (foreground.current() !== "active") return
    timer = setTimeout(() => {
      run(sweepCopies())
      sweepCopiesIn(SWEEP_EVERY_MS)
    }, delay)
  }

  sweepCopiesIn(SWEEP_EVERY_MS)
  const stops = [
    () => clearTimeout(timer),
    foreground.onChange(() => sweepCopiesIn(SWEEP_AFTER_RETURN_MS)),
    store.state.subscribe((now, before) => {
      if (!now.records) return
      if (!before.records) run(tidyAtLaunch())
      const hasUndoEnded = now.undo !== before.undo && pathsAwaitingUndo(before).length > 0
      if (hasUndoEnded || now.records.vaultDocs !== before.records?.vaultDocs)
        run(sweepOrphans(store, files))
    }),
  ]
  return () => stops.forEach(stop => stop())
}
