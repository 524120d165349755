import type { CollectionName, Records } from "./collections"
import { tableOf } from "./table"

/** What launch has before the notes and the other months' transactions are read. */
export interface FirstStage {
  /** Its `notes` and `transactions` throw `StillReading`, so a part can't pass for the whole. */
  records: Records
  firstMonth: { month: string; transactions: Records["transactions"] }
  damaged: readonly CollectionName[]
}

class StillReading extends Error {
  name = "StillReading"
}

const withheld: PropertyDescriptor = {
  get() {
    throw new StillReading("Wait for the store's whenRead(), or ask inside a commit")
  },
}

export function withholdUnread(partial: Records, month: string): Omit<FirstStage, "damaged"> {
  const entries = partial.transactions.all().filter(({ date }) => String(date).startsWith(month))
  return {
    records: Object.defineProperties({ ...partial }, { notes: withheld, transactions: withheld }),
    firstMonth: { month, transactions: tableOf(entries) },
  }
}

export const UNREAD = Symbol("unread")

export function selectIfRead<Value>(
  records: Records,
  select: (records: Records) => Value
): Value | typeof UNREAD {
  try {
    return select(records)
  } catch (error) {
    if (error instanceof StillReading) return UNREAD
    throw error
  }
}
