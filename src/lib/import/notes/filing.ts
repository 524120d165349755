import { newFolder } from "@/lib/folders/actions"
import type { Folder } from "@/lib/records/schemas/note"
import { fold } from "@/lib/search/fold"

import type { FoundNote } from "./types"

const ARCHIVE = "Archive"

/** The name of a note's folder, and a line of hashtags for the labels that are left over. */
export function fileNote({ note, directories }: FoundNote): { folder: string; hashtags: string } {
  const places = note.folder === undefined ? directories : [note.folder]
  const names = [note.archived ? ARCHIVE : "", ...places, ...note.labels]
  const [folder = "", ...others] = names.map(name => name.trim()).filter(Boolean)
  if (others.length === 0) return { folder, hashtags: "" }

  const written = new Set(note.body.match(/#\S+/g)?.map(fold))
  const hashtags = others
    .filter(label => fold(label) !== fold(folder))
    .map(label => `#${label.replace(/^#/, "").replace(/\s+/g, "-")}`)
    .filter(hashtag => !written.has(fold(hashtag)))
  return { folder, hashtags: [...new Set(hashtags)].join(" ") }
}

export interface FolderLookup {
  /** Finds or makes the folder of this name. An empty name is no folder. */
  idOf(name: string): string | null
  made(): Folder[]
}

export function createFolderLookup(existing: readonly Folder[]): FolderLookup {
  const folders = [...existing]
  const ids = new Map(existing.map(folder => [fold(folder.name), folder.id]))
  return {
    made: () => folders.slice(existing.length),
    idOf(name) {
      if (name === "") return null
      const known = ids.get(fold(name))
      if (known) return known
      // Once tidied, the name may be that of a folder after all.
      const fresh = newFolder(name, folders)
      const id = ids.get(fold(fresh.name)) ?? fresh.id
      if (id === fresh.id) folders.push(fresh)
      ids.set(fold(name), id).set(fold(fresh.name), id)
      return id
    },
  }
}
