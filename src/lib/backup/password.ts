import { UserFacingError } from "@/lib/errors"
import { pinLockOf } from "@/lib/locks/pin"
import type { Records } from "@/lib/records/collections"
import { stretchKnownSecret, type Key, type SecretCheck } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"
import { isProtected } from "@/lib/vault/password"

export const MIN_BACKUP_PASSWORD = 8

/** A plain backup would let anyone who holds it guess at the PIN or a short password. */
export function needsPassword({ settings, vaultDocs }: Records): boolean {
  return pinLockOf(settings) !== null || vaultDocs.all().some(isProtected)
}

export async function unlockBackup(
  cryptography: Cryptography,
  check: SecretCheck,
  password: string
): Promise<Key> {
  const key = await stretchKnownSecret(cryptography, password, check)
  if (!key) throw new UserFacingError("Wrong password for this backup. Try again.")
  return key
}
