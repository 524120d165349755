import { requireFreeSpace, sizeOf } from "@/lib/files/streams"
import { ignoreProgress, type ReportProgress } from "@/lib/progress"
import type { Settings } from "@/lib/records/schemas/settings"
import type { RecordStore } from "@/lib/records/store"
import { createPlanner } from "@/lib/reminders/planner"
import type { PlannerServices } from "@/lib/reminders/reconcile"
import type { Key } from "@/lib/sealing/keys"
import { startStaging } from "@/lib/vault/folder"

import type { BackupServices, Contents } from "./format"
import { readBackup } from "./read"

const BASE64_SHRINKAGE = 3 / 4

/** A checked backup whose files wait beside the live ones. End it with one call of either. */
export interface StagedRestore extends Contents {
  apply(store: RecordStore): Promise<void>
  discard(): Promise<void>
}

/** `key` is null for a plain backup. Nothing live changes, and a failure leaves no file. */
export async function stageRestore(
  services: BackupServices,
  path: string,
  key: Key | null,
  report: ReportProgress = ignoreProgress
): Promise<StagedRestore> {
  const { files } = services
  await requireFreeSpace(files, (await sizeOf(files, path)) * BASE64_SHRINKAGE)
  const staging = startStaging(files)
  const contents = await readBackup(services, { path, key, staging }, report).catch(async error => {
    await staging.discard()
    throw error
  })
  return {
    ...contents,
    discard: staging.discard,
    async apply(store) {
      const settings = restoredSettings(contents, store.state.getState().records?.settings)
      try {
        await store.replaceAll({ ...contents.lists, settings })
      } catch (error) {
        await staging.discardAfterFailedSave(store)
        throw error
      }
      staging.release()
    },
  }
}

function restoredSettings({ createdAt, lists }: Contents, current?: Settings): Settings {
  return {
    ...lists.settings,
    lastBackupAt: createdAt,
    changedSince: null,
    // An older backup doesn't take back an opt-out.
    analyticsEnabled: lists.settings.analyticsEnabled && current?.analyticsEnabled !== false,
  }
}

/** Schedules the restored reminders. A new phone has yet to be asked whether they may ring. */
export async function rescheduleRestored(
  store: RecordStore,
  services: PlannerServices
): Promise<void> {
  const planner = createPlanner(store, services)
  await planner.plan()
  if (planner.problem.getState() === "unasked") await planner.askForPermission()
}
