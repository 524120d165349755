import { keyCheckOf } from "@/lib/backup/envelope"
import { makeBackup } from "@/lib/backup/make"
import { unlockBackup } from "@/lib/backup/password"
import { stageRestore } from "@/lib/backup/restore"
import { ignoreProgress } from "@/lib/progress"
import { toLists } from "@/lib/records/collections"
import { stretchNewSecret } from "@/lib/sealing/keys"
import { addPickedFiles } from "@/lib/vault/add"
import { bareKeyOf, isProtected } from "@/lib/vault/password"
import { writePlainCopy } from "@/lib/vault/seal"

import { BACKUP_PASSWORD } from "../../dev/secrets"
import { createTestPhone } from "./locks"

/** A launched test phone that can make and restore backups. */
export async function openBackupPhone(phone = createTestPhone()) {
  const app = await phone.launch()
  const { store } = app

  async function digestOf(doc) {
    const copy =
      !isProtected(doc) && (await writePlainCopy(phone, doc, bareKeyOf(doc), ignoreProgress))
    const bytes = await phone.files.bytesOf(copy ? copy.path : doc.filePath)
    if (copy) await phone.files.remove(copy.path)
    return Buffer.from(await phone.cryptography.sha256(bytes)).toString("hex")
  }

  async function stage(content, password = BACKUP_PASSWORD, report?) {
    const { path } = phone.pick("backup.json", content)
    try {
      const check = await keyCheckOf(phone, path)
      const key = check && (await unlockBackup(phone.cryptography, check, password))
      return await stageRestore(phone, path, key, report)
    } finally {
      await phone.files.remove(path)
    }
  }

  return {
    ...phone,
    ...app,
    stage,
    restart: () => openBackupPhone(phone),
    restore: async (content, password?) => (await stage(content, password)).apply(store),
    addDocument: async (name, content) =>
      (await addPickedFiles(store, phone, [phone.pick(name, content)])).added[0],
    async backUp(form: "plain" | "sealed", report?) {
      const secret =
        form === "sealed" ? await stretchNewSecret(phone.cryptography, BACKUP_PASSWORD) : null
      const made = await makeBackup(store, phone, secret, report)
      const text = String(await phone.files.bytesOf(made.file.path))
      await phone.files.remove(made.file.path)
      return { ...made, text }
    },
    /** Everything that a restore must bring back: each record, and what each file holds. */
    async contents() {
      const { vaultDocs, settings, ...lists } = toLists(store.records())
      const docs = vaultDocs.map(async doc => ({
        ...doc,
        filePath: await digestOf(doc),
        fileKey: isProtected(doc) && doc.fileKey,
      }))
      return {
        ...lists,
        vaultDocs: await Promise.all(docs),
        settings: { ...settings, lastBackupAt: null, changedSince: null },
      }
    },
  }
}
