import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { newNote } from "@/lib/notes/actions"
import { listNotes } from "@/lib/notes/list"
import { newTask } from "@/lib/tasks/actions"

import { openTestStore, putAll } from "../../../test/support/records"
import { patchSettings, put, remove } from "./changes"
import { collectionNames, toLists } from "./collections"
import { recordSchemas } from "./schemas"
import { settingsSchema } from "./schemas/settings"
import { startingRecords } from "./starting"

const now = new Date("2027-03-10T10:00")
const note = (id, body = "", fields = {}) => newNote(now, { id: String(id), body, ...fields })
const notesOf = (count, length) =>
  Array.from({ length: count }, (_, id) => note(id, "x".repeat(length)))
const byId = records => new Map(records.map(record => [record.id, record]))

describe("a fresh install", () => {
  it("has only Cash, the built-in categories and the region's currency", async () => {
    const { store } = await openTestStore({ region: "IN" })
    const { settings, accounts, categories, ...rest } = toLists(store.records())
    expect(settings).toMatchObject({ countryCode: "IN", currencyCode: "INR", currencyDecimals: 2 })
    expect(accounts.map(account => account.name)).toEqual(["Cash"])
    expect(categories.every(category => category.builtIn)).toBe(true)
    expect(Object.values(rest).flat()).toEqual([])
  })

  it("has the settings that the schema defaults to", () => {
    const { settings } = startingRecords("US", { analyticsEnabled: undefined })
    const region = { countryCode: "US", currencyCode: "USD", currencyDecimals: 2 }
    expect(settings).toEqual(settingsSchema.parse(region))
  })

  it("stores every collection that has a schema", () => {
    expect([...collectionNames].sort()).toEqual(Object.keys(recordSchemas).sort())
  })
})

describe("commits", () => {
  it("match a plain map through random edits, failures, undos and restarts", async () => {
    const edit = fc.record({
      id: fc.nat(24),
      length: fc.option(fc.constantFrom(0, 900, 30_000, 100_000)),
      minute: fc.nat(5),
    })
    const step = fc.record({
      edits: fc.array(edit, { minLength: 1, maxLength: 8 }),
      then: fc.constantFrom("keep", "fail", "undo", "restart"),
    })
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 20 }), async steps => {
        let { store, reopen, storage } = await openTestStore()
        const model = new Map()
        for (const { edits, then } of steps) {
          const changes = edits.map(({ id, length, minute }) =>
            length === null
              ? remove("notes", String(id))
              : put(
                  "notes",
                  note(id, "x".repeat(length), { updatedAt: `2027-03-10T10:0${minute}:00.000Z` })
                )
          )
          const earlier = { table: store.records().notes, model: new Map(model) }
          storage.faults.writesLeft = then === "fail" ? 0 : Infinity
          await store.commit(() => changes, { undo: "Edited" }).catch(() => {})
          storage.faults.writesLeft = Infinity
          if (then === "undo") await store.undo()
          if (then === "restart") store = await reopen()
          if (then === "keep" || then === "restart") {
            changes.forEach(({ id, record }) => (record ? model.set(id, record) : model.delete(id)))
          }
          const { notes } = store.records()
          const newestFirst = [...model.values()].sort(
            (a, b) => b.updatedAt.localeCompare(a.updatedAt) || (a.id < b.id ? -1 : 1)
          )
          expect(listNotes(notes, "")).toEqual(newestFirst)
          for (const { id } of changes) {
            expect(notes.get(id)).toEqual(model.get(id))
            expect(earlier.table.get(id)).toEqual(earlier.model.get(id))
          }
        }
        expect(byId((await reopen()).records().notes.all())).toEqual(model)
      }),
      { numRuns: 60 }
    )
  })

  it("rewrite one page for one edit", async () => {
    const { store, storage } = await openTestStore()
    await store.commit(putAll("notes", notesOf(2000, 500)))
    storage.writes.length = 0
    await store.commit(putAll("notes", [note(700, "edited")]))
    expect(storage.writes).toEqual([[expect.stringMatching(/^page\/notes\//)]])
  })

  it("write several collections in one transaction", async () => {
    const { store, storage, reopen } = await openTestStore()
    storage.faults.writesLeft = 1
    await store.commit(() => [put("notes", note(1)), put("tasks", newTask(now, {}))])
    const { notes, tasks } = (await reopen()).records()
    expect([notes.size, tasks.size]).toEqual([1, 1])
  })

  it("keep eight full Devanagari notes, with no stored value past 1 MB", async () => {
    const { store, storage, reopen } = await openTestStore()
    const body = "क".repeat(100_000)
    await store.commit(putAll("notes", notesOf(8, 1)))
    for (let id = 0; id < 8; id++) await store.commit(putAll("notes", [note(id, body)]))
    expect(
      (await reopen())
        .records()
        .notes.all()
        .map(each => each.body)
    ).toEqual(Array(8).fill(body))
    expect(
      Math.max(...[...storage.values.values()].map(text => Buffer.byteLength(text)))
    ).toBeLessThan(1e6)
  })

  it.each([
    [
      "a large commit",
      store =>
        store.commit(() => [
          ...putAll("notes", notesOf(120, 60_000))(),
          patchSettings({ theme: "dark" }),
        ]),
    ],
    [
      "a replacement",
      store =>
        store.replaceAll({
          ...startingRecords("US"),
          notes: notesOf(120, 60_000),
          settings: { ...store.records().settings, theme: "dark" },
        }),
    ],
  ])("leave all or nothing when %s stops at any write", async (_, change) => {
    for (let writes = 0; writes < 6; writes++) {
      const { store, storage, reopen } = await openTestStore()
      await store.commit(putAll("notes", notesOf(3, 5)))
      storage.faults.writesLeft = writes
      const isDone = await change(store).then(
        () => true,
        () => false
      )
      storage.faults.writesLeft = Infinity
      const { notes, settings } = (await reopen()).records()
      expect([notes.size, notes.get("0").body.length, settings.theme]).toEqual(
        isDone ? [120, 60_000, "dark"] : [3, 5, "system"]
      )
      const listed = Object.values(JSON.parse(storage.values.get("head/1")).pages).flat()
      expect(storage.values.size).toBe(listed.length + 2)
    }
  })

  it("are refused while everything is being replaced", async () => {
    const { store } = await openTestStore()
    const replacing = store.replaceAll(startingRecords("DE"))
    await expect(store.commit(putAll("notes", [note(1)]))).rejects.toThrow(/being replaced/)
    await replacing
    expect(store.records().notes.size).toBe(0)
  })
})

describe("undo", () => {
  it("survives upkeep but not the owner's next change", async () => {
    const { store } = await openTestStore()
    await store.commit(putAll("notes", [note(1, "plain")]))
    await store.commit(putAll("notes", [note(1, "moved")]), { undo: "Moved" })
    await store.commit(() => [patchSettings({ theme: "dark" })], { upkeep: true })
    expect(store.state.getState().undo.label).toBe("Moved")
    await Promise.all([store.commit(putAll("notes", [note(1, "sealed")])), store.undo()])
    expect(store.records().notes.get("1").body).toBe("sealed")
  })
})

describe("opening", () => {
  async function afterDamage(damage) {
    const phone = await openTestStore()
    await phone.store.commit(putAll("notes", notesOf(3, 50_000)))
    damage(phone.storage)
    const before = new Map(phone.storage.values)
    const store = await phone.reopen()
    expect(phone.storage.values).toEqual(before)
    return { ...phone, store, state: store.state.getState() }
  }
  const firstNotesKey = ({ values }) =>
    [...values.keys()].find(key => key.startsWith("page/notes/"))

  it.each([
    ["readFailed", storage => (storage.faults.failReads = true)],
    ["settingsDamaged", ({ values }) => values.set("head/1", "{").set("head/2", "[]")],
    ["settingsDamaged", ({ values }) => values.delete("head/1") && values.delete("head/2")],
    ["newerFormat", ({ values }) => values.set("head/2", '{"format":99}')],
  ])("reports %s and takes no commit", async (problem, damage) => {
    const { store, state } = await afterDamage(damage)
    expect(state).toMatchObject({ problem, records: null })
    await expect(store.commit(putAll("notes", [note(9)]))).rejects.toThrow()
  })

  it("uses the second copy of the settings", async () => {
    const { store } = await afterDamage(({ values }) => values.set("head/1", "{"))
    expect(store.records().notes.size).toBe(3)
  })

  it.each(["not JSON", "{}", "[null]", ""])(
    "keeps a page holding %j untouched and opens the rest",
    async text => {
      const { store, state, storage, reopen } = await afterDamage(each =>
        each.values.set(firstNotesKey(each), text)
      )
      const key = firstNotesKey(storage)
      expect([state.damaged, store.records().notes.size]).toEqual([["notes"], 2])
      await store.commit(putAll("notes", [note("new", "x".repeat(50_000))]))
      expect((await reopen()).state.getState().damaged).toEqual(["notes"])
      expect(storage.values.get(key)).toBe(text)
    }
  )
})
