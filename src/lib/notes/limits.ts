import { countOf, isLongerThan } from "@/lib/text"

export const TITLE_LIMIT = 120
export const BODY_LIMIT = 100_000

export interface NoteText {
  title: string
  body: string
}

/** Why the text doesn't fit in a note, or null if it does. */
export function lengthProblem({ title, body }: NoteText): string | null {
  if (isLongerThan(title, TITLE_LIMIT))
    return `A title holds up to ${countOf(TITLE_LIMIT, "character")}.`
  if (isLongerThan(body, BODY_LIMIT))
    return `A note holds up to ${countOf(BODY_LIMIT, "character")}.`
  return null
}
