import { UserFacingError } from "@/lib/errors"
import { writeOutgoing } from "@/lib/files/outgoing"
import { copyFile, discardFile, type WriteBytes } from "@/lib/files/streams"
import { stageOf, type ReportProgress } from "@/lib/progress"
import type { Services } from "@/lib/services"
import type { NamedFile } from "@/lib/services/files"
import { countOf } from "@/lib/text"

import { writeCsv } from "./csv"
import type { Statement } from "./statement"
import { statementHtml } from "./statementHtml"
import { writeWorkbook } from "./workbook"

type Output = Pick<Services, "files" | "printer">

const FORMATS = {
  pdf: { mimeType: "application/pdf", entryLimit: 50_000 },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    entryLimit: 100_000,
  },
  csv: { mimeType: "text/csv", entryLimit: Infinity },
}

export type ReportFormat = keyof typeof FORMATS

/** Why a report of this many entries can't be made, or null if it can. */
export function exportObstacle(
  entryCount: number,
  format: ReportFormat
): { title: string; message: string } | null {
  const { entryLimit } = FORMATS[format]
  if (entryCount === 0)
    return {
      title: "Nothing in this range",
      message: "Choose other dates, categories or accounts.",
    }
  if (entryCount <= entryLimit) return null
  return {
    title: `This format holds up to ${countOf(entryLimit, "entry", "entries")}`,
    message: "Choose a shorter range, or CSV.",
  }
}

async function writePdf(
  { files, printer }: Output,
  statement: Statement,
  write: WriteBytes,
  report: ReportProgress
): Promise<void> {
  const printed = await printer.printToPdf(await statementHtml(statement, stageOf(report, 0, 0.6)))
  try {
    await report(0.95)
    await copyFile(files, printed, write)
  } finally {
    await discardFile(files, printed)
  }
}

/** Writes the statement as a file that is ready to save or share. */
export async function exportReport(
  output: Output,
  statement: Statement,
  format: ReportFormat,
  report: ReportProgress
): Promise<NamedFile> {
  const obstacle = exportObstacle(statement.entries.length, format)
  if (obstacle) throw new UserFacingError(`${obstacle.title}. ${obstacle.message}`)
  const name = `Statement ${statement.from} to ${statement.to}.${format}`
  return writeOutgoing(output.files, { name, mimeType: FORMATS[format].mimeType }, write => {
    // A module runs at its first use, so each format's library loads only in its own branch.
    if (format === "csv") return writeCsv(statement, write, report)
    if (format === "xlsx") return writeWorkbook(statement, write, report)
    return writePdf(output, statement, write, report)
  })
}
