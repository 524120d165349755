import type { ByteSource } from "@/lib/files/sources"
import { copyFile, sizeOf, type WriteBytes } from "@/lib/files/streams"
import type { ReportProgress } from "@/lib/progress"
import { vaultDocSchema, type VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { BrokenSeal, sealedSize, unsealStream } from "@/lib/sealing/chunks"
import { bareKeyOf, isProtected } from "@/lib/vault/password"

import type { BackupServices } from "./format"

const keyFields = vaultDocSchema.pick({ fileKey: true, passwordHash: true, salt: true, cost: true })

/** A document's file is missing or damaged. */
export class UnreadableFile extends Error {
  name = "UnreadableFile"
}

/** A document's bytes, checked on the way. Without its password only the size can be checked. */
export function documentSource(
  { cryptography, files }: BackupServices,
  doc: VaultDoc,
  form: "plain" | "stored"
): ByteSource {
  async function copy(write: WriteBytes): Promise<void> {
    if ((await sizeOf(files, doc.filePath)) !== sealedSize(doc.sizeBytes)) throw new BrokenSeal()
    if (form === "stored" && isProtected(doc)) return copyFile(files, doc.filePath, write)
    const stored: ByteSource = unseal =>
      copyFile(files, doc.filePath, async bytes => {
        await unseal(bytes)
        if (form === "stored") await write(bytes)
      })
    await unsealStream(cryptography, bareKeyOf(doc), stored, async plain => {
      if (form === "plain") await write(plain)
    })
  }

  return write => {
    // A full disk or Cancel is no fault of the document.
    let hasWriteFailed = false
    const watched: WriteBytes = bytes =>
      write(bytes).catch(error => {
        hasWriteFailed = true
        throw error
      })
    return copy(watched).catch(cause => {
      throw hasWriteFailed ? cause : new UnreadableFile("A vault file didn't read", { cause })
    })
  }
}

/** The paths of the files that can't be backed up. */
export async function findUnreadableFiles(
  services: BackupServices,
  docs: readonly VaultDoc[],
  report: ReportProgress
): Promise<Set<string>> {
  const paths = new Set<string>()
  for (const [index, doc] of docs.entries()) {
    // No password opens a file whose lock is misshapen.
    if (isProtected(doc) && !keyFields.safeParse(doc).success) paths.add(doc.filePath)
    const source = documentSource(services, doc, "stored")
    await source(() => report(index / docs.length)).catch(error => {
      if (!(error instanceof UnreadableFile)) throw error
      paths.add(doc.filePath)
    })
  }
  return paths
}
