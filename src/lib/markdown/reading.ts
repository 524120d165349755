import { cached } from "@/lib/records/views"

import { difference } from "./edit"
import { readRows, type Passage, type Row } from "./rows"
import { PASSAGE_LIMIT, readSpans, wordsIn, type Span } from "./spans"
import { POSSIBLE_BOX } from "./tags"

/** A text field lays out all of its text before it shows any, which is slow past this length. */
const LONG_BODY = 10_000

const passageSpans = cached((lines: Passage) => readSpans(lines.join("\n")))

export function cellSpans(cell: string): Span[] {
  return cell.length > PASSAGE_LIMIT ? [{ text: cell }] : readSpans(cell)[0]
}

export function linesOf({ kind, source, cells, passage, firstLine = 0 }: Row): Span[][] {
  if (cells) return [cells.flatMap(cell => [...cellSpans(cell), { text: " " }])]
  const lines = source.split("\n")
  if (kind === "code" || !passage) return lines.map(text => [{ text }])
  return passageSpans(passage).slice(firstLine, firstLine + lines.length)
}

export function spansOf(row: Row): Span[] {
  return linesOf(row).flatMap((line, index) => (index === 0 ? line : [{ text: "\n" }, ...line]))
}

/** The words of the whole paragraph or code block that the row is part of. */
export function wordsAround(rows: readonly Row[], row: Row): string {
  const at = rows.indexOf(row)
  const first = rows.findLastIndex((other, index) => index <= at && !other.joinsAbove)
  const last = rows.findIndex((other, index) => index >= at && !other.joinsBelow)
  return rows
    .slice(first, last + 1)
    .flatMap(linesOf)
    .map(wordsIn)
    .join("\n")
    .trim()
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
    for (const line of source.split("\n")) {
      const words = line.trim()
      const at = body.indexOf(words, end)
      if (at >= 0) end = at + words.length
    }
  }
  return end
}

/** Whether the body is long, or has a checklist, heading, code block, bold or struck text. */
export function opensForReading(body: string): boolean {
  if (body.length > LONG_BODY) return true
  return body.search(POSSIBLE_BOX) >= 0 || /^#{1,6} |^```|(\*\*|~~)[^\s*~][^\n*~]*\1/m.test(body)
}
