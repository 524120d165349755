import { randomBytes } from "node:crypto"
import { readFileSync } from "node:fs"
import { createRequire } from "node:module"

import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { editAttachments } from "@/lib/attachments/actions"
import { deleteNote, newNote, saveNoteText } from "@/lib/notes/actions"
import { setNoteLocked, unsealBody } from "@/lib/notes/locking"
import { ignoreProgress } from "@/lib/progress"
import { collectionNames, toLists } from "@/lib/records/collections"
import { recordSchemas } from "@/lib/records/schemas"
import { billSchema } from "@/lib/records/schemas/finance"
import { startingAt } from "@/lib/reminders/timing"
import { wrapKey } from "@/lib/sealing/keys"
import { restoreFromTrash } from "@/lib/trash/actions"
import { deleteDocument, setDocumentExpiry, setDocumentPassword } from "@/lib/vault/actions"
import { bareKeyOf, passwordLockOf } from "@/lib/vault/password"
import { sealDocument, writePlainCopy } from "@/lib/vault/seal"

import { addSampleData } from "../../../dev/sample"
import { BACKUP_PASSWORD, OTHER_PINS, TEST_PASSWORD, TEST_PIN } from "../../../dev/secrets"
import { cryptography } from "../../../dev/standIns/cryptography"
import { openBackupPhone } from "../../../test/support/backup"
import { entry } from "../../../test/support/finance"
import { leakedWords } from "../../../test/support/leaks"
import { createTestPhone } from "../../../test/support/locks"
import { randomRecords } from "../../../test/support/randomRecords"
import { putAll } from "../../../test/support/records"
import { PIECE_BYTES } from "./format"

async function expectRoundTrip(old, text) {
  const fresh = await openBackupPhone()
  await fresh.restore(text)
  const restarted = await fresh.restart()
  expect(await restarted.contents()).toEqual(await old.contents())
  return restarted
}

function expectEveryFieldChecked(backup) {
  const unchecked = { content: undefined, sha256: undefined, filePath: undefined }
  const parts = { ...backup, vaultDocs: backup.vaultDocs.map(doc => ({ ...doc, ...unchecked })) }
  for (const name of ["settings", ...collectionNames])
    expect(JSON.parse(JSON.stringify(parts[name], backup.checksums[name].fields))).toEqual(
      parts[name]
    )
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
        const { text } = await old.backUp(form)
        await expectRoundTrip(old, text)
        if (form === "plain") expectEveryFieldChecked(JSON.parse(text))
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

  it("brings back bills, folders, attachments and Trash with its held reminder", async () => {
    const old = await openBackupPhone()
    const doc = await old.addDocument("Visa.pdf", "visa")
    const rent = { id: "rent", title: "Rent", kind: "finance", linkedId: null }
    const bill = billSchema.parse(entry({ closedUntil: "2027-02-28", owed: ["2027-01-31"] }))
    for (const action of [
      putAll("folders", [{ id: "trips", name: "Trips", hue: "teal" }]),
      putAll("notes", [newNote(old.clock.now(), { id: "n", folderId: "trips", importKey: "k" })]),
      putAll("reminders", [{ ...rent, ...startingAt("2027-01-31T09:00", "monthly"), bill }]),
      editAttachments("n", new Map([[doc.id, true]])),
      setDocumentExpiry(doc.id, "2028-01-31", "2028-01-24T09:00"),
      deleteNote("n"),
      deleteDocument(doc.id),
    ])
      await old.store.commit(action)

    const { store } = await expectRoundTrip(old, (await old.backUp(form)).text)
    for (const trashed of ["n", doc.id]) await store.commit(restoreFromTrash(trashed))
    expect(toLists(store.records())).toMatchObject({
      notes: [{ folderId: "trips", trash: null }],
      attachments: [{ ownerId: "n", docId: doc.id }],
      reminders: [{ bill }, { linkedId: doc.id, firstAt: "2028-01-24T09:00" }],
    })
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
  const wrapped = await wrapKey(old.cryptography, bareKeyOf(doc), TEST_PASSWORD)
  await old.store.commit(setDocumentPassword(doc.id, wrapped))
  for (const pin of [OTHER_PINS[1], TEST_PIN]) await old.choosePin(pin, key)
  const { text } = await old.backUp("sealed")
  const secrets = ["Pterodactyl", "quetzalcoatlus", doc.name, doc.fileKey, old.pinLock().hash]
  expect(leakedWords(text, secrets)).toEqual([])

  const fresh = await openBackupPhone()
  await fresh.restore(text)
  for (const pin of OTHER_PINS) await expect(fresh.enterPin(pin)).rejects.toThrow("Wrong PIN")
  const note = fresh.store.records().notes.get("n")
  expect(await unsealBody(fresh.cryptography, await fresh.enterPin(), note)).toBe("quetzalcoatlus")
  expect(leakedWords(await fresh.dump(), ["quetzalcoatlus", doc.fileKey])).toEqual([])

  const restored = fresh.store.records().vaultDocs.get(doc.id)
  const fileKey = await fresh.locks.gatekeeper.unwrap(
    passwordLockOf(restored),
    TEST_PASSWORD,
    "password"
  )
  const copy = await writePlainCopy(fresh, restored, fileKey, ignoreProgress)
  expect(String(await fresh.files.bytesOf(copy.path))).toBe("quetzalcoatlus")
})

it("opens with the scripts in the docs and Node alone", async () => {
  const scripts = ["security", "backup-format"].map(
    page => /```js\n(.*?)```/s.exec(readFileSync(`docs/${page}.md`, "utf8"))[1]
  )
  const { openBackup, checksum } = new Function(
    "require",
    `${scripts.join("")}; return { openBackup, checksum }`
  )(createRequire(import.meta.url))
  const old = await openBackupPhone(createTestPhone({ cryptography }))
  const content = randomBytes(2_500_000)
  await old.addDocument("scan.pdf", content)
  await old.store.commit(
    putAll(
      "transactions",
      Array.from({ length: 250 }, () => entry())
    )
  )
  const { transactions, checksums } = JSON.parse((await old.backUp("plain")).text)
  expect(checksum(transactions, checksums.transactions.fields)).toBe(checksums.transactions.sha256)
  for (const form of ["plain", "sealed"]) {
    const { records, fileAt } = openBackup((await old.backUp(form)).text, BACKUP_PASSWORD)
    expect(records.vaultDocs[0].name).toBe("scan.pdf")
    expect(fileAt(0, TEST_PASSWORD).equals(content)).toBe(true)
  }
})
