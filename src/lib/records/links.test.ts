import fc from "fast-check"
import { expect, it } from "vitest"

import { openTestStore } from "../../../test/support/records"
import { put, remove } from "./changes"
import { links, targetOf, withLinkedChanges } from "./links"

const linked = [
  put("accounts", { id: "bank" }),
  put("categories", { id: "pets" }),
  put("budgets", { id: "pet budget", categoryId: "pets" }),
  put("transactions", { id: "vet", accountId: "bank", toAccountId: null, categoryId: "pets" }),
  put("tasks", { id: "walk", reminderId: "walk bell" }),
  put("reminders", { id: "walk bell", linkedId: "walk" }),
  put("reminders", { id: "vet bell", linkedId: "vet" }),
]

async function openLinked() {
  const phone = await openTestStore()
  await phone.store.commit(() => linked)
  return phone
}

it("clears a reminder's link in the write that deletes its transaction", async () => {
  const { store, storage, reopen } = await openLinked()
  storage.faults.writesLeft = 1
  await store.commit(() => [remove("transactions", "vet")])
  expect((await reopen()).records().reminders.get("vet bell").linkedId).toBeNull()
})

it("deletes a task's reminder and a category's budget", async () => {
  const { store } = await openLinked()
  await store.commit(() => [remove("tasks", "walk"), remove("categories", "pets")])
  const { reminders, budgets, transactions } = store.records()
  expect([reminders.size, budgets.size, transactions.get("vet").categoryId]).toEqual([1, 0, null])
})

it("goes by the records as the commit leaves them", async () => {
  const { store } = await openLinked()
  const moved = [
    remove("transactions", "vet"),
    put("reminders", { id: "vet bell", linkedId: "walk" }),
  ]
  const putBack = [remove("tasks", "walk"), put("tasks", { id: "walk", reminderId: null })]
  for (const changes of [moved, putBack])
    expect(withLinkedChanges(store.records(), changes)).toEqual(changes)
})

it("reads no table when nothing is deleted", () => {
  expect(withLinkedChanges(null, linked)).toBe(linked)
})

it("leaves no dangling reference after any deletion, and undo brings all back", async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(linked), async doomed => {
      const { store } = await openLinked()
      const ids = doomed.map(({ id }) => id)
      const deleting = store.commit(() => doomed.map(each => remove(each.collection, each.id)), {
        undo: "Deleted",
      })
      if (ids.includes("bank") && !ids.includes("vet"))
        await expect(deleting).rejects.toThrow("Transactions still use this")
      else await deleting

      const records = store.records()
      for (const link of links) {
        const targets = links.filter(
          ({ from, field }) => link.from === from && link.field === field
        )
        for (const id of records[link.from].all().flatMap(each => targetOf(each, link) ?? []))
          expect(targets.some(({ to }) => records[to].get(id))).toBe(true)
      }
      await store.undo()
      for (const { collection, id, record } of linked)
        expect(store.records()[collection].get(id)).toEqual(record)
    })
  )
})
