import { daysBetween } from "@/lib/dates/between"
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

function recount(mark: TrashMark, now: Date, today: string, mayCount: boolean): TrashMark {
  if (mark.countedOn === today) return mark
  const gap = daysBetween(mark.countedOn, today)
  const isLastDay = mark.daysKept >= TRASH_DAYS - 1
  const doubtful = isLastDay ? 0 : 1
  const passed = gap < 0 || !mayCount ? 0 : gap <= LONGEST_PAUSE_DAYS ? gap : doubtful
  // A clock that is put right takes back the days that it added.
  const atMost = Math.max(0, Math.ceil(daysSinceDeletion(mark, now)))
  return { ...mark, daysKept: Math.min(mark.daysKept + passed, atMost), countedOn: today }
}

function daysSinceDeletion({ deletedAt }: TrashMark, now: Date): number {
  return (now.getTime() - Date.parse(deletedAt)) / DAY_MS
}

function ageTrash(mayCount: boolean): Action {
  return (records, now) => {
    const today = dayOf(now)
    return itemsInTrash(records).flatMap(({ collection, id, mark }) => {
      const trash = recount(mark, now, today, mayCount)
      if (Math.min(trash.daysKept, daysSinceDeletion(trash, now)) >= TRASH_DAYS)
        return remove(collection, id)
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
