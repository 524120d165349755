import { UserFacingError } from "@/lib/errors"
import { summariseNote } from "@/lib/notes/summary"
import { patchSettings, remove, type Action } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"
import type { Note } from "@/lib/records/schemas/note"
import type { Settings } from "@/lib/records/schemas/settings"
import { wrapKey, type Key, type WrappedKey } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"
import { countOf } from "@/lib/text"

export const MIN_PIN_DIGITS = 4
export const MAX_PIN_DIGITS = 6
const TITLES_LISTED = 5

/** The key of the locked notes, as the PIN wraps it. */
export interface PinLock extends WrappedKey {
  digits: number
}

export type LockSwitches = Partial<Pick<Settings, "appLock" | "biometric">>

export function pinLockOf(settings: Settings): PinLock | null {
  const { pinHash: hash, pinSalt: salt, notesKey } = settings
  return hash && salt && notesKey ? { hash, salt, ...notesKey } : null
}

export function isAppLockOn(records: Records | null): boolean {
  return records !== null && records.settings.appLock && pinLockOf(records.settings) !== null
}

export async function newPinLock(
  cryptography: Cryptography,
  notesKey: Key,
  pin: string
): Promise<PinLock> {
  if (/\D/.test(pin) || pin.length < MIN_PIN_DIGITS || pin.length > MAX_PIN_DIGITS)
    throw new UserFacingError(`A PIN has ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits.`)
  return { ...(await wrapKey(cryptography, notesKey, pin)), digits: pin.length }
}

/** `replaced` is the lock that the key came from. Writing over any other would orphan its notes. */
export function setPin({ hash, salt, ...notesKey }: PinLock, replaced: PinLock | null): Action {
  return ({ settings }) => {
    if (pinLockOf(settings)?.salt !== replaced?.salt)
      throw new UserFacingError("The PIN has changed in the meantime. Start again.")
    return [patchSettings({ pinHash: hash, pinSalt: salt, notesKey })]
  }
}

export function setLockSwitches(switches: LockSwitches): Action {
  return ({ settings }) => {
    if (!pinLockOf(settings)) throw new UserFacingError("Set a PIN first.")
    // Biometrics only open the app lock, so they come on with it and go off with it.
    const appLock = switches.appLock ?? (switches.biometric || settings.appLock)
    const biometric = appLock && (switches.biometric ?? settings.biometric)
    return [patchSettings({ appLock, biometric })]
  }
}

function lockedNotes({ notes }: Records): Note[] {
  return notes.all().filter(note => note.locked)
}

/** Says what a reset would delete. */
export function resetWarning(records: Records): string {
  const notes = lockedNotes(records)
  if (notes.length === 0) return "You have no locked notes, so nothing is deleted."
  const titles = notes.slice(0, TITLES_LISTED).map(note => summariseNote(note).heading)
  if (notes.length > TITLES_LISTED) titles.push(`and ${notes.length - TITLES_LISTED} more`)
  const lead = `Everything else stays, but this deletes ${countOf(notes.length, "locked note")} for good:`
  return [lead, ...titles].join("\n•  ")
}

/** Forgets the PIN, and with it the notes that nothing else can open. */
export const resetPin: Action = records => [
  ...lockedNotes(records).map(note => remove("notes", note.id)),
  patchSettings({ appLock: false, biometric: false, pinHash: null, pinSalt: null, notesKey: null }),
]
