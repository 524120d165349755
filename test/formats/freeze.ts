import assert from "node:assert/strict"
import { existsSync, mkdirSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"

import { setLockSwitches } from "@/lib/locks/pin"
import { setNoteLocked } from "@/lib/notes/locking"
import { ignoreProgress } from "@/lib/progress"
import { collectionNames } from "@/lib/records/collections"
import { FORMAT_VERSION } from "@/lib/records/head"
import { recordSchemas } from "@/lib/records/schemas"
import { settingsSchema } from "@/lib/records/schemas/settings"
import { wrapKey } from "@/lib/sealing/keys"
import { setDocumentPassword } from "@/lib/vault/actions"
import { startStaging } from "@/lib/vault/folder"
import { bareKeyOf } from "@/lib/vault/password"
import { sealDocument } from "@/lib/vault/seal"

import { TEST_PASSWORD } from "../../dev/secrets"
import { openBackupPhone } from "../support/backup"
import { createFullStrengthPhone, folderOf, withoutLocks } from "./contents"

/** The schema's fields, at any depth, that are empty in all the values. */
function unusedFields(schema, values, path) {
  const present = values.flat().filter(value => value !== null && value !== undefined)
  if (present.length === 0) return [path]
  if (schema.unwrap) return unusedFields(schema.unwrap(), present, path)
  return Object.entries(schema.shape ?? {}).flatMap(([name, field]) =>
    unusedFields(
      field,
      present.map(value => value[name]),
      `${path}.${name}`
    )
  )
}

async function fill(phone, { vaultDocs, settings, ...lists }) {
  const { newPath } = startStaging(phone.files)
  const docs = vaultDocs.map(async ({ content, hasPassword, ...fields }) => {
    const source = { ...fields, bytes: Buffer.from(content, "latin1") }
    return { ...(await sealDocument(phone, source, newPath(), ignoreProgress)), ...fields }
  })
  await phone.store.replaceAll({
    ...lists,
    vaultDocs: await Promise.all(docs),
    settings: settingsSchema.parse(settings),
  })
}

async function lock({ choosePin, cryptography, store }, { notes, vaultDocs, settings }) {
  const key = await choosePin()
  await store.commit(setLockSwitches(settings))
  for (const { id, locked } of notes)
    await store.commit(setNoteLocked(cryptography, key, id, locked))
  for (const { id } of vaultDocs.filter(doc => doc.hasPassword)) {
    const bareKey = bareKeyOf(store.records().vaultDocs.get(id))
    await store.commit(setDocumentPassword(id, await wrapKey(cryptography, bareKey, TEST_PASSWORD)))
  }
}

/** Has today's app write the contents as the fixtures of its format. It never replaces any. */
export async function freezeFormat(contents) {
  const folder = folderOf(FORMAT_VERSION)
  assert(!existsSync(folder), `${folder} is frozen. A new format needs a new FORMAT_VERSION.`)

  const phone = await openBackupPhone(createFullStrengthPhone())
  await fill(phone, withoutLocks(contents))
  const plain = await phone.backUp("plain")
  await lock(phone, contents)

  const records = phone.store.records()
  const unused = [
    ...unusedFields(settingsSchema, [records.settings], "settings"),
    ...collectionNames.flatMap(name =>
      unusedFields(recordSchemas[name], records[name].all(), name)
    ),
  ]
  assert.deepEqual(unused, [], "The fixtures must use every field")

  const files = {
    "plain-backup.json": plain.text,
    "sealed-backup.json": (await phone.backUp("sealed")).text,
    "storage.json": `${JSON.stringify(Object.fromEntries(phone.storage.values), null, 2)}\n`,
  }
  for (const path of phone.files.blobs.keys()) files[path] = await phone.files.bytesOf(path)
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(`${folder}/${path}`), { recursive: true })
    writeFileSync(`${folder}/${path}`, content)
  }
}
