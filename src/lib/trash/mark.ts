import type { TrashMark } from "@/lib/records/schemas/trash"

export function justTrashed(now: Date): TrashMark {
  return { deletedAt: now.toISOString() }
}
