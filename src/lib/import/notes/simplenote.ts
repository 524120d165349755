import { z } from "zod"

import { UserFacingError } from "@/lib/errors"

import { decodeText } from "../decode"
import { formatOf } from "./paths"
import { incomingNote, type IncomingNote } from "./types"
import { parseJson, readInstant, withoutMargins, withUnixLineEnds } from "./values"

const noteSchema = z.object({
  content: z.string(),
  creationDate: z.string().catch(""),
  lastModified: z.string().catch(""),
  pinned: z.boolean().catch(false),
  tags: z.array(z.string()).catch([]),
})
const notes = z.array(noteSchema).default([])
const exportSchema = z.object({ activeNotes: notes, trashedNotes: notes })

export function isSimplenoteExport(name: string, bytes: Uint8Array): boolean {
  const opening = String.fromCharCode(...bytes.subarray(0, 32))
  return formatOf(name) === "json" && /"(active|trashed)Notes"/.test(opening)
}

function toNote(note: z.infer<typeof noteSchema>, trashed: boolean): IncomingNote {
  const [firstLine, ...rest] = withUnixLineEnds(note.content).trim().split("\n")
  return incomingNote({
    title: firstLine.replace(/^#+ /, "").trim(),
    body: withoutMargins(rest.join("\n")),
    pinned: note.pinned,
    trashed,
    labels: note.tags,
    createdAt: readInstant(note.creationDate),
    updatedAt: readInstant(note.lastModified),
  })
}

/** Simplenote puts every note in one file, with its first line for a title. */
export function readSimplenoteExport(bytes: Uint8Array): IncomingNote[] {
  const { data } = exportSchema.safeParse(parseJson(decodeText(bytes)))
  if (!data) throw new UserFacingError("This Simplenote export is damaged. Export it again.")
  return [
    ...data.activeNotes.map(note => toNote(note, false)),
    ...data.trashedNotes.map(note => toNote(note, true)),
  ].filter(note => note.title !== "" || note.body !== "")
}
