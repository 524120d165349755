import { toHex } from "@exodus/bytes/hex.js"
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js"

import { inChunks, type ByteSource } from "@/lib/files/sources"
import type { WriteBytes } from "@/lib/files/streams"
import { collectionNames } from "@/lib/records/collections"
import { FORMAT_VERSION } from "@/lib/records/head"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { sealStream } from "@/lib/sealing/chunks"

import { keyCheckDigest, type Checksums } from "./checksums"
import { PIECE_BYTES, type BackupSecret, type BackupServices, type Contents } from "./format"
import { documentSource } from "./vaultFiles"

const BATCH_LENGTH = 128_000

type Print = (text: string) => Promise<void>

function printTo(write: WriteBytes): Print {
  return text => write(utf8fromStringLoose(text))
}

/** An object's JSON without its closing brace, so that more members can follow. */
const opened = (members: object): string => JSON.stringify(members).slice(0, -1)
const lineBefore = (index: number): string => (index === 0 ? "\n" : ",\n")

export function writePlain(
  services: BackupServices,
  contents: Contents,
  checksums: Checksums,
  write: WriteBytes
): Promise<void> {
  const print = printTo(write)
  return printContents(print, { ...contents, checksums }, async doc => {
    await print(`${opened({ ...doc, fileKey: undefined })},"content":`)
    const sha256 = await printPieces(services, print, documentSource(services, doc, "plain"))
    await print(`,"sha256":${JSON.stringify(sha256)}}`)
  })
}

/** The files go first, so that their digests can be sealed in with the records. */
export async function writeSealed(
  services: BackupServices,
  contents: Contents,
  { key, check }: BackupSecret,
  write: WriteBytes
): Promise<void> {
  const print = printTo(write)
  const { createdAt, lists } = contents
  const keyCheck = { ...check, sha256: await keyCheckDigest(services.cryptography, check) }
  const digests = new Map<VaultDoc, string[]>()
  await print(`${opened({ version: FORMAT_VERSION, createdAt, keyCheck })},\n"files":[`)
  for (const doc of lists.vaultDocs) {
    await print(lineBefore(digests.size))
    digests.set(doc, await printPieces(services, print, documentSource(services, doc, "stored")))
  }

  const records: ByteSource = seal => {
    const printSealed = printTo(seal)
    return printContents(printSealed, contents, doc =>
      printSealed(JSON.stringify({ ...doc, sha256: digests.get(doc) }))
    )
  }
  await print(`],\n"records":`)
  await printPieces(services, print, out => sealStream(services.cryptography, key, records, out))
  await print("\n}\n")
}

async function printContents(
  print: Print,
  { createdAt, gaps, lists, checksums }: Contents & { checksums?: Checksums },
  printDocument: (doc: VaultDoc) => Promise<void>
): Promise<void> {
  await print(opened({ version: FORMAT_VERSION, createdAt, gaps, settings: lists.settings }))
  if (checksums) await print(`,\n"checksums":${JSON.stringify(checksums)}`)
  for (const name of collectionNames) {
    let text = `,\n"${name}":[`
    for (let index = 0; index < lists[name].length; index++) {
      text += lineBefore(index)
      if (name === "vaultDocs" || text.length > BATCH_LENGTH) {
        await print(text)
        text = ""
      }
      if (name === "vaultDocs") await printDocument(lists[name][index])
      else text += JSON.stringify(lists[name][index])
    }
    await print(`${text}]`)
  }
  await print("\n}\n")
}

/** Prints bytes as a list of base64 pieces, and gives the digest of each. */
async function printPieces(
  { codec, cryptography }: BackupServices,
  print: Print,
  source: ByteSource
): Promise<string[]> {
  const digests: string[] = []
  await inChunks(source, PIECE_BYTES, async (piece, isLast) => {
    const text = `${digests.length === 0 ? "[" : ","}\n"${codec.encodeBase64(piece)}"${isLast ? "]" : ""}`
    const [digest] = await Promise.all([cryptography.sha256(piece), print(text)])
    digests.push(toHex(digest))
  })
  return digests
}
