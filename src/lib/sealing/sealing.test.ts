import { createHash, randomBytes } from "node:crypto"

import fc from "fast-check"
import { expect, it } from "vitest"

import { MEGABYTE } from "@/lib/files/size"

import { createTestPhone } from "../../../test/support/locks"
import { BrokenSeal, sealedSize, sealStream, unsealStream } from "./chunks"
import { stretchKnownSecret, stretchNewSecret, unwrapKey, wrapKey } from "./keys"

const { cryptography } = createTestPhone()
const key = new Uint8Array(randomBytes(32))

async function through(stream, bytes, { step = MEGABYTE, withKey = key } = {}) {
  const written = []
  const source = async write => {
    for (let at = 0; at < bytes.length; at += step) await write(bytes.subarray(at, at + step))
  }
  await stream(cryptography, withKey, source, async chunk => written.push(chunk))
  return written
}

it("gives back the same bytes, whatever their size and however they arrive", () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(2),
      fc.constantFrom(-29, -28, -1, 0, 1, 28, 5000),
      fc.integer({ min: 1000, max: 3 * MEGABYTE }),
      async (chunks, extra, step) => {
        const plain = randomBytes(Math.max(0, chunks * MEGABYTE + extra))
        const sealed = Buffer.concat(await through(sealStream, plain, { step }))
        expect(sealed.length).toBe(sealedSize(plain.length))
        const opened = Buffer.concat(await through(unsealStream, sealed, { step }))
        expect(opened.equals(plain)).toBe(true)
      }
    ),
    { numRuns: 30, examples: [0, 1].map(chunks => [chunks, 0, MEGABYTE]) }
  ))

it("refuses a stream that is cut, reordered, extended, changed or another key's", async () => {
  const [first, second, last] = await through(sealStream, randomBytes(2.5 * MEGABYTE))
  const changed = second.with(500, second[500] ^ 1)
  for (const chunks of [
    [],
    [first, second],
    [first, last],
    [second, first, last],
    [first, changed, last],
    [first, second, last, last],
  ])
    await expect(through(unsealStream, Buffer.concat(chunks))).rejects.toThrow(BrokenSeal)
  const whole = Buffer.concat([first, second, last])
  await expect(through(unsealStream, whole, { withKey: randomBytes(32) })).rejects.toThrow(
    BrokenSeal
  )
})

it("unwraps a key with its secret alone, however its accents are composed", async () => {
  const wrapped = await wrapKey(cryptography, key, "caf\u00e9")
  expect(await unwrapKey(cryptography, wrapped, "cafe\u0301")).toEqual(key)
  expect(await unwrapKey(cryptography, wrapped, "cafe")).toBeNull()
  expect((await wrapKey(cryptography, key, "caf\u00e9")).hash).not.toBe(wrapped.hash)
})

it("stores a salted SHA-256 of the stretched secret, not of the secret itself", async () => {
  const { key: stretched, check } = await stretchNewSecret(cryptography, "a secret")
  const salted = createHash("sha256").update(check.salt, "hex").update(stretched)
  expect(check.hash).toBe(salted.digest("hex"))
  expect(await stretchKnownSecret(cryptography, "a secret", check)).toEqual(stretched)
})
