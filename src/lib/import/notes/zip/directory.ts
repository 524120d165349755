import { UserFacingError } from "@/lib/errors"

import { MAX_ZIP_FILES, TOO_MANY_FILES } from "../limits"
import { fromEpoch } from "../values"
import { viewAt, type Cursor } from "./cursor"

export interface ZipEntry {
  name: Uint8Array
  isEncrypted: boolean
  method: number
  checksum: number
  packedSize: number
  size: number
  offset: number
  modifiedAt: string | null
}

// Signatures, field ids and offsets are those of PKWARE's APPNOTE.
const END = 0x06054b50
const ZIP64_LOCATOR = 0x07064b50
const ENTRY = 0x02014b50
const ZIP64_SIZES = 0x0001
const UNIX_TIMES = 0x5455
const UNICODE_NAME = 0x7075
const SEE_ZIP64 = 0xffffffff
const LONGEST_ENDING = 65_535 + 22 + 20 + 56

const u16 = (view: DataView, at: number): number => view.getUint16(at, true)
const u32 = (view: DataView, at: number): number => view.getUint32(at, true)
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32

async function locate(cursor: Cursor): Promise<[start: number, length: number]> {
  const from = Math.max(0, cursor.size - LONGEST_ENDING)
  const ending = await viewAt(cursor, from, cursor.size - from)
  let at = ending.byteLength - 22
  while (u32(ending, at) !== END) at--
  if (at < 20 || u32(ending, at - 20) !== ZIP64_LOCATOR)
    return [u32(ending, at + 16), u32(ending, at + 12)]
  const record = u64(ending, at - 12) - from
  return [u64(ending, record + 48), u64(ending, record + 40)]
}

/** Null for 1980, which tools write when they have no date. */
function fromDosTime(day: number, time: number): string | null {
  if (day >> 9 === 0) return null
  const [hour, minute, second] = [time >> 11, (time >> 5) & 63, (time & 31) * 2]
  const [year, month] = [1980 + (day >> 9), ((day >> 5) & 15) - 1]
  return new Date(year, month, day & 31, hour, minute, second).toISOString()
}

function entryAt(view: DataView, at: number): ZipEntry {
  const entry: ZipEntry = {
    name: new Uint8Array(view.buffer, at + 46, u16(view, at + 28)),
    isEncrypted: (u16(view, at + 8) & 1) === 1,
    method: u16(view, at + 10),
    modifiedAt: fromDosTime(u16(view, at + 14), u16(view, at + 12)),
    checksum: u32(view, at + 16),
    packedSize: u32(view, at + 20),
    size: u32(view, at + 24),
    offset: u32(view, at + 42),
  }
  const extras = at + 46 + entry.name.length
  for (let field = extras; field + 4 < extras + u16(view, at + 30);) {
    const [id, length] = [u16(view, field), u16(view, field + 2)]
    if (id === UNIX_TIMES && length >= 5) entry.modifiedAt = fromEpoch(u32(view, field + 5) * 1000)
    if (id === UNICODE_NAME && length > 5)
      entry.name = new Uint8Array(view.buffer, field + 9, length - 5)
    if (id === ZIP64_SIZES) {
      const wide = (["size", "packedSize", "offset"] as const).filter(it => entry[it] === SEE_ZIP64)
      for (const [index, name] of wide.entries()) entry[name] = u64(view, field + 4 + 8 * index)
    }
    field += 4 + length
  }
  return entry
}

/**
 * The list at a zip's end, in file order. fflate reads it only from a zip that is wholly in memory,
 * and its streaming reader guesses where files end, which fails on an attachment that is a zip too.
 */
export async function readDirectory(cursor: Cursor): Promise<ZipEntry[]> {
  const [start, length] = await locate(cursor)
  if (start + length > cursor.size) throw new RangeError("The list lies outside the zip")
  if (length > MAX_ZIP_FILES * 400) throw new UserFacingError(TOO_MANY_FILES)
  const view = await viewAt(cursor, start, length)
  const entries: ZipEntry[] = []
  for (let at = 0; at < length;) {
    if (u32(view, at) !== ENTRY) throw new RangeError("The list is damaged")
    if (entries.push(entryAt(view, at)) > MAX_ZIP_FILES) throw new UserFacingError(TOO_MANY_FILES)
    at += 46 + u16(view, at + 28) + u16(view, at + 30) + u16(view, at + 32)
  }
  return entries.sort((a, b) => a.offset - b.offset)
}

/** Where an entry's packed bytes start, after its own header. */
export async function contentStart(cursor: Cursor, { offset }: ZipEntry): Promise<number> {
  const header = await viewAt(cursor, offset, 30)
  return offset + 30 + u16(header, 26) + u16(header, 28)
}
