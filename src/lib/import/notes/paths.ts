import { splitExtension } from "@/lib/files/names"

import type { SkippedFile } from "./types"

export const nameOf = (path: string): string => path.slice(path.lastIndexOf("/") + 1)

/** With its closing slash, or empty at the top. */
export const parentOf = (path: string): string => path.slice(0, path.lastIndexOf("/") + 1)

export const stemOf = (path: string): string => splitExtension(nameOf(path))[0]

/** One spelling for a path from any system. It names nothing on the phone. */
export function tidyPath(path: string): string {
  const steps: string[] = []
  for (const step of path.normalize("NFC").split(/[\\/]/)) {
    if (step === "..") steps.pop()
    else if (step !== "" && step !== ".") steps.push(step)
  }
  return steps.join("/")
}

export function formatOf(path: string): "json" | "text" | null {
  if (/\.json$/i.test(path)) return "json"
  return /\.(md|markdown|mdown|mkd|txt|text)$/i.test(path) ? "text" : null
}

export function whyNotANote(path: string): string {
  if (/\.(zip|t?gz|tar|7z|rar)$/i.test(path))
    return "Unpack this archive first, then import its notes or a zip of them."
  if (/\.(html?|enex|jex|rtf|docx?|one)$/i.test(path))
    return "This format can’t be read. Export the notes as Markdown or text."
  return "This isn’t a Markdown, text or Keep file, and no note links to it."
}

export function skippedAt(path: string, reason: string): SkippedFile {
  return { name: nameOf(path), detail: parentOf(path).slice(0, -1), reason }
}
