import { randomBytes } from "node:crypto"

import { describe, expect, it } from "vitest"

import { newNote, saveNoteText } from "@/lib/notes/actions"
import { Cancelled } from "@/lib/progress"
import { patchSettings, remove, update } from "@/lib/records/changes"

import { openBackupPhone } from "../../../test/support/backup"
import { bank, entry, ownCategory, transfer } from "../../../test/support/finance"
import { putAll } from "../../../test/support/records"

async function phoneWith(word, noteCount = 1) {
  const phone = await openBackupPhone()
  const note = () => newNote(new Date(), { title: word, body: word.repeat(11_000) })
  await phone.store.commit(putAll("notes", Array.from({ length: noteCount }, note)))
  for (const name of ["a", "b", "c"]) await phone.addDocument(`${name}.pdf`, word + name)
  return phone
}

/** Lets `count` writes through, to files and storage alike. Gives whether a later one was tried. */
function failAfter({ files, storage }, count, fault) {
  let made = 0
  const originals = [{ ...files }, { ...storage }]
  const guard =
    call =>
    async (...input) => {
      if (made++ < count || (fault !== "kills the app" && made > count + 1)) return call(...input)
      if (fault === "lands but reports failure") await call(...input)
      throw new Error("The write failed")
    }
  files.create = guard(async path => {
    const { write, close } = await originals[0].create(path)
    return { write: guard(write), close: guard(close) }
  })
  storage.setMany = guard(storage.setMany)
  storage.removeMany = guard(storage.removeMany)
  return () => {
    Object.assign(files, originals[0])
    Object.assign(storage, originals[1])
    return made > count
  }
}

it.each(["fails", "kills the app", "lands but reports failure"])(
  "a restore leaves all of the old or all of the new when each write in turn %s",
  async fault => {
    // More pages than one transaction takes.
    const source = await phoneWith("new", 50)
    await source.choosePin()
    const { text } = await source.backUp("sealed")
    const restored = await source.contents()
    const outcomes = new Set()
    for (let count = 0, hasFailed = true; hasFailed; count++) {
      const phone = await phoneWith("old")
      const before = await phone.contents()
      const heal = failAfter(phone, count, fault)
      const isRestored = await phone.restore(text).then(
        () => true,
        () => false
      )
      hasFailed = heal()
      for (const app of [phone, await phone.restart()])
        expect(await app.contents()).toEqual(isRestored ? restored : before)
      if (!isRestored && fault !== "kills the app") expect(phone.files.blobs.size).toBe(3)
      outcomes.add(isRestored)
    }
    expect(outcomes.size).toBe(2)
  }
)

it("keeps an edit made after a switch that landed unnoticed", async () => {
  const phone = await phoneWith("old")
  const staged = await phone.stage((await (await phoneWith("new")).backUp("plain")).text)
  const { getMany } = phone.storage
  phone.storage.getMany = () => Promise.reject(new Error("The read failed"))
  const heal = failAfter(phone, 0, "lands but reports failure")
  await expect(staged.apply(phone.store)).rejects.toThrow()
  heal()
  phone.storage.getMany = getMany
  await phone.store.commit(saveNoteText("later", { title: "Later", body: "" }))
  expect(await (await phone.restart()).contents()).toEqual(await phone.contents())
})

describe.each(["plain", "sealed"])("a %s backup", form => {
  async function restoredFrom(phone, report?) {
    const { text, gaps } = await phone.backUp(form, report)
    const staged = await (await openBackupPhone()).stage(text)
    expect(staged.gaps).toEqual(gaps)
    return { ...staged.lists, gaps }
  }

  it("leaves no file if a write fails, or if it or its restore is cancelled", async () => {
    const phone = await phoneWith("old")
    const before = await phone.dump()
    const { text } = await phone.backUp(form)
    for (const run of [
      report => phone.backUp(form, report),
      report => phone.stage(text, undefined, report),
    ]) {
      for (let count = 0; count < 4; count++) {
        const heal = failAfter(phone, count, "fails")
        await expect(run(undefined)).rejects.toThrow("storage may be full")
        heal()
        let steps = 0
        await expect(
          run(async () => steps++ === count && Promise.reject(new Cancelled()))
        ).rejects.toThrow(Cancelled)
      }
    }
    expect((await phone.dump()) === before).toBe(true)
  })

  it("checks the free space first, as does its restore", async () => {
    const phone = await openBackupPhone()
    await phone.addDocument("big.pdf", randomBytes(2 ** 21))
    const { text } = await phone.backUp(form)
    phone.files.disk.capacity = 9 * 2 ** 20
    await expect(phone.backUp(form)).rejects.toThrow("Free up")
    await expect(phone.stage(text)).rejects.toThrow("Free up")
  })

  it("names documents whose files are missing or damaged, and keeps the rest", async () => {
    const phone = await phoneWith("old")
    const { notes, vaultDocs } = phone.store.records()
    const [missing, damaged] = vaultDocs.all()
    await phone.store.commit(
      putAll("attachments", [{ id: "x", ownerId: notes.all()[0].id, docId: missing.id }])
    )
    const bytes = await phone.files.bytesOf(damaged.filePath)
    bytes[14] ^= 1
    phone.files.blobs.set(damaged.filePath, new Blob([bytes]))
    phone.files.blobs.delete(missing.filePath)
    expect(await restoredFrom(phone)).toMatchObject({
      gaps: { collections: ["attachments"], documents: ["a.pdf", "b.pdf"] },
      notes: [{ title: "old" }],
      vaultDocs: [{ name: "c.pdf" }],
      attachments: [],
    })
  })

  it("keeps every entry when the pages of accounts and categories are damaged", async () => {
    const phone = await openBackupPhone()
    const entries = [entry(), transfer(), entry({ categoryId: "pets" })]
    await phone.store.commit(putAll("accounts", [bank]))
    await phone.store.commit(putAll("categories", [ownCategory("Pets")]))
    await phone.store.commit(putAll("transactions", entries))
    for (const key of phone.storage.values.keys())
      if (/accounts|categories/.test(key)) phone.storage.values.set(key, "not JSON")
    expect(await restoredFrom(await phone.restart())).toMatchObject({
      gaps: { collections: ["accounts", "categories"] },
      accounts: [{ name: "Cash" }, { id: "bank", name: "Recovered account 1" }],
      transactions: [entries[0], entries[1], { ...entries[2], categoryId: null }],
    })
  })

  it("leaves out a misshapen record and says so", async () => {
    const phone = await phoneWith("old")
    await phone.store.commit(putAll("notes", [{ id: "bad", title: 7 }]))
    expect(await restoredFrom(phone)).toMatchObject({
      gaps: { collections: ["notes"] },
      notes: [{ title: "old" }],
    })
  })

  it.each([
    ["notes", { createdAt: "+010000-01-01T00:00:00.000Z" }],
    ["notes", { mood: 1 }],
    ["vaultDocs", { expiresOn: "2027-02-30" }],
    ["vaultDocs", { mimeType: null }],
    ["vaultDocs", { mood: 1 }],
  ])("keeps the rest of one of the %s that holds %j, and says so", async (name, fields) => {
    const phone = await phoneWith("old")
    await phone.store.commit(records => update(records, name, records[name].all()[0].id, fields))
    expect(await restoredFrom(phone)).toMatchObject({
      gaps: { collections: [name], documents: [], settings: false },
      notes: [{ title: "old" }],
      vaultDocs: [{ name: "a.pdf" }, {}, {}],
    })
  })

  it.each([
    form === "sealed" ? { passwordHash: "?" } : { fileKey: "?" },
    { sizeBytes: -1 },
    { filePath: null },
  ])("names a document that nothing can open because it holds %j", async fields => {
    const phone = await phoneWith("old")
    const [doc] = phone.store.records().vaultDocs.all()
    await phone.store.commit(putAll("vaultDocs", [{ ...doc, ...fields }]))
    expect((await restoredFrom(phone)).gaps.documents).toEqual(["a.pdf"])
  })

  it("is whole when a setting has never been stored", async () => {
    const phone = await openBackupPhone()
    await phone.store.commit(() => [patchSettings({ vaultSort: undefined })])
    expect(await restoredFrom(phone)).toMatchObject({
      gaps: { collections: [], settings: false },
      settings: { vaultSort: "newest" },
    })
  })

  it("gets past a misshapen setting and a record too large to restore", async () => {
    const phone = await phoneWith("old")
    await phone.store.commit(() => [patchSettings({ theme: "dark", taxSlabs: [{ rate: "1e-7" }] })])
    await phone.store.commit(putAll("transactions", [entry({ note: "a".repeat(1.6e6) })]))
    expect(await restoredFrom(phone)).toMatchObject({
      gaps: { collections: ["transactions"], settings: true },
      settings: { theme: "dark", taxSlabs: [] },
    })
  })

  it("isn't spoilt by a document deleted while it runs", async () => {
    const phone = await phoneWith("old")
    const last = phone.store.records().vaultDocs.all().at(-1)
    async function deleteLast() {
      await phone.store.commit(() => [remove("vaultDocs", last.id)])
      await phone.files.remove(last.filePath)
    }
    expect(await restoredFrom(phone, deleteLast)).toMatchObject({
      gaps: { collections: [], documents: [] },
      vaultDocs: [{ name: "a.pdf" }, { name: "b.pdf" }],
    })
  })
})
