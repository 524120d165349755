import type { z } from "zod"

import { MEGABYTE } from "@/lib/files/size"
import { readFile } from "@/lib/files/streams"
import { collectionNames } from "@/lib/records/collections"
import { FORMAT_VERSION } from "@/lib/records/head"
import type { SecretCheck } from "@/lib/sealing/keys"

import { keyCheckDigest } from "./checksums"
import { keyCheckSchema, type BackupServices } from "./format"
import { JsonReader } from "./json/reader"
import { Refusal } from "./refusal"

const OTHER_MEMBERS = [
  "createdAt",
  "gaps",
  "settings",
  "checksums",
  "keyCheck",
  "files",
  "records",
] as const
const MEMBERS = ["version", ...OTHER_MEMBERS, ...collectionNames] as const
// Many other files have a `version` or `notes`; it takes two known names to count as a backup.
const NAMES_TO_RECOGNISE = 2

type Member = Exclude<(typeof MEMBERS)[number], "version">

export function checked<Value>(schema: z.ZodType<Value>, value: unknown, part?: string): Value {
  const result = schema.safeParse(value)
  if (!result.success) throw new Refusal("damaged", part)
  return result.data
}

export function withJsonFile<Result>(
  { codec, files }: BackupServices,
  path: string,
  consume: (json: JsonReader, shareRead: () => number) => Promise<Result>
): Promise<Result> {
  return readFile(files, path, async file => {
    let position = 0
    const json = new JsonReader(async () => {
      const bytes = await file.read(MEGABYTE)
      position += bytes.length
      return bytes.length > 0 ? bytes : null
    }, codec)
    await json.skipByteOrderMark()
    return consume(json, () => position / file.size)
  })
}

/** Walks the outer object in any order, refusing other apps' files and other versions. */
export async function readEnvelope(
  json: JsonReader,
  readMember: (name: Member) => Promise<"stop" | void>
): Promise<void> {
  const seen = new Set<string>()
  let version: unknown = FORMAT_VERSION
  let isStopped = false
  try {
    await json.members(async found => {
      const name = MEMBERS.find(member => member === found)
      if (!name || seen.has(name)) throw new Refusal("damaged")
      seen.add(name)
      if (name === "version") version = await json.value()
      if (version !== FORMAT_VERSION && seen.size >= NAMES_TO_RECOGNISE)
        throw new Refusal(Number(version) > FORMAT_VERSION ? "newer" : "unknownVersion")
      isStopped = name !== "version" && (await readMember(name)) === "stop"
      return isStopped ? "stop" : undefined
    })
    if (isStopped) return
    if (!seen.has("version") || !seen.has("createdAt")) throw new Refusal("foreign")
    await json.expectEnd()
  } catch (error) {
    const isMisshapen = error instanceof Refusal && error.fault !== "cutOff"
    throw isMisshapen && seen.size < NAMES_TO_RECOGNISE ? new Refusal("foreign") : error
  }
}

/** What tells a sealed backup's password, or null for a plain one. Reads no more than it must. */
export async function keyCheckOf(
  services: BackupServices,
  path: string
): Promise<SecretCheck | null> {
  let check: SecretCheck | null = null
  await withJsonFile(services, path, json => {
    const skipPieces = (): Promise<void> => json.items(async () => void (await json.piece()))
    return readEnvelope(json, async name => {
      if (name === "createdAt") return void (await json.value())
      if (name === "records") return skipPieces()
      if (name === "files") return json.items(skipPieces)
      if (name !== "keyCheck") return "stop"
      const { sha256, ...found } = checked(keyCheckSchema, await json.value())
      if (sha256 !== (await keyCheckDigest(services.cryptography, found)))
        throw new Refusal("damaged")
      check = found
      return "stop"
    })
  })
  return check
}
