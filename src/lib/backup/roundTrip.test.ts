import { randomBytes } from "node:crypto"
import { readFileSync } from "node:fs"
import { createRequire } from "node:module"

import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { saveNoteText } from "@/lib/notes/actions"
import { setNoteLocked, unsealBody } from "@/lib/notes/locking"
import { ignoreProgress } from "@/lib/progress"
import { update } from "@/lib/records/changes"
import { collectionNames } from "@/lib/records/collections"
import { recordSchemas } from "@/lib/records/schemas"
import { sealDocument } from "@/lib/vault/seal"

import { addSampleData } from "../../../dev/sample"
import { BACKUP_PASSWORD, OTHER_PINS, TEST_PASSWORD, TEST_PIN } from "../../../dev/secrets"
import { cryptography } from "../../../dev/standIns/cryptography"
import { openBackupPhone } from "../../../test/support/backup"
import { leakedWords } from "../../../test/support/leaks"
import { createTestPhone } from "../../../test/support/locks"
import { randomRecords } from "../../../test/support/randomRecords"
import { PIECE_BYTES } from "./format"

async function expectRoundTrip(old, text) {
  const fresh = await openBackupPhone()
  await fresh.restore(text)
  expect(await (await fresh.restart()).contents()).toEqual(await old.contents())
}

describe.each(["plain", "sealed"])("a %s backup", form => {
  it("brings random records back unchanged", () =>
    fc.assert(
      fc.asyncProperty(randomRecords, async lists => {
        const old = await openBackupPhone()
        const vaultDocs = []
        for (const doc of lists.vaultDocs) {
          const source = { ...doc, bytes: Buffer.from(doc.name) }
          const { filePath, fileKey, sizeBytes, passwordHash, salt, cost } = await sealDocument(
            old,
            source,
            `documents/vault/${doc.id}`,
            ignoreProgress
          )
          vaultDocs.push({ ...doc, filePath, fileKey, sizeBytes, passwordHash, salt, cost })
        }
        const unlocked = form === "plain" && {
          notes: lists.notes.map(note => ({ ...note, locked: false })),
          settings: { ...lists.settings, pinHash: null },
        }
        await old.store.replaceAll({ ...lists, vaultDocs, ...unlocked })
        await expectRoundTrip(old, (await old.backUp(form)).text)
      }),
      { numRuns: 25 }
    ))

  it("carries the longest notes, and files around each size boundary", async () => {
    const old = await openBackupPhone()
    for (const [id, letter] of ["😀", "\u0001", '"', "\\", "क"].entries())
      await old.store.commit(saveNoteText(`n${id}`, { title: "", body: letter.repeat(100_000) }))
    for (const size of [0, 1, PIECE_BYTES - 28, PIECE_BYTES, 2 ** 20, 2 ** 20 + 1])
      await old.addDocument("../a#b%20 रसीद.pdf", randomBytes(size))
    await expectRoundTrip(old, (await old.backUp(form)).text)
  })

  it.each(["notes", "vaultDocs"])("fails if a field of %s is not in its schema", async name => {
    const old = await openBackupPhone()
    await old.store.commit(saveNoteText("n", { title: "Kept", body: "" }))
    await old.addDocument("a.pdf", "a")
    await old.store.commit(records => update(records, name, records[name].all()[0].id, { mood: 1 }))
    await expect(old.backUp(form)).rejects.toThrow("is it in its schema?")
    expect(await old.files.list("cache/outgoing")).toEqual([])
  })
})

it("has every collection that has a schema or is stored", async () => {
  const old = await openBackupPhone()
  const backup = JSON.parse((await old.backUp("plain")).text)
  const names = Object.keys(recordSchemas).sort()
  expect([...collectionNames].sort()).toEqual(names)
  expect(Object.keys(JSON.parse(old.storage.values.get("head/1")).pages).sort()).toEqual(names)
  expect(
    Object.keys(backup)
      .filter(name => Array.isArray(backup[name]))
      .sort()
  ).toEqual(names)
})

it("brings back the sample data, which refuses to go without a password", async () => {
  const old = await openBackupPhone()
  await addSampleData(old.store, old)
  await expect(old.backUp("plain")).rejects.toThrow("needs a password")
  await expectRoundTrip(old, (await old.backUp("sealed")).text)
})

it("restores only the last PIN, and shows nothing of what it holds", async () => {
  const old = await openBackupPhone()
  const key = await old.choosePin(OTHER_PINS[0])
  await old.store.commit(saveNoteText("n", { title: "Pterodactyl", body: "quetzalcoatlus" }))
  await old.store.commit(setNoteLocked(old.cryptography, key, "n", true))
  const doc = await old.addDocument("Archaeopteryx.pdf", "quetzalcoatlus")
  for (const pin of [OTHER_PINS[1], TEST_PIN]) await old.choosePin(pin, key)
  const { text } = await old.backUp("sealed")
  const secrets = ["Pterodactyl", "quetzalcoatlus", doc.name, doc.fileKey, old.pinLock().hash]
  expect(leakedWords(text, secrets)).toEqual([])

  const fresh = await openBackupPhone()
  await fresh.restore(text)
  for (const pin of OTHER_PINS) await expect(fresh.enterPin(pin)).rejects.toThrow("Wrong PIN")
  const note = fresh.store.records().notes.get("n")
  expect(await unsealBody(fresh.cryptography, await fresh.enterPin(), note)).toBe("quetzalcoatlus")
})

it("opens with the scripts in the docs and Node alone", async () => {
  const scripts = ["security", "backup-format"].map(
    page => /```js\n(.*?)```/s.exec(readFileSync(`docs/${page}.md`, "utf8"))[1]
  )
  const openBackup = new Function("require", `${scripts.join("")}; return openBackup`)(
    createRequire(import.meta.url)
  )
  const old = await openBackupPhone(createTestPhone({ cryptography }))
  const content = randomBytes(2_500_000)
  await old.addDocument("scan.pdf", content)
  for (const form of ["plain", "sealed"]) {
    const { records, fileAt } = openBackup((await old.backUp(form)).text, BACKUP_PASSWORD)
    expect(records.vaultDocs[0].name).toBe("scan.pdf")
    expect(fileAt(0, TEST_PASSWORD).equals(content)).toBe(true)
  }
})
