import assert from "node:assert/strict"
import { inspect, isDeepStrictEqual } from "node:util"

import { recordSchemas } from "@/lib/records/schemas"
import { settingsSchema } from "@/lib/records/schemas/settings"

import { BACKUP_PASSWORD, TEST_PASSWORD } from "../../dev/secrets"
import { leakedWords } from "../support/leaks"
import { undeclaredFields } from "../support/storedFields"
import { plusDays } from "./model"
import { PINS } from "./observe"

/** Every document starts with it. */
export const DOCUMENT_WORD = "Quetzalcoatlus"

const DAYS_AHEAD = 8
/** With this many pending, the app leaves later ones out. */
const CROWDED = 56

const isSameFact = (a, b) =>
  a &&
  b &&
  Object.keys(a).length === Object.keys(b).length &&
  Object.keys(a).every(field => a[field] === b[field] || isDeepStrictEqual(a[field], b[field]))

/** The one of the allowed states that the app is in. */
export function requireOneOf(allowed, found) {
  const agreesOn = (model, name) => isSameFact(model.get(name), found.get(name))
  const names = [...found.facts.keys()]
  const match = allowed.find(
    model => model.facts.size === names.length && names.every(name => agreesOn(model, name))
  )
  if (match) return match
  const differences = allowed.map(model =>
    [...new Set([...names, ...model.facts.keys()])]
      .filter(name => !agreesOn(model, name))
      .map(name => ({ expected: model.get(name), found: found.get(name) }))
  )
  const shown = inspect(differences, { depth: 5, maxArrayLength: 4, maxStringLength: 70 })
  assert.fail(`The records are in no allowed state. They differ from each by ${shown}`)
}

/** Every stored record fits its schema, and no page is left over. `passed` spares a second look. */
export function checkStorage({ values }, passed: Map<string, string>) {
  assert.equal(values.get("head/2"), values.get("head/1"), "The heads differ")
  const { months, pages, settings } = JSON.parse(values.get("head/1"))
  const listed = ["head/1", "head/2", ...Object.values(pages).flat()]
  assert.deepEqual([...values.keys()].sort(), listed.sort(), "A page is orphaned or missing")
  settingsSchema.parse(settings)
  for (const [key, [first, last]] of Object.entries(months)) {
    const held = JSON.parse(values.get(key)).map(entry => entry.date.slice(0, 7))
    assert(
      held.every(month => month >= first && month <= last),
      "The head misplaces a month"
    )
  }
  for (const [key, text] of values) {
    if (passed.get(key) === text) continue
    const [kind, collection] = key.split("/")
    if (kind === "page") for (const each of JSON.parse(text)) recordSchemas[collection].parse(each)
    assert.deepEqual(undeclaredFields({ [key]: text }), [], "A stored field is in no schema")
    passed.set(key, text)
  }
}

export function checkFiles({ contents }, records) {
  const wanted = records.vaultDocs.all().map(doc => doc.filePath)
  assert.deepEqual([...contents.keys()].sort(), wanted.sort(), "A file is orphaned or missing")
}

export function checkNotifications({ phone, model, today, seen }) {
  const lastDay = plusDays(today, DAYS_AHEAD)
  const rings = phone
    .ringsUntil(lastDay)
    .map(({ id, dueAt }) => `${seen.named(id.split("@")[0])} at ${dueAt}`)
  const isCrowded = phone.pending.alarms.length >= CROWDED
  const wanted = model.rings(today, lastDay).filter(ring => !isCrowded || rings.includes(ring))
  assert.deepEqual(rings.sort(), wanted.sort(), "A notification is doubled, stale or missing")
}

const withCauses = error => (error ? `${error} ${withCauses(error.cause)}` : "")

/** Looks for what is secret in every allowed state. The cache is left to `checkFiles`. */
export function checkSecrets({ disk, keychain, pending, telemetry }, allowed) {
  const lockedWords = allowed
    .map(model => model.all("note", it => it.locked).map(it => it.body.split(" ", 1)[0]))
    .reduce((common, words) => common.filter(word => words.includes(word)))
  const texts = [
    ...[disk.values, keychain].flatMap(store => [...store].flat()),
    ...disk.contents.keys(),
    ...pending.alarms.flatMap(({ id, title, body }) => [id, title, body]),
    ...new Set([...telemetry.events, ...telemetry.errors.map(withCauses)]),
  ].join("\n")
  const files = [...disk.contents]
    .filter(([path]) => !path.startsWith("cache/"))
    .map(([, bytes]) => bytes.toString("latin1"))

  const words = [...lockedWords, DOCUMENT_WORD, TEST_PASSWORD, BACKUP_PASSWORD]
  assert.deepEqual(leakedWords(texts + files.join(), words), [], "A secret has leaked")
  // A few digits occur by chance in ciphertext and hashes, so a PIN counts only as a word of text.
  const isWord = pin => texts.includes(pin) && RegExp(`(?<![\\w+/])${pin}(?![\\w+/])`).test(texts)
  assert.deepEqual(PINS.filter(isWord), [], "A PIN has leaked")
}
