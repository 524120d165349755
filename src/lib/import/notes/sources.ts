import { discardFile, sizeOf } from "@/lib/files/streams"
import { joinLists } from "@/lib/lists"
import type { ReportProgress } from "@/lib/progress"
import type { Files, NamedFile } from "@/lib/services/files"

import { takePickedFile } from "../pickedFile"
import { ATTACHMENT_LIMIT } from "./limits"
import { tidyPath } from "./paths"
import type { SourceFile } from "./types"
import { openCursor, type Cursor } from "./zip/cursor"
import { listZip } from "./zip/list"

const isZip = ({ name, mimeType }: NamedFile): boolean =>
  /\.(zip|bear2bk|textpack)$/i.test(name) || /^application\/(x-)?zip/.test(mimeType)

/** Runs `work` on the picked files, with zips opened. Their plain copies go however it ends. */
export async function withSources<Result>(
  files: Files,
  picked: readonly NamedFile[],
  countryCode: string,
  work: (sources: SourceFile[]) => Promise<Result>
): Promise<Result> {
  const cursors: Cursor[] = []
  async function open(file: NamedFile): Promise<SourceFile[]> {
    if (isZip(file)) {
      const cursor = await openCursor(files, file.path)
      cursors.push(cursor)
      return listZip(cursor, file, countryCode)
    }
    const size = await sizeOf(files, file.path)
    const read = (): Promise<Uint8Array> => takePickedFile(files, file, ATTACHMENT_LIMIT)
    return [{ origin: file.path, path: tidyPath(file.name), size, modifiedAt: null, read }]
  }

  try {
    const lists: SourceFile[][] = []
    for (const file of picked) lists.push(await open(file))
    return await work(joinLists(lists))
  } finally {
    await Promise.allSettled(cursors.map(cursor => cursor.close()))
    for (const { path } of picked) await discardFile(files, path)
  }
}

export const sizeOfAll = (sources: readonly SourceFile[]): number =>
  sources.reduce((total, source) => total + source.size, 0)

/** Holds one file in memory at a time. */
export async function readEach(
  sources: readonly SourceFile[],
  report: ReportProgress,
  take: (source: SourceFile, bytes: Uint8Array) => unknown
): Promise<void> {
  const total = sizeOfAll(sources) || 1
  let done = 0
  for (const source of sources) {
    await take(source, await source.read(share => report((done + share * source.size) / total)))
    await report((done += source.size) / total)
  }
}
