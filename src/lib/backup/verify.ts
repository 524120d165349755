import type { RecordLists } from "@/lib/records/collections"

/** Whether all that `original` holds is in `copy` too, which may have gained defaults. */
export function isKeptIn(original: unknown, copy: unknown): boolean {
  if (original === copy || original === undefined) return true
  if (!original || !copy || typeof original !== "object" || typeof copy !== "object") return false
  if (Array.isArray(original)) {
    return (
      Array.isArray(copy) &&
      original.length === copy.length &&
      original.every((item, index) => isKeptIn(item, copy[index]))
    )
  }
  for (const field in original) {
    const value = original[field as keyof object]
    const copied = copy[field as keyof object]
    if (value !== copied && !isKeptIn(value, copied)) return false
  }
  return true
}

/** Whether a restore would bring back every field. It gives files new paths, and plain ones new keys. */
export function restoresTheSame(
  written: RecordLists,
  readBack: RecordLists,
  isSealed: boolean
): boolean {
  const vaultDocs = written.vaultDocs.map(doc => ({
    ...doc,
    filePath: undefined,
    fileKey: isSealed ? doc.fileKey : undefined,
  }))
  return isKeptIn({ ...written, vaultDocs }, readBack)
}
