import { UserFacingError } from "@/lib/errors"
import { discardFile, readFile } from "@/lib/files/streams"
import type { Files, NamedFile } from "@/lib/services/files"

export interface SizeLimit {
  maxBytes: number
  /** Tells the owner the limit and what to do. */
  whenLarger: string
}

/** A picked file's bytes. Its plain copy is removed, whether or not it could be read. */
export function takePickedFile(
  files: Files,
  { path }: NamedFile,
  { maxBytes, whenLarger }: SizeLimit
): Promise<Uint8Array> {
  return readFile(files, path, async reader => {
    if (reader.size > maxBytes) throw new UserFacingError(whenLarger)
    return reader.read(reader.size)
  }).finally(() => discardFile(files, path))
}
