import { toHex } from "@exodus/bytes/hex.js"
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js"
import { z } from "zod"

import { inBatches } from "@/lib/lists"
import { collectionNames } from "@/lib/records/collections"
import { listCollections } from "@/lib/records/labels"
import { recordSchemas } from "@/lib/records/schemas"
import { instantField } from "@/lib/records/schemas/fields"
import { settingsSchema } from "@/lib/records/schemas/settings"
import type { SecretCheck } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"

import { gapsSchema, type Contents } from "./format"
import { Refusal } from "./refusal"

const RECORDS_PER_STEP = 100
const MAX_FIELDS = 100
const PARTS = ["details", "settings", ...collectionNames] as const
const COVERED = {
  ...recordSchemas,
  details: z.object({ createdAt: instantField, gaps: gapsSchema }),
  settings: settingsSchema,
  // A restore replaces these two.
  vaultDocs: recordSchemas.vaultDocs.omit({ filePath: true, fileKey: true }),
}

export const checksumsSchema = z.record(
  z.enum(PARTS),
  z.object({ fields: z.array(z.string()).max(MAX_FIELDS), sha256: z.string() })
)

/** Taken over values, not the file's text, so that saving the file in another layout keeps them. */
export type Checksums = z.infer<typeof checksumsSchema>

type Pause = () => Promise<void>

function valuesIn({ createdAt, gaps, lists }: Contents, part: keyof Checksums): readonly object[] {
  if (part === "details") return [{ createdAt, gaps }]
  return part === "settings" ? [lists.settings] : lists[part]
}

function fieldsOf(schema: z.core.$ZodType): string[] {
  if (schema instanceof z.ZodObject)
    return Object.entries(schema.shape).flatMap(([name, field]) => [name, ...fieldsOf(field)])
  return "unwrap" in schema ? fieldsOf((schema as z.ZodOptional).unwrap()) : []
}

async function digestOf(
  cryptography: Cryptography,
  values: readonly object[],
  fields: string[],
  pause?: Pause
): Promise<string> {
  let digest = ""
  for (const batch of inBatches(values, RECORDS_PER_STEP)) {
    const text = digest + JSON.stringify(batch, fields)
    digest = toHex(await cryptography.sha256(utf8fromStringLoose(text)))
    await pause?.()
  }
  return digest
}

export async function checksumsOf(
  cryptography: Cryptography,
  contents: Contents,
  pause: Pause
): Promise<Checksums> {
  const checksums = {} as Checksums
  for (const part of PARTS) {
    const fields = [...new Set(fieldsOf(COVERED[part]))]
    const sha256 = await digestOf(cryptography, valuesIn(contents, part), fields, pause)
    checksums[part] = { fields, sha256 }
  }
  return checksums
}

/** Goes by the file's own lists of fields, so a field added to the app later doesn't spoil it. */
export async function requireChecksums(
  cryptography: Cryptography,
  contents: Contents,
  checksums: Checksums,
  pause: Pause
): Promise<void> {
  for (const part of PARTS) {
    const { fields, sha256 } = checksums[part]
    if (sha256 === (await digestOf(cryptography, valuesIn(contents, part), fields, pause))) continue
    const isCollection = part !== "details" && part !== "settings"
    throw new Refusal("damaged", isCollection ? listCollections([part]) : part)
  }
}

/** Without it, damage to the key check would pass for a wrong password. */
export function keyCheckDigest(cryptography: Cryptography, check: SecretCheck): Promise<string> {
  return digestOf(cryptography, [check], ["salt", "cost", "N", "r", "p", "hash"])
}
