import { randomBytes } from "node:crypto"

import { beforeEach, expect, it } from "vitest"

import { MEGABYTE } from "@/lib/files/size"
import { saveNoteText } from "@/lib/notes/actions"
import { Cancelled, ignoreProgress } from "@/lib/progress"
import { vaultDocSchema } from "@/lib/records/schemas/vaultDoc"

import { createTestPhone } from "../../../test/support/locks"
import { renameDocument } from "./actions"
import { addPickedFiles, commitWithDocuments } from "./add"
import { listDocuments } from "./list"
import { bareKeyOf } from "./password"
import { writePlainCopy } from "./seal"

let phone, store
beforeEach(async () => {
  phone = createTestPhone()
  ;({ store } = await phone.launch())
})

const add = (...picked) => addPickedFiles(store, phone, picked)
const open = doc => writePlainCopy(phone, doc, bareKeyOf(doc), ignoreProgress)
const paths = () => [...phone.files.blobs.keys()]

it("keeps 0 bytes and 50 MB, refuses one more, and leaves no plain copy", async () => {
  const sizes = [0, 50 * MEGABYTE, 50 * MEGABYTE + 1]
  const { added, refused } = await add(...sizes.map(size => phone.pick("a", Buffer.alloc(size))))
  expect(added.map(doc => doc.sizeBytes)).toEqual(sizes.slice(0, 2))
  expect(refused).toEqual([{ name: "a", reason: "A document can be up to 50 MB." }])
  expect(paths()).toEqual(added.map(doc => doc.filePath))
  for (const doc of added)
    expect(phone.files.blobs.get((await open(doc)).path).size).toBe(doc.sizeBytes)
})

it("measures a file of unreported size while copying it", async () => {
  const openFile = phone.files.open
  phone.files.open = async path => ({ ...(await openFile(path)), size: null })
  const picked = [phone.pick("small", "12345"), phone.pick("large", Buffer.alloc(51 * MEGABYTE))]
  expect(await add(...picked)).toMatchObject({
    added: [{ sizeBytes: 5 }],
    refused: [{ name: "large" }],
  })
  expect(paths()).toHaveLength(1)
})

it("opens twins, odd names and renamed files byte for byte, with their type", async () => {
  const names = ["scan.pdf", "scan.pdf", "../a#b%20 रसीद.pdf", "Lease.PDF"]
  const contents = names.map(() => randomBytes(2000))
  const { added } = await add(...names.map((name, index) => phone.pick(name, contents[index])))
  await store.commit(renameDocument(added[3].id, " Lease v1.2 "))
  const docs = store.records().vaultDocs.all()
  const copies = await Promise.all(docs.map(open))
  expect(copies).toMatchObject(
    ["scan.pdf", "scan.pdf", "a b 20 रसीद.pdf", "Lease v1.2.pdf"].map(name => ({
      name,
      mimeType: "application/pdf",
    }))
  )
  expect(await Promise.all(copies.map(copy => phone.files.bytesOf(copy.path)))).toEqual(contents)
  expect(docs.map(doc => vaultDocSchema.parse(doc))).toEqual(docs)
})

it.each([true, false])("leaves nothing on a full disk (known beforehand: %s)", async isKnown => {
  const picked = phone.pick("a.pdf", Buffer.alloc(3 * MEGABYTE))
  phone.files.disk.capacity = 5 * MEGABYTE
  if (!isKnown) phone.files.freeBytes = async () => 2 ** 40
  expect((await add(picked)).refused[0].reason).toMatch(/storage (is|may be) full/)
  expect([paths(), store.records().vaultDocs.size]).toEqual([[], 0])
})

it("leaves nothing when cancelled, or when the record isn't saved", async () => {
  const pickThree = () => ["a", "b", "c"].map(name => phone.pick(name, name))
  const cancelHalfWay = async share => share > 0.5 && Promise.reject(new Cancelled())
  await expect(addPickedFiles(store, phone, pickThree(), cancelHalfWay)).rejects.toThrow(Cancelled)
  phone.storage.faults.writesLeft = 0
  await expect(add(...pickThree())).rejects.toThrow()
  expect([paths(), store.records().vaultDocs.size]).toEqual([[], 0])
})

it("hands over no part of a damaged file", async () => {
  const [doc] = (await add(phone.pick("a.pdf", Buffer.alloc(2 * MEGABYTE)))).added
  const sealed = await phone.files.bytesOf(doc.filePath)
  sealed[sealed.length - 40] ^= 1
  phone.files.blobs.set(doc.filePath, new Blob([sealed]))
  await expect(open(doc)).rejects.toThrow("damaged")
  expect(paths()).toEqual([doc.filePath])
  phone.files.blobs.clear()
  await expect(open(doc)).rejects.toThrow("missing")
})

it("stores bytes from memory and other records in one transaction", async () => {
  const before = phone.storage.writes.length
  await commitWithDocuments(store, phone, async seal => {
    const { id } = await seal({ name: "a.png", mimeType: "image/png", bytes: randomBytes(9) })
    return saveNoteText("n", { title: id, body: "" })
  })
  const { notes, vaultDocs } = store.records()
  expect(vaultDocs.get(notes.get("n").title).sizeBytes).toBe(9)
  expect(phone.storage.writes).toHaveLength(before + 1)
})

it("keeps the file of a document whose save landed unnoticed", async () => {
  const { setMany, faults } = phone.storage
  phone.storage.setMany = async entries => {
    await setMany(entries)
    Object.assign(faults, { failReads: true, writesLeft: 0 })
    throw new Error("The answer was lost")
  }
  await expect(add(phone.pick("a", "12345"))).rejects.toThrow("lost")
  faults.failReads = false
  const [doc] = (await phone.launch()).store.records().vaultDocs.all()
  expect(String(await phone.files.bytesOf((await open(doc)).path))).toBe("12345")
})

it("sorts and searches by name", async () => {
  for (const name of ["scan 10.pdf", "Éte.jpg", "Scan 2.pdf"]) {
    phone.wait(1000)
    await add(phone.pick(name, name))
  }
  const names = (query, sort) =>
    listDocuments(store.records().vaultDocs, query, sort).map(doc => doc.name)
  expect(names("", "newest")).toEqual(["Scan 2.pdf", "Éte.jpg", "scan 10.pdf"])
  expect(names("", "name")).toEqual(["Éte.jpg", "Scan 2.pdf", "scan 10.pdf"])
  expect(names("PDF", "largest")).toEqual(["scan 10.pdf", "Scan 2.pdf"])
})
