import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
} from "expo-crypto"
import { scrypt } from "react-native-quick-crypto"

import type { Cryptography } from "@/lib/services/crypto"

export const cryptography: Cryptography = {
  // The synchronous form falls back to Math.random in development builds.
  randomBytes: count => getRandomBytesAsync(count),
  sha256: async bytes =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
  scrypt: (secret, salt, cost) =>
    new Promise((resolve, reject) =>
      // OpenSSL needs a little more than the default memory limit at the app's cost.
      scrypt(secret, salt, 32, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error)
      )
    ),
  async encrypt(key, plain, additionalData) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), {
      additionalData,
    })
    return sealed.combined()
  },
  async decrypt(key, combined, additionalData) {
    const sealed = AESSealedData.fromCombined(combined)
    const plain = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key), {
      additionalData,
    })
    // Older Android versions return a buffer with spare bytes at its end.
    return plain.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize)
  },
}
