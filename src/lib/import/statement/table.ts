import Papa from "papaparse"

import type { ReportProgress } from "@/lib/progress"

import { refuseLargeTable, refuseLongLine } from "./limits"
import { isOwnFormat, unguarded } from "./ownFormat"
import { entryDateIndex, isHeader } from "./rowKinds"
import { countWhere, ranked } from "./tally"

export interface Row {
  line: number
  cells: string[]
}

export interface Table {
  /** Without the blank ones. */
  rows: Row[]
  separator: string
  isOwn: boolean
}

const SEPARATORS = [",", ";", "\t", "|", "~", "^", ":", " "]
const PIECE_LENGTH = 32_000
const INVISIBLE = /[\0-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g
// ="0012" and '0012' keep a spreadsheet from dropping zeros.
const WRAPPED = /^=?"([^"]*)"$|^'([^']*)'$|^'(?=[\d+-])/

/** Splits text into rows of cells, a piece at a time. */
export async function readTable(source: string, report: ReportProgress): Promise<Table> {
  const isOwn = isOwnFormat(source)
  const text = isOwn
    ? source.replace(/("[^"]*")|\r\n?/g, (_, quoted?: string) => quoted ?? "\n")
    : source.replace(/\r\n?/g, "\n")
  const separator = isOwn ? "," : separatorOf(text.slice(0, PIECE_LENGTH))
  const rows: Row[] = []
  let line = 1
  for (let start = 0; start < text.length;) {
    const end = pieceEnd(text, start)
    refuseLongLine(end - start - PIECE_LENGTH)
    const piece = text.slice(start, end)
    const parsed = split(isOwn ? piece : tidyText(piece, separator), separator)
    const hasTallRows = parsed.length <= occurrences(piece, "\n")
    for (const raw of parsed) {
      const cells = raw.map(isOwn ? unguarded : tidyCell)
      if (cells.some(Boolean)) rows.push({ line, cells })
      refuseLargeTable(rows.length - 1, cells.length)
      line += hasTallRows ? 1 + occurrences(raw.join(""), "\n") : 1
    }
    start = end + 1
    await report(end / text.length)
  }
  return { rows, separator, isOwn }
}

/** Title rows and decimal commas mislead a count of cells, so this counts rows that make sense. */
function separatorOf(start: string): string {
  const lines = start.split("\n", 120).join("\n")
  const scoreOf = (separator: string): number =>
    countWhere(
      lines.includes(separator) ? split(tidyText(lines, separator), separator) : [],
      raw => entryDateIndex(raw.map(tidyCell)) >= 0 || isHeader(raw)
    )
  // Colons and spaces also split times and sentences, so they come only when nothing else does.
  const [best] = ranked(SEPARATORS.slice(0, -2), separator => [scoreOf(separator)])
  return [best, ...SEPARATORS.slice(-2)].find(scoreOf) ?? best
}

function occurrences(text: string, character: string): number {
  return text.split(character).length - 1
}

/** A line end outside quotes, unless a stray one never closes. */
function pieceEnd(text: string, start: number): number {
  const lineEnd = (from: number): number => (text.indexOf("\n", from) + 1 || text.length + 1) - 1
  let end = lineEnd(start + PIECE_LENGTH)
  let quotes = occurrences(text.slice(start, end), '"')
  while (quotes % 2 === 1 && end < Math.min(text.length, start + 2 * PIECE_LENGTH)) {
    const next = lineEnd(end + 1)
    quotes += occurrences(text.slice(end, next), '"')
    end = next
  }
  return end
}

function split(piece: string, separator: string): string[][] {
  const config = { delimiter: separator, newline: "\n" } as const
  const { data, errors } = Papa.parse<string[]>(piece, config)
  return errors.length ? Papa.parse<string[]>(mendQuotes(piece, separator), config).data : data
}

/** Banks leave quotes unescaped, and one of those would swallow the rows after it. */
function mendQuotes(piece: string, separator: string): string {
  const edge = `\\${separator}`
  const closed = `"(?= *(?:${edge}|$))`
  const cell = new RegExp(
    `(^|${edge})"(?:([^"]*(?:""[^"]*)*)${closed}|((?:(?!${edge}").)*?)${closed})?`,
    "gm"
  )
  return piece.replace(cell, (whole, before: string, sound?: string, unescaped?: string) => {
    if (sound !== undefined) return whole
    return unescaped ? `${before}"${unescaped.replaceAll('"', '""')}"` : `${before} "`
  })
}

function tidyText(piece: string, separator: string): string {
  const spacedQuote = new RegExp(`\\${separator} +"(?!")`, "g")
  return piece.replace(INVISIBLE, "").replace(spacedQuote, `${separator}"`).normalize()
}

function tidyCell(raw: string): string {
  const cell = raw.trim()
  const first = cell[0]
  return first === "=" || first === "'" || first === '"'
    ? cell.replace(WRAPPED, "$1$2").trim()
    : cell
}
