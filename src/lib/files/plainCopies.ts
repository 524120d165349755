import type { Files } from "@/lib/services/files"
import type { Clock } from "@/lib/services/system"

import { OUTGOING_FOLDER, VIEWER_FOLDER } from "./outgoing"
import { discardFile } from "./streams"

// The app's own copies, then the folders that the pickers and the printer write to.
const FOLDERS = [
  OUTGOING_FOLDER,
  VIEWER_FOLDER,
  "cache/DocumentPicker",
  "cache/ImagePicker",
  "cache/Print",
]
const AMPLE_MS = 60 * 60_000

async function listPlainCopies(files: Files): Promise<string[]> {
  const paths: string[] = []
  for (const folder of FOLDERS)
    for (const name of await files.list(folder)) paths.push(`${folder}/${name}`)
  return paths
}

/** For launch and erasing, when no other app can still be reading one. */
export async function removePlainCopies(files: Files): Promise<void> {
  for (const path of await listPlainCopies(files)) await discardFile(files, path)
}

/** Each run of the result removes the copies that an earlier run saw at least an hour ago. */
export function createCopySweep(files: Files, clock: Clock): () => Promise<void> {
  let firstSeen = new Map<string, number>()
  return async () => {
    const paths = await listPlainCopies(files)
    const now = clock.now().getTime()
    firstSeen = new Map(paths.map(path => [path, Math.min(now, firstSeen.get(path) ?? now)]))
    for (const [path, seenAt] of firstSeen)
      if (now - seenAt >= AMPLE_MS) await discardFile(files, path)
  }
}
