import dayjs from "dayjs"

import { UserFacingError } from "@/lib/errors"
import { writeOutgoing } from "@/lib/files/outgoing"
import { discardFile, requireFreeSpace, type WriteBytes } from "@/lib/files/streams"
import { ignoreProgress, stageOf, type ReportProgress } from "@/lib/progress"
import type { RecordStore } from "@/lib/records/store"
import type { NamedFile } from "@/lib/services/files"
import { totalBytes } from "@/lib/vault/list"

import { checksumsOf } from "./checksums"
import type { BackupSecret, BackupServices, Gaps } from "./format"
import { needsPassword } from "./password"
import { readBackup } from "./read"
import { Refusal } from "./refusal"
import { takeSnapshot, type Snapshot } from "./snapshot"
import { findUnreadableFiles, UnreadableFile } from "./vaultFiles"
import { restoresTheSame } from "./verify"
import { writePlain, writeSealed } from "./write"

const MAX_TRIES = 3
const BASE64_GROWTH = 4 / 3

export interface MadeBackup {
  file: NamedFile
  size: number
  isSealed: boolean
  createdAt: string
  gaps: Gaps
  /** The store's revision that it holds. */
  revision: number
}

/** The file didn't read back as it was written. */
class UnverifiedBackup extends Error {
  name = "UnverifiedBackup"
}

/** Writes a backup into the cache and reads it back as a restore would. A failure leaves no file. */
export async function makeBackup(
  store: RecordStore,
  services: BackupServices,
  secret: BackupSecret | null,
  report: ReportProgress = ignoreProgress
): Promise<MadeBackup> {
  await store.whenRead()
  let unreadable: Set<string> | null = null
  for (let tries = 1; ; tries++) {
    if (!secret && needsPassword(store.records()))
      throw new UserFacingError("A backup with locked items needs a password.")
    const snapshot = takeSnapshot(store, services.clock.now(), unreadable)
    try {
      return await writeAndVerify(services, snapshot, secret, report)
    } catch (error) {
      const mayBeDamage = error instanceof UnreadableFile || error instanceof UnverifiedBackup
      if (!mayBeDamage || tries === MAX_TRIES) throw error
    }
    // Damage is rare, so it is looked for only now. A document deleted meanwhile ends up here too,
    // and is simply not in the next snapshot.
    unreadable = await findUnreadableFiles(services, store.records().vaultDocs.all(), report)
  }
}

async function writeAndVerify(
  services: BackupServices,
  snapshot: Snapshot,
  secret: BackupSecret | null,
  report: ReportProgress
): Promise<MadeBackup> {
  const { createdAt, gaps, lists, revision } = snapshot
  const isSealed = secret !== null
  const expectedSize = (snapshot.length + totalBytes(lists.vaultDocs)) * BASE64_GROWTH
  await requireFreeSpace(services.files, expectedSize)

  let size = 0
  const name = `Pocketfold backup ${dayjs(createdAt).format("YYYY-MM-DD HH-mm")}.json`
  const file = await writeOutgoing(
    services.files,
    { name, mimeType: "application/json" },
    async out => {
      const write: WriteBytes = async bytes => {
        await out(bytes)
        size += bytes.length
        await report(Math.min(1, size / expectedSize) / 2)
      }
      if (secret) return writeSealed(services, snapshot, secret, write)
      const checksums = await checksumsOf(services.cryptography, snapshot, () => report(0))
      return writePlain(services, snapshot, checksums, write)
    }
  )

  try {
    const source = { path: file.path, key: secret?.key ?? null, staging: null }
    const readBack = await readBackup(services, source, stageOf(report, 0.5, 1))
    if (!restoresTheSame(lists, readBack.lists, isSealed))
      throw new UnverifiedBackup("A field was lost or changed")
  } catch (cause) {
    await discardFile(services.files, file.path)
    throw cause instanceof Refusal ? new UnverifiedBackup(cause.fault, { cause }) : cause
  }
  return { file, size, isSealed, createdAt, gaps, revision }
}
