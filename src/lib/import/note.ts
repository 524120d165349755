import { UserFacingError } from "@/lib/errors"
import { isBlank } from "@/lib/notes/actions"

import { decodeText } from "./decode"
import { readKeepNote } from "./notes/keep"
import { NOTE_FILE_LIMIT } from "./notes/limits"
import { readMarkdownNote } from "./notes/markdown"
import { formatOf, stemOf, whyNotANote } from "./notes/paths"
import type { IncomingNote } from "./notes/types"

/** Reads a Markdown file, a text file or a note from Google Keep. Throws if it holds no note. */
export function readNoteFile(name: string, bytes: Uint8Array): IncomingNote {
  const format = formatOf(name)
  if (!format) throw new UserFacingError(whyNotANote(name))
  if (bytes.length > NOTE_FILE_LIMIT.maxBytes) throw new UserFacingError(NOTE_FILE_LIMIT.whenLarger)
  const text = decodeText(bytes)
  if (!/\S/.test(text)) throw new UserFacingError("The file is empty.")
  const note = format === "json" ? readKeepNote(text) : readMarkdownNote(stemOf(name), text)
  if (isBlank(note) && note.attachments.length === 0)
    throw new UserFacingError("The note is empty.")
  return note
}
