export interface ScryptCost {
  N: number
  r: number
  p: number
}

export interface Cryptography {
  /** At most 1,024 bytes. */
  randomBytes(count: number): Promise<Uint8Array>
  sha256(bytes: Uint8Array): Promise<Uint8Array>
  /** A 32-byte key. */
  scrypt(secret: Uint8Array, salt: Uint8Array, cost: ScryptCost): Promise<Uint8Array>
  /** AES-256-GCM: a fresh 12-byte nonce, the ciphertext, then the 16-byte tag. */
  encrypt(key: Uint8Array, plain: Uint8Array, boundTo: Uint8Array): Promise<Uint8Array>
  /** Rejects alike for a wrong key and for damage. */
  decrypt(key: Uint8Array, sealed: Uint8Array, boundTo: Uint8Array): Promise<Uint8Array>
}
