import { beforeEach, expect, it } from "vitest"

import { DAY_MS } from "@/lib/dates/days"
import { eraseEverything } from "@/lib/locks/erase"
import { saveNoteText } from "@/lib/notes/actions"
import { patchSettings } from "@/lib/records/changes"

import { openBackupPhone } from "../../../test/support/backup"
import { isBackupDue, noteBackup, putOffBackup } from "./status"

let phone
let edits = 0
beforeEach(async () => void (phone = await openBackupPhone()))

const edit = () => phone.store.commit(saveNoteText("n", { title: `${edits++}`, body: "" }))
const backUp = async report =>
  phone.store.commit(noteBackup(phone.store, await phone.backUp("plain", report)))
function isDueAfter(days) {
  phone.wait(days * DAY_MS)
  return isBackupDue(phone.store.records(), phone.clock.now())
}

it("prompts after the first week, and for 30 days no more once put off", async () => {
  await edit()
  expect([isDueAfter(6), isDueAfter(1)]).toEqual([false, true])
  await phone.store.commit(putOffBackup)
  expect([isDueAfter(29), isDueAfter(1)]).toEqual([false, true])
})

it("doesn't prompt an owner who has nothing to lose", () => expect(isDueAfter(99)).toBe(false))

it("counts 30 days from the first change after a backup", async () => {
  await edit()
  await backUp(undefined)
  expect(isDueAfter(99)).toBe(false)
  await edit()
  expect(isDueAfter(29)).toBe(false)
  await edit()
  phone = await phone.restart()
  expect(isDueAfter(1)).toBe(true)
})

it("doesn't count a change made while the backup ran", async () => {
  await backUp(edit)
  expect(isDueAfter(30)).toBe(true)
})

it("counts a restored backup as the last one; an opt-out outlasts it and an erase", async () => {
  await edit()
  const { text, createdAt } = await phone.backUp("plain")
  await phone.store.commit(() => [patchSettings({ analyticsEnabled: false })])
  await phone.restore(text)
  expect(isDueAfter(99)).toBe(false)
  expect(phone.store.records().settings.lastBackupAt).toBe(createdAt)
  await eraseEverything(phone.store, phone)
  expect(phone.store.records().settings.analyticsEnabled).toBe(false)
})
