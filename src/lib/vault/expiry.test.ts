import { expect, it } from "vitest"

import { createDateFormat } from "@/lib/dates/format"
import { deleteReminder, saveReminder } from "@/lib/reminders/actions"

import { entry } from "../../../test/support/finance"
import { createTestPhone } from "../../../test/support/locks"
import { deleteDocument, renameDocument, restoreDocument, setDocumentExpiry } from "./actions"
import { addPickedFiles } from "./add"
import { describeExpiry } from "./expiry"

// It is 10:00 on 10 March 2027.
async function phoneWithVisa(expiresOn, remindAt?) {
  const phone = createTestPhone()
  const { store } = await phone.launch()
  const [{ id }] = (await addPickedFiles(store, phone, [phone.pick("Visa", "a")])).added
  await store.commit(setDocumentExpiry(id, expiresOn, remindAt))
  return {
    id,
    clock: phone.clock,
    commit: store.commit,
    doc: () => store.records().vaultDocs.get(id),
    reminders: () => store.records().reminders.all(),
  }
}

it.each([
  ["2028-03-31", ["2028-02-29T09:00"]],
  ["2027-04-10", ["2027-04-03T09:00"]],
  ["2027-03-13", ["2027-03-12T09:00"]],
  ["2027-03-11", ["2027-03-11T09:00"]],
  ["2027-03-10", ["2027-03-10T11:00"]],
  ["2027-03-09", []],
])("saves an expiry on %s and reminds at %j", async (day, times) => {
  const { doc, reminders } = await phoneWithVisa(day)
  expect(doc().expiresOn).toBe(day)
  expect(reminders().map(reminder => reminder.firstAt)).toEqual(times)
})

it("keeps one reminder in step with the name and the date", async () => {
  const { id, commit, reminders } = await phoneWithVisa("2028-01-20")
  await commit(setDocumentExpiry(id, "2029-06-01", "2028-12-01T09:00"))
  await commit(renameDocument(id, "Permit"))
  expect(reminders()).toMatchObject([
    { title: "Permit expires on Jun 1, 2029", firstAt: "2028-12-01T09:00", linkedId: id },
  ])
  await commit(setDocumentExpiry(id, null))
  expect(reminders()).toEqual([])
})

it("keeps the owner's wording and time through a rename and a stay in Trash", async () => {
  const { id, commit, doc, reminders } = await phoneWithVisa("2028-01-20")
  await commit(saveReminder(reminders()[0].id, { title: "Ring the embassy", time: "14:00" }))
  await commit(renameDocument(id, "Permit"))
  const before = doc()
  await commit(deleteDocument(id))
  expect(reminders()).toEqual([])
  await commit(restoreDocument(id))
  expect(doc()).toStrictEqual(before)
  expect(reminders()).toMatchObject([
    { title: "Ring the embassy", firstAt: "2027-12-20T14:00", status: "scheduled" },
  ])
})

it("sets a reminder again that was missed in Trash, but not one that was deleted", async () => {
  const { id, clock, commit, reminders } = await phoneWithVisa("2027-04-20")
  await commit(deleteDocument(id))
  clock.set("2027-03-25T10:00")
  await commit(restoreDocument(id))
  expect(reminders()).toMatchObject([{ firstAt: "2027-04-13T09:00" }])
  for (const action of [deleteReminder(reminders()[0].id), deleteDocument(id), restoreDocument(id)])
    await commit(action)
  expect(reminders()).toEqual([])
})

it("never deletes a reminder that has become a bill", async () => {
  const { id, commit, reminders } = await phoneWithVisa("2028-01-20")
  await commit(saveReminder(reminders()[0].id, { bill: entry() }))
  await commit(deleteDocument(id))
  await commit(restoreDocument(id))
  expect(reminders()).toMatchObject([{ linkedId: null, bill: { amountMinor: 1000 } }])
})

it.each([
  ["2027-03-09", "Expired 9 Mar 2027", "expired"],
  ["2027-03-10", "Expires today", "soon"],
  ["2027-04-09", "Expires in 30 days", "soon"],
  ["2027-04-10", "Expires 10 Apr 2027", "later"],
])("describes %s as “%s”", (day, text, urgency) => {
  const today = "2027-03-10"
  expect(describeExpiry(day, today, createDateFormat("GB", today))).toEqual({ text, urgency })
})
