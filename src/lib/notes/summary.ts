import { checklistProgress, isTicked, type Progress } from "@/lib/markdown/checklist"
import { linesOf } from "@/lib/markdown/reading"
import { readRows } from "@/lib/markdown/rows"
import { wordsIn } from "@/lib/markdown/spans"
import type { Note } from "@/lib/records/schemas/note"
import { cached } from "@/lib/records/views"
import { startOf } from "@/lib/text"

import { TITLE_LIMIT, type NoteText } from "./limits"

const SOURCE_LENGTH = 600
const PREVIEW_LENGTH = 300

export interface NoteSummary {
  heading: string
  preview: string
}

interface PreviewLine {
  words: string
  /** A heading or list item, which would run into its neighbours without a dot between them. */
  standsAlone: boolean
  isDone: boolean
}

function firstLines(body: string): PreviewLine[] {
  const source = startOf(body.trimStart(), SOURCE_LENGTH)
  return readRows(source)
    .flatMap(row =>
      linesOf(row).map(spans => ({
        words: wordsIn(spans).replace(/\s+/g, " ").trim(),
        standsAlone: row.kind !== "text" || row.bullet !== undefined,
        isDone: row.boxAt !== undefined && isTicked(source, row.boxAt),
      }))
    )
    .filter(line => line.words !== "")
}

/** Ticked items give way to whatever else there is. */
function previewOf(lines: PreviewLine[]): string {
  const shown = lines.every(line => line.isDone) ? lines : lines.filter(line => !line.isDone)
  const parts = shown.map(({ words, standsAlone }, index) =>
    index === 0 ? words : `${standsAlone || shown[index - 1].standsAlone ? " · " : " "}${words}`
  )
  return startOf(parts.join(""), PREVIEW_LENGTH)
}

/** What a list shows of a note. Without a title, its first line stands in, unless it is locked. */
export const summariseNote = cached(({ title, body, locked }: Note): NoteSummary => {
  const lines = locked ? [] : firstLines(body)
  const heading = title.trim() || startOf(lines.shift()?.words ?? "", TITLE_LIMIT) || "Untitled"
  return { heading, preview: previewOf(lines) }
})

export const noteProgress = cached(({ body, locked }: Note): Progress =>
  checklistProgress(locked ? "" : body)
)

export function asSharedText({ title, body }: NoteText): string {
  return [title.trim(), body].filter(Boolean).join("\n\n")
}
