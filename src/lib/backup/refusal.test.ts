import { randomBytes } from "node:crypto"

import { beforeAll, expect, it } from "vitest"

import { saveNoteText } from "@/lib/notes/actions"

import { openBackupPhone } from "../../../test/support/backup"
import { entry } from "../../../test/support/finance"
import { putAll } from "../../../test/support/records"
import { Refusal } from "./refusal"

let plain, sealed, contents, target, untouched

beforeAll(async () => {
  const old = await openBackupPhone()
  await old.store.commit(saveNoteText("n", { title: "Café 会议 😀", body: 'a "b"\n\\' }))
  await old.store.commit(putAll("transactions", [entry()]))
  for (const name of ["a.pdf", "b.pdf"]) await old.addDocument(name, randomBytes(900))
  plain = (await old.backUp("plain")).text
  sealed = (await old.backUp("sealed")).text
  contents = await old.contents()
  target = await openBackupPhone()
  await target.addDocument("mine.pdf", "mine")
  untouched = await target.dump()
})

function edited(text, edit) {
  const backup = JSON.parse(text)
  edit(backup)
  return JSON.stringify(backup)
}
const flip = pieces =>
  (pieces[0] = pieces[0].replace(/(?<=^.{40})./, at => (at === "A" ? "B" : "A")))
const sortKeys = (_name, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value
const escaped = letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`

async function faultOf(content) {
  const error = await target.restore(content).catch(thrown => thrown)
  expect(error).toBeInstanceOf(Refusal)
  expect((await target.dump()) === untouched).toBe(true)
  return error.fault
}

it.each([
  ["a PDF", "foreign", () => "%PDF-1.7"],
  ["a list", "foreign", () => "[1, 2]"],
  ["an empty object", "foreign", () => "{}"],
  ["another app's export", "foreign", () => '{"version": 3, "items": []}'],
  ["another app's notes", "foreign", () => '{"notes": [{"text": "a"}]}'],
  ["version 99", "newer", () => edited(plain, b => (b.version = 99))],
  ["version 99, sealed", "newer", () => edited(sealed, b => (b.version = 99))],
  ["version 0", "unknownVersion", () => edited(plain, b => (b.version = 0))],
  ["a missing comma", "broken", () => plain.replace(',"title"', '"title"')],
  ["a missing quote", "broken", () => plain.replace('"title"', '"title')],
  ["text after the end", "broken", () => plain + plain],
  ["another encoding", "broken", () => Buffer.from(plain.replace(/[^\0-\xff]/g, ""), "latin1")],
  ["a damaged piece", "damaged", () => edited(plain, b => flip(b.vaultDocs[1].content))],
  ["a damaged sealed file", "damaged", () => edited(sealed, b => flip(b.files[1]))],
  ["damaged sealed records", "damaged", () => edited(sealed, b => flip(b.records))],
  ["swapped files", "damaged", () => edited(sealed, b => b.files.reverse())],
  ["a missing file", "damaged", () => edited(sealed, b => b.files.pop())],
  ["a missing collection", "damaged", () => edited(plain, b => delete b.notes)],
  ["a repeated id", "damaged", () => edited(plain, b => b.notes.push(b.notes[0]))],
  ["a dangling reference", "damaged", () => edited(plain, b => (b.accounts = []))],
  ["half a cent", "damaged", () => edited(plain, b => (b.transactions[0].amountMinor = 0.5))],
  ["a changed salt", "damaged", () => edited(sealed, b => (b.keyCheck.salt = "0".repeat(32)))],
  ["a ruinous scrypt cost", "damaged", () => edited(sealed, b => (b.keyCheck.cost.N = 2 ** 30))],
  ["a huge note", "oversized", () => edited(plain, b => (b.notes[0].body = "a".repeat(3e6)))],
  ["absurd nesting", "tooDeep", () => plain.replace('"notes":[', `$&${"[".repeat(1e6)}`)],
])("refuses %s as %s and changes nothing", async (_name, fault, make) => {
  expect(await faultOf(make())).toBe(fault)
})

it.each([
  ["transactions", b => b.transactions[0].amountMinor++],
  ["notes", b => b.notes.pop()],
  ["documents", b => (b.vaultDocs[0].name = "c.pdf")],
  ["settings", b => (b.settings.currencyDecimals = 3)],
  ["details", b => (b.createdAt = "2026-03-10T10:00:00.000Z")],
])("names the %s of a plain backup when they change but stay valid", async (part, edit) => {
  await expect(target.restore(edited(plain, edit))).rejects.toThrow(`backup’s ${part} are damaged`)
})

it("never restores other data, or blames the password, when one bit changes", async () => {
  const fresh = await openBackupPhone()
  for (const text of [plain, sealed]) {
    for (let at = 0; at < text.length; at += 37) {
      const bytes = Buffer.from(text)
      bytes[at] ^= 1
      const error = await fresh.restore(bytes).catch(thrown => thrown)
      if (error) expect(error).toBeInstanceOf(Refusal)
      else expect(await fresh.contents()).toEqual(contents)
    }
  }
})

it("knows a backup that is cut off anywhere", async () => {
  for (const bytes of [plain, sealed].map(text => Buffer.from(text.trimEnd())))
    for (let length = bytes.length - 1; length >= 0; length -= 101)
      expect(await faultOf(bytes.subarray(0, length))).toBe("cutOff")
})

it("tells a wrong password from damage", async () => {
  await expect(target.restore(sealed, "not the one")).rejects.toThrow("Wrong password")
  expect(await target.dump()).toBe(untouched)
})

it.each([
  ["a BOM", text => `\ufeff${text}`],
  [
    "indentation and CRLF",
    text => JSON.stringify(JSON.parse(text), null, "\t").replaceAll("\n", "\r\n"),
  ],
  ["sorted keys on one line", text => JSON.stringify(JSON.parse(text), sortKeys)],
  [
    "members in reverse",
    text => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
  ["escapes", text => text.replaceAll("/", "\\/").replace(/[^\0-~]|\+/g, escaped)],
  ["other paths", text => text.replaceAll("documents/vault", "../../elsewhere")],
])("restores the same after saving with %s", async (_name, saveAgain) => {
  for (const text of [plain, sealed]) {
    const fresh = await openBackupPhone()
    await fresh.restore(saveAgain(text))
    expect(await fresh.contents()).toEqual(contents)
    for (const path of fresh.files.blobs.keys()) expect(path).toMatch(/^documents\/vault\/\w+$/)
  }
})

it("restores a file edited on purpose once its line of checksums is deleted", async () => {
  const fresh = await openBackupPhone()
  await fresh.restore(plain.replace("Café", "Tea").replace(/^"checksums".*\n/m, ""))
  expect(fresh.store.records().notes.get("n").title).toMatch(/^Tea/)
})
