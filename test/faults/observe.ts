import assert from "node:assert/strict"

import { collectionNames } from "@/lib/records/collections"

import { OTHER_PINS, TEST_PASSWORD, TEST_PIN } from "../../dev/secrets"
import { digestOf, isPinOf, readers } from "./cryptography"
import { Model } from "./model"

export const PINS = [TEST_PIN, ...OTHER_PINS]

const opened = new WeakMap()

function contentOf(doc, sealed) {
  if (!sealed) return "its file is missing"
  if (opened.get(sealed)?.key !== doc.fileKey) {
    const digest = digestOf(readers.openDocument(doc, sealed, TEST_PASSWORD))
    opened.set(sealed, { key: doc.fileKey, digest })
  }
  return opened.get(sealed).digest
}

function bodyOf(note, settings, pin) {
  if (!note.locked) return note.body
  if (!opened.has(note)) opened.set(note, readers.openNote(note, settings, pin))
  return opened.get(note)
}

const trashOf = ({ trash }) => trash && { days: trash.daysKept, countedOn: trash.countedOn }

/** The app's records in the model's terms. A dangling link reads as a name that nothing has. */
export function observe(records, contents) {
  const { settings } = records
  const pin = settings.pinHash && PINS.find(each => isPinOf(settings, each))
  const names = new Map()
  const named = id => (id ? (names.get(id) ?? `missing ${id}`) : null)
  const isOwned = ({ id, linkedId }) =>
    records.vaultDocs.get(linkedId) || records.tasks.get(linkedId)?.reminderId === id
  const termsOf = it => ({
    type: it.type,
    amount: it.amountMinor,
    account: named(it.accountId),
    toAccount: named(it.toAccountId),
    category: named(it.categoryId),
  })

  // For each collection: its kind, a record's name and its fields. Names may use those above them.
  const views = {
    folders: ["folder", it => it.name, () => ({})],
    notes: [
      "note",
      it => it.title,
      it => ({
        body: bodyOf(it, settings, pin),
        locked: it.locked,
        pinned: it.pinned,
        folder: named(it.folderId),
        trash: trashOf(it),
      }),
    ],
    tasks: [
      "task",
      it => `${it.title} ${it.dueDate}`,
      ({ title, notes, dueDate, repeat, done, noteId, reminderId }) => ({
        title,
        notes,
        dueDate,
        repeat,
        done,
        note: named(noteId),
        reminder: named(reminderId),
      }),
    ],
    vaultDocs: [
      "document",
      it => it.name,
      it => ({
        digest: contentOf(it, contents.get(it.filePath)),
        hasPassword: it.passwordHash !== null,
        expiresOn: it.expiresOn,
        trash: trashOf(it),
      }),
    ],
    accounts: ["account", it => it.name, it => ({ opening: it.openingBalance })],
    categories: ["category", it => it.name, () => ({})],
    transactions: ["entry", it => `${it.note} ${it.date}`, termsOf],
    budgets: [
      "budget",
      it => `limit ${it.month} ${named(it.categoryId)}`,
      it => ({ limit: it.limitMinor, category: named(it.categoryId) }),
    ],
    reminders: [
      "reminder",
      it => (isOwned(it) ? `reminder of ${named(it.linkedId)}` : it.title),
      it => ({
        at: it.firstAt,
        repeat: it.repeat,
        link: named(it.linkedId),
        silenced: it.status === "cancelled",
        ...(it.bill && { ...termsOf(it.bill), closedUntil: it.bill.closedUntil }),
      }),
    ],
    attachments: [
      "attachment",
      it => `${named(it.docId)} on ${named(it.ownerId)}`,
      it => ({ owner: named(it.ownerId), document: named(it.docId) }),
    ],
  }
  for (const name of collectionNames) assert(views[name], `The model doesn't cover ${name}`)

  const byName = new Map()
  for (const [collection, [, nameOf]] of Object.entries(views)) {
    for (const record of records[collection].all()) {
      const name = nameOf(record)
      if (byName.has(name) || names.has(record.id)) assert.fail(`${name} is there twice`)
      names.set(record.id, name)
      byName.set(name, record)
    }
  }

  const { appLock, countryCode: country } = settings
  const model = new Model().set("settings", { kind: "settings", pin, appLock, country })
  for (const [collection, [kind, , fieldsOf]] of Object.entries(views)) {
    for (const record of records[collection].all()) {
      const name = names.get(record.id)
      if (!record.builtIn) model.facts.set(name, Object.assign(fieldsOf(record), { kind, name }))
    }
  }
  return { model, named, byName }
}
