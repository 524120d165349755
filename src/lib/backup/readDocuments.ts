import { toHex } from "@exodus/bytes/hex.js"

import type { ByteSource } from "@/lib/files/sources"
import { writeFile } from "@/lib/files/streams"
import { vaultDocSchema, type VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { sealedSize, sealStream } from "@/lib/sealing/chunks"
import { newKey, type Key } from "@/lib/sealing/keys"
import type { Staging } from "@/lib/vault/folder"
import { DOCUMENT_LIMIT_BYTES } from "@/lib/vault/limits"
import { withoutPassword } from "@/lib/vault/password"

import { checked } from "./envelope"
import type { BackupServices } from "./format"
import type { JsonReader } from "./json/reader"
import { Refusal } from "./refusal"

export interface Reading {
  services: BackupServices
  /** Where documents go. Without it they are only checked. */
  staging: Staging | null
  /** Awaited between steps. */
  pause(): Promise<void>
}

/** A list of pieces that has been read. */
export interface ReceivedFile {
  filePath: string
  size: number
  sha256: string[]
  /** What it was encrypted with, if it arrived plain. */
  key: Key | null
}

export async function receiveFile(
  json: JsonReader,
  { services: { cryptography, files }, staging, pause }: Reading,
  key: Key | null
): Promise<ReceivedFile> {
  const file: ReceivedFile = { filePath: staging?.newPath() ?? "", size: 0, sha256: [], key }
  const pieces: ByteSource = write =>
    json.items(async () => {
      const bytes = await json.piece()
      file.size += bytes.length
      if (file.size > sealedSize(DOCUMENT_LIMIT_BYTES)) throw new Refusal("oversized")
      const [digest] = await Promise.all([cryptography.sha256(bytes), write(bytes)])
      file.sha256.push(toHex(digest))
      await pause()
    })
  if (staging) {
    await writeFile(files, file.filePath, write =>
      key ? sealStream(cryptography, key, pieces, write) : pieces(write)
    )
  } else await pieces(() => Promise.resolve())
  return file
}

/** One document's record. Its file is inside it, unless a sealed backup has delivered it before. */
export async function readDocument(
  json: JsonReader,
  reading: Reading,
  delivered: ReceivedFile | undefined
): Promise<VaultDoc> {
  const fields: Record<string, unknown> = {}
  let file = delivered
  await json.members(async name => {
    if (name === "content" && !file) {
      file = await receiveFile(json, reading, await newKey(reading.services.cryptography))
      return
    }
    const value = await json.value()
    if (name === "sha256" || Object.hasOwn(vaultDocSchema.shape, name)) fields[name] = value
  })
  if (!file) throw new Refusal("damaged", "documents")

  // The path in the backup is never used.
  const { filePath, key, sha256, size } = file
  const local = { ...fields, filePath, ...(key && withoutPassword(key)) }
  const doc = checked(vaultDocSchema, local, "documents")
  const isWhole =
    size === (key ? doc.sizeBytes : sealedSize(doc.sizeBytes)) &&
    JSON.stringify(fields.sha256) === JSON.stringify(sha256)
  if (!isWhole) throw new Refusal("damaged", "documents")
  return doc
}
