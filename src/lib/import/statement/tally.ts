export function countWhere<Item>(
  items: readonly Item[],
  test: (item: Item, index: number) => unknown
): number {
  let count = 0
  for (let index = 0; index < items.length; index++) if (test(items[index], index)) count++
  return count
}

/** Best first. Each merit breaks the ties of those before it, and full ties keep their order. */
export function ranked<Item>(
  items: readonly Item[],
  meritsOf: (item: Item) => (number | boolean)[]
): Item[] {
  return items
    .map((item, index) => ({ item, merits: [...meritsOf(item).map(Number), -index] }))
    .sort((a, b) => b.merits.map((merit, at) => merit - a.merits[at]).find(Boolean) ?? 0)
    .map(({ item }) => item)
}

/** Statements repeat their dates, amounts and flags, so each distinct text is read once. */
export function oncePerText<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>()
  return text => {
    let result = results.get(text)
    if (result === undefined && !results.has(text)) results.set(text, (result = read(text)))
    return result as Result
  }
}
