import { createHash } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"

import { describe, expect, test } from "vitest"

import { importStatement } from "@/lib/import/ledger/commit"
import { openStatement } from "@/lib/import/ledger/source"
import { importNotes } from "@/lib/import/notes/importNotes"
import { ignoreProgress } from "@/lib/progress"
import { FORMAT_VERSION } from "@/lib/records/head"

import { openBackupPhone } from "../support/backup"
import {
  BACKED_UP_AT,
  createFullStrengthPhone,
  folderOf,
  readEverything,
  withoutLocks,
} from "./contents"
import { format1, importedInFormat1 } from "./format1"
import { freezeFormat } from "./freeze"

/** Every format that a release has written. `sha256` covers its fixtures, and never changes. */
const FORMATS = [
  {
    version: 1,
    contents: format1,
    imported: importedInFormat1,
    sha256: "b3dbb8193aa1bc07f26a6275f8135cd769286b0cf0bf51d5ba27e1296b0fb353",
  },
]

if (process.env.FREEZE_FORMAT) await freezeFormat(FORMATS[FORMAT_VERSION - 1].contents)

test("today's format and every earlier one have fixtures", () => {
  const versions = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1)
  expect(
    FORMATS.map(format => format.version),
    "See docs/testing.md"
  ).toEqual(versions)
})

const onceRestored = contents => ({
  ...contents,
  settings: { ...contents.settings, lastBackupAt: BACKED_UP_AT, changedSince: null },
})

async function restoreOnNewPhone(backup) {
  const phone = await openBackupPhone(createFullStrengthPhone())
  await phone.restore(backup)
  return readEverything(await phone.restart())
}

describe.each(FORMATS)("format $version", ({ version, contents, imported, sha256 }) => {
  const read = path => readFileSync(`${folderOf(version)}/${path}`)
  const vaultPaths = () =>
    readdirSync(`${folderOf(version)}/documents/vault`)
      .map(name => `documents/vault/${name}`)
      .sort()

  async function openStorage() {
    const old = createFullStrengthPhone()
    await old.storage.setMany(JSON.parse(read("storage.json")))
    for (const path of vaultPaths()) old.files.blobs.set(path, new Blob([read(path)]))
    return openBackupPhone(old)
  }

  test("its fixtures are as they were made", () => {
    const paths = ["plain-backup.json", "sealed-backup.json", "storage.json", ...vaultPaths()]
    const bytes = Buffer.concat(paths.map(read))
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256)
  })

  test("the plain backup restores", async () => {
    const restored = await restoreOnNewPhone(read("plain-backup.json"))
    expect(restored).toEqual(onceRestored(withoutLocks(contents)))
  })

  test("the sealed backup restores, and its locks open", async () => {
    expect(await restoreOnNewPhone(read("sealed-backup.json"))).toEqual(onceRestored(contents))
  })

  test("a phone's storage opens, and backs up whole", async () => {
    const phone = await openStorage()
    expect(phone.store.state.getState()).toMatchObject({ problem: null, damaged: [] })
    expect(await readEverything(phone)).toEqual(contents)
    const { text } = await (await phone.restart()).backUp("sealed")
    expect(await restoreOnNewPhone(text)).toEqual(onceRestored(contents))
  })

  test("files that were imported then are still known", async () => {
    const phone = await openStorage()
    const { alreadyHere } = await importNotes(
      phone.store,
      phone,
      [phone.pick(...imported.note, "")],
      ignoreProgress
    )
    const source = await openStatement(Buffer.from(imported.statement), {
      decimals: 2,
      positiveIs: "in",
    })
    await phone.store.commit(importStatement(source, { accountId: "bank" }))
    expect([alreadyHere.length, source.rows.length]).toEqual([1, 1])
    expect(await readEverything(phone)).toEqual(contents)
  })
})
