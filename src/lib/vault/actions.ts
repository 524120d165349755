import { UserFacingError } from "@/lib/errors"
import { put, update, type Action, type Change } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { hasPassed } from "@/lib/reminders/timing"
import type { Key, WrappedKey } from "@/lib/sealing/keys"
import { countOf, isLongerThan } from "@/lib/text"
import { justTrashed } from "@/lib/trash/mark"

import { usualReminderTime } from "./expiry"
import {
  addExpiryReminder,
  dropReminders,
  expiryTitle,
  remindersOf,
  reminderToHold,
  titleAfterRename,
} from "./expiryReminder"
import { DOCUMENT_NAME_LIMIT } from "./limits"
import { withoutPassword, withPassword } from "./password"

export function renameDocument(id: string, typed: string): Action {
  return records => {
    const name = typed.trim()
    if (name === "") throw new UserFacingError("Give the document a name.")
    if (isLongerThan(name, DOCUMENT_NAME_LIMIT))
      throw new UserFacingError(`A name holds up to ${countOf(DOCUMENT_NAME_LIMIT, "character")}.`)
    const doc = records.vaultDocs.get(id)
    if (!doc) return []
    return [
      put("vaultDocs", { ...doc, name }),
      ...remindersOf(records, id).map(reminder =>
        put("reminders", { ...reminder, title: titleAfterRename(reminder.title, doc.name, name) })
      ),
    ]
  }
}

export function setDocumentPassword(id: string, wrapped: WrappedKey): Action {
  return records => update(records, "vaultDocs", id, withPassword(wrapped))
}

export function removeDocumentPassword(id: string, key: Key): Action {
  return records => update(records, "vaultDocs", id, withoutPassword(key))
}

/** Replaces the reminder with one at the wall-clock time `remindAt`, the usual one, or none. */
export function setDocumentExpiry(
  id: string,
  expiresOn: string | null,
  remindAt?: string | null
): Action {
  return (records, now) => {
    const doc = records.vaultDocs.get(id)
    if (!doc || doc.trash) return []
    return [
      put("vaultDocs", { ...doc, expiresOn }),
      ...dropReminders(records, id),
      ...remindOfExpiry(records, { ...doc, expiresOn }, now, remindAt),
    ]
  }
}

/** Moves it to Trash. Its file and links stay, and its reminder waits in its record. */
export function deleteDocument(id: string): Action {
  return (records, now) => {
    const doc = records.vaultDocs.get(id)
    if (!doc || doc.trash) return []
    const heldReminder = reminderToHold(records, id)
    return [
      put("vaultDocs", { ...doc, trash: justTrashed(now), ...(heldReminder && { heldReminder }) }),
      ...dropReminders(records, id),
    ]
  }
}

/** A reminder whose time went by in Trash is set again, if the expiry is still ahead. */
export function restoreDocument(id: string): Action {
  return (records, now) => {
    const trashed = records.vaultDocs.get(id)
    if (!trashed?.trash) return []
    const { heldReminder: held, ...doc } = trashed
    const restored = put("vaultDocs", { ...doc, trash: null })
    if (!held) return [restored]
    return held.repeat === "none" && hasPassed(held.firstAt, now)
      ? [restored, ...remindOfExpiry(records, doc, now)]
      : [restored, addExpiryReminder(id, held, now)]
  }
}

function remindOfExpiry(
  records: Records,
  { id, name, expiresOn }: VaultDoc,
  now: Date,
  chosen?: string | null
): Change[] {
  if (!expiresOn || chosen === null) return []
  const firstAt = chosen && !hasPassed(chosen, now) ? chosen : usualReminderTime(expiresOn, now)
  const title = expiryTitle(records, name, expiresOn)
  return firstAt
    ? [addExpiryReminder(id, { title, kind: "personal", firstAt, repeat: "none" }, now)]
    : []
}
