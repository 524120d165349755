import { Inflate, ZipPassThrough } from "fflate"

import { UserFacingError } from "@/lib/errors"
import { Cancelled, type ReportProgress } from "@/lib/progress"
import type { NamedFile } from "@/lib/services/files"

import { ZIP_LIMIT } from "../limits"
import { tidyPath } from "../paths"
import type { SourceFile } from "../types"
import type { Cursor } from "./cursor"
import { contentStart, readDirectory, type ZipEntry } from "./directory"
import { decodeName } from "./names"

const STORED = 0
const DEFLATED = 8

async function unpack(cursor: Cursor, entry: ZipEntry, pause: ReportProgress): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size)
  // fflate offers its CRC-32 only through this stream.
  const checksum = Object.assign(new ZipPassThrough(""), { ondata: () => undefined })
  let filled = 0
  function keep(piece: Uint8Array): void {
    if (filled + piece.length > entry.size) throw new RangeError("The zip understates a size")
    bytes.set(piece, filled)
    filled += piece.length
    checksum.push(piece)
  }

  const inflater = entry.method === DEFLATED ? new Inflate(keep) : null
  let unread = entry.packedSize
  await cursor.visit(await contentStart(cursor, entry), entry.packedSize, piece => {
    unread -= piece.length
    if (inflater) inflater.push(piece, unread === 0)
    else keep(piece)
    return pause(1 - unread / entry.packedSize)
  })
  checksum.push(new Uint8Array(0), true)
  if (filled < entry.size || checksum.crc >>> 0 !== entry.checksum)
    throw new RangeError("A file in the zip has changed")
  return bytes
}

function refuseUnreadable(entries: readonly ZipEntry[]): void {
  const total = entries.reduce((sum, entry) => sum + Math.max(entry.size, entry.packedSize), 0)
  if (total > ZIP_LIMIT.maxBytes) throw new UserFacingError(ZIP_LIMIT.whenLarger)
  if (entries.some(entry => entry.isEncrypted))
    throw new UserFacingError("This zip has a password. Unpack it and zip it again without one.")
  if (entries.some(({ method }) => method !== STORED && method !== DEFLATED))
    throw new UserFacingError("This zip is packed in a rare way. Unpack it and zip it again.")
}

/** The files in a zip. Each is unpacked when it is read, and never past its stated size. */
export async function listZip(
  cursor: Cursor,
  zip: NamedFile,
  countryCode: string
): Promise<SourceFile[]> {
  function explain(cause: unknown): never {
    if (cause instanceof UserFacingError || cause instanceof Cancelled) throw cause
    throw new UserFacingError(`“${zip.name}” is damaged. Download or make it again.`, { cause })
  }
  if (cursor.size > ZIP_LIMIT.maxBytes) throw new UserFacingError(ZIP_LIMIT.whenLarger)
  const entries = await readDirectory(cursor).catch(explain)
  refuseUnreadable(entries)
  return entries.flatMap(entry => {
    const name = decodeName(entry.name, countryCode)
    if (/[\\/]$/.test(name)) return []
    return {
      origin: zip.path,
      path: tidyPath(name),
      size: entry.size,
      modifiedAt: entry.modifiedAt,
      read: pause => unpack(cursor, entry, pause).catch(explain),
    }
  })
}
