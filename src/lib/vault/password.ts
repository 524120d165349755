import { fromBase64, toBase64 } from "@exodus/bytes/base64.js"

import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { Key, WrappedKey } from "@/lib/sealing/keys"

type KeyFields = Pick<VaultDoc, "fileKey" | "passwordHash" | "salt" | "cost">

export function isProtected(doc: VaultDoc): boolean {
  return doc.passwordHash !== null
}

/** The document's key as its password wraps it, or null if it has no password. */
export function passwordLockOf(doc: VaultDoc): WrappedKey | null {
  const { passwordHash: hash, salt, cost, fileKey: sealedKey } = doc
  return hash && salt && cost ? { hash, salt, cost, sealedKey } : null
}

export function bareKeyOf(doc: VaultDoc): Key {
  if (isProtected(doc)) throw new Error("The document's key is wrapped")
  return fromBase64(doc.fileKey)
}

export function withPassword({ hash, salt, cost, sealedKey }: WrappedKey): KeyFields {
  return { fileKey: sealedKey, passwordHash: hash, salt, cost }
}

export function withoutPassword(key: Key): KeyFields {
  return { fileKey: toBase64(key), passwordHash: null, salt: null, cost: null }
}
