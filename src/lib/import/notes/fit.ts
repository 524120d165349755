import { BODY_LIMIT, TITLE_LIMIT, type NoteText } from "@/lib/notes/limits"
import { isLongerThan, startOf } from "@/lib/text"

import { joinParagraphs } from "./values"

function shortened(title: string, limit: number): string {
  return isLongerThan(title, limit) ? `${startOf(title, limit - 1)}…` : title
}

/** Ends after a line, or else a word, unless that would leave the note half empty. */
function firstPart(body: string): string {
  const room = startOf(body, BODY_LIMIT)
  const breaks = [room.lastIndexOf("\n"), room.lastIndexOf(" ")]
  const end = breaks.find(position => position > BODY_LIMIT / 2)
  return end ? room.slice(0, end + 1) : room
}

/** The text as one note or several, with nothing cut: an overlong title opens the body in full. */
export function fitIntoNotes({ title, body: whole }: NoteText): NoteText[] {
  const bodies: string[] = []
  let rest = isLongerThan(title, TITLE_LIMIT) ? joinParagraphs(title, whole) : whole
  while (isLongerThan(rest, BODY_LIMIT)) {
    const part = firstPart(rest)
    bodies.push(part)
    rest = rest.slice(part.length)
  }
  return [...bodies, rest].map((body, index) => {
    if (index === 0) return { title: shortened(title, TITLE_LIMIT), body }
    const number = ` (${index + 1})`
    return { title: shortened(title || "Untitled", TITLE_LIMIT - number.length) + number, body }
  })
}
