import fc from "fast-check"
import { expect, it } from "vitest"

import { addDays } from "@/lib/dates/days"
import { ledgerForMonth } from "@/lib/finance/ledger"
import { entriesInMonth } from "@/lib/finance/month"
import { newNote } from "@/lib/notes/actions"

import { openTestStore, putAll } from "../../../test/support/records"
import { put, remove } from "./changes"
import { toLists } from "./collections"
import { isAllRead } from "./store"

const MONTH = "2027-03"
const entry = (id, daysAgo, note = "") => ({
  id: String(id),
  date: addDays("2027-03-10", -daysAgo),
  note,
})
const longNotes = Array.from({ length: 10 }, () =>
  newNote(new Date(), { body: "x".repeat(40_000) })
)

/** Three years of entries, added in no order of date. */
async function openFullPhone() {
  const phone = await openTestStore()
  const entries = Array.from({ length: 1000 }, (_, id) =>
    entry(id, (id * 389) % 1000, "x".repeat(600))
  )
  await phone.store.commit(putAll("transactions", entries))
  await phone.store.commit(putAll("notes", longNotes))
  return { ...phone, head: JSON.parse(phone.storage.values.get("head/1")) }
}

/** Restarts, and calls back once Home could be shown. */
async function restart({ createStore }, atFirstStage = () => {}) {
  const store = createStore()
  let first
  store.state.subscribe(state => {
    if (first) return
    first = state
    atFirstStage(store)
  })
  await store.open()
  return { store, first, last: store.state.getState() }
}

it("shows this month from one page, and gives no part of a collection for the whole", async () => {
  const phone = await openFullPhone()
  phone.storage.reads.length = 0
  let readFirst
  const { first, last } = await restart(phone, () => (readFirst = phone.storage.reads.flat()))

  expect(readFirst.filter(key => /transactions|notes/.test(key))).toHaveLength(1)
  expect([isAllRead(first), isAllRead(last)]).toEqual([false, true])
  expect(ledgerForMonth(first.records, first.firstMonth, MONTH).transactions.size).toBe(10)
  expect(() => ledgerForMonth(first.records, first.firstMonth, "2027-02")).toThrow(/whenRead/)
  expect(() => first.records.notes).toThrow(/whenRead/)
  expect(() => ({ ...first.records })).toThrow(/whenRead/)
  expect(toLists(last.records)).toEqual(toLists(phone.store.records()))
})

it("has the whole month at first, whatever was added, moved or deleted", async () => {
  const phone = await openFullPhone()
  const edit = fc.tuple(fc.nat(1100), fc.option(fc.integer({ min: -60, max: 60 })))
  let { store } = phone
  for (const edits of fc.sample(fc.array(edit, { minLength: 1, maxLength: 3 }), 25)) {
    await store.commit(() =>
      edits.map(([id, daysAgo]) =>
        daysAgo === null
          ? remove("transactions", String(id))
          : put("transactions", entry(id, daysAgo))
      )
    )
    const restarted = await restart(phone)
    store = restarted.store
    expect(restarted.first.firstMonth.transactions.all()).toEqual(
      entriesInMonth(store.records().transactions, MONTH)
    )
  }
})

it("runs a commit only once everything is read", async () => {
  let committing, seen
  await restart(await openFullPhone(), store => {
    committing = store.commit(({ notes, transactions }) => {
      seen = [notes.size, transactions.size]
      return []
    })
  })
  await committing
  expect(seen).toEqual([10, 1000])
})

it("reports a read that fails after Home is shown, and writes nothing", async () => {
  const phone = await openFullPhone()
  const before = new Map(phone.storage.values.set("page/notes/stray", "[]"))
  let committing
  const { last } = await restart(phone, store => {
    phone.storage.faults.failReads = true
    committing = store.commit(putAll("transactions", [entry("new", 0)])).catch(() => "refused")
  })
  expect(last).toMatchObject({ problem: "readFailed", records: null })
  expect(await committing).toBe("refused")
  expect(phone.storage.values).toEqual(before)
})

it("reports a damaged page in either stage", async () => {
  const phone = await openFullPhone()
  const { notes, transactions } = phone.head.pages
  phone.storage.values.set(notes[0], "{").set(transactions.at(-1), "{")
  const { first, last } = await restart(phone)
  expect([first.damaged, last.damaged]).toEqual([["transactions"], ["notes", "transactions"]])
})

it("goes by the copy of the head whose pages are there", async () => {
  const phone = await openFullPhone()
  const { values } = phone.storage
  values.set("head/1", values.get("head/1").replace("page/notes/", "page/notes/?"))
  const { last } = await restart(phone)
  expect([last.damaged, last.records.notes.size]).toEqual([[], 10])
})

it.each([
  ["damaged", (values, key) => values.set(key, "{")],
  ["missing", (values, key) => values.delete(key)],
])("sweeps nothing while a page is %s", async (_, spoil) => {
  const phone = await openFullPhone()
  const { values } = phone.storage
  spoil(values, phone.head.pages.notes[0])
  values.set("page/notes/stray", "[]").set("page/transactions/stray", "[]")
  const before = new Map(values)
  await restart(phone)
  expect(values).toEqual(before)
})
