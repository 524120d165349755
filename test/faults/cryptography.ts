import crypto from "node:crypto"
import { readFileSync } from "node:fs"

// The app's algorithms without a thread pool, so that a seed fixes the order of events.

const scryptSync = (secret, salt) => crypto.scryptSync(secret, salt, 32, { N: 2, r: 1, p: 1 })
const sha256 = bytes => crypto.createHash("sha256").update(bytes).digest()

export const cryptography = {
  randomBytes: async count => new Uint8Array(crypto.randomBytes(count)),
  sha256: async bytes => sha256(bytes),
  scrypt: async (secret, salt) => scryptSync(secret, salt),
  async encrypt(key, plain, boundTo) {
    const nonce = crypto.randomBytes(12)
    const cipher = crypto.createCipheriv("aes-256-gcm", key, nonce).setAAD(boundTo)
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()])
  },
  async decrypt(key, sealed, boundTo) {
    const cipher = crypto.createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12))
    cipher.setAAD(boundTo).setAuthTag(sealed.subarray(-16))
    return Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()])
  },
}

export const digestOf = bytes => sha256(bytes).toString("hex")

export function isPinOf({ pinSalt, pinHash }, pin) {
  const salt = Buffer.from(pinSalt, "hex")
  return digestOf(Buffer.concat([salt, scryptSync(pin, salt)])) === pinHash
}

const [, script] = /```js\n(.*?)```/s.exec(readFileSync("docs/security.md", "utf8"))

/** The manual's readers, which share no code with the app. */
export const readers = new Function("require", `${script}; return { openDocument, openNote }`)(
  () => ({ ...crypto, scryptSync })
)
