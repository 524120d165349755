import { afterEach, expect, it, vi } from "vitest"

import { createCopySweep } from "@/lib/files/plainCopies"
import { deleteForever } from "@/lib/trash/actions"

import { createTestPhone } from "../../../test/support/locks"
import { deleteDocument } from "./actions"
import { addPickedFiles } from "./add"
import { startStaging, sweepOrphans } from "./folder"
import { keepFilesTidy } from "./upkeep"

const foreground = { current: () => "active", onChange: () => () => {} }
let stop
afterEach(() => stop?.())

async function phoneWithDocument() {
  const phone = createTestPhone({ foreground, photos: { recover: async () => [] } })
  const { store } = await phone.launch()
  const [doc] = (await addPickedFiles(store, phone, [phone.pick("a.pdf", "a")])).added
  return {
    phone,
    store,
    doc,
    paths: () => [...phone.files.blobs.keys()],
    leave: path => phone.files.blobs.set(path, new Blob(["x"])),
    relaunch: () => phone.launch(opening => (stop = keepFilesTidy(opening, phone))),
  }
}

it("at launch clears what a kill left, and adds the photo that was being taken", async () => {
  const { phone, paths, leave, relaunch } = await phoneWithDocument()
  const copies = ["outgoing/1/a", "viewing/2/b", "DocumentPicker/c", "ImagePicker/d", "Print/e"]
  for (const path of ["documents/vault/half", ...copies.map(copy => `cache/${copy}`)]) leave(path)
  phone.photos.recover = async () => [
    { path: "cache/ImagePicker/d", name: "d.jpeg", mimeType: "image/jpeg" },
  ]
  const { store } = await relaunch()
  await vi.waitFor(() => expect(paths()).toHaveLength(2))
  const docs = store.records().vaultDocs.all()
  expect(docs.map(doc => doc.name)).toEqual(["a.pdf", "Photo 2027-03-10 10-00-00.jpeg"])
  expect(paths()).toEqual(docs.map(doc => doc.filePath))
})

it("keeps a deleted file for as long as an undo can bring it back", async () => {
  const { phone, doc, paths, relaunch } = await phoneWithDocument()
  const { store } = await relaunch()
  await store.commit(deleteDocument(doc.id))
  await store.commit(deleteForever([doc.id]), { undo: "Deleted" })
  // The offer expires while the undo is being written.
  const { setMany } = phone.storage
  phone.storage.setMany = async entries => {
    store.dropUndo()
    await new Promise(resolve => setTimeout(resolve, 5))
    return setMany(entries)
  }
  await store.undo()
  await sweepOrphans(store, phone.files)
  expect(paths()).toEqual([doc.filePath])

  await store.commit(deleteForever([doc.id]), { undo: "Deleted" })
  store.dropUndo()
  await vi.waitFor(() => expect(paths()).toEqual([]))
})

it("spares a file that is being staged", async () => {
  const { phone, store, paths, leave } = await phoneWithDocument()
  const staging = startStaging(phone.files)
  leave(staging.newPath())
  await sweepOrphans(store, phone.files)
  expect(paths()).toHaveLength(2)
  staging.release()
  await sweepOrphans(store, phone.files)
  expect(paths()).toHaveLength(1)
})

it("sweeps nothing while a page is damaged", async () => {
  const { phone, doc, paths, relaunch } = await phoneWithDocument()
  const page = [...phone.storage.values.keys()].find(key => key.includes("vaultDocs"))
  phone.storage.values.set(page, "damaged")
  await sweepOrphans((await relaunch()).store, phone.files)
  expect(paths()).toEqual([doc.filePath])
})

it("gives another app an hour with its copy", async () => {
  const { phone, doc, paths, leave } = await phoneWithDocument()
  const sweep = createCopySweep(phone.files, phone.clock)
  leave("cache/outgoing/1/old")
  await sweep()
  phone.wait(59 * 60_000)
  await sweep()
  expect(paths()).toHaveLength(2)
  leave("cache/outgoing/2/new")
  phone.wait(60_000)
  await sweep()
  expect(paths()).toEqual([doc.filePath, "cache/outgoing/2/new"])
})
