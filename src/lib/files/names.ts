import { startOf } from "@/lib/text"

// File systems allow 255 bytes, and a character takes up to three.
const STEM_LIMIT = 72
// What a file system or a file URI gives a meaning to, and marks that reverse the text.
const UNSAFE = /[\u0000-\u001f\u007f<>:"/\\|?*[\]{}^`#%\u202a-\u202e\u2066-\u2069]/g

export function splitExtension(name: string): [stem: string, extension: string] {
  const extension = /\.[a-z0-9]{1,10}$/i.exec(name)?.[0] ?? ""
  return [name.slice(0, name.length - extension.length), extension]
}

/** The owner's text as a file name that any phone or computer accepts, in any script. */
export function safeFileName(name: string): string {
  const [stem, extension] = splitExtension(name.replace(UNSAFE, " ").replace(/\s+/g, " ").trim())
  const trimmed = startOf(stem.replace(/^[. ]+/, ""), STEM_LIMIT).replace(/[. ]+$/, "")
  return (trimmed.replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, "$1_") || "Untitled") + extension
}

/** "scan.pdf", then "scan (2).pdf". `taken` holds lower-case names, since some systems ignore case. */
export function freeFileName(name: string, taken: ReadonlySet<string>): string {
  const [stem, extension] = splitExtension(name)
  let free = name
  for (let copy = 2; taken.has(free.toLowerCase()); copy++) free = `${stem} (${copy})${extension}`
  return free
}
