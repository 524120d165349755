import fc from "fast-check"
import { expect, it } from "vitest"

import { DAY_MS, HOUR_MS } from "@/lib/dates/days"
import { deleteNote, newNote } from "@/lib/notes/actions"
import { put } from "@/lib/records/changes"

import { openTestStore } from "../../../test/support/records"
import { createTrashAgeing } from "./ageing"

async function phoneWithTrashedNote() {
  const { store, clock, storage } = await openTestStore()
  await store.commit((_, now) => [put("notes", newNote(now, { id: "old", title: "Old" }))])
  await store.commit(deleteNote("old"))
  let awake = 0
  const launch = () => createTrashAgeing(store, () => awake)
  let age = launch()

  async function move(days, awakeFor) {
    clock.set(clock.now().getTime() + days * DAY_MS)
    awake += awakeFor
    await age()
  }
  return {
    store,
    storage,
    mark: () => store.records().notes.get("old")?.trash,
    restart: () => void (age = launch()),
    jump: days => move(days, 10_000),
    async use(times, everyDays = 1) {
      for (let time = 0; time < times; time++) await move(everyDays, HOUR_MS)
    },
  }
}

it.each([
  [0.25, 30.75],
  [1, 31],
  [3, 33],
  [7, 42],
  [30, 180],
])("used every %s days, it deletes after %s", async (every, days) => {
  const { use, mark } = await phoneWithTrashedNote()
  await use(days / every - 1, every)
  expect(mark()).toBeDefined()
  await use(1, every)
  expect(mark()).toBeUndefined()
})

it.each([1, 3, 7, 400])(
  "keeps an item on its last day through a jump of %s and back",
  async days => {
    const { use, jump, restart, mark } = await phoneWithTrashedNote()
    await use(29)
    for (const by of [days, -days]) {
      restart()
      await jump(by)
    }
    expect(mark().daysKept).toBe(29)
    await use(2)
    expect(mark()).toBeUndefined()
  }
)

it("outlasts any run of jumps, and still empties with use from wherever they end", async () => {
  const days = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -400, max: 400 }))
  await fc.assert(
    fc.asyncProperty(fc.array(days, { maxLength: 80, size: "max" }), async jumps => {
      const { use, jump, mark } = await phoneWithTrashedNote()
      for (const by of jumps) await jump(by)
      await use(23)
      expect(mark()).toBeDefined()
      await use(8)
      expect(mark()).toBeUndefined()
    }),
    { numRuns: 40, examples: [[Array(80).fill(1)], [[-400]]] }
  )
})

it.each([[[365, -365]], [[3, -3]], [[-3, 3]]])(
  "outlasts jumps of %j days, fifty times over, with a restart after each",
  async jumps => {
    const { jump, restart, mark } = await phoneWithTrashedNote()
    for (const by of Array(50).fill(jumps).flat()) {
      restart()
      await jump(by)
    }
    expect(mark()).toBeDefined()
  }
)

it("writes nothing until the date changes", async () => {
  const { use, storage } = await phoneWithTrashedNote()
  const writes = storage.writes.length
  await use(5, 0.1)
  expect(storage.writes).toHaveLength(writes)
})

it("waits while an undo is on offer", async () => {
  const { store, use, mark } = await phoneWithTrashedNote()
  await use(30)
  await store.commit((_, now) => [put("notes", newNote(now, {}))], { undo: "Added" })
  await use(1)
  expect(mark()).toBeDefined()
  store.dropUndo()
  await use(1, 0)
  expect(mark()).toBeUndefined()
})
