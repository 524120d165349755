import { NAME_LIMIT } from "@/lib/finance/names"
import { fold } from "@/lib/search/fold"

import { oncePerText } from "../statement/tally"

/** Finds the account or category that a file names, or makes it, once. */
export function createNameFinder<Item extends { name: string }>(
  existing: readonly Item[],
  make: (name: string) => Item
): (written: string) => Item {
  const byName = new Map(existing.map(item => [fold(item.name), item]))
  return oncePerText(written => {
    const name = Array.from(written.replace(/\s+/g, " ")).slice(0, NAME_LIMIT).join("").trim()
    const item = byName.get(fold(name)) ?? make(name)
    byName.set(fold(name), item)
    return item
  })
}
