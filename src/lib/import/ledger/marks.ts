import type { Transaction } from "@/lib/records/schemas/finance"

import { importKeyOf } from "../importKey"

// An entry's `importKey` is a list of marks with spaces between, one for each row it stands for:
// a transfer is on two statements. A mark is an origin, a scope and the row's fingerprint.

/** Money out or in on a statement, or a row of Pocketfold's own export. */
export type Origin = "-" | "+" | "="

const SCOPE_LENGTH = 5

/** Keeps equal rows of two accounts apart, even after the owner has moved or renamed things. */
export function scopeOf(account: string): string {
  return importKeyOf(account).slice(-SCOPE_LENGTH)
}

export function marksOf({ importKey }: Transaction): string[] {
  if (!importKey) return []
  return importKey.includes(" ") ? importKey.split(" ") : [importKey]
}

/** The scope and fingerprint, by which a row finds its entry. */
export function rowKeyIn(mark: string): string {
  return mark.slice(1)
}

export function scopeIn(mark: string): string {
  return mark.slice(1, 1 + SCOPE_LENGTH)
}

export function fingerprintIn(mark: string): string {
  return mark.slice(1 + SCOPE_LENGTH)
}

export function withMark(entry: Transaction, mark: string): Transaction {
  return { ...entry, importKey: entry.importKey ? `${entry.importKey} ${mark}` : mark }
}

/** Whether a statement has already shown this entry or, of a transfer, this side. */
export function isOnStatement({ importKey, type }: Transaction, isOut: boolean): boolean {
  if (!importKey) return false
  return type === "transfer" ? importKey.includes(isOut ? "-" : "+") : /[-+]/.test(importKey)
}
