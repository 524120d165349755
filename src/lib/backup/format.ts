import { z } from "zod"

import { MEGABYTE } from "@/lib/files/size"
import { collectionNames, type RecordLists } from "@/lib/records/collections"
import { costField, hashField, saltField } from "@/lib/records/schemas/secrets"
import type { Key, SecretCheck } from "@/lib/sealing/keys"
import type { Services } from "@/lib/services"

// A multiple of three, so only a list's last piece has padding and the pieces can be joined as text.
export const PIECE_BYTES = 0.75 * MEGABYTE

export const keyCheckSchema = z.object({
  salt: saltField,
  cost: costField,
  hash: hashField,
  sha256: hashField,
})

export const gapsSchema = z.object({
  /** Those with records, or fields of them, missing. */
  collections: z.array(z.enum(collectionNames)),
  /** The names of those whose file was missing or damaged. */
  documents: z.array(z.string()),
  /** Whether some went back to those of a fresh install. */
  settings: z.boolean(),
})

/** What was already unreadable on the phone, and so isn't in the backup. */
export type Gaps = z.infer<typeof gapsSchema>

/** A backup, apart from its documents' bytes. */
export interface Contents {
  createdAt: string
  gaps: Gaps
  lists: RecordLists
}

/** A stretched backup password. */
export interface BackupSecret {
  key: Key
  check: SecretCheck
}

export type BackupServices = Pick<Services, "clock" | "codec" | "cryptography" | "files">
