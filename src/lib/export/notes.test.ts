import fc from "fast-check"
import { unzipSync } from "fflate"
import { expect, test } from "vitest"

import { newFolder } from "@/lib/folders/actions"
import { isBlank, newNote } from "@/lib/notes/actions"
import { ignoreProgress } from "@/lib/progress"
import { justTrashed } from "@/lib/trash/mark"

import { openImportingPhone } from "../../../test/support/noteTransfer"
import { putAll } from "../../../test/support/records"
import { exportNotes, exportScope } from "./notes"

const NOW = new Date("2027-03-01T10:00Z")
const AWKWARD = ["a/b", "a:b", "..", ".trash", "__MACOSX", "CON", "1.10", "x.md", "रसीद 🧾", "a #b"]
const FOLDERS = AWKWARD.map(name => newFolder(name, []))

const anyText = fc.string({ unit: "binary" })
const bodyPiece = fc.constantFrom("\n", "\r\n", "\r", "---", "title: x", "# A", " ", "\0", "\ufffd")
const instant = fc
  .date({ min: new Date("1960"), max: new Date("2200"), noInvalidDate: true })
  .map(date => date.toISOString())
const anyNote = fc
  .record({
    title: fc.oneof(
      fc.constantFrom("", "", " ", "null", '"\\\n', ...AWKWARD),
      anyText,
      fc.string()
    ),
    body: fc.array(fc.oneof(bodyPiece, anyText)).map(pieces => pieces.join("")),
    createdAt: instant,
    updatedAt: instant,
    pinned: fc.boolean(),
    folderId: fc.constantFrom(null, ...FOLDERS.map(folder => folder.id)),
  })
  .filter(note => !isBlank(note))

async function exportFrom(notes) {
  const phone = await openImportingPhone()
  await phone.store.commit(putAll("folders", FOLDERS))
  await phone.store.commit(
    putAll(
      "notes",
      notes.map(note => newNote(NOW, note))
    )
  )
  const file = await exportNotes(phone, phone.store.records(), ignoreProgress)
  return { phone, zip: await phone.files.bytesOf(file.path) }
}

const contentsOf = phone =>
  phone.notes().map(note => ({ ...note, id: 0, importKey: 0, folderId: phone.folderOf(note) }))

test("an export imports back the same, and adds nothing to the phone it came from", () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyNote, { minLength: 1 }), async notes => {
      const { phone, zip } = await exportFrom([...notes, notes[0]])
      const paths = Object.keys(unzipSync(zip))
      expect(new Set(paths.map(path => path.toLowerCase())).size).toBe(notes.length + 1)
      for (const path of paths) expect(path).toMatch(/^([^./\\:][^/\\:]*\/)?[^./\\:][^/\\:]*\.md$/)

      const other = await openImportingPhone()
      expect((await other.bringIn({ "notes.zip": zip })).skipped).toEqual([])
      expect(contentsOf(other)).toEqual(contentsOf(phone))
      expect((await phone.bringIn({ "notes.zip": zip })).notes).toEqual([])
    }),
    { numRuns: 30 }
  ))

test("locked, deleted and wordless notes stay out", async () => {
  const { phone, zip } = await exportFrom([
    { title: "Soup", body: "Leeks" },
    { title: "Diary", body: "c2VhbGVk", locked: true },
    { title: "" },
    { title: "Old", trash: justTrashed(NOW) },
  ])
  expect(Object.keys(unzipSync(zip))).toEqual(["Soup.md"])
  expect(exportScope(phone.store.records().notes).lockedCount).toBe(1)
})

test("a note that was locked after its export doesn't come back open", async () => {
  const { phone, zip } = await exportFrom([{ title: "Diary", body: "Secret" }])
  await phone.store.commit(putAll("notes", [{ ...phone.notes()[0], body: "c2Vh", locked: true }]))
  expect((await phone.bringIn({ "notes.zip": zip })).notes).toEqual([])
})
