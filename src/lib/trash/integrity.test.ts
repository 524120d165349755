import fc from "fast-check"
import { expect, it } from "vitest"

import { editAttachments } from "@/lib/attachments/actions"
import { addDays, DAY_MS, dayOf } from "@/lib/dates/days"
import { deleteTransaction } from "@/lib/finance/transactions"
import { deleteNote, newNote } from "@/lib/notes/actions"
import { put } from "@/lib/records/changes"
import { collectionNames, toLists } from "@/lib/records/collections"
import { links, targetOf } from "@/lib/records/links"
import { recordSchemas } from "@/lib/records/schemas"
import { deleteReminder } from "@/lib/reminders/actions"
import { deleteTask, saveTask, setTaskDone } from "@/lib/tasks/actions"
import { deleteDocument, setDocumentExpiry } from "@/lib/vault/actions"
import { addPickedFiles } from "@/lib/vault/add"
import { pathsAwaitingUndo } from "@/lib/vault/folder"
import { keepFilesTidy } from "@/lib/vault/upkeep"

import { entry } from "../../../test/support/finance"
import { createTestPhone } from "../../../test/support/locks"
import { deleteForever, restoreFromTrash } from "./actions"
import { createTrashAgeing } from "./ageing"
import { itemsInTrash } from "./list"

const ownersIn = ({ notes, tasks, transactions }) =>
  [notes, tasks, transactions].flatMap(table => table.all())
const everyOf = name => records => records[name].all()

/** Two of everything, each attached to both documents. */
async function linkedPhone() {
  const phone = createTestPhone({
    foreground: { current: () => "background", onChange: () => () => {} },
    photos: { recover: async () => [] },
  })
  let stop
  const { store } = await phone.launch(opening => (stop = keepFilesTidy(opening, phone)))
  // The launch's own sweep of the cache comes first.
  await new Promise(setImmediate)
  const age = createTrashAgeing(store, () => phone.clock.now().getTime())

  /** A step that acts on the nth of the candidates, and can be undone. */
  const on = (candidatesIn, actionFor) => async nth => {
    const candidates = candidatesIn(store.records())
    const chosen = candidates[nth % candidates.length]
    if (chosen) await store.commit(actionFor(chosen.id, nth), { undo: "Done" })
  }
  const setAllLinks = isAttached => id =>
    editAttachments(
      id,
      new Map(
        store
          .records()
          .vaultDocs.all()
          .map(doc => [doc.id, isAttached])
      )
    )
  const steps = {
    addDocument: () => addPickedFiles(store, phone, [phone.pick("a.pdf", "a")]),
    attach: on(ownersIn, setAllLinks(true)),
    detach: on(ownersIn, setAllLinks(false)),
    setExpiry: on(everyOf("vaultDocs"), (id, nth) =>
      setDocumentExpiry(id, addDays(dayOf(phone.clock.now()), 40 + nth))
    ),
    tickTask: on(everyOf("tasks"), id => setTaskDone(id, true)),
    deleteNote: on(everyOf("notes"), deleteNote),
    deleteDocument: on(everyOf("vaultDocs"), deleteDocument),
    deleteTask: on(everyOf("tasks"), deleteTask),
    deleteTransaction: on(everyOf("transactions"), deleteTransaction),
    deleteReminder: on(everyOf("reminders"), deleteReminder),
    restore: on(itemsInTrash, restoreFromTrash),
    deleteForever: on(itemsInTrash, id => deleteForever([id])),
    undo: () => store.undo(),
    letUndoExpire: () => store.dropUndo(),
    async useForAMonth() {
      for (let visit = 0; visit <= 10; visit++) {
        phone.wait(3 * DAY_MS)
        await age()
      }
    },
  }

  for (const nth of [0, 1]) {
    const note = newNote(phone.clock.now(), { title: "Note" })
    await store.commit(() => [put("notes", note), put("transactions", entry())])
    const due = { dueDate: "2027-03-12", repeat: "weekly", reminder: 0 }
    await store.commit(saveTask(`task-${nth}`, { title: "Task", noteId: note.id, ...due }))
    await steps.addDocument()
    await steps.setExpiry(nth)
  }
  for (const nth of ownersIn(store.records()).keys()) await steps.attach(nth)
  return { phone, store, steps, stop }
}

function danglingLinks(records) {
  return links.flatMap(link => {
    const targets = links.filter(({ from, field }) => link.from === from && link.field === field)
    const dangles = id => id && !targets.some(({ to }) => records[to].get(id))
    return records[link.from].all().filter(holder => dangles(targetOf(holder, link)))
  })
}

async function expectWhole({ phone, store }) {
  // Queues behind any sweep that the last step set off.
  await store.commit(() => [])
  const records = store.records()
  const { reminders, vaultDocs } = records
  expect(danglingLinks(records)).toEqual([])
  expect(reminders.all().filter(({ linkedId }) => vaultDocs.get(linkedId)?.trash)).toEqual([])
  expect(new Set(phone.files.blobs.keys())).toEqual(
    new Set([
      ...vaultDocs.all().map(doc => doc.filePath),
      ...pathsAwaitingUndo(store.state.getState()),
    ])
  )
}

it("leaves no dangling link, orphaned file or lost file after deletes, undos and restores", async () => {
  const sample = await linkedPhone()
  sample.stop()
  const often = ["deleteDocument", "deleteNote", "deleteForever", "restore", "undo", "undo"]
  const step = fc.tuple(fc.constantFrom(...Object.keys(sample.steps), ...often), fc.nat(11))
  const undoAfterAMonth = ["deleteDocument", "deleteTask", "useForAMonth", "undo"]
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: "max" }), async script => {
      const app = await linkedPhone()
      for (const [name, nth] of [...script, ["letUndoExpire"]]) {
        await app.steps[name](nth)
        await expectWhole(app)
      }
      app.stop()
      const stored = toLists((await app.phone.launch()).store.records())
      expect(stored).toEqual(toLists(app.store.records()))
      for (const name of collectionNames)
        expect(stored[name].map(record => recordSchemas[name].parse(record))).toEqual(stored[name])
    }),
    { numRuns: 50, examples: [[undoAfterAMonth.map(name => [name, 0])]] }
  )
})
