import { describe, expect, it } from "vitest"

import { newNote } from "@/lib/notes/actions"
import { newTask } from "@/lib/tasks/actions"

import { openTestStore, putAll } from "../../../test/support/records"
import { patchSettings, put } from "./changes"
import { toLists } from "./collections"
import { startingRecords } from "./starting"

const now = new Date("2027-03-10T10:00")
const note = (id, body) => newNote(now, { id: String(id), body })
const pagesOf = (count, word) =>
  Array.from({ length: count }, (_, id) => note(id, word.padEnd(40_000)))
const holding = ({ values }, word) =>
  [...values.values()].filter(text => text.includes(word)).length
const fail = () => Promise.reject(new Error("The storage call failed"))

describe("plain text is gone although no key can be removed", () => {
  it("after everything is replaced", async () => {
    const { store, storage } = await openTestStore()
    await store.commit(putAll("notes", pagesOf(3, "marmalade")))
    storage.faults.writesLeft = 1
    await store.replaceAll(startingRecords("US"))
    expect(holding(storage, "marmalade")).toBe(0)

    storage.faults.writesLeft = Infinity
    await store.commit(() => [])
    expect([...storage.values.keys()].filter(key => key.includes("notes"))).toEqual([])
  })

  it("after a note that a failed large change had copied is sealed", async () => {
    const { store, storage } = await openTestStore()
    await store.commit(putAll("notes", pagesOf(1, "marmalade")))
    storage.removeMany = fail
    storage.faults.writesLeft = 1
    await expect(store.commit(putAll("notes", pagesOf(60, "marmalade")))).rejects.toThrow()
    expect(holding(storage, "marmalade")).toBeGreaterThan(1)

    storage.faults.writesLeft = 1
    await store.commit(putAll("notes", [note(0, "sealed")]))
    expect(holding(storage, "marmalade")).toBe(0)
  })
})

describe.each([
  [
    "a note that moves to a new page",
    store =>
      store.commit(() => [
        put("notes", note(0, "x".repeat(90_000))),
        put("tasks", newTask(now, {})),
      ]),
  ],
  ["an edit in place", store => store.commit(putAll("notes", [note(0, "edited")]))],
  ["a large change", store => store.commit(putAll("notes", pagesOf(60, "edited")))],
  ["a replacement", store => store.replaceAll(startingRecords("DE"))],
])("when the write of %s lands but reports a failure", (_, change) => {
  async function attempt(failReads) {
    const phone = await openTestStore()
    const { store, storage } = phone
    await store.commit(putAll("notes", [note(0, "first"), note(1, "second")]))
    const { setMany } = storage
    storage.setMany = async entries => {
      const isStaging = Object.keys(entries).every(key => !storage.values.has(key))
      await setMany(entries)
      if (isStaging) return
      storage.faults.failReads = failReads
      await fail()
    }
    const isDone = await change(store).then(
      () => true,
      () => false
    )
    storage.setMany = setMany
    storage.faults.failReads = false
    return { ...phone, isDone }
  }

  it("it counts as done once it reads back", async () => {
    const { isDone, store, reopen } = await attempt(false)
    expect(isDone).toBe(true)
    expect(toLists((await reopen()).records())).toEqual(toLists(store.records()))
  })

  it("it is taken back whole by the next save if it can't be read back", async () => {
    const { isDone, store, reopen } = await attempt(true)
    await store.commit(() => [patchSettings({ theme: "dark" })])
    const lists = toLists((await reopen()).records())
    expect([isDone, lists.notes.map(each => each.body)]).toEqual([false, ["first", "second"]])
    expect(lists).toEqual(toLists(store.records()))
  })
})
