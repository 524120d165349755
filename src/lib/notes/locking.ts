import { fromBase64, toBase64 } from "@exodus/bytes/base64.js"
import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js"

import { UserFacingError } from "@/lib/errors"
import { put, type AsyncAction } from "@/lib/records/changes"
import type { Note } from "@/lib/records/schemas/note"
import type { Key } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"

type NoteBody = Pick<Note, "id" | "body">

const labelOf = (id: string): Uint8Array => utf8fromStringLoose(`pocketfold/note/${id}`)

export async function sealBody(
  cryptography: Cryptography,
  key: Key,
  { id, body }: NoteBody
): Promise<string> {
  return toBase64(await cryptography.encrypt(key, utf8fromStringLoose(body), labelOf(id)))
}

export async function unsealBody(
  cryptography: Cryptography,
  key: Key,
  { id, body }: NoteBody
): Promise<string> {
  try {
    return utf8toString(await cryptography.decrypt(key, fromBase64(body), labelOf(id)))
  } catch (cause) {
    throw new UserFacingError("This note is damaged and can’t be opened.", { cause })
  }
}

/** Commit it without an undo, which would keep the plain body. */
export function setNoteLocked(
  cryptography: Cryptography,
  key: Key,
  id: string,
  locked: boolean
): AsyncAction {
  return async ({ notes }) => {
    const note = notes.get(id)
    if (!note || note.locked === locked) return []
    const body = await (locked ? sealBody : unsealBody)(cryptography, key, note)
    return [put("notes", { ...note, body, locked })]
  }
}
