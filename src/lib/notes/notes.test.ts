import { expect, it } from "vitest"

import { deleteFolder, newFolder, saveFolder } from "@/lib/folders/actions"
import { folderSizes } from "@/lib/folders/list"

import { openTestStore, putAll } from "../../../test/support/records"
import { deleteNote, moveNote, newNote, saveNoteText } from "./actions"
import { createHistory } from "./history"
import { addTaskFromLine } from "./lineTask"
import { listNotes } from "./list"
import { noteProgress, summariseNote } from "./summary"

const note = fields => newNote(new Date(0), fields)

it("previews a note without its marks or ticked items", () => {
  const list = note({ body: "# **Shop**\n- [x] Milk\n- [ ] [Tea](https://example.com)\n> soon" })
  expect(summariseNote(list)).toEqual({ heading: "Shop", preview: "Tea · soon" })
  expect(noteProgress(list)).toEqual({ done: 1, total: 2 })
})

it("undoes typing a word at a time, and forgets redo at the next edit", () => {
  const history = createHistory()
  let body = ""
  for (const letter of "one two") history.record(body, (body += letter), body.length)
  expect(history.step("undo", body)).toEqual({ text: "one ", selection: { start: 4, end: 4 } })
  expect(history.step("undo", "one ").text).toBe("")
  expect(history.step("redo", "").text).toBe("one ")
  history.record("one ", "- one ")
  expect(history.can("redo")).toBe(false)
})

it("counts and lists a folder without trashed notes, and keeps all when it is deleted", async () => {
  const { store } = await openTestStore()
  const work = newFolder(" Work ", [])
  await store.commit(saveFolder(work))
  await expect(store.commit(saveFolder(newFolder("WORK", [work])))).rejects.toThrow("already have")
  for (const id of ["a", "b", "c"])
    await store.commit(saveNoteText(id, { title: id, body: "" }, work.id))
  await store.commit(moveNote("b", null))
  await store.commit(saveNoteText("b", { title: "edited", body: "" }, work.id))
  await store.commit(deleteNote("c"))
  expect(listNotes(store.records().notes, "", work.id)).toMatchObject([{ id: "a" }])
  expect(folderSizes(store.records().notes).get(work.id)).toBe(1)

  await store.commit(deleteFolder(work.id))
  await store.commit(saveNoteText("d", { title: "d", body: "" }, work.id))
  await expect(store.commit(moveNote("a", work.id))).rejects.toThrow("deleted")
  expect(store.records().notes.all()).toMatchObject(Array(4).fill({ folderId: null }))
})

it("makes a linked task of a line, unless the note is locked", async () => {
  const { store } = await openTestStore()
  await store.commit(putAll("notes", [note({ id: "a" }), note({ id: "b", locked: true })]))
  await store.commit(addTaskFromLine("a", "x".repeat(600), "2027-03-11"))
  await expect(store.commit(addTaskFromLine("b", "x", "2027-03-11"))).rejects.toThrow("locked")
  expect(store.records().tasks.all()).toMatchObject([
    { title: `${"x".repeat(499)}…`, noteId: "a", dueDate: "2027-03-11" },
  ])
})
