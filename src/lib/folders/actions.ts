import { distinctName } from "@/lib/finance/names"
import { hueNames, type Hue } from "@/lib/hues"
import { newId } from "@/lib/ids"
import { put, remove, type Action } from "@/lib/records/changes"
import type { Folder } from "@/lib/records/schemas/note"
import { startOf } from "@/lib/text"

const NAME_LIMIT = 60

function leastUsedHue(folders: readonly Folder[]): Hue {
  const uses = hueNames.map(hue => folders.filter(folder => folder.hue === hue).length)
  return hueNames[uses.indexOf(Math.min(...uses))]
}

/** A folder to stand beside the `existing` ones. Its name is tidied and cut to the limit. */
export function newFolder(name: string, existing: readonly Folder[]): Folder {
  const tidy = startOf(name.trim().replace(/\s+/g, " "), NAME_LIMIT).trimEnd()
  return { id: newId(), name: tidy, hue: leastUsedHue(existing) }
}

/** Adds the folder, or gives the one with its id this name and hue. No two share a name. */
export function saveFolder(folder: Folder): Action {
  return ({ folders }) => [put("folders", { ...folder, name: distinctName(folder, folders.all()) })]
}

/** Its notes stay, in no folder. */
export function deleteFolder(id: string): Action {
  return () => [remove("folders", id)]
}
