import { joinLists } from "@/lib/lists"

import type { Identified, Table } from "./table"

/** Caches a result for as long as its immutable input (a table, page or record) is alive. */
export function cached<Input extends object, Result>(
  compute: (input: Input) => Result
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>()
  return input => {
    let result = results.get(input)
    if (result === undefined) {
      result = compute(input)
      results.set(input, result)
    }
    return result
  }
}

/** One summary a page. After an edit only that page's summary is computed again. */
export function perPage<Item extends Identified, Summary>(
  summarise: (records: readonly Item[]) => Summary
): (table: Table<Item>) => Summary[] {
  const summaryOf = cached(summarise)
  return table => table.pages.map(page => summaryOf(page.records))
}

/** A table's shown records in order. After an edit it mends that order instead of sorting afresh. */
export function sortedView<Item extends Identified>(
  compare: (a: Item, b: Item) => number,
  isShown: (record: Item) => boolean = () => true
): (table: Table<Item>) => readonly Item[] {
  const latest = cached((_lineage: object) => ({
    pages: [] as Table<Item>["pages"],
    sorted: [] as Item[],
  }))
  return cached(table => {
    const previous = latest(table.lineage)
    const recordsOnlyIn = (pages: typeof table.pages, others: typeof table.pages): Item[] =>
      joinLists(
        pages.filter((page, position) => page !== others[position]).map(page => page.records)
      )
    const gone = new Set(recordsOnlyIn(previous.pages, table.pages))
    const added = recordsOnlyIn(table.pages, previous.pages).filter(record => !gone.delete(record))
    const kept = without(previous.sorted, gone)
    previous.pages = table.pages
    return (previous.sorted = merge(kept, added.filter(isShown).sort(compare), compare))
  })
}

const FEW = 50

function without<Item>(items: Item[], gone: ReadonlySet<Item>): Item[] {
  if (gone.size === 0) return items
  if (gone.size > FEW) return items.filter(item => !gone.has(item))
  const kept = items.slice()
  for (const item of gone) {
    const index = kept.indexOf(item)
    if (index >= 0) kept.splice(index, 1)
  }
  return kept
}

function merge<Item>(sorted: Item[], added: Item[], compare: (a: Item, b: Item) => number): Item[] {
  if (sorted.length === 0) return added
  if (added.length > FEW) return sorted.concat(added).sort(compare)
  const merged = sorted.slice()
  for (const item of added) {
    let low = 0
    let high = merged.length
    while (low < high) {
      const middle = (low + high) >>> 1
      if (compare(merged[middle], item) <= 0) low = middle + 1
      else high = middle
    }
    merged.splice(low, 0, item)
  }
  return merged
}
