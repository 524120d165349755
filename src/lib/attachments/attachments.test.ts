import { expect, it } from "vitest"

import { saveTask, setTaskDone } from "@/lib/tasks/actions"
import { restoreFromTrash } from "@/lib/trash/actions"
import { deleteDocument } from "@/lib/vault/actions"
import { addPickedFiles } from "@/lib/vault/add"
import { documentSearch, listDocuments } from "@/lib/vault/list"

import { createTestPhone } from "../../../test/support/locks"
import { editAttachments } from "./actions"
import { attachedIds, hasAttachments } from "./lookup"

async function taskWithDocument() {
  const phone = createTestPhone()
  const { store } = await phone.launch()
  const [{ id }] = (await addPickedFiles(store, phone, [phone.pick("Rota", "a")])).added
  const task = saveTask("bins", { title: "Bins", dueDate: "2027-03-11", repeat: "weekly" })
  const attach = new Map([[id, true]])
  await store.commit(editAttachments("bins", attach, task))
  return { store, id, attach }
}

it("links a document once, however often it is saved", async () => {
  const { store, id, attach } = await taskWithDocument()
  await store.commit(editAttachments("bins", attach))
  expect(attachedIds(store.records().attachments, "bins")).toEqual([id])
})

it("refuses a link from something that isn't stored", async () => {
  const { store, attach } = await taskWithDocument()
  await expect(store.commit(editAttachments("gone", attach))).rejects.toThrow("nothing to attach")
})

it("gives the next task of a series the same attachments", async () => {
  const { store, id } = await taskWithDocument()
  await store.commit(setTaskDone("bins", true))
  const { tasks, attachments } = store.records()
  expect(tasks.all().map(task => attachedIds(attachments, task.id))).toEqual([[id], [id]])
})

it("hides a document in Trash, and keeps its link through a save of the form", async () => {
  const { store, id } = await taskWithDocument()
  await store.commit(deleteDocument(id))
  const { vaultDocs } = store.records()
  expect(listDocuments(vaultDocs, "", "name")).toEqual([])
  expect(documentSearch.find(vaultDocs, "rota")).toEqual([])
  expect(hasAttachments(store.records(), "bins")).toBe(false)

  await store.commit(editAttachments("bins", new Map(), saveTask("bins", { title: "Recycling" })))
  await store.commit(restoreFromTrash(id))
  expect(hasAttachments(store.records(), "bins")).toBe(true)
})
