import type { WriteBytes } from "./streams"

/** Feeds bytes to `write` in pieces of any size, awaiting each. */
export type ByteSource = (write: WriteBytes) => Promise<void>

/** Gives the next bytes, or null at the end. */
export type ReadBytes = () => Promise<Uint8Array | null>

/**
 * Cuts a stream into chunks of one size, each valid until `take` resolves. A full chunk waits for
 * the next byte, since only that shows it isn't the last. An empty stream is one empty chunk.
 */
export async function inChunks(
  source: ByteSource,
  size: number,
  take: (chunk: Uint8Array, isLast: boolean) => Promise<void>
): Promise<void> {
  const chunk = new Uint8Array(size)
  let filled = 0
  await source(async bytes => {
    for (let offset = 0; offset < bytes.length;) {
      if (filled === size) {
        await take(chunk, false)
        filled = 0
      }
      const part = bytes.subarray(offset, offset + size - filled)
      chunk.set(part, filled)
      filled += part.length
      offset += part.length
    }
  })
  await take(chunk.slice(0, filled), true)
}

/** Lets a reader draw on a source, which runs only while the reader waits for it. */
export function pullFrom(source: ByteSource): ReadBytes {
  let waiting: { resolve(bytes: Uint8Array | null): void; reject(error: unknown): void }
  const hand: WriteBytes = bytes =>
    new Promise(resume => {
      advance = resume
      waiting.resolve(bytes)
    })
  function finish(): void {
    advance = finish
    waiting.resolve(null)
  }
  let advance = (): void => void source(hand).then(finish, error => waiting.reject(error))
  return () =>
    new Promise((resolve, reject) => {
      waiting = { resolve, reject }
      advance()
    })
}
