import type { ByteSource } from "@/lib/files/sources"
import { copyFile } from "@/lib/files/streams"
import { newId } from "@/lib/ids"
import { groupBy } from "@/lib/lists"
import type { ReportProgress } from "@/lib/progress"
import type { Records } from "@/lib/records/collections"
import type { Attachment } from "@/lib/records/schemas/attachment"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { unsealStream } from "@/lib/sealing/chunks"
import { UNKNOWN_MIME_TYPE } from "@/lib/services/files"
import type { Seal } from "@/lib/vault/add"
import { bareKeyOf, isProtected } from "@/lib/vault/password"
import type { VaultServices } from "@/lib/vault/seal"

import { mimeTypeOf } from "./mimeTypes"
import { nameOf } from "./paths"
import type { WantedLink } from "./plan"
import { readEach } from "./sources"
import type { SourceFile } from "./types"

interface Vault {
  services: VaultServices
  records: Records
  seal: Seal
}

/** A protected namesake can't be compared, and an open copy must not arrive beside it. */
async function holds(services: VaultServices, doc: VaultDoc, bytes: Uint8Array): Promise<boolean> {
  if (isProtected(doc)) return true
  const stored: ByteSource = write => copyFile(services.files, doc.filePath, write)
  let matched = 0
  // A damaged document simply doesn't match.
  await unsealStream(services.cryptography, bareKeyOf(doc), stored, async piece => {
    if (piece.every((byte, index) => byte === bytes[matched + index])) matched += piece.length
  }).catch(() => undefined)
  return matched === bytes.length
}

function withoutStoredLinks(links: readonly WantedLink[], records: Records): WantedLink[] {
  const stored = new Set(
    records.attachments
      .all()
      .map(({ ownerId, docId }) => `${ownerId} ${records.vaultDocs.get(docId)?.sizeBytes}`)
  )
  return links.filter(({ noteId, file }) => !stored.has(`${noteId} ${file.size}`))
}

/** Seals each linked file that the vault lacks, once, and gives the records that link them. */
export async function attachFiles(
  { services, records, seal }: Vault,
  sources: readonly SourceFile[],
  links: readonly WantedLink[],
  report: ReportProgress
): Promise<Attachment[]> {
  const linksTo = groupBy(withoutStoredLinks(links, records), link => link.file)
  const kept = records.vaultDocs.all().filter(doc => !doc.trash)
  const docs = new Map(kept.map(doc => [`${doc.sizeBytes} ${doc.name}`, doc]))
  const attachments = new Map<string, Attachment>()
  const inFileOrder = sources.filter(file => linksTo.has(file))
  await readEach(inFileOrder, report, async (file, bytes) => {
    const name = nameOf(file.path)
    const namesake = docs.get(`${file.size} ${name}`)
    const doc =
      namesake && (await holds(services, namesake, bytes))
        ? namesake
        : await seal({ name, bytes, mimeType: mimeTypeOf(name) ?? UNKNOWN_MIME_TYPE })
    docs.set(`${file.size} ${name}`, doc)
    for (const { noteId } of linksTo.get(file) ?? [])
      attachments.set(`${noteId} ${doc.id}`, { id: newId(), ownerId: noteId, docId: doc.id })
  })
  return [...attachments.values()]
}
