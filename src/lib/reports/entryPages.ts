import { element, table } from "./markup"

const HEADINGS = ["Date", "Note", "Category", "Account", "Amount"]
// Cautious counts of the characters that fit on a line of each column, and heights in CSS pixels.
const LINE_LENGTHS = [12, 40, 17, 24, 20]
const LINE_HEIGHT = 14
const ROW_PADDING = 7
const PAGE_ROOM = 890

function heightOf(row: readonly string[]): number {
  let lines = 1
  row.forEach((text, column) => {
    const breaks = text.includes("\n") ? text.split("\n").length - 1 : 0
    lines = Math.max(lines, breaks + Math.ceil(text.length / LINE_LENGTHS[column]))
  })
  return lines * LINE_HEIGHT + ROW_PADDING
}

/**
 * Lays entries out as one table a page. Not every web view repeats the headings of a table that
 * runs over several pages.
 */
export function createEntryPages(): { add(row: string[]): void; finish(): string } {
  const pages: string[] = []
  let rows: string[][] = []
  let used = 0

  function endPage(): void {
    const heading = element("h2", pages.length === 0 ? "Entries" : "Entries, continued")
    pages.push(`<section>${heading}${table("entries", HEADINGS, rows)}</section>`)
    rows = []
    used = 0
  }

  return {
    add(row) {
      const height = heightOf(row)
      if (used + height > PAGE_ROOM && rows.length > 0) endPage()
      rows.push(row)
      used += height
    },
    finish() {
      endPage()
      return pages.join("")
    },
  }
}
