import fc from "fast-check"
import { expect, it } from "vitest"

import { newNote } from "@/lib/notes/actions"
import { newTask } from "@/lib/tasks/actions"
import { justTrashed } from "@/lib/trash/mark"

import { entry } from "../../../test/support/finance"
import { openTestStore, putAll } from "../../../test/support/records"
import { searchEverything } from "./everything"
import { latestBy } from "./latest"
import { previewNote } from "./preview"

const on = day => new Date(`2027-03-0${day}T10:00`)

async function searchIn(lists) {
  const { store } = await openTestStore()
  for (const [name, records] of Object.entries(lists)) await store.commit(putAll(name, records))
  return (query, limit = 5) =>
    searchEverything(store.records(), query, limit).map(({ name, hits }) => [
      name,
      ...hits.map(hit => hit.item.id),
    ])
}

it("leaves out locked bodies and the trash, and puts title matches first", async () => {
  const locked = newNote(on(4), { id: "locked", title: "Diary", body: "rent", locked: true })
  const search = await searchIn({
    notes: [
      newNote(on(1), { id: "title", title: "Rent" }),
      newNote(on(2), { id: "body", body: "the rent" }),
      newNote(on(3), { title: "Rent", trash: justTrashed(on(3)) }),
      locked,
    ],
    vaultDocs: [{ id: "doc", name: "Rent", extension: ".pdf", trash: justTrashed(on(3)) }],
  })
  expect(search("rent")).toEqual([["Notes", "title", "body"]])
  expect(search("diary")).toEqual([["Notes", "locked"]])
  expect(previewNote(locked, ["rent"]).preview).toBe("")
})

it("hands back the best of each group", async () => {
  const search = await searchIn({
    tasks: [
      newTask(on(1), { id: "open", notes: "Loan papers" }),
      newTask(on(2), { id: "done", title: "Loan", done: true }),
    ],
    transactions: [3, 9, 5].map(day =>
      entry({ id: `${day}`, note: "loan", date: `2027-03-0${day}` })
    ),
  })
  expect(search("LOAN", 2)).toEqual([
    ["Tasks", "open", "done"],
    ["Transactions", "9", "5"],
    ["Calculators", "emi"],
  ])
  expect(search("bmi calculator")).toEqual([["Calculators", "bmi"]])
  expect(search(" \u0301")).toEqual([])
})

it("picks the same latest items as a full sort", () => {
  const dates = fc.array(fc.integer({ min: 10, max: 40 }), { maxLength: 300, size: "max" })
  fc.assert(
    fc.property(dates, fc.integer({ min: 1, max: 40 }), (days, count) => {
      const items = days.map((day, index) => ({ date: String(day), day, index }))
      const sorted = [...items].sort((a, b) => b.day - a.day || b.index - a.index)
      expect(latestBy(items, "date", count)).toEqual(sorted.slice(0, count))
    })
  )
})

it("finds old records that the recent ones lack, and no words of two records as one", async () => {
  const recent = Array.from({ length: 600 }, (_, id) => entry({ id: `${id}`, note: "green tea" }))
  const old = entry({ id: "old", note: "black tea", date: "2020-01-01" })
  const search = await searchIn({ transactions: [...recent, old] })
  expect(search("tea", 2)).toEqual([["Transactions", "599", "598"]])
  expect(search("tea black")).toEqual([["Transactions", "old"]])
  expect(search("tea", 700)[0].at(-1)).toBe("old")
  expect(search("green black")).toEqual([])
})

it("previews the matching line without its Markdown", () => {
  const body = "# List\n- [x] Buy **oat** milk\n- [ ] [Recipe](https://example.com/dal)"
  const note = newNote(on(1), { title: "Shop", body })
  expect(previewNote(note, ["milk"]).preview).toBe("Buy oat milk · Recipe")
  expect(previewNote(note, ["dal"]).preview).toContain("/dal")
})
