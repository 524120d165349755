import { cached } from "@/lib/records/views"

import { difference } from "./edit"
import { readRows, type Passage, type Row } from "./rows"
import { PASSAGE_LIMIT, readSpans, type Span } from "./spans"
import { POSSIBLE_BOX } from "./tags"

const passageSpans = cached(({ lines }: Passage) => readSpans(lines.join("\n")))

export function cellSpans(cell: string): Span[] {
  return cell.length > PASSAGE_LIMIT ? [{ text: cell }] : readSpans(cell)[0]
}

export function spansOf({ kind, source, cells, passage, lineInPassage = 0 }: Row): Span[] {
  if (cells) return cells.flatMap(cell => [...cellSpans(cell), { text: " " }])
  if (kind === "code" || !passage) return [{ text: source }]
  return passageSpans(passage)[lineInPassage] ?? []
}

/** Reads a body as it changes. A tick moves nothing, so it keeps the rows it has. */
export function createRowReader(): (body: string) => Row[] {
  let known = ""
  let rows: Row[] = []
  return body => {
    if (body === known) return rows
    const { at, removed, inserted } = difference(known, body)
    const isTick =
      removed.length === 1 && /^[ xX]$/.test(inserted) && rows.some(row => row.boxAt === at)
    if (!isTick) rows = readRows(body)
    known = body
    return rows
  }
}

/** Where in the body the row's text ends, for the caret. */
export function endOfRow(body: string, rows: readonly Row[], row: Row): number {
  let end = 0
  for (const { source, boxAt } of rows.slice(0, rows.indexOf(row) + 1)) {
    if (boxAt !== undefined) end = boxAt + "x]".length
    const words = source.trim()
    const at = body.indexOf(words, end)
    if (at >= 0) end = at + words.length
  }
  return end
}

/** Whether the body has a checklist, heading, code block, bold or struck text. */
export function looksFormatted(body: string): boolean {
  return body.search(POSSIBLE_BOX) >= 0 || /^#{1,6} |^```|(\*\*|~~)[^\s*~][^\n*~]*\1/m.test(body)
}
