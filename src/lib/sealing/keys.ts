import { fromBase64, toBase64 } from "@exodus/bytes/base64.js"
import { fromHex, toHex } from "@exodus/bytes/hex.js"
import { utf8fromString, utf8fromStringLoose } from "@exodus/bytes/utf8.js"

import type { Cryptography, ScryptCost } from "@/lib/services/crypto"

const KEY_BYTES = 32
const SALT_BYTES = 16
const COST: ScryptCost = { N: 2 ** 15, r: 8, p: 1 }
const KEY_LABEL = "pocketfold/key"

export type Key = Uint8Array

/** What is stored of a PIN or password: enough to tell the right one, and no quicker than by scrypt. */
export interface SecretCheck {
  salt: string
  cost: ScryptCost
  hash: string
}

export interface WrappedKey extends SecretCheck {
  sealedKey: string
}

export function newKey(cryptography: Cryptography): Promise<Key> {
  return cryptography.randomBytes(KEY_BYTES)
}

async function stretch(
  cryptography: Cryptography,
  secret: string,
  { salt, cost }: Omit<SecretCheck, "hash">
): Promise<{ key: Key; check: SecretCheck }> {
  const saltBytes = fromHex(salt)
  // Keyboards differ in how they compose an accented letter.
  const secretBytes = utf8fromStringLoose(secret.normalize("NFC"))
  const key = await cryptography.scrypt(secretBytes, saltBytes, cost)
  const hash = toHex(await cryptography.sha256(Uint8Array.of(...saltBytes, ...key)))
  return { key, check: { salt, cost, hash } }
}

/** Turns a newly chosen secret into a key, under a fresh salt. */
export async function stretchNewSecret(
  cryptography: Cryptography,
  secret: string
): Promise<{ key: Key; check: SecretCheck }> {
  const salt = toHex(await cryptography.randomBytes(SALT_BYTES))
  return stretch(cryptography, secret, { salt, cost: COST })
}

/** The same key again, or null if the secret is wrong. */
export async function stretchKnownSecret(
  cryptography: Cryptography,
  secret: string,
  stored: SecretCheck
): Promise<Key | null> {
  const { key, check } = await stretch(cryptography, secret, stored)
  return check.hash === stored.hash ? key : null
}

export async function wrapKey(
  cryptography: Cryptography,
  key: Key,
  secret: string
): Promise<WrappedKey> {
  const stretched = await stretchNewSecret(cryptography, secret)
  const sealed = await cryptography.encrypt(stretched.key, key, utf8fromString(KEY_LABEL))
  return { ...stretched.check, sealedKey: toBase64(sealed) }
}

/** Null if the secret is wrong. */
export async function unwrapKey(
  cryptography: Cryptography,
  wrapped: WrappedKey,
  secret: string
): Promise<Key | null> {
  const stretched = await stretchKnownSecret(cryptography, secret, wrapped)
  if (!stretched) return null
  return cryptography.decrypt(stretched, fromBase64(wrapped.sealedKey), utf8fromString(KEY_LABEL))
}
