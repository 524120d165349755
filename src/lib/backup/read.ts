import { pullFrom, type ByteSource } from "@/lib/files/sources"
import type { ReportProgress } from "@/lib/progress"
import { collectionNames, type CollectionName, type RecordLists } from "@/lib/records/collections"
import { listCollections } from "@/lib/records/labels"
import { recordSchemas } from "@/lib/records/schemas"
import { instantField } from "@/lib/records/schemas/fields"
import { settingsSchema } from "@/lib/records/schemas/settings"
import type { Identified } from "@/lib/records/table"
import { BrokenSeal, unsealStream } from "@/lib/sealing/chunks"
import type { Key } from "@/lib/sealing/keys"
import type { Staging } from "@/lib/vault/folder"

import { checksumsSchema, requireChecksums, type Checksums } from "./checksums"
import { checked, readEnvelope, withJsonFile } from "./envelope"
import { gapsSchema, type BackupServices, type Contents, type Gaps } from "./format"
import { JsonReader } from "./json/reader"
import { mend } from "./mend"
import { readDocument, receiveFile, type Reading, type ReceivedFile } from "./readDocuments"
import { Refusal } from "./refusal"

/** Reads and checks a whole backup. It throws a `Refusal` for any fault in the file. */
export async function readBackup(
  services: BackupServices,
  { path, key, staging }: { path: string; key: Key | null; staging: Staging | null },
  report: ReportProgress
): Promise<Contents> {
  const contents = await withJsonFile(services, path, (json, shareRead) => {
    const reading = { services, staging, pause: () => report(shareRead()) }
    return key ? readSealed(json, reading, key) : readPlain(json, reading, [])
  })
  const { faulty } = mend(contents.lists)
  if (faulty.length > 0) throw new Refusal("damaged", listCollections(faulty))
  return contents
}

async function readSealed(json: JsonReader, reading: Reading, key: Key): Promise<Contents> {
  const { codec, cryptography } = reading.services
  const pieces: ByteSource = write => json.items(async () => write(await json.piece()))
  const files: ReceivedFile[] = []
  function readRecords(sealed: ByteSource): Promise<Contents> {
    const unsealed = pullFrom(write => unsealStream(cryptography, key, sealed, write))
    return readPlain(new JsonReader(unsealed, codec), reading, files).catch(error => {
      throw error instanceof BrokenSeal ? new Refusal("damaged") : error
    })
  }

  // Records that another program has moved ahead of their files must wait for them.
  const waiting: Uint8Array[] = []
  let hasFiles = false
  let contents: Contents | undefined
  await readEnvelope(json, async name => {
    hasFiles ||= name === "files"
    if (name === "files")
      await json.items(async () => void files.push(await receiveFile(json, reading, null)))
    else if (name !== "records") await json.value()
    else if (hasFiles) contents = await readRecords(pieces)
    else await pieces(async piece => void waiting.push(piece))
  })
  contents ??= await readRecords(async write => {
    for (const piece of waiting) await write(piece)
  })
  if (contents.lists.vaultDocs.length !== files.length) throw new Refusal("damaged")
  return contents
}

async function readPlain(
  json: JsonReader,
  reading: Reading,
  files: readonly ReceivedFile[]
): Promise<Contents> {
  async function readList(name: CollectionName): Promise<Identified[]> {
    const list: Identified[] = []
    if (name === "vaultDocs") {
      await json.items(
        async () => void list.push(await readDocument(json, reading, files.at(list.length)))
      )
      return list
    }
    const part = listCollections([name])
    await json.batches(values => {
      for (const value of values) list.push(checked<Identified>(recordSchemas[name], value, part))
      return reading.pause()
    })
    return list
  }

  const lists: Partial<Record<keyof RecordLists, unknown>> = {}
  let createdAt = ""
  let gaps: Gaps = { collections: [], documents: [], settings: false }
  let checksums: Checksums | undefined
  await readEnvelope(json, async name => {
    if (name === "keyCheck" || name === "files" || name === "records") throw new Refusal("damaged")
    if (name === "createdAt") createdAt = checked(instantField, await json.value(), "details")
    else if (name === "gaps") gaps = checked(gapsSchema, await json.value(), "details")
    else if (name === "checksums") checksums = checked(checksumsSchema, await json.value(), name)
    else if (name === "settings") lists.settings = checked(settingsSchema, await json.value(), name)
    else lists[name] = await readList(name)
  })
  const absent = collectionNames.filter(name => !lists[name])
  if (absent.length > 0) throw new Refusal("damaged", listCollections(absent))
  if (!lists.settings) throw new Refusal("damaged", "settings")
  const contents = { createdAt, gaps, lists: lists as RecordLists }
  if (checksums)
    await requireChecksums(reading.services.cryptography, contents, checksums, reading.pause)
  return contents
}
