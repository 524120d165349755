import { discardFile } from "@/lib/files/streams"
import { newId } from "@/lib/ids"
import { patchSettings } from "@/lib/records/changes"
import type { RecordStore, StoreState } from "@/lib/records/store"
import type { Files } from "@/lib/services/files"

const VAULT_FOLDER = "documents/vault"

const stagedPaths = new Set<string>()

/** Vault files that have no record yet. The sweep spares them until one of the endings is called. */
export interface Staging {
  newPath(): string
  /** Their records are stored. */
  release(): void
  discard(): Promise<void>
  /** A failed save may have landed. Unless that is ruled out, the files wait for the next launch. */
  discardAfterFailedSave(store: RecordStore): Promise<void>
}

export function startStaging(files: Files): Staging {
  const paths: string[] = []
  const release = (): void => paths.splice(0).forEach(path => stagedPaths.delete(path))
  async function discard(): Promise<void> {
    for (const path of paths) await discardFile(files, path)
    release()
  }
  return {
    release,
    discard,
    newPath() {
      const path = `${VAULT_FOLDER}/${newId()}`
      paths.push(path)
      stagedPaths.add(path)
      return path
    },
    async discardAfterFailedSave(store) {
      if (store.isInDoubt())
        await store.commit(() => [patchSettings({})], { upkeep: true }).catch(() => undefined)
      if (!store.isInDoubt()) await discard()
    },
  }
}

export function pathsAwaitingUndo({ undo }: StoreState): string[] {
  return (undo?.changes ?? []).flatMap(change =>
    change.collection === "vaultDocs" && change.record ? [change.record.filePath] : []
  )
}

/** Removes the vault's files that no record, undo or staging refers to. */
export function sweepOrphans(store: RecordStore, files: Files): Promise<void> {
  // Queued as a commit, so it can't run while an undo is half way to storage.
  return store.commit(async ({ vaultDocs }) => {
    const names = await files.list(VAULT_FOLDER)
    const state = store.state.getState()
    if (state.damaged.length > 0) return []
    const wanted = new Set([
      ...vaultDocs.all().map(doc => doc.filePath),
      ...pathsAwaitingUndo(state),
      ...stagedPaths,
    ])
    for (const path of names.map(name => `${VAULT_FOLDER}/${name}`))
      if (!wanted.has(path)) await discardFile(files, path)
    return []
  })
}
