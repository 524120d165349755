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
  const foldedTexts = cached((records: readonly Item[]) =>
    records.map(record => fold(textOf(record)))
  )
  return {
    find(table, query) {
      const terms = searchTerms(query)
      const matches: Item[] = []
      for (const { records } of table.pages) {
        const texts = foldedTexts(records)
        for (let index = 0; index < texts.length; index++) {
          if (holdsAll(texts[index], terms)) matches.push(records[index])
        }
      }
      return matches
    },
    async prepare(table) {
      const pace = createPacer()
      for (const { records } of table.pages) {
        await pace()
        foldedTexts(records)
      }
    },
  }
}
