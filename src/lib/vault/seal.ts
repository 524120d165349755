import { UserFacingError } from "@/lib/errors"
import { splitExtension } from "@/lib/files/names"
import { writeOutgoing } from "@/lib/files/outgoing"
import { formatBytes } from "@/lib/files/size"
import type { ByteSource } from "@/lib/files/sources"
import { copyFile, requireFreeSpace, sizeOf, writeFile } from "@/lib/files/streams"
import { newId } from "@/lib/ids"
import type { ReportProgress } from "@/lib/progress"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { BrokenSeal, sealedSize, sealStream, unsealStream } from "@/lib/sealing/chunks"
import { newKey, type Key } from "@/lib/sealing/keys"
import type { Services } from "@/lib/services"
import type { NamedFile } from "@/lib/services/files"
import { startOf } from "@/lib/text"

import { fileNameOf } from "./kinds"
import { DOCUMENT_LIMIT_BYTES, DOCUMENT_NAME_LIMIT } from "./limits"
import { withoutPassword } from "./password"

export type VaultServices = Pick<Services, "clock" | "cryptography" | "files">

/** A file in the app's folders, or bytes in memory. */
export type DocumentSource = NamedFile | (Omit<NamedFile, "path"> & { bytes: Uint8Array })

function requireWithinLimit(bytes: number): void {
  if (bytes > DOCUMENT_LIMIT_BYTES)
    throw new UserFacingError(`A document can be up to ${formatBytes(DOCUMENT_LIMIT_BYTES)}.`)
}

/** Encrypts the source into `filePath` under a new key, and gives its record, not yet stored. */
export async function sealDocument(
  { clock, cryptography, files }: VaultServices,
  source: DocumentSource,
  filePath: string,
  report: ReportProgress
): Promise<VaultDoc> {
  const reportedSize = "bytes" in source ? source.bytes.length : await sizeOf(files, source.path)
  requireWithinLimit(reportedSize)
  await requireFreeSpace(files, sealedSize(reportedSize))

  let sizeBytes = 0
  const measured: ByteSource = write => {
    const count = async (bytes: Uint8Array): Promise<void> => {
      requireWithinLimit((sizeBytes += bytes.length))
      await write(bytes)
      await report(sizeBytes / reportedSize)
    }
    return "bytes" in source ? count(source.bytes) : copyFile(files, source.path, count)
  }
  const key = await newKey(cryptography)
  await writeFile(files, filePath, write => sealStream(cryptography, key, measured, write))

  const name = source.name.trim()
  return {
    id: newId(),
    name: startOf(name, DOCUMENT_NAME_LIMIT) || "Untitled",
    extension: splitExtension(name)[1].toLowerCase(),
    mimeType: source.mimeType,
    sizeBytes,
    filePath,
    addedAt: clock.now().toISOString(),
    expiresOn: null,
    trash: null,
    ...withoutPassword(key),
  }
}

/** Decrypts a document into the cache, for another app to read. */
export async function writePlainCopy(
  { cryptography, files }: VaultServices,
  doc: VaultDoc,
  key: Key,
  report: ReportProgress,
  folder?: string
): Promise<NamedFile> {
  const storedSize = await sizeOf(files, doc.filePath).catch(cause => {
    throw new UserFacingError("This document’s file is missing from the phone.", { cause })
  })
  if (storedSize !== sealedSize(doc.sizeBytes)) throw new BrokenSeal()
  await requireFreeSpace(files, doc.sizeBytes)

  let done = 0
  const stored: ByteSource = write =>
    copyFile(files, doc.filePath, async bytes => {
      await write(bytes)
      await report((done += bytes.length) / storedSize)
    })
  const named = { name: fileNameOf(doc), mimeType: doc.mimeType }
  return writeOutgoing(
    files,
    named,
    write => unsealStream(cryptography, key, stored, write),
    folder
  )
}
