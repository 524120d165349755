import { keyCheckOf } from "@/lib/backup/envelope"
import { makeBackup } from "@/lib/backup/make"
import { unlockBackup } from "@/lib/backup/password"
import { rescheduleRestored, stageRestore } from "@/lib/backup/restore"
import { noteBackup } from "@/lib/backup/status"
import { importStatement } from "@/lib/import/ledger/commit"
import { openStatement } from "@/lib/import/ledger/source"
import { importNotes } from "@/lib/import/notes/importNotes"
import { takePickedFile } from "@/lib/import/pickedFile"
import { eraseEverything } from "@/lib/locks/erase"
import { ignoreProgress } from "@/lib/progress"
import { stretchNewSecret } from "@/lib/sealing/keys"

import { BACKUP_PASSWORD } from "../../../dev/secrets"
import { keepNote, labelled, zipOf } from "../../support/noteFiles"
import { cryptography } from "../cryptography"
import { Model, plusDays } from "../model"
import { NEW_NOTE, newBody } from "./notes"
import { addAttachment } from "./plans"
import { newDocument } from "./vault"

/** At a page each, more than one storage transaction takes. */
const MANY_NOTES = 50

export const transferSteps = {
  importNotes(world) {
    const { isLarge, model, newName, perhaps, phone } = world
    const isMany = isLarge && model.all("note").length < MANY_NOTES
    const notes = Array.from({ length: isMany ? MANY_NOTES : 2 }, () => ({
      title: newName("kept"),
      textContent: newBody(world, isMany ? 33_000 : 20),
    }))
    const [folder, scan] = [perhaps("folder") ?? newName("label"), newDocument(world)]
    const files = notes.map((note, index) => {
      const attachments = index === 0 ? [{ filePath: scan.name, mimetype: "image/jpeg" }] : []
      return [`Keep/${note.title}.json`, keepNote({ ...note, ...labelled(folder), attachments })]
    })
    const zip = zipOf(Object.fromEntries([...files, [`Keep/${scan.name}`, scan.bytes]]), {
      level: 0,
    })
    return {
      offersUndo: true,
      async run({ store, services }) {
        const picked = [phone.pick("Takeout.zip", zip)]
        const result = await importNotes(store, services, picked, ignoreProgress)
        if (result.notes.length === 0) throw new Error(result.skipped[0].reason)
      },
      expect(next) {
        next.set(folder, { kind: "folder" }).set(scan.name, scan.fact)
        for (const it of notes) next.set(it.title, { ...NEW_NOTE, body: it.textContent, folder })
        addAttachment(next, scan.name, notes[0].title)
      },
    }
  },
  importStatement({ any, dice, idOf, isLarge, newAmount, newName, phone, today }) {
    const account = any("account").name
    const rows = Array.from({ length: isLarge ? 300 : 3 }, () => ({
      date: plusDays(today, -dice.below(200)),
      note: newName("row"),
      amount: newAmount(),
    }))
    const lines = rows.map(row => `${row.date},${row.note},${(-row.amount / 100).toFixed(2)}`)
    const csv = Buffer.from(["Date,Description,Amount", ...lines].join("\n"))
    const expense = { kind: "entry", type: "expense", account, toAccount: null, category: null }
    return {
      offersUndo: true,
      async run({ store, services }) {
        const picked = phone.pick("Statement.csv", csv)
        const bytes = await takePickedFile(services.files, picked, { maxBytes: csv.length })
        const source = await openStatement(bytes, { decimals: 2, positiveIs: "in" })
        const action = importStatement(source, { accountId: idOf(account) })
        await store.commit(action, { undo: "Imported" })
      },
      expect: model =>
        rows.forEach(({ date, note, amount }) =>
          model.set(`${note} ${date}`, { ...expense, amount })
        ),
    }
  },
  backUp({ backups, dice, model, phone }) {
    const hasLocks = model.get("settings").pin || model.all("document").some(it => it.hasPassword)
    const isSealed = hasLocks || dice.chance(0.2)
    return {
      isUpkeep: true,
      async run({ store, services }) {
        const secret = isSealed ? await stretchNewSecret(cryptography, BACKUP_PASSWORD) : null
        const made = await makeBackup(store, services, secret)
        const { collections, documents } = made.gaps
        // Told that something couldn't be read, the owner doesn't keep the backup.
        if (collections.length + documents.length > 0) throw new Error("The backup has gaps")
        backups.push({ bytes: phone.disk.contents.get(made.file.path), model })
        await store.commit(noteBackup(store, made), { upkeep: true })
      },
    }
  },
  restore({ backups, dice, phone }) {
    const backup = dice.oneOf(backups.slice(-2))
    if (!backup) return
    return {
      async run({ store, services }) {
        const { path } = phone.pick("Backup.json", backup.bytes)
        const check = await keyCheckOf(services, path)
        const key = check && (await unlockBackup(cryptography, check, BACKUP_PASSWORD))
        await (await stageRestore(services, path, key)).apply(store)
        void rescheduleRestored(store, services)
      },
      expect: model => model.become(backup.model),
    }
  },
  erase: () => ({
    run: ({ store, services }) => eraseEverything(store, services),
    expect: model => model.become(Model.fresh()),
  }),
}
