import { daysBetween } from "@/lib/dates/calendar"
import { dayOf, MINUTE_MS } from "@/lib/dates/days"
import { remove, update, type Action } from "@/lib/records/changes"
import type { TrashMark } from "@/lib/records/schemas/trash"
import type { RecordStore } from "@/lib/records/store"

import { itemsInTrash } from "./list"
import { TRASH_DAYS } from "./mark"

// Offline, a long absence looks just like a clock that jumped. So one count adds a week at most,
// and never deletes what it has itself brought to thirty days.
const MOST_DAYS_A_COUNT = 7
/** Days that pass with the phone awake for less than this are someone changing its date. */
const AWAKE_BETWEEN_COUNTS_MS = 30 * MINUTE_MS

/** The mark as of today, or null if its item is to go. */
function recount(mark: TrashMark, today: string, mayCount: boolean): TrashMark | null {
  const gap = daysBetween(mark.countedOn, today)
  if (gap === 0) return mark
  let { daysKept } = mark
  // A clock that is put right takes back the days that it added.
  if (gap < 0) daysKept = Math.min(daysKept, Math.max(0, daysBetween(dayOf(mark.deletedAt), today)))
  else if (mayCount) {
    if (daysKept >= TRASH_DAYS) return null
    daysKept = Math.min(TRASH_DAYS, daysKept + Math.min(gap, MOST_DAYS_A_COUNT))
  }
  return { ...mark, daysKept, countedOn: today }
}

/**
 * Gives the upkeep that counts the days in Trash and deletes what has had its thirty. It writes
 * only when the date has changed. `awakeMs` is a clock that can't be set.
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
    const today = dayOf(now)
    const mayCount = awakeMs() - lastCountAt >= AWAKE_BETWEEN_COUNTS_MS
    const changes = itemsInTrash(records).flatMap(({ collection, id, mark }) => {
      const trash = recount(mark, today, mayCount)
      if (!trash) return remove(collection, id)
      return trash === mark ? [] : update(records, collection, id, { trash })
    })
    if (mayCount && changes.length > 0) lastCountAt = awakeMs()
    return changes
  }
  return () => store.commit(age, { upkeep: true })
}
