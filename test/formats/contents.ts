import { pinLockOf } from "@/lib/locks/pin"
import { unsealBody } from "@/lib/notes/locking"
import { ignoreProgress } from "@/lib/progress"
import { toLists } from "@/lib/records/collections"
import { unwrapKey } from "@/lib/sealing/keys"
import { bareKeyOf, passwordLockOf } from "@/lib/vault/password"
import { writePlainCopy } from "@/lib/vault/seal"

import { TEST_PASSWORD, TEST_PIN } from "../../dev/secrets"
import { cryptography } from "../../dev/standIns/cryptography"
import { createTestPhone } from "../support/locks"
import { createTestClock } from "../support/records"

export const BACKED_UP_AT = "2027-03-10T10:00:00.000Z"

export const folderOf = version => `test/fixtures/format-${version}`

/** It stretches secrets in full, so the fixtures are what a real phone would hold. */
export const createFullStrengthPhone = () =>
  createTestPhone({ cryptography, clock: createTestClock(BACKED_UP_AT) })

/** Everything on a phone, as its owner sees it with the PIN and the password. */
export async function readEverything(phone) {
  const lists = toLists(phone.store.records())
  const { pinHash, pinSalt, notesKey, ...settings } = lists.settings
  const pinLock = pinLockOf({ pinHash, pinSalt, notesKey })
  const key = pinLock && (await unwrapKey(cryptography, pinLock, TEST_PIN))

  const readNote = async note =>
    note.locked ? { ...note, body: await unsealBody(cryptography, key, note) } : note

  async function readDocument(doc) {
    const { filePath, fileKey, passwordHash, salt, cost, ...fields } = doc
    const lock = passwordLockOf(doc)
    const ownKey = lock ? await unwrapKey(cryptography, lock, TEST_PASSWORD) : bareKeyOf(doc)
    const { path } = await writePlainCopy(phone, doc, ownKey, ignoreProgress)
    const content = (await phone.files.bytesOf(path)).toString("latin1")
    return { ...fields, content, hasPassword: lock !== null }
  }

  return {
    ...lists,
    notes: await Promise.all(lists.notes.map(readNote)),
    vaultDocs: await Promise.all(lists.vaultDocs.map(readDocument)),
    settings: { ...settings, hasPin: key !== null },
  }
}

/** A plain backup can hold no lock. */
export const withoutLocks = contents => ({
  ...contents,
  notes: contents.notes.map(note => ({ ...note, locked: false })),
  vaultDocs: contents.vaultDocs.map(doc => ({ ...doc, hasPassword: false })),
  settings: { ...contents.settings, hasPin: false, appLock: false, biometric: false },
})
