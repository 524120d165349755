import { UserFacingError } from "@/lib/errors"
import { formatBytes, MEGABYTE } from "@/lib/files/size"
import { countOf } from "@/lib/text"

import type { SizeLimit } from "../pickedFile"

export const MAX_STATEMENT_BYTES = 30 * MEGABYTE
export const MAX_STATEMENT_ROWS = 200_000
const MAX_COLUMNS = 200
const MAX_LINE_LENGTH = 200_000

const SHORTER_PERIODS = "Export shorter periods and import them one by one."
const DOWNLOAD_CSV = "Download the statement from your bank as CSV, and choose that file."
const SAVE_AS_CSV = "Open it in a spreadsheet app, save it as CSV, and choose that file."

export const STATEMENT_SIZE: SizeLimit = {
  maxBytes: MAX_STATEMENT_BYTES,
  whenLarger: `A statement can be at most ${formatBytes(MAX_STATEMENT_BYTES)}. ${SHORTER_PERIODS}`,
}

const SIGNATURES: [RegExp, string][] = [
  [/^\s*%PDF-/, `This is a PDF. ${DOWNLOAD_CSV}`],
  [/^\xd0\xcf\x11\xe0/, `This is an Excel file. ${SAVE_AS_CSV}`],
  [
    /^PK\x03\x04[^]*(?:Content_Types|_rels\/|xl\/|docProps\/|opendocument|\.iwa)/,
    `This is a spreadsheet file. ${SAVE_AS_CSV}`,
  ],
  [/^(?:PK\x03\x04|\x1f\x8b)/, "This is a zip file. Unpack it, and choose the CSV file inside."],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF|\0{3}[^]ftyp)/, `This is a picture. ${DOWNLOAD_CSV}`],
]

const OPENINGS: [RegExp, string][] = [
  [/OFXHEADER|<OFX>|^!(?:Type:|Account|Option)|^:20:/i, `This is no CSV file. ${DOWNLOAD_CSV}`],
  // Many banks' "XLS" files are web pages.
  [/^<(?:[?!]|html|table|meta|head|body|div|style)/i, `This is no CSV file. ${SAVE_AS_CSV}`],
]

function refuseMatches(start: string, kinds: [RegExp, string][]): void {
  const kind = kinds.find(([pattern]) => pattern.test(start))
  if (kind) throw new UserFacingError(kind[1])
}

export function refuseOtherFiles(bytes: Uint8Array): void {
  refuseMatches(String.fromCharCode(...bytes.subarray(0, 256)), SIGNATURES)
  if (bytes.length > MAX_STATEMENT_BYTES) throw new UserFacingError(STATEMENT_SIZE.whenLarger)
}

export function refuseOtherText(text: string): void {
  if (!/\S/.test(text)) throw new UserFacingError(`This file is empty. ${DOWNLOAD_CSV}`)
  refuseMatches(text.slice(0, 1000).trimStart(), OPENINGS)
}

export function refuseLongLine(length: number): void {
  if (length > MAX_LINE_LENGTH) {
    throw new UserFacingError(`This file’s lines are too long for a statement. ${DOWNLOAD_CSV}`)
  }
}

export function refuseLargeTable(rows: number, columns: number): void {
  if (rows > MAX_STATEMENT_ROWS) {
    throw new UserFacingError(
      `A statement can have at most ${countOf(MAX_STATEMENT_ROWS, "row")}. ${SHORTER_PERIODS}`
    )
  }
  if (columns > MAX_COLUMNS) {
    throw new UserFacingError(
      `A statement can have at most ${MAX_COLUMNS} columns. ${DOWNLOAD_CSV}`
    )
  }
}
