import { MEGABYTE } from "@/lib/files/size"
import type { Files } from "@/lib/services/files"

export interface Cursor {
  size: number
  /** Hands over a stretch of the file in pieces. Stretches asked for in order cost one pass. */
  visit(start: number, length: number, take: (piece: Uint8Array) => unknown): Promise<void>
  close(): Promise<void>
}

// Deflate expands a thousandfold at most, so no piece unpacks to more than about 16 MB.
const PIECE_BYTES = 16 * 1024

/** Reads anywhere in a file while holding one megabyte of it. */
export async function openCursor(files: Files, path: string): Promise<Cursor> {
  let reader = await files.open(path)
  let held: Uint8Array = new Uint8Array(0)
  let heldFrom = 0

  async function moveTo(position: number): Promise<void> {
    if (position < heldFrom) {
      const spent = reader
      reader = await files.open(path)
      await spent.close()
      held = new Uint8Array(0)
      heldFrom = 0
    }
    while (position >= heldFrom + held.length) {
      heldFrom += held.length
      held = await reader.read(MEGABYTE)
      if (held.length === 0) throw new RangeError("The file ends too soon")
    }
  }

  return {
    size: reader.size,
    close: () => reader.close(),
    async visit(start, length, take) {
      for (let at = start; at < start + length;) {
        await moveTo(at)
        const end = Math.min(start + length, at + PIECE_BYTES)
        const piece = held.subarray(at - heldFrom, end - heldFrom)
        at += piece.length
        await take(piece)
      }
    },
  }
}

export async function viewAt(cursor: Cursor, start: number, length: number): Promise<DataView> {
  const bytes = new Uint8Array(length)
  let filled = 0
  await cursor.visit(start, length, piece => {
    bytes.set(piece, filled)
    filled += piece.length
  })
  return new DataView(bytes.buffer)
}
