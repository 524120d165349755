import { randomBytes } from "node:crypto"
import { readFileSync } from "node:fs"
import { createRequire } from "node:module"

import { beforeAll, expect, it } from "vitest"

import { saveNoteText } from "@/lib/notes/actions"
import { setNoteLocked } from "@/lib/notes/locking"
import { update } from "@/lib/records/changes"
import { wrapKey } from "@/lib/sealing/keys"
import { setDocumentPassword } from "@/lib/vault/actions"
import { addPickedFiles } from "@/lib/vault/add"
import { bareKeyOf } from "@/lib/vault/password"

import { OTHER_PINS, TEST_PASSWORD } from "../dev/secrets"
import { cryptography } from "../dev/standIns/cryptography"
import { leakedWords } from "./support/leaks"
import { createTestPhone } from "./support/locks"

const PIN = OTHER_PINS[1]
const MARKER = "quetzalcoatlus"
const content = Buffer.concat([Buffer.from(MARKER), randomBytes(2_500_000), Buffer.from(MARKER)])
const phone = createTestPhone({ cryptography })
let records, keys

beforeAll(async () => {
  const { store, choosePin } = await phone.launch()
  await store.commit(saveNoteText("n", { title: "Diary", body: MARKER }))
  expect(leakedWords(await phone.dump(), [MARKER])).toEqual([MARKER])
  const notesKey = await choosePin(PIN)
  await store.commit(setNoteLocked(cryptography, notesKey, "n", true))
  const picked = ["locked.pdf", "open.pdf"].map(name => phone.pick(name, content))
  const [doc] = (await addPickedFiles(store, phone, picked)).added
  const wrapped = await wrapKey(cryptography, bareKeyOf(doc), TEST_PASSWORD)
  await store.commit(setDocumentPassword(doc.id, wrapped))
  records = store.records()
  keys = [doc.fileKey, Buffer.from(notesKey).toString("base64")]
})

it("no store or file holds locked text, a document's content, a secret or its key", async () => {
  const dump = await phone.dump()
  expect(leakedWords(dump, [MARKER, TEST_PASSWORD, ...keys])).toEqual([])
  // A few digits could occur by chance inside a hash.
  expect(new RegExp(`\\b${PIN}\\b`).test(dump)).toBe(false)
  for (const lead of ["", "a", "ab"])
    expect(leakedWords(btoa(`${lead}${MARKER}.`), [MARKER])).toEqual([MARKER])
})

it.each(["after", "during"])("undoing a move %s a lock stores no plain text again", async when => {
  const other = createTestPhone()
  const { store, choosePin } = await other.launch()
  const key = await choosePin()
  await store.commit(saveNoteText("n", { title: "Diary", body: MARKER }))
  await store.commit(now => update(now, "notes", "n", { folderId: "f" }), { undo: "Moved" })
  const locking = store.commit(setNoteLocked(cryptography, key, "n", true))
  if (when === "after") await locking
  await Promise.all([locking, store.undo()])
  expect(store.records().notes.get("n")).toMatchObject({ locked: true, folderId: "f" })
  expect(leakedWords(await other.dump(), [MARKER])).toEqual([])
})

it("the script in docs/security.md opens files and notes with Node's crypto alone", async () => {
  const [, script] = /```js\n(.*?)```/s.exec(readFileSync("docs/security.md", "utf8"))
  const { openDocument, openNote } = new Function(
    "require",
    `${script}; return { openDocument, openNote }`
  )(createRequire(import.meta.url))
  for (const doc of records.vaultDocs.all()) {
    const sealed = await phone.files.bytesOf(doc.filePath)
    expect(openDocument(doc, sealed, TEST_PASSWORD).equals(content)).toBe(true)
  }
  expect(openNote(records.notes.get("n"), records.settings, PIN)).toBe(MARKER)
})
