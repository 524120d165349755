import { z } from "zod"

import { decodeText } from "../decode"
import type { IncomingNote, SourceFile } from "./types"
import { parseJson, readInstant } from "./values"

const BEAR = "net.shinyfrog.bear"
const flag = z.coerce.boolean().default(false)
const instant = z.string().catch("").transform(readInstant)
const infoSchema = z.object({
  [BEAR]: z.object({
    pinned: flag,
    trashed: flag,
    archived: flag,
    creationDate: instant,
    modificationDate: instant,
  }),
})

/** "Trip.textbundle/text.md" is the note "Trip.md". */
export const unbundled = (path: string): string => path.replace(/\.textbundle\/text(?=\.\w+$)/i, "")

export const isBundleInfo = (path: string): boolean => /\.textbundle\/info\.json$/i.test(path)

/** Bear writes an empty text for a locked note. */
export const isLockedInBear = ({ path, size }: SourceFile): boolean =>
  size === 0 && unbundled(path) !== path

/** What Bear keeps beside a note's text. Other apps' bundles give nothing. */
export function readBundleInfo(bytes: Uint8Array): Partial<IncomingNote> {
  const { data } = infoSchema.safeParse(parseJson(decodeText(bytes)))
  if (!data) return {}
  const { creationDate, modificationDate, ...flags } = data[BEAR]
  return { ...flags, createdAt: creationDate, updatedAt: modificationDate }
}
