import { messageFor, UserFacingError } from "@/lib/errors"
import type { ReportProgress } from "@/lib/progress"

import { readNoteFile } from "../note"
import { isSystemFile, placesIn, repeatsOf } from "./layout"
import { ALL_TEXT_LIMIT, ATTACHMENT_LIMIT, NOTE_FILE_LIMIT } from "./limits"
import { createFileFinder } from "./linkedFiles"
import { mimeTypeOf } from "./mimeTypes"
import { formatOf, nameOf, parentOf, skippedAt, stemOf, whyNotANote } from "./paths"
import { isSimplenoteExport, readSimplenoteExport } from "./simplenote"
import { readEach, sizeOfAll } from "./sources"
import { isBundleInfo, isLockedInBear, readBundleInfo, unbundled } from "./textBundle"
import type { FoundNote, IncomingNote, SkippedFile, SourceFile } from "./types"

const NOT_NEEDED = "A system file, or another copy of an imported note."
const LOCKED = "The note is empty, or locked in the app that exported it."
const MISSING = "A note links to this file, but it wasn’t among those chosen."

interface Contents {
  notesIn: Map<SourceFile, IncomingNote[]>
  /** By the bundle's directory. */
  bundleInfo: Map<string, Partial<IncomingNote>>
  problems: Map<SourceFile, string>
}

const directoryKey = ({ origin, path }: SourceFile): string => `${origin}/${parentOf(path)}`

async function readContents(files: SourceFile[], report: ReportProgress): Promise<Contents> {
  const texts = files.filter(file => formatOf(file.path) && file.size <= NOTE_FILE_LIMIT.maxBytes)
  if (sizeOfAll(texts) > ALL_TEXT_LIMIT.maxBytes)
    throw new UserFacingError(ALL_TEXT_LIMIT.whenLarger)
  const contents: Contents = { notesIn: new Map(), bundleInfo: new Map(), problems: new Map() }
  const { notesIn, bundleInfo, problems } = contents
  await readEach(texts, report, (file, bytes) => {
    try {
      if (isBundleInfo(file.path)) bundleInfo.set(directoryKey(file), readBundleInfo(bytes))
      else if (isSimplenoteExport(file.path, bytes)) notesIn.set(file, readSimplenoteExport(bytes))
      else if (isLockedInBear(file)) problems.set(file, LOCKED)
      else notesIn.set(file, [readNoteFile(unbundled(file.path), bytes)])
    } catch (error) {
      problems.set(file, messageFor(error, "The file couldn’t be read."))
    }
  })
  return contents
}

export interface Findings {
  notes: FoundNote[]
  skipped: SkippedFile[]
  /** Files whose absence loses nothing. */
  notNeeded: SkippedFile[]
}

/** Sorts the files into notes, their attachments and the rest. Attachments aren't read yet. */
export async function findNotes(sources: SourceFile[], report: ReportProgress): Promise<Findings> {
  const files = sources.filter(file => !isSystemFile(file))
  const { notesIn, bundleInfo, problems } = await readContents(files, report)
  const isRepeat = repeatsOf([...notesIn.keys()])
  const placeOf = placesIn(files)
  const findFile = createFileFinder(files.filter(file => !formatOf(file.path)))
  const findings: Findings = { notes: [], skipped: [], notNeeded: [] }
  const linked = new Set<SourceFile>()

  function attach(target: string, file: SourceFile): SourceFile[] {
    const found = findFile(target, file)
    if (!found) {
      // "[[Node.js]]" names another note, so only known kinds of file are missed.
      const detail = stemOf(unbundled(file.path))
      if (mimeTypeOf(target))
        findings.skipped.push({ name: nameOf(target), detail, reason: MISSING })
      return []
    }
    linked.add(found)
    if (found.size <= ATTACHMENT_LIMIT.maxBytes) return [found]
    problems.set(found, ATTACHMENT_LIMIT.whenLarger)
    return []
  }

  for (const [file, notes] of notesIn) {
    if (isRepeat(file)) continue
    const { directories, isInTrash } = placeOf(file)
    for (const note of notes) {
      Object.assign(note, bundleInfo.get(directoryKey(file)), isInTrash && { trashed: true })
      const attached = [...new Set(note.attachments.flatMap(target => attach(target, file)))]
      findings.notes.push({ note, file, directories, attached })
    }
    await report(1)
  }

  for (const file of sources) {
    const path = unbundled(file.path)
    const problem = problems.get(file)
    if (isSystemFile(file) || isRepeat(file)) findings.notNeeded.push(skippedAt(path, NOT_NEEDED))
    else if (problem) findings.skipped.push(skippedAt(path, problem))
    else if (!notesIn.has(file) && !linked.has(file) && !isBundleInfo(path))
      findings.skipped.push(
        skippedAt(path, formatOf(path) ? NOTE_FILE_LIMIT.whenLarger : whyNotANote(path))
      )
  }
  return findings
}
