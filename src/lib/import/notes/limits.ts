import { formatBytes, MEGABYTE } from "@/lib/files/size"
import { countOf } from "@/lib/text"
import { DOCUMENT_LIMIT_BYTES } from "@/lib/vault/limits"

import type { SizeLimit } from "../pickedFile"

const limit = (maxBytes: number, explain: (size: string) => string): SizeLimit => ({
  maxBytes,
  whenLarger: explain(formatBytes(maxBytes)),
})

export const NOTE_FILE_LIMIT = limit(
  30 * MEGABYTE,
  size => `A note file can be up to ${size}. Split it into smaller ones.`
)
export const ATTACHMENT_LIMIT = limit(
  DOCUMENT_LIMIT_BYTES,
  size => `An attachment can be up to ${size}.`
)
export const ALL_TEXT_LIMIT = limit(
  200 * MEGABYTE,
  size => `One import takes up to ${size} of text. Import these notes in smaller parts.`
)
export const ZIP_LIMIT = limit(
  2048 * MEGABYTE,
  size => `A zip can hold up to ${size} once unpacked. Split it into smaller zips.`
)

export const MAX_ZIP_FILES = 100_000
export const TOO_MANY_FILES = `A zip can hold up to ${countOf(MAX_ZIP_FILES, "file")}. Split it into smaller zips.`
