import { useOwnerCheck } from "@/components/locks/useOwnerCheck"
import { usePin } from "@/components/locks/usePin"
import { withProgress, withSpinner } from "@/components/sheets/withProgress"
import { showNotice } from "@/hooks/notices"
import { useAttempt } from "@/hooks/useAttempt"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { keyCheckOf } from "@/lib/backup/envelope"
import { rescheduleRestored, stageRestore, type StagedRestore } from "@/lib/backup/restore"
import { discardFile } from "@/lib/files/streams"
import { pinLockOf } from "@/lib/locks/pin"
import { Cancelled } from "@/lib/progress"
import type { Services } from "@/lib/services"

import { askForBackupKey } from "./askForBackupKey"
import { announceRestoredPin, askToOverwrite, showRestoreFailure } from "./restoreSheets"

async function pickAndStage(services: Services): Promise<StagedRestore> {
  const picked = (await services.filePicker.pickFiles({ multiple: false })).at(0)
  if (!picked) throw new Cancelled()
  try {
    const check = await keyCheckOf(services, picked.path)
    const key = check && (await askForBackupKey(check))
    if (key === undefined) throw new Cancelled()
    return await withProgress("Checking the backup", report =>
      stageRestore(services, picked.path, key, report)
    )
  } finally {
    await discardFile(services.files, picked.path)
  }
}

/**
 * Runs a restore, from the PIN to the rescheduled reminders. It needs neither records nor a
 * navigator, and outlives its screen, since the app starts afresh on the restored data.
 */
export function useRestore(): () => void {
  const services = useServices()
  const store = useRecordStore()
  const attempt = useAttempt(showRestoreFailure)
  const isOwner = useOwnerCheck()
  const pin = usePin()

  function hasPin(): boolean {
    const { records } = store.state.getState()
    return records !== null && pinLockOf(records.settings) !== null
  }

  async function restore(): Promise<void> {
    if (!(await isOwner("Restore a backup"))) throw new Cancelled()
    const staged = await pickAndStage(services)
    if (!(await askToOverwrite(staged, hasPin()))) {
      await staged.discard()
      throw new Cancelled()
    }
    await withSpinner("Restoring", () => staged.apply(store))
  }

  return useSingleRun(async () => {
    if (!(await attempt(restore, "Check that the phone has free space, then try again."))) return
    services.telemetry.track("backup.restored")
    void rescheduleRestored(store, services)
    if (!hasPin()) showNotice("Backup restored")
    else if ((await announceRestoredPin()) === "forgot") await pin.reset()
  })
}
