import { dayOf } from "@/lib/dates/days"
import type { TrashMark } from "@/lib/records/schemas/trash"

export const TRASH_DAYS = 30

export function justTrashed(now: Date): TrashMark {
  return { deletedAt: now.toISOString(), daysKept: 0, countedOn: dayOf(now) }
}

export function daysLeft({ daysKept }: TrashMark): number {
  return Math.max(1, TRASH_DAYS - daysKept)
}
