import { UserFacingError } from "@/lib/errors"
import { fold } from "@/lib/search/fold"

import { readFrontMatter } from "./frontMatter"
import { linkedFiles } from "./linkedFiles"
import { incomingNote, type IncomingNote } from "./types"
import { joinParagraphs, withoutMargins, withUnixLineEnds } from "./values"

const NOT_TEXT = /^(%PDF-|\{\\rtf)/
const OPENING_HEADING = /^(?:# +(\S.*)|(\S.*)\n={3,} *)(?:\n|$)/
const NAMELESS = /^(note|text|untitled|index|readme)\d*$/
/** Such as "trip-plan". One with a date or number in it says something that a heading may not. */
const SLUG = /^(?!.*\d\d)[a-z][a-z\d._-]*$/

/** Without what apps drop or add when they name a file after a title, such as Notion's id. */
const essenceOf = (name: string): string =>
  fold(name).replace(/\(\d+\)$|[\da-f]{32}$|[\s!-/:-@[-`{-~]/g, "")

/** The opening heading is the title, unless the file's name is a title of its own. */
function withTitle(stem: string, body: string): Pick<IncomingNote, "title" | "body"> {
  const named = { title: stem.trim(), body }
  const heading = OPENING_HEADING.exec(body)
  if (!heading) return named
  const title = (heading[1] ?? heading[2]).trim().replace(/ #+$/, "")
  const rest = withoutMargins(body.slice(heading[0].length))
  const name = essenceOf(stem)
  const headsAll = SLUG.test(stem) && !/^# /m.test(rest.replace(/^```[^]*?^```/gm, ""))
  return headsAll || NAMELESS.test(name) || essenceOf(title).includes(name)
    ? { title, body: rest }
    : named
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
