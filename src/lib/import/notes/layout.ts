import { splitExtension } from "@/lib/files/names"
import { groupBy } from "@/lib/lists"

import { formatOf, nameOf, parentOf } from "./paths"
import { unbundled } from "./textBundle"
import type { SourceFile } from "./types"

// Obsidian's .trash holds notes; other dot folders hold settings and history.
const SYSTEM_FILE =
  /(^|\/)((__MACOSX|\.(?!trash\/)[^/]*)\/|(\._[^/]*|\.\w+|Thumbs\.db|desktop\.ini)$)/i
const EXPORT_INDEX = /(^|\/)archive_browser\.html$|\.bear2bk\/(tags|backup)\.json$/
const SIMPLENOTE_INDEX = /(^|\/)source\/notes\.json$/
const TRASH = /^\.trash$/i

export const isSystemFile = ({ path }: SourceFile): boolean =>
  SYSTEM_FILE.test(path) || EXPORT_INDEX.test(path)

/** Tells the files that only repeat what these JSON files, which were read, hold. */
export function repeatsOf(read: readonly SourceFile[]): (file: SourceFile) => boolean {
  const jsons = read.filter(file => formatOf(file.path) === "json")
  const stems = new Set(jsons.map(file => splitExtension(file.path)[0]))
  const parents = new Set(jsons.map(file => parentOf(file.path)))
  const indexes = jsons.filter(file => SIMPLENOTE_INDEX.test(file.path))
  return ({ origin, path }) => {
    const [stem, extension] = splitExtension(path)
    if (extension === ".html") return stems.has(stem)
    if (extension !== ".txt") return false
    const beside = `${parentOf(path).replace(/trash\/$/, "")}source/notes.json`
    if (indexes.some(index => index.origin === origin && index.path === beside)) return true
    return nameOf(path) === "Labels.txt" && parents.has(parentOf(path))
  }
}

const stepsTo = ({ path }: SourceFile): string[] => unbundled(path).split("/").slice(0, -1)

/** Gives the directories that the owner filed a note in, without one that wraps the whole zip. */
export function placesIn(
  files: readonly SourceFile[]
): (file: SourceFile) => { directories: string[]; isInTrash: boolean } {
  const wrapped = new Set<string>()
  groupBy(files, file => file.origin).forEach((together, origin) => {
    const top = `${together[0].path.split("/")[0]}/`
    if (together.every(file => file.path.startsWith(top))) wrapped.add(origin)
  })
  return file => {
    // Directories around JSON, such as Takeout/Keep, are the exporter's own.
    const steps = formatOf(file.path) === "json" ? [] : stepsTo(file)
    return {
      directories: steps.slice(wrapped.has(file.origin) ? 1 : 0).filter(step => !TRASH.test(step)),
      isInTrash: steps.some(step => TRASH.test(step)),
    }
  }
}
