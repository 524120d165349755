import fc from "fast-check"
import { beforeEach, describe, expect, test } from "vitest"

import { lengthProblem } from "@/lib/notes/limits"
import { Cancelled, createProgress, ignoreProgress } from "@/lib/progress"
import { noteSchema } from "@/lib/records/schemas/note"
import { bareKeyOf } from "@/lib/vault/password"
import { writePlainCopy } from "@/lib/vault/seal"

import { keepNote, labelled, TAKEOUT, zipOf } from "../../../../test/support/noteFiles"
import { openImportingPhone } from "../../../../test/support/noteTransfer"
import { putAll } from "../../../../test/support/records"
import { fitIntoNotes } from "./fit"

let phone
beforeEach(async () => {
  phone = await openImportingPhone()
})

const bringZip = (files, report?) => phone.bringIn({ "notes.zip": zipOf(files) }, report)
const docs = () => phone.store.records().vaultDocs.all()
const counts = () =>
  ["notes", "folders", "vaultDocs", "attachments"].map(it => phone.store.records()[it].all().length)
const namesOf = items => items.map(item => item.name)

describe("a Takeout zip", () => {
  test("files its notes, links their attachments and lists what it skipped", async () => {
    const { skipped, notNeeded } = await bringZip(TAKEOUT)
    expect(phone.filed()).toEqual([
      ["Travel", "Packing", "- [x] Passport\n- [ ] Charger\n\n#Summer-plans"],
      ["Archive", "Old flat", "Meter 4471\n\n#Home"],
      ["", "Draft", "No"],
    ])
    const [packing, , draft] = noteSchema.strict().array().parse(phone.notes())
    expect(packing).toMatchObject({ pinned: true, updatedAt: "2024-06-02T09:30:00.000Z" })
    expect([packing.trash, draft.trash.deletedAt]).toEqual([null, phone.clock.now().toISOString()])
    expect(skipped).toMatchObject([
      { name: "Broken.json", reason: expect.stringMatching(/damaged/) },
    ])
    expect(namesOf(notNeeded)).toEqual(["archive_browser.html", "Labels.txt", "Packing.html"])

    const [doc] = docs()
    expect([...phone.files.blobs.keys()]).toEqual([doc.filePath])
    expect(phone.store.records().attachments.all()).toMatchObject([
      { ownerId: packing.id, docId: doc.id },
    ])
    const copy = await writePlainCopy(phone, doc, bareKeyOf(doc), ignoreProgress)
    expect(String(await phone.files.bytesOf(copy.path))).toBe("the picture’s bytes")
    expect(copy.mimeType).toBe("image/jpeg")

    await phone.store.undo()
    expect(counts()).toEqual([0, 0, 0, 0])
  })

  test("adds nothing twice, even after an edit", async () => {
    await phone.bringIn({ "a.zip": zipOf(TAKEOUT), "b.zip": zipOf(TAKEOUT) })
    await phone.store.commit(putAll("notes", [{ ...phone.notes()[0], title: "Bags", body: "" }]))
    expect((await bringZip(TAKEOUT)).alreadyHere).toHaveLength(3)
    expect(counts()).toEqual([3, 2, 1, 1])
  })

  test("brings the attachment that a loose file lacked", async () => {
    const { skipped } = await phone.bringIn({ "a.json": TAKEOUT["Takeout/Keep/Packing.json"] })
    expect(namesOf(skipped)).toEqual(["17a.b4.jpeg"])
    await bringZip(TAKEOUT)
    expect(counts()).toEqual([3, 2, 1, 1])
  })

  test("leaves nothing when it is cancelled or storage fails", async () => {
    const progress = createProgress(percent => percent >= 95 && progress.cancel())
    await expect(bringZip(TAKEOUT, progress.report)).rejects.toBeInstanceOf(Cancelled)
    phone.storage.faults.writesLeft = 0
    await expect(bringZip(TAKEOUT)).rejects.toThrow()
    phone.files.disk.capacity = 10_000
    await expect(bringZip(TAKEOUT)).rejects.toThrow(/storage is full/)
    expect([...counts(), phone.files.blobs.size]).toEqual([0, 0, 0, 0, 0])
  })
})

test("an Obsidian vault keeps its directories, embeds and trash", async () => {
  const { skipped } = await bringZip({
    "__MACOSX/Vault/._Inbox.md": "\0\x05",
    "Vault/.obsidian/app.json": "{}",
    "Vault/.trash/Old.md": "Gone",
    "Vault/Inbox.md": "![[My Map.png|300]] [[Node.js]]",
    "Vault\\Work\\Q1\\Plan.md":
      "---\ntags: work, urgent, seen\n---\n#seen ![](../../files/my%20map.png)",
    "Vault/files/my map.png": "map",
    "Vault/files/unused.png": "unused",
  })
  expect(phone.filed()).toEqual([
    ["", "Old", "Gone"],
    ["", "Inbox", "![[My Map.png|300]] [[Node.js]]"],
    ["Work", "Plan", "#seen ![](../../files/my%20map.png)\n\n#Q1 #urgent"],
  ])
  expect(phone.notes()[0].trash).not.toBeNull()
  expect([counts(), namesOf(skipped)]).toEqual([[3, 1, 1, 2], ["unused.png"]])
})

test("a Bear backup keeps its pins and dates, and files of one name stay apart", async () => {
  const info = { pinned: 1, archived: 1, trashed: 0, creationDate: "2023-10-11T08:00:00Z" }
  const files = {
    "B.bear2bk/Oak.textbundle/text.md": "# Oak\n![](assets/a.png)",
    "B.bear2bk/Oak.textbundle/info.json": JSON.stringify({ "net.shinyfrog.bear": info }),
    "B.bear2bk/Oak.textbundle/assets/a.png": "oak",
    "B.bear2bk/Elm.textbundle/text.md": "# Elm\n![](assets/a.png)",
    "B.bear2bk/Elm.textbundle/assets/a.png": "elm",
    "B.bear2bk/Diary.textbundle/text.md": "",
  }
  const { skipped } = await phone.bringIn({ "B.bear2bk": zipOf(files) })
  expect(phone.filed().map(String)).toEqual([
    "Archive,Oak,![](assets/a.png)",
    ",Elm,![](assets/a.png)",
  ])
  expect(phone.notes()[0]).toMatchObject({ pinned: true, createdAt: "2023-10-11T08:00:00.000Z" })
  expect(docs()).toHaveLength(2)
  expect(skipped[0].reason).toMatch(/locked/)
})

test("a Simplenote export is read from its JSON, not from its text copies", async () => {
  const { skipped } = await bringZip({
    "Soup.txt": "Soup\r\nLeeks\n\nTags:\n  food",
    "trash/Old.txt": "Old",
    "source/notes.json": JSON.stringify({
      activeNotes: [{ content: "Soup\r\nLeeks", tags: ["food"], pinned: true }],
      trashedNotes: [{ content: "Old" }],
    }),
  })
  expect([phone.filed().map(String), skipped]).toEqual([["food,Soup,Leeks", ",Old,"], []])
  expect(phone.notes()).toMatchObject([{ pinned: true, trash: null }, { trash: expect.anything() }])
})

test("equal notes in one zip both count, and a changed note shares its attachment", async () => {
  const files = { "a/Log.md": "![](../x.png)", "b/Log.md": "![](../x.png)", "x.png": "x" }
  await bringZip(files)
  await bringZip({ ...files, "c/Log.md": "![](../x.png) again" })
  expect(counts()).toEqual([3, 3, 1, 3])
})

test("a label finds its folder in any letter case or spacing", async () => {
  const note = label => keepNote({ title: label, ...labelled(label) })
  await phone.bringIn({ "a.json": note("My work") })
  await phone.bringIn({ "b.json": note("MY  WORK ") })
  expect(phone.notes().map(phone.folderOf)).toEqual(["My work", "My work"])
})

test("overlong text continues in further notes, with nothing cut", () => {
  const piece = fc.constantFrom("😀", "a😀", "word ", "a line\n")
  const property = fc.property(piece, fc.nat(200), fc.nat(120_000), (unit, inTitle, inBody) => {
    const [title, body] = [unit.repeat(inTitle), unit.repeat(inBody)]
    const parts = fitIntoNotes({ title, body })
    const whole = parts[0].title === title ? body : [title, body].filter(Boolean).join("\n\n")
    expect(parts.map(part => part.body).join("") === whole).toBe(true)
    for (const part of parts)
      expect([lengthProblem(part), `${part.title} ${part.body}`.isWellFormed()]).toEqual([
        null,
        true,
      ])
  })
  fc.assert(property, { numRuns: 30 })
})
