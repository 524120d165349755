import { utf8fromStringLoose } from "@exodus/bytes/utf8.js"
import { Zip, ZipPassThrough } from "fflate"

import { dayOf } from "@/lib/dates/days"
import { writeOutgoing } from "@/lib/files/outgoing"
import { MEGABYTE } from "@/lib/files/size"
import type { WriteBytes } from "@/lib/files/streams"
import { isBlank } from "@/lib/notes/actions"
import type { ReportProgress } from "@/lib/progress"
import type { Records } from "@/lib/records/collections"
import type { Note } from "@/lib/records/schemas/note"
import type { Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"
import type { Services } from "@/lib/services"
import type { NamedFile } from "@/lib/services/files"

import { createPathNamer, noteAsMarkdown } from "./markdown"

type Source = Pick<Records, "notes" | "folders">

/** The notes that an export holds, and how many it leaves out for being locked. */
export const exportScope = cached((notes: Table<Note>) => {
  const kept = notes.all().filter(note => !note.trash && !isBlank(note))
  const included = kept.filter(note => !note.locked)
  return { included, lockedCount: kept.length - included.length }
})

/** A zip's own dates run from 1980 to 2099. */
const asZipTime = (instant: string): number =>
  Math.min(Math.max(Date.parse(instant), Date.UTC(1980, 1)), Date.UTC(2099, 0))

async function writeZip(source: Source, write: WriteBytes, report: ReportProgress): Promise<void> {
  const { included } = exportScope(source.notes)
  const pathOf = createPathNamer()
  const pieces: Uint8Array[] = []
  let waiting = 0
  const zip = new Zip((error, piece) => {
    if (error) throw error
    pieces.push(piece)
    waiting += piece.length
  })

  function flush(): Promise<void> {
    const joined = new Uint8Array(waiting)
    for (const piece of pieces.splice(0).reverse()) joined.set(piece, (waiting -= piece.length))
    return write(joined)
  }

  for (const [index, note] of included.entries()) {
    const folder = (note.folderId && source.folders.get(note.folderId)?.name) || ""
    // Stored as it is: deflating in JavaScript would take most of the time, for little gain.
    const file = new ZipPassThrough(pathOf(note, folder))
    file.mtime = asZipTime(note.updatedAt)
    zip.add(file)
    file.push(utf8fromStringLoose(noteAsMarkdown(note, folder)), true)
    if (waiting >= MEGABYTE) await flush()
    await report(index / included.length)
  }
  zip.end()
  await flush()
}

/** Writes a zip of Markdown files, one for each unlocked note, that is ready to save or share. */
export function exportNotes(
  { clock, files }: Pick<Services, "clock" | "files">,
  source: Source,
  report: ReportProgress
): Promise<NamedFile> {
  const named = { name: `Pocketfold notes ${dayOf(clock.now())}.zip`, mimeType: "application/zip" }
  return writeOutgoing(files, named, write => writeZip(source, write, report))
}
