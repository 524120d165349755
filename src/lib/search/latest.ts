import { compareText } from "@/lib/lists"
import { tableOf, type Identified, type Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"

/**
 * The `count` items with the latest date in `field`; of equals, the later in the list comes first.
 * A sample sets a bar that few items pass, so that 50,000 matches needn't be sorted to show five.
 */
export function latestBy<Field extends string, Item extends Record<Field, string>>(
  items: readonly Item[],
  field: Field,
  count: number
): Item[] {
  const stride = Math.ceil(Math.sqrt(items.length / count))
  const sample: string[] = []
  for (let index = 0; index < items.length; index += stride) sample.push(items[index][field])
  const bar = sample.sort().at(-count) ?? ""

  const passed: Item[] = []
  let tiesLeft = count
  for (let index = items.length - 1; index >= 0; index--) {
    const date = items[index][field]
    if (date >= bar && (date !== bar || tiesLeft-- > 0)) passed.push(items[index])
  }
  return passed.sort((a, b) => compareText(b[field], a[field])).slice(0, count)
}

const RECENT = 500

type LatestMatches<Item extends Identified> = (
  table: Table<Item>,
  count: number,
  findIn: (part: Table<Item>) => readonly Item[]
) => Item[]

/** Finds a table's latest matches. A common word has enough among the recent records to stop there. */
export function latestMatches<
  Field extends string,
  Item extends Identified & Record<Field, string>,
>(field: Field): LatestMatches<Item> {
  const recentOf = cached((table: Table<Item>) =>
    table.size <= RECENT ? table : tableOf(latestBy(table.all(), field, RECENT).reverse())
  )
  return (table, count, findIn) => {
    const recent = recentOf(table)
    const found = findIn(recent)
    return latestBy(found.length >= count || recent === table ? found : findIn(table), field, count)
  }
}
