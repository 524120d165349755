import type { Note } from "@/lib/records/schemas/note"
import { startOf } from "@/lib/text"

import { TITLE_LIMIT, type NoteText } from "./limits"

const PREVIEW_LENGTH = 300

export interface NoteSummary {
  heading: string
  preview: string
}

/** What a list shows of a note. Without a title, its first line stands in, unless it is locked. */
export function summariseNote({ title, body, locked }: Note): NoteSummary {
  const lines = locked ? [] : startOf(body.trimStart(), PREVIEW_LENGTH).split("\n")
  const heading = title.trim() || startOf(lines.shift() ?? "", TITLE_LIMIT) || "Untitled"
  return { heading, preview: lines.join(" ").replace(/\s+/g, " ").trim() }
}

export function asSharedText({ title, body }: NoteText): string {
  return [title.trim(), body].filter(Boolean).join("\n\n")
}
