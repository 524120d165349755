import type { Identified, Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"
import { createPacer } from "@/lib/scheduling"

import { fold, holdsAll, searchTerms } from "./fold"

export interface TableSearch<Item extends Identified> {
  /** The matching records, in the table's order. */
  find(table: Table<Item>, query: string): Item[]
  /** Folds the text ahead of the first query, a slice at a time. */
  prepare(table: Table<Item>): Promise<void>
}

export function createTableSearch<Item extends Identified>(
  textOf: (record: Item) => string
): TableSearch<Item> {
  // One text a page lets the engine's own search skip the records that don't match.
  const foldedPage = cached((records: readonly Item[]) => {
    const texts = records.map(record => fold(textOf(record)))
    let length = 0
    return { text: texts.join("\n"), ends: texts.map(text => (length += text.length + 1)) }
  })
  return {
    find(table, query) {
      const [longest, ...others] = searchTerms(query).sort((a, b) => b.length - a.length)
      if (longest === undefined) return table.all().slice()
      const matches: Item[] = []
      for (const { records } of table.pages) {
        const { text, ends } = foldedPage(records)
        let index = 0
        for (let at = text.indexOf(longest); at >= 0; at = text.indexOf(longest, ends[index++])) {
          while (ends[index] <= at) index++
          if (
            others.length === 0 ||
            holdsAll(text.slice(index > 0 ? ends[index - 1] : 0, ends[index]), others)
          )
            matches.push(records[index])
        }
      }
      return matches
    },
    async prepare(table) {
      const pace = createPacer()
      for (const { records } of table.pages) {
        await pace()
        foldedPage(records)
      }
    },
  }
}
