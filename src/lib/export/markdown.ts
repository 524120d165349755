import { dump } from "js-yaml"

import { freeFileName, safeFileName, splitExtension } from "@/lib/files/names"
import { EXPORTER } from "@/lib/import/notes/frontMatter"
import type { Note } from "@/lib/records/schemas/note"
import { startOf } from "@/lib/text"

/** The front matter holds the title and folder too, since a path can't spell every name. */
export function noteAsMarkdown(note: Note, folder: string): string {
  const { title, createdAt: created, updatedAt: updated, pinned } = note
  const fields = { exporter: EXPORTER, title, created, updated, pinned, folder }
  return `---\n${dump(fields, { lineWidth: -1, forceQuotes: true })}---\n\n${note.body}`
}

function stemFor({ title, body }: Note): string {
  const name = title.trim() || startOf(body.trimStart(), 200).split("\n")[0]
  return splitExtension(safeFileName(`${name.normalize("NFC")}.md`))[0]
}

/** Never a name that an unzipper or importer gives a meaning to, such as "a.md" or "__MACOSX". */
const directoryFor = (folder: string): string =>
  folder && `${safeFileName(folder.normalize("NFC").replace(/\.|__/g, " "))}/`

/** Gives each note a path that no other has, on any file system. */
export function createPathNamer(): (note: Note, folder: string) => string {
  const taken = new Set<string>()
  const uses = new Map<string, number>()
  return (note, folder) => {
    const stem = directoryFor(folder) + stemFor(note)
    // Counted here, so that a thousand equal titles don't each try every number.
    const use = (uses.get(stem.toLowerCase()) ?? 0) + 1
    uses.set(stem.toLowerCase(), use)
    const path = freeFileName(use === 1 ? `${stem}.md` : `${stem} (${use}).md`, taken)
    taken.add(path.toLowerCase())
    return path
  }
}
