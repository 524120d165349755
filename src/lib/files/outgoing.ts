import { newId } from "@/lib/ids"
import type { Files, NamedFile } from "@/lib/services/files"

import { safeFileName } from "./names"
import { writeFile, type WriteBytes } from "./streams"

export const OUTGOING_FOLDER = "cache/outgoing"
/** Apart from the rest, since a viewer is done with its copy once the owner is back in the app. */
export const VIEWER_FOLDER = "cache/viewing"

/** Writes a file for a viewer, share sheet or folder, under the name that the other side sees. */
export async function writeOutgoing(
  files: Files,
  { name, mimeType }: Omit<NamedFile, "path">,
  produce: (write: WriteBytes) => Promise<void>,
  folder: string = OUTGOING_FOLDER
): Promise<NamedFile> {
  const safeName = safeFileName(name)
  const path = `${folder}/${newId()}/${safeName}`
  await writeFile(files, path, produce)
  return { path, name: safeName, mimeType }
}
