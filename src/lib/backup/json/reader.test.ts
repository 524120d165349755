import fc from "fast-check"
import { expect, it } from "vitest"

import { codec } from "../../../../dev/standIns/codec"
import { Refusal } from "../refusal"
import { JsonReader } from "./reader"

const ESCAPES = [...'"\\/bfnrt', "u0022", "u005C", "u0000", "ud83d", "uDE00"].map(end => `\\${end}`)
const space = fc.constantFrom("", "", " ", "\t", "\r\n")
const spaced = text => fc.tuple(space, text, space).map(parts => parts.join(""))
const joined = (item, [open, close]) =>
  fc.tuple(fc.array(item, { maxLength: 3 }), space).map(([all, end]) => open + all + end + close)
const string = fc
  .string({ unit: fc.constantFrom(...ESCAPES, ..."]}{[,: é会😀\u2028\ufeff"), maxLength: 5 })
  .map(text => `"${text}"`)
const word = fc.constantFrom("0", "-1", "12.5e-3", "1E+2", "true", "false", "null")
const { list, object } = fc.letrec(tie => ({
  value: spaced(fc.oneof({ maxDepth: 3 }, string, word, tie("list"), tie("object"))),
  list: joined(tie("value"), "[]"),
  object: joined(
    fc.tuple(spaced(string), tie("value")).map(member => member.join(":")),
    "{}"
  ),
}))

const WAYS = {
  value: json => json.value(),
  async batches(json, all = []) {
    await json.batches(async batch => void all.push(...batch))
    return all
  },
  async items(json, all = []) {
    await json.items(async () => void all.push(await json.value()))
    return all
  },
  async members(json, all = {}) {
    await json.members(async name => void (all[name] = await json.value()))
    return all
  },
  piece: async json => Buffer.from(await json.piece()).toString("base64"),
}
const readings = fc.oneof(
  fc.tuple(spaced(list), fc.constantFrom("value", "batches", "items")),
  fc.tuple(spaced(object), fc.constantFrom("value", "members"))
)

/** The bytes cut in two at each place, and cut at every place. */
const cutsOf = bytes => [
  ...Array.from(bytes, (_, at) => [bytes.subarray(0, at), bytes.subarray(at)]),
  Array.from(bytes, byte => Uint8Array.of(byte)),
]

async function read(chunks, way) {
  const json = new JsonReader(async () => chunks.shift() ?? null, codec)
  try {
    await json.skipByteOrderMark()
    const value = await WAYS[way](json)
    await json.expectEnd()
    return JSON.stringify(value)
  } catch (error) {
    if (error instanceof Refusal) return "refused"
    throw error
  }
}

function parse(text) {
  try {
    return JSON.stringify(JSON.parse(text))
  } catch {
    return "refused"
  }
}

async function expectAgreement(text, way, lead = "") {
  const results = new Set()
  for (const chunks of cutsOf(Buffer.from(lead + text))) results.add(await read(chunks, way))
  expect([...results]).toEqual([parse(text)])
}

it("reads what JSON.parse reads, wherever the bytes are cut", () =>
  fc.assert(
    fc.asyncProperty(readings, fc.constantFrom("", "\ufeff"), async ([text, way], lead) => {
      expect(parse(text)).not.toBe("refused")
      await expectAgreement(text, way, lead)
    }),
    { numRuns: 200 }
  ))

it("refuses what JSON.parse refuses, once a character is lost, added or changed", () => {
  const stray = fc.constantFrom("", ...'"\\,:[]{}0e\n')
  return fc.assert(
    fc.asyncProperty(readings, fc.nat(), fc.nat(1), stray, ([text, way], at, lost, added) => {
      const characters = [...text]
      characters.splice(at % characters.length, lost, added)
      return expectAgreement(characters.join(""), way)
    }),
    { numRuns: 300 }
  )
})

it.each(['"+/8="', '"\\u002b\\/8\\u003d"', '""'])("reads the piece %s", text =>
  expectAgreement(text, "piece")
)
