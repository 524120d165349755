import type { Cryptography, ScryptCost } from "@/lib/services/crypto"

/** Sample secrets are public, so they are stretched only as far as keeps loading quick. */
export const QUICK_COST: ScryptCost = { N: 2 ** 10, r: 2, p: 1 }

export function withQuickStretch(cryptography: Cryptography): Cryptography {
  return {
    ...cryptography,
    scrypt: (secret, salt) => cryptography.scrypt(secret, salt, QUICK_COST),
  }
}
