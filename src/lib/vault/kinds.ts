import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"

// The first match wins.
const KINDS = [
  ["pdf", /\/pdf$/],
  ["image", /^image\//],
  ["audio", /^audio\//],
  ["video", /^video\//],
  ["sheet", /spreadsheet|excel|numbers|csv|comma-separated/],
  ["slides", /presentation|powerpoint|keynote/],
  ["text", /^text\/|word|opendocument|rtf|pages|epub/],
  ["archive", /zip|compressed|[-.][tr]ar$/],
] as const

export type DocumentKind = (typeof KINDS)[number][0] | "file"

export function kindOf({ mimeType }: VaultDoc): DocumentKind {
  return KINDS.find(([, pattern]) => pattern.test(mimeType))?.[0] ?? "file"
}

/** "PDF", "JPG". */
export function typeLabelOf(doc: VaultDoc): string {
  return (doc.extension.slice(1) || kindOf(doc)).toUpperCase()
}

/** Other apps go by the extension, so it comes back if a rename dropped it. */
export function fileNameOf({ name, extension }: VaultDoc): string {
  return name.toLowerCase().endsWith(extension) ? name : name + extension
}
