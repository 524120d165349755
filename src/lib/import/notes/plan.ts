import { isBlank, newNote } from "@/lib/notes/actions"
import type { ReportProgress } from "@/lib/progress"
import type { Records } from "@/lib/records/collections"
import type { Folder, Note } from "@/lib/records/schemas/note"
import { justTrashed } from "@/lib/trash/mark"

import { importKeyOf } from "../importKey"
import { createFolderLookup, fileNote } from "./filing"
import { fitIntoNotes } from "./fit"
import { nameOf, skippedAt } from "./paths"
import { createTwinFinder } from "./twins"
import type { FoundNote, IncomingNote, SkippedFile, SourceFile } from "./types"
import { joinParagraphs } from "./values"

export interface WantedLink {
  file: SourceFile
  noteId: string
}

export interface Plan {
  notes: Note[]
  folders: Folder[]
  links: WantedLink[]
  alreadyHere: SkippedFile[]
}

function titleOf(note: IncomingNote): string {
  // Its file may be missing, and a note with neither words nor attachments isn't kept.
  if (isBlank(note)) return "Attachment"
  return note.isOwn ? note.title : note.title.replace(/[\r\n]+/g, " ").trim()
}

function recordsFor({ note, file }: FoundNote, hashtags: string, now: Date): Note[] {
  const updatedAt = note.updatedAt ?? note.createdAt ?? file.modifiedAt ?? now.toISOString()
  // From what the file says alone, so that zipping it again or elsewhere changes nothing.
  const key = importKeyOf([note.createdAt, note.title, note.body, ...note.attachments].join("\n"))
  const body = joinParagraphs(note.body, hashtags)
  return fitIntoNotes({ title: titleOf(note), body }).map((text, part) =>
    newNote(now, {
      ...text,
      pinned: note.pinned,
      createdAt: note.createdAt ?? updatedAt,
      updatedAt,
      trash: note.trashed ? justTrashed(now) : null,
      importKey: part === 0 ? key : `${key}/${part}`,
    })
  )
}

/** What the found notes add to the records. */
export async function planImport(
  found: readonly FoundNote[],
  records: Records,
  now: Date,
  report: ReportProgress
): Promise<Plan> {
  const twinOf = createTwinFinder(records.notes.all())
  const folders = createFolderLookup(records.folders.all())
  const plan: Omit<Plan, "folders"> = { notes: [], links: [], alreadyHere: [] }
  for (const [index, one] of found.entries()) {
    const { folder, hashtags } = fileNote(one)
    const parts = recordsFor(one, hashtags, now)
    const twins = parts.map(part => twinOf(part, one.file.origin))
    const fresh = parts.filter((_, part) => !twins[part])
    for (const note of fresh) plan.notes.push({ ...note, folderId: folders.idOf(folder) })
    if (fresh.length === 0) {
      const reason = twins[0]?.trash ? "Already in Trash." : "Already in your notes."
      const name = parts[0].title || nameOf(one.file.path)
      plan.alreadyHere.push({ ...skippedAt(one.file.path, reason), name })
    }
    // Also for a note that is here already, whose attachments may have been missing before.
    for (const file of one.attached) plan.links.push({ file, noteId: (twins[0] ?? parts[0]).id })
    await report(index / found.length)
  }
  return { ...plan, folders: folders.made() }
}
