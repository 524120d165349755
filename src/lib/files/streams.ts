import { UserFacingError } from "@/lib/errors"
import type { FileReader, Files } from "@/lib/services/files"

import { formatBytes, MEGABYTE } from "./size"

export type WriteBytes = (bytes: Uint8Array) => Promise<void>

// Left free so that the records can still be saved afterwards.
const SPARE_BYTES = 5 * MEGABYTE

export async function requireFreeSpace(files: Files, bytes: number): Promise<void> {
  const missing = bytes + SPARE_BYTES - (await files.freeBytes())
  if (missing > 0)
    throw new UserFacingError(
      `The phone’s storage is full. Free up ${formatBytes(missing)} and try again.`
    )
}

/** Writes a new file. If anything fails, no part of it is left. */
export async function writeFile<Result>(
  files: Files,
  path: string,
  produce: (write: WriteBytes) => Promise<Result>
): Promise<Result> {
  const explain = (cause: unknown): never => {
    throw new UserFacingError("Couldn’t write the file. The phone’s storage may be full.", {
      cause,
    })
  }
  const writer = await files.create(path).catch(explain)
  try {
    return await produce(bytes => writer.write(bytes).catch(explain)).finally(() =>
      writer.close().catch(explain)
    )
  } catch (error) {
    await discardFile(files, path)
    throw error
  }
}

export async function readFile<Result>(
  files: Files,
  path: string,
  consume: (reader: FileReader) => Promise<Result>
): Promise<Result> {
  const reader = await files.open(path)
  return consume(reader).finally(() => reader.close())
}

export function sizeOf(files: Files, path: string): Promise<number> {
  return readFile(files, path, async reader => reader.size)
}

export function copyFile(files: Files, path: string, write: WriteBytes): Promise<void> {
  return readFile(files, path, async reader => {
    for (
      let bytes = await reader.read(MEGABYTE);
      bytes.length > 0;
      bytes = await reader.read(MEGABYTE)
    ) {
      await write(bytes)
    }
  })
}

/** Removes a file that nothing refers to. Whatever a failure leaves is swept later. */
export function discardFile(files: Files, path: string): Promise<void> {
  return files.remove(path).catch(() => undefined)
}
