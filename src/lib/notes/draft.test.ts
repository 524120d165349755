import { expect, it } from "vitest"

import { resetPin } from "@/lib/locks/pin"
import { startingRecords } from "@/lib/records/starting"

import { createTestPhone } from "../../../test/support/locks"
import { saveNoteText, setNotePinned } from "./actions"
import { createNoteDraft } from "./draft"
import { BODY_LIMIT } from "./limits"
import { listNotes } from "./list"
import { setNoteLocked, unsealBody } from "./locking"
import { summariseNote } from "./summary"

async function lockedNote(title = "Diary") {
  const phone = createTestPhone()
  const { cryptography } = phone
  const { store, locks, choosePin } = await phone.launch()
  const key = await choosePin()
  await store.commit(saveNoteText("n", { title, body: "first thoughts" }))
  await store.commit(setNotePinned("n", true), { undo: "Pinned" })
  await store.commit(setNoteLocked(cryptography, key, "n", true))
  const commit = action =>
    store.commit(action).then(
      () => true,
      () => false
    )
  const draft = createNoteDraft("n", { store, locks, cryptography, commit })
  draft.watch()
  const stored = () => store.records().notes.get("n")
  const storedBody = () => unsealBody(cryptography, key, stored())
  const shown = () => draft.state.getState().text
  return { phone, store, locks, key, draft, stored, storedBody, shown }
}

it("shows, searches and undoes nothing of a locked body", async () => {
  const { store, stored, shown } = await lockedNote("")
  await store.undo()
  expect([stored().locked, shown()]).toEqual([true, null])
  expect(summariseNote(stored())).toEqual({ heading: "Untitled", preview: "" })
  for (const query of ["thoughts", stored().body.slice(0, 8)])
    expect(listNotes(store.records().notes, query)).toEqual([])
})

it("refuses plain text for a locked note, and a body moved from another", async () => {
  const { phone, store, key, stored } = await lockedNote()
  await expect(store.commit(saveNoteText("n", { title: "", body: "x" }))).rejects.toThrow("lock")
  const moved = { ...stored(), id: "other" }
  await expect(unsealBody(phone.cryptography, key, moved)).rejects.toThrow("damaged")
})

it.each([0, BODY_LIMIT])("seals a body of %i emoji", async length => {
  const { key, draft, storedBody } = await lockedNote()
  await draft.reveal(key)
  draft.edit({ title: "Diary", body: "😀".repeat(length) })
  expect(await draft.flush()).toBe(true)
  expect((await storedBody()) === "😀".repeat(length)).toBe(true)
})

it("keeps edits that failed to save, sealed, when the key is dropped", async () => {
  const { phone, locks, key, draft, storedBody, shown } = await lockedNote()
  await draft.reveal(key)
  phone.storage.faults.writesLeft = 0
  draft.edit({ title: "Diary", body: "second thoughts" })
  expect(await draft.flush()).toBe(false)

  locks.dropKeys()
  expect([shown(), draft.heldKey()]).toEqual([null, null])
  await draft.reveal(key)
  expect(shown().body).toBe("second thoughts")

  locks.dropKeys()
  phone.storage.faults.writesLeft = Infinity
  expect(await draft.flush()).toBe(true)
  expect(await storedBody()).toBe("second thoughts")
})

it("follows a lock that is taken off and put on from elsewhere", async () => {
  const { phone, store, key, shown } = await lockedNote()
  await store.commit(setNoteLocked(phone.cryptography, key, "n", false))
  expect(shown().body).toBe("first thoughts")
  await store.commit(setNoteLocked(phone.cryptography, key, "n", true))
  expect(shown()).toBeNull()
})

it("doesn't bring a note back, plain or sealed, from a save queued behind a PIN reset", async () => {
  const { store, key, draft, stored, shown } = await lockedNote()
  await draft.reveal(key)
  draft.edit({ title: "Diary", body: "late" })
  await Promise.all([store.commit(resetPin), draft.flush()])
  expect([stored(), shown()]).toEqual([undefined, null])
})

it("forgets undo and seals a half-typed item when keys are dropped", async () => {
  const { locks, key, draft, storedBody } = await lockedNote()
  await draft.reveal(key)
  draft.edit({ body: "second thoughts" })
  draft.typeItem("third")
  locks.dropKeys()
  expect(draft.state.getState()).toMatchObject({ text: null, item: "", canUndo: false })
  await draft.flush()
  await draft.reveal(key)
  expect(draft.step("undo")).toBeNull()
  expect(await storedBody()).toBe("second thoughts\n- [ ] third")
})

async function justAdded() {
  const { store, locks } = await createTestPhone().launch()
  await store.commit(saveNoteText("n", { title: "Gate", body: "4471" }), { undo: "Added" })
  const commit = action => store.commit(action).then(() => true)
  const draft = createNoteDraft("n", { store, locks, commit })
  draft.watch()
  return {
    store,
    draft,
    bodies: () =>
      store
        .records()
        .notes.all()
        .map(note => note.body),
  }
}

it("lets go of a note that Undo removes", async () => {
  const { store, draft } = await justAdded()
  await store.undo()
  expect(draft.state.getState().text).toBeNull()
})

it("keeps what was being typed when Undo removed the note", async () => {
  const { store, draft, bodies } = await justAdded()
  draft.typeItem("Oil it")
  await store.undo()
  await draft.flush()
  expect(bodies()).toEqual(["4471\n- [ ] Oil it"])
})

it("saves nothing into data that has been replaced", async () => {
  const { store, draft, bodies } = await justAdded()
  draft.edit({ body: "late" })
  await store.replaceAll(startingRecords("US"))
  await draft.flush()
  expect(bodies()).toEqual([])
})
