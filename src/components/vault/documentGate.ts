import { askForPassword } from "@/components/locks/askForPassword"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { askToTypeWord } from "@/components/sheets/askToTypeWord"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { Key } from "@/lib/sealing/keys"
import { bareKeyOf, passwordLockOf } from "@/lib/vault/password"

/** The document's key, once its password, if it has one, is given. */
export async function askForDocumentKey(
  doc: VaultDoc,
  confirmLabel: string
): Promise<Key | undefined> {
  const lock = passwordLockOf(doc)
  if (!lock) return bareKeyOf(doc)
  const question = { title: "Enter the password", message: doc.name, lock, confirmLabel }
  const answer = await askForPassword(question)
  return answer === "forgot" ? undefined : answer
}

/** A protected document takes its password or, failing that, a typed confirmation. */
export async function askToDeleteDocument(
  doc: VaultDoc,
  question: { title: string; message: string; confirmLabel: string }
): Promise<boolean> {
  const lock = passwordLockOf(doc)
  if (!lock) return askToConfirm({ ...question, isDestructive: true })
  const answer = await askForPassword({
    ...question,
    lock,
    isDestructive: true,
    forgotLabel: "Delete without the password",
  })
  return answer === "forgot" ? askToTypeWord({ ...question, word: "DELETE" }) : answer !== undefined
}
