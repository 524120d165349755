import { scryptAsync } from "@noble/hashes/scrypt.js"

import type { Cryptography } from "@/lib/services/crypto"

const NONCE_BYTES = 12

type Bytes = Uint8Array<ArrayBuffer>

const importKey = (key: Bytes): Promise<CryptoKey> =>
  crypto.subtle.importKey("raw", key, "AES-GCM", false, ["encrypt", "decrypt"])

/** The same algorithms on Web Crypto, for browsers and Node. */
export const cryptography: Cryptography = {
  randomBytes: async count => crypto.getRandomValues(new Uint8Array(count)),
  sha256: async (bytes: Bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
  scrypt: (secret, salt, cost) => scryptAsync(secret, salt, { ...cost, dkLen: 32 }),
  async encrypt(key: Bytes, plain: Bytes, additionalData: Bytes) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES))
    const body = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv, additionalData },
      await importKey(key),
      plain
    )
    const sealed = new Uint8Array(NONCE_BYTES + body.byteLength)
    sealed.set(iv)
    sealed.set(new Uint8Array(body), NONCE_BYTES)
    return sealed
  },
  async decrypt(key: Bytes, sealed: Bytes, additionalData: Bytes) {
    const algorithm = { name: "AES-GCM", iv: sealed.subarray(0, NONCE_BYTES), additionalData }
    return new Uint8Array(
      await crypto.subtle.decrypt(algorithm, await importKey(key), sealed.subarray(NONCE_BYTES))
    )
  },
}
