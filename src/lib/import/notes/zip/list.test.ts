import { expect, test } from "vitest"

import { MEGABYTE } from "@/lib/files/size"
import { patchSettings } from "@/lib/records/changes"

import { zipOf } from "../../../../../test/support/noteFiles"
import { openImportingPhone } from "../../../../../test/support/noteTransfer"

const FLAGS = 8
const SIZE = 24

/** Rewrites a field of the last entry in the zip's list. */
function stating(zip, field, value) {
  zip.writeUIntLE(value, zip.lastIndexOf("PK\x01\x02") + field, field === SIZE ? 4 : 2)
  return zip
}

const swapped = (zip, from, to) =>
  Buffer.from(zip.toString("latin1").replaceAll(from, to), "latin1")
const small = (options?) => zipOf({ "a.md": "First", "b.md": "Second" }, options)

test.each([
  ["UTF-8", "U\xcc\x88ber uns", "Über uns", "JP"],
  ["the DOS code page", "\x9abersicht caf\x82", "Übersicht café", "DE"],
  ["GBK", "\xbb\xe1\xd2\xe9", "会议", "CN"],
])("reads a name in %s that has no flag", async (_, stored, title, countryCode) => {
  const phone = await openImportingPhone()
  await phone.store.commit(() => [patchSettings({ countryCode })])
  const standIn = "#".repeat(stored.length)
  await phone.bringIn({ "a.zip": swapped(zipOf({ [`${standIn}.md`]: "x" }), standIn, stored) })
  expect(phone.filed()).toEqual([["", title, "x"]])
})

test("an attachment may be a zip too, or span many reads", async () => {
  const phone = await openImportingPhone()
  const scan = Buffer.alloc(2.5 * MEGABYTE, "scan")
  const files = { "cv.docx": small(), "scan.pdf": scan, "Job.md": "[[scan.pdf]] [CV](cv.docx)" }
  await phone.bringIn({ "a.zip": zipOf(files, { level: 0 }) })
  expect(phone.notes()).toHaveLength(1)
  expect(phone.store.records().vaultDocs.all()).toMatchObject([
    { name: "cv.docx", sizeBytes: small().length },
    { name: "scan.pdf", sizeBytes: scan.length },
  ])
})

test.each([
  ["understates a size", stating(zipOf({ "a.md": "x".repeat(MEGABYTE) }), SIZE, 9), /damaged/],
  ["overstates a size", stating(small(), SIZE, 900), /damaged/],
  ["unpacks past the limit", stating(small(), SIZE, 3000 * MEGABYTE), /up to 2 GB/],
  ["has a password", stating(small(), FLAGS, 1), /password/],
  ["has a changed byte", swapped(small({ level: 0 }), "Second", "Secont"), /damaged/],
  ["is cut short", small().subarray(0, 90), /damaged/],
  ["is empty", Buffer.alloc(0), /damaged/],
])("a zip that %s adds nothing", async (_, zip, message) => {
  const phone = await openImportingPhone()
  await expect(phone.bringIn({ "a.zip": zip, "c.md": "Third" })).rejects.toThrow(message)
  expect([phone.notes().length, phone.files.blobs.size]).toEqual([0, 0])
})

test.each([
  ["film.mp4", /attachment can be up to 50 MB/],
  ["log.txt", /note file can be up to 30 MB/],
])("an oversized %s is skipped unread", async (name, reason) => {
  const phone = await openImportingPhone()
  const zip = stating(zipOf({ "a.md": `[[${name}]]`, [name]: "x" }), SIZE, 51 * MEGABYTE)
  const { notes, skipped } = await phone.bringIn({ "a.zip": zip })
  expect(notes).toHaveLength(1)
  expect(skipped).toMatchObject([{ name, reason: expect.stringMatching(reason) }])
})
