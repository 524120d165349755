import assert from "node:assert/strict"
import { randomBytes } from "node:crypto"

import { editAttachments } from "@/lib/attachments/actions"
import { ignoreProgress } from "@/lib/progress"
import { wrapKey } from "@/lib/sealing/keys"
import { removeDocumentPassword, setDocumentExpiry, setDocumentPassword } from "@/lib/vault/actions"
import { addPickedFiles } from "@/lib/vault/add"
import { bareKeyOf, passwordLockOf } from "@/lib/vault/password"
import { writePlainCopy } from "@/lib/vault/seal"

import { TEST_PASSWORD } from "../../../dev/secrets"
import { DOCUMENT_WORD } from "../checks"
import { cryptography, digestOf } from "../cryptography"
import { plusDays } from "../model"
import { addAttachment, addOwnReminder, EVENING } from "./plans"
import { isKept, undoable } from "./step"

const TWO_CHUNKS = 1_100_000

export function newDocument({ dice, newName }) {
  const size = dice.chance(0.005) ? TWO_CHUNKS : dice.below(900)
  const bytes = Buffer.concat([Buffer.from(DOCUMENT_WORD), randomBytes(size)])
  const digest = digestOf(bytes)
  const fact = { kind: "document", digest, hasPassword: false, expiresOn: null, trash: null }
  return { name: `${newName("scan")}.jpg`, bytes, fact }
}

async function keyOf({ locks }, doc) {
  const lock = passwordLockOf(doc)
  return lock ? locks.gatekeeper.unwrap(lock, TEST_PASSWORD, "password") : bareKeyOf(doc)
}

/** A step on one of the documents outside Trash. */
const withDocument = make => world => {
  const fact = world.any("document", isKept)
  return fact && make(world, fact, world.recordOf(fact.name))
}

export const vaultSteps = {
  addDocument(world) {
    const { name, bytes, fact } = newDocument(world)
    return {
      async run({ store, services }) {
        const { refused } = await addPickedFiles(store, services, [world.phone.pick(name, bytes)])
        if (refused.length > 0) throw new Error(refused[0].reason)
      },
      expect: model => model.set(name, fact),
    }
  },
  openDocument: withDocument(({ phone }, { digest }, doc) => ({
    isUpkeep: true,
    async run(app) {
      const { path } = await writePlainCopy(
        app.services,
        doc,
        await keyOf(app, doc),
        ignoreProgress
      )
      assert.equal(digestOf(phone.disk.contents.get(path)), digest, "The opened copy differs")
    },
  })),
  togglePassword: withDocument((_world, { name, hasPassword }, doc) => ({
    async run(app) {
      const key = await keyOf(app, doc)
      await app.store.commit(
        hasPassword
          ? removeDocumentPassword(doc.id, key)
          : setDocumentPassword(doc.id, await wrapKey(cryptography, key, TEST_PASSWORD))
      )
    },
    expect: model => model.set(name, { hasPassword: !hasPassword }),
  })),
  setExpiry: withDocument(({ dice, today }, { name }, { id }) => {
    const expiresOn = plusDays(today, dice.below(12))
    return undoable(setDocumentExpiry(id, expiresOn, `${expiresOn}T${EVENING}`), model =>
      addOwnReminder(model.set(name, { expiresOn }), name, expiresOn)
    )
  }),
  toggleAttached: withDocument(({ any, dice, idOf, model }, { name }, { id }) => {
    const owner = any(dice.oneOf(["note", "task", "entry"]), isKept)?.name
    if (!owner) return
    const link = model.get(`${name} on ${owner}`)
    return undoable(editAttachments(idOf(owner), new Map([[id, !link]])), next =>
      link ? next.drop(link.name) : addAttachment(next, name, owner)
    )
  }),
}
