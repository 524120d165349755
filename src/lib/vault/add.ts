import dayjs from "dayjs"

import { messageFor } from "@/lib/errors"
import { splitExtension } from "@/lib/files/names"
import { discardFile } from "@/lib/files/streams"
import { Cancelled, ignoreProgress, stageOf, type ReportProgress } from "@/lib/progress"
import { put, type Action } from "@/lib/records/changes"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { CommitOptions, RecordStore } from "@/lib/records/store"
import type { NamedFile } from "@/lib/services/files"

import { startStaging } from "./folder"
import { sealDocument, type DocumentSource, type VaultServices } from "./seal"

export type Seal = (source: DocumentSource, report?: ReportProgress) => Promise<VaultDoc>

/**
 * Stores every document that `prepare` seals, and the changes of the action it returns, in one
 * commit. If anything fails, the files go, unless storage may hold their records.
 */
export async function commitWithDocuments(
  store: RecordStore,
  services: VaultServices,
  prepare: (seal: Seal) => Promise<Action | void>,
  options?: CommitOptions
): Promise<VaultDoc[]> {
  const { generation } = store.state.getState()
  const staging = startStaging(services.files)
  const docs: VaultDoc[] = []
  try {
    const action = await prepare(async (source, report = ignoreProgress) => {
      const doc = await sealDocument(services, source, staging.newPath(), report)
      docs.push(doc)
      return doc
    })
    await store.commit((records, now) => {
      // Documents meant for data that has since been erased must not arrive in the new data.
      if (store.state.getState().generation !== generation) throw new Cancelled()
      return [...docs.map(doc => put("vaultDocs", doc)), ...(action ? action(records, now) : [])]
    }, options)
  } catch (error) {
    await staging.discardAfterFailedSave(store)
    throw error
  }
  staging.release()
  return docs
}

export interface AddedFiles {
  added: VaultDoc[]
  refused: { name: string; reason: string }[]
}

/** Adds the picked files that can be added; cancelling adds none. Their plain copies always go. */
export async function addPickedFiles(
  store: RecordStore,
  services: VaultServices,
  picked: readonly NamedFile[],
  report: ReportProgress = ignoreProgress
): Promise<AddedFiles> {
  const refused: AddedFiles["refused"] = []
  async function sealEach(seal: Seal): Promise<void> {
    for (const [index, file] of picked.entries()) {
      const reportFile = stageOf(report, index / picked.length, (index + 1) / picked.length)
      await seal(file, reportFile).catch(error => {
        if (error instanceof Cancelled) throw error
        refused.push({ name: file.name, reason: messageFor(error, "The file couldn’t be read.") })
      })
      await discardFile(services.files, file.path)
      await reportFile(1)
    }
  }
  try {
    return { added: await commitWithDocuments(store, services, sealEach), refused }
  } catch (error) {
    for (const { path } of picked) await discardFile(services.files, path)
    throw error
  }
}

/** The camera names its files at random; the owner gets the time instead. */
export function namePhotos(photos: readonly NamedFile[], now: Date): NamedFile[] {
  const stem = `Photo ${dayjs(now).format("YYYY-MM-DD HH-mm-ss")}`
  return photos.map(photo => ({ ...photo, name: stem + splitExtension(photo.name)[1] }))
}
