import { splitExtension } from "@/lib/files/names"
import { groupBy } from "@/lib/lists"

import { mimeTypeOf } from "./mimeTypes"
import { formatOf, nameOf, parentOf, stemOf, tidyPath } from "./paths"
import type { SourceFile } from "./types"

// [text](path), [text](<a path>), Obsidian's [[path|size]], and <img src="path">.
const LINK =
  /\]\(<([^<>\n]{1,500})>|\]\(((?:[^()"\n]|\([^()\n]{0,50}\)){1,500})[")]|\[\[([^[\]|#\n]{1,500})|src="([^"\n]{1,500})"/g
const HAS_SCHEME = /^([a-z][a-z\d+.-]*:|\/\/|www\.)/i

function unescaped(target: string): string {
  try {
    return decodeURIComponent(target)
  } catch {
    return target
  }
}

/** The files, other than notes, that a Markdown text links to or embeds. */
export function linkedFiles(text: string): string[] {
  if (!text.includes("](") && !text.includes("[[") && !text.includes('src="')) return []
  const targets = Array.from(text.matchAll(LINK), ([, ...forms]) =>
    unescaped(forms.join("").replace(/#.*/, "").trim())
  )
  return [...new Set(targets)].filter(
    target =>
      /\.\d?[a-z][a-z\d]{0,9}$/i.test(target) && !HAS_SCHEME.test(target) && !formatOf(target)
  )
}

const kindOf = (path: string): string => mimeTypeOf(path) ?? splitExtension(path)[1]
// By type and not by extension, since Takeout writes "a.jpeg" for the file "a.jpg".
const lookupKey = (path: string): string => `${stemOf(path)}/${kindOf(path)}`.toLowerCase()

/** Finds what a note links to: beside the note, then by the end of its path, then by name alone. */
export function createFileFinder(
  files: readonly SourceFile[]
): (target: string, note: SourceFile) => SourceFile | undefined {
  const byPath = new Map(files.map(file => [`${file.origin}/${file.path}`, file]))
  const byName = groupBy(files, file => lookupKey(file.path))
  return (target, note) => {
    const path = tidyPath(target)
    const namesakes = byName.get(lookupKey(path)) ?? []
    const isBareName = path === nameOf(path)
    return (
      byPath.get(`${note.origin}/${tidyPath(parentOf(note.path) + target)}`) ??
      namesakes.find(file => file.origin === note.origin && `/${file.path}`.endsWith(`/${path}`)) ??
      (isBareName || namesakes.length === 1 ? namesakes[0] : undefined)
    )
  }
}
