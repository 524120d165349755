import { UserFacingError } from "@/lib/errors"
import { fold } from "@/lib/search/fold"

import { readFrontMatter } from "./frontMatter"
import { linkedFiles } from "./linkedFiles"
import { incomingNote, type IncomingNote } from "./types"
import { joinParagraphs, withoutMargins, withUnixLineEnds } from "./values"

const NOT_TEXT = /^(%PDF-|\{\\rtf)/
const OPENING_HEADING = /^# +(\S.*)(?:\n|$)/
const NAMELESS = /^(note|text|untitled|index|readme)\d*$/

/** Without what apps drop or add when they name a file after a title. */
const essenceOf = (name: string): string => fold(name).replace(/\(\d+\)$|[\s!-/:-@[-`{-~]/g, "")

/** The file's name is the title, unless the opening heading says the same in full. */
function withTitle(stem: string, body: string): Pick<IncomingNote, "title" | "body"> {
  const heading = OPENING_HEADING.exec(body)
  const name = essenceOf(stem)
  return heading && (NAMELESS.test(name) || essenceOf(heading[1]).includes(name))
    ? { title: heading[1].trim(), body: withoutMargins(body.slice(heading[0].length)) }
    : { title: stem.trim(), body }
}

export function readMarkdownNote(stem: string, saved: string): IncomingNote {
  // In the app's own file, a carriage return that isn't the file's line end is part of the note.
  const text = saved.startsWith("---\nexporter:") ? saved : withUnixLineEnds(saved)
  const matter = readFrontMatter(text)
  const { isOwn, title } = matter?.fields ?? {}
  if (!isOwn && (text.includes("\0") || NOT_TEXT.test(text)))
    throw new UserFacingError("This isn’t plain text. Save it as Markdown or text.")

  const written = matter?.body ?? text
  const body = isOwn ? written : withoutMargins(written)
  const titled = title === undefined ? withTitle(stem, body) : { title, body }
  return incomingNote({
    ...matter?.fields,
    title: titled.title,
    body: joinParagraphs(titled.body, matter?.unread ?? ""),
    attachments: isOwn ? [] : linkedFiles(text),
  })
}
