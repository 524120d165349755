import { describe, expect, it } from "vitest"

import { newNote } from "@/lib/notes/actions"
import { setNoteLocked } from "@/lib/notes/locking"
import { toLists } from "@/lib/records/collections"
import { settingsSchema } from "@/lib/records/schemas/settings"
import { addPickedFiles } from "@/lib/vault/add"

import { OTHER_PINS, TEST_PIN } from "../../../dev/secrets"
import { createTestPhone } from "../../../test/support/locks"
import { putAll } from "../../../test/support/records"
import { eraseEverything } from "./erase"
import { newPasswordForm } from "./passwordForm"
import { resetPin, resetWarning, setLockSwitches, setPin } from "./pin"

const [WRONG, SECOND] = OTHER_PINS
const isOpen = app => app.locks.state.getState().isAdmitted

async function lockedPhone() {
  const phone = createTestPhone()
  const app = await phone.launch()
  const key = await app.choosePin()
  await app.store.commit(setLockSwitches({ appLock: true }))
  return { phone, app, key }
}

async function fail(app, times) {
  for (let each = 0; each < times; each++)
    await expect(app.enterPin(WRONG)).rejects.toThrow("Wrong PIN")
}

describe("wrong tries", () => {
  it("pause for 30 s at the fifth, across restarts and a clock set back", async () => {
    const { phone, app, key } = await lockedPhone()
    await fail(app, 3)
    await fail(await phone.launch(), 2)
    const restarted = await phone.launch()
    await expect(restarted.enterPin()).rejects.toThrow("in 30 s")
    phone.wait(-86_400_000)
    await expect(restarted.enterPin()).rejects.toThrow("in 30 s")
    phone.wait(29_500)
    await expect(restarted.enterPin()).rejects.toThrow("in 1 s")
    phone.wait(500)
    expect(await restarted.enterPin()).toEqual(key)
    expect(phone.secure.values.size).toBe(0)
  })

  it("are all counted when sent at once, and forgotten after the right PIN", async () => {
    const { app } = await lockedPhone()
    await fail(app, 4)
    await app.enterPin()
    const answers = await Promise.allSettled(Array.from({ length: 8 }, () => app.enterPin(WRONG)))
    expect(answers.filter(({ reason }) => /Wrong/.test(reason.message))).toHaveLength(5)
  })

  it("still pause when secure storage is broken, and the PIN still opens", async () => {
    const { phone, key } = await lockedPhone()
    phone.secure.fails = true
    const app = await phone.launch()
    expect(isOpen(app)).toBe(false)
    await fail(app, 5)
    await expect(app.enterPin()).rejects.toThrow("Too many")
    phone.wait(30_000)
    expect(await app.enterPin()).toEqual(key)
  })

  it("don't follow a reinstall whose secure storage survived", async () => {
    const { phone, app } = await lockedPhone()
    await fail(app, 5)
    phone.storage.values.clear()
    const fresh = await phone.launch()
    expect(isOpen(fresh)).toBe(true)
    const key = await fresh.choosePin()
    expect(await fresh.enterPin()).toEqual(key)
  })
})

describe("the app lock", () => {
  it.each([
    ["background", 59_999, true],
    ["background", 60_000, false],
    ["background", -5000, false],
    ["inactive", 600_000, true],
  ])("after %s for %i ms, open is %s", async (presence, away, stays) => {
    const { phone, app } = await lockedPhone()
    const uncovered = []
    app.locks.setPresence(presence)
    app.locks.state.subscribe(state => state.isAway || uncovered.push(state))
    phone.wait(away)
    // iOS reports the background once more on the way back.
    app.locks.setPresence(presence)
    app.locks.setPresence("active")
    expect(uncovered).toMatchObject([{ isAdmitted: stays, keyDrops: stays ? 0 : 1 }])
  })

  it("holds when a failed read is retried, but not after a restore from there", async () => {
    const { phone, app } = await lockedPhone()
    phone.storage.faults.failReads = true
    const [retried, restored] = [await phone.launch(), await phone.launch()]
    phone.storage.faults.failReads = false
    await retried.store.open()
    await restored.store.replaceAll(toLists(app.store.records()))
    expect([isOpen(retried), isOpen(restored)]).toEqual([false, true])
  })

  it("is left as it was by a restore, which drops keys", async () => {
    const { phone, app } = await lockedPhone()
    const covered = await phone.launch()
    for (const { store } of [app, covered]) await store.replaceAll(toLists(store.records()))
    expect([isOpen(app), isOpen(covered)]).toEqual([true, false])
    expect(app.locks.state.getState().keyDrops).toBe(1)
  })
})

describe("the PIN", () => {
  it.each(["", "123", "1234567", "12a4", "12 34"])("can't be '%s'", async pin => {
    const app = await createTestPhone().launch()
    await expect(app.choosePin(pin)).rejects.toThrow("4 to 6 digits")
  })

  it("is only the last one set, and a failed change keeps the one before", async () => {
    const { phone, app, key } = await lockedPhone()
    await app.choosePin(WRONG, key)
    await app.choosePin(SECOND, key)
    phone.storage.faults.writesLeft = 0
    await expect(app.choosePin(TEST_PIN, key)).rejects.toThrow()
    const restarted = await phone.launch()
    for (const old of [TEST_PIN, WRONG])
      await expect(restarted.enterPin(old)).rejects.toThrow("Wrong PIN")
    expect(await restarted.enterPin(SECOND)).toEqual(key)
    const { settings } = restarted.store.records()
    expect(settingsSchema.parse(settings)).toEqual(settings)
  })

  it("is never written over by a first one", async () => {
    const { app } = await lockedPhone()
    await expect(app.store.commit(setPin(app.pinLock(), null))).rejects.toThrow("has changed")
  })

  it("takes only the locked notes with it when reset; erasing takes everything", async () => {
    const { phone, app, key } = await lockedPhone()
    const [open, secret] = ["Open", "Secret"].map(title => newNote(new Date(), { title }))
    await app.store.commit(putAll("notes", [open, secret]))
    await app.store.commit(setNoteLocked(phone.cryptography, key, secret.id, true))
    await addPickedFiles(app.store, phone, [phone.pick("a.pdf", "a")])
    expect(resetWarning(app.store.records())).toMatch(/1 locked note for good:\s•\s+Secret$/)

    await app.store.commit(resetPin)
    expect(toLists(app.store.records())).toMatchObject({
      notes: [open],
      vaultDocs: [{ name: "a.pdf" }],
      settings: { appLock: false, pinHash: null },
    })

    phone.pick("left behind.pdf", "b")
    await eraseEverything(app.store, phone)
    expect(toLists(app.store.records())).toMatchObject({ notes: [], vaultDocs: [] })
    expect(phone.files.blobs.size).toBe(0)
  })
})

it.each([
  ["abc", "abc", false],
  ["😀😀", "😀😀", false],
  ["    ", "    ", true],
  ["😀".repeat(64), "😀".repeat(64), true],
  ["a".repeat(65), "a".repeat(65), false],
  ["abcd", "abcd ", false],
])("a password of %j repeated as %j is accepted: %s", (password, repeat, isAccepted) => {
  expect(newPasswordForm(4).safeParse({ password, repeat }).success).toBe(isAccepted)
})
