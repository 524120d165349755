import { utf8fromString } from "@exodus/bytes/utf8.js"

import { UserFacingError } from "@/lib/errors"
import { MEGABYTE } from "@/lib/files/size"
import { inChunks, type ByteSource } from "@/lib/files/sources"
import type { WriteBytes } from "@/lib/files/streams"
import type { Cryptography } from "@/lib/services/crypto"

import type { Key } from "./keys"

const CHUNK_BYTES = MEGABYTE
const NONCE_AND_TAG_BYTES = 28

/** Sealed bytes were changed, cut or reordered, or belong to another key. */
export class BrokenSeal extends UserFacingError {
  constructor(cause?: unknown) {
    super("This file is damaged and can’t be opened.", { cause })
  }
}

export function sealedSize(plainBytes: number): number {
  return plainBytes + Math.max(1, Math.ceil(plainBytes / CHUNK_BYTES)) * NONCE_AND_TAG_BYTES
}

/** Encrypts a stream. `write` gets one whole sealed chunk a call. */
export function sealStream(
  cryptography: Cryptography,
  key: Key,
  source: ByteSource,
  write: WriteBytes
): Promise<void> {
  return forEachChunk(source, CHUNK_BYTES, async (chunk, place) =>
    write(await cryptography.encrypt(key, chunk, place))
  )
}

/** Decrypts a stream. What was written counts only if this resolves: a cut shows at the end. */
export function unsealStream(
  cryptography: Cryptography,
  key: Key,
  source: ByteSource,
  write: WriteBytes
): Promise<void> {
  return forEachChunk(source, CHUNK_BYTES + NONCE_AND_TAG_BYTES, async (chunk, place) => {
    const plain = await cryptography.decrypt(key, chunk, place).catch(cause => {
      throw new BrokenSeal(cause)
    })
    await write(plain)
  })
}

function forEachChunk(
  source: ByteSource,
  size: number,
  take: (chunk: Uint8Array, place: Uint8Array) => Promise<void>
): Promise<void> {
  let position = 0
  return inChunks(source, size, (chunk, isLast) =>
    take(chunk, utf8fromString(`pocketfold/chunk/${position++}/${isLast ? "last" : "more"}`))
  )
}
