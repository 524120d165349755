import { compareText } from "@/lib/lists"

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
