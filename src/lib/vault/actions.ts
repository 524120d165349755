import { UserFacingError } from "@/lib/errors"
import { remove, update, type Action } from "@/lib/records/changes"
import type { Key, WrappedKey } from "@/lib/sealing/keys"
import { countOf, isLongerThan } from "@/lib/text"

import { DOCUMENT_NAME_LIMIT } from "./limits"
import { withoutPassword, withPassword } from "./password"

export function renameDocument(id: string, typed: string): Action {
  return records => {
    const name = typed.trim()
    if (name === "") throw new UserFacingError("Give the document a name.")
    if (isLongerThan(name, DOCUMENT_NAME_LIMIT))
      throw new UserFacingError(`A name holds up to ${countOf(DOCUMENT_NAME_LIMIT, "character")}.`)
    return update(records, "vaultDocs", id, { name })
  }
}

export function setDocumentPassword(id: string, wrapped: WrappedKey): Action {
  return records => update(records, "vaultDocs", id, withPassword(wrapped))
}

export function removeDocumentPassword(id: string, key: Key): Action {
  return records => update(records, "vaultDocs", id, withoutPassword(key))
}

/** The file stays until the sweep finds that no undo can bring its record back. */
export function deleteDocument(id: string): Action {
  return () => [remove("vaultDocs", id)]
}
