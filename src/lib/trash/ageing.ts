import { daysBetween } from "@/lib/dates/calendar"
import { DAY_MS, dayOf, MINUTE_MS } from "@/lib/dates/days"
import { remove, update, type Action } from "@/lib/records/changes"
import type { TrashMark } from "@/lib/records/schemas/trash"
import type { RecordStore } from "@/lib/records/store"

import { itemsInTrash } from "./list"
import { TRASH_DAYS } from "./mark"

// Offline, a long absence looks just like a clock that jumped. So Trash doesn't go by the date: it
// counts the days that it sees go by, and any doubt keeps an item longer.

/** A longer gap counts as one day, and never as the last. */
const LONGEST_PAUSE_DAYS = 3
/** Days that pass with the phone awake for less than this are someone changing its date. */
const AWAKE_BETWEEN_COUNTS_MS = 30 * MINUTE_MS

function daysToCount({ daysKept }: TrashMark, gap: number): number {
  if (gap <= LONGEST_PAUSE_DAYS) return Math.max(0, gap)
  return daysKept + 1 < TRASH_DAYS ? 1 : 0
}

function recount(mark: TrashMark, today: string, mayCount: boolean): TrashMark {
  if (mark.countedOn === today) return mark
  const gap = daysBetween(mark.countedOn, today)
  const counted = mark.daysKept + (mayCount ? daysToCount(mark, gap) : 0)
  // A clock that is put right takes back the days that it added.
  const atMost = gap < 0 ? Math.max(0, daysBetween(dayOf(mark.deletedAt), today)) : counted
  return { ...mark, daysKept: Math.min(counted, atMost), countedOn: today }
}

/** On its last day an item waits for the hour at which it was deleted. */
function isDue({ daysKept, deletedAt }: TrashMark, now: Date): boolean {
  if (daysKept !== TRASH_DAYS) return daysKept > TRASH_DAYS
  return now.getTime() - Date.parse(deletedAt) >= TRASH_DAYS * DAY_MS
}

function ageTrash(mayCount: boolean): Action {
  return (records, now) => {
    const today = dayOf(now)
    return itemsInTrash(records).flatMap(({ collection, id, mark }) => {
      const trash = recount(mark, today, mayCount)
      if (isDue(trash, now)) return remove(collection, id)
      return trash === mark ? [] : update(records, collection, id, { trash })
    })
  }
}

/**
 * Gives the upkeep that counts a day in Trash and deletes what has had its thirty. It writes only
 * when the date has changed or an item is due. `awakeMs` is a clock that can't be set.
 */
export function createTrashAgeing(
  store: RecordStore,
  awakeMs: () => number = () => performance.now()
): () => Promise<void> {
  let lastCountAt = -Infinity
  const age: Action = (records, now) => {
    const { undo, damaged } = store.state.getState()
    // Either may hold a link that the deletion wouldn't follow.
    if (undo || damaged.length > 0) return []
    const mayCount = awakeMs() - lastCountAt >= AWAKE_BETWEEN_COUNTS_MS
    const changes = ageTrash(mayCount)(records, now)
    if (mayCount && changes.length > 0) lastCountAt = awakeMs()
    return changes
  }
  return () => store.commit(age, { upkeep: true })
}
