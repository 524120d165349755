import { joinLists } from "@/lib/lists"
import type { Identified, Table } from "@/lib/records/table"
import { cached } from "@/lib/records/views"
import { createPacer } from "@/lib/scheduling"

import { fold, holdsAll, searchTerms } from "./fold"

/** Gives positions among a page's records. */
type PickInPage<Item> = (records: readonly Item[]) => readonly number[]

export interface TableSearch<Item extends Identified> {
  /** The matching records and those that `besides` picks, in the table's order. */
  find(table: Table<Item>, query: string, besides?: PickInPage<Item>): Item[]
  /** Folds the text ahead of the first query, a slice at a time. */
  prepare(table: Table<Item>): Promise<void>
}

interface FoldedPage {
  /** One text a page lets the engine's own search skip the records that don't match. */
  text: string
  /** Where each record's text starts, and then where the last one ends. */
  starts: number[]
  latest?: { terms: readonly string[]; found: readonly number[] }
}

/** The positions of the records that hold the term. */
function scan({ text, starts }: FoldedPage, term: string): number[] {
  const found: number[] = []
  let next = 1
  for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, starts[next++])) {
    while (starts[next] <= at) next++
    found.push(next - 1)
  }
  return found
}

/** Typing on can only narrow a search, so once few records are left, only they are read again. */
function findInPage(page: FoldedPage, longestFirst: readonly string[]): readonly number[] {
  const { text, starts, latest } = page
  const isNarrowed =
    latest !== undefined &&
    latest.found.length < starts.length / 4 &&
    holdsAll(longestFirst.join(" "), latest.terms)
  const candidates = isNarrowed ? latest.found : scan(page, longestFirst[0])
  const unchecked = isNarrowed ? longestFirst : longestFirst.slice(1)
  const found =
    unchecked.length === 0
      ? candidates
      : candidates.filter(at => holdsAll(text.slice(starts[at], starts[at + 1]), unchecked))
  page.latest = { terms: longestFirst, found }
  return found
}

/** In order and each once, however the positions come. */
function atPositions<Item>(records: readonly Item[], positions: readonly number[]): Item[] {
  const slots = new Array<Item>(records.length)
  for (let index = positions.length - 1; index >= 0; index--) {
    const at = positions[index]
    slots[at] = records[at]
  }
  return slots.filter(Boolean)
}

export function createTableSearch<Item extends Identified>(
  textOf: (record: Item) => string,
  prepareMore?: (records: readonly Item[]) => unknown
): TableSearch<Item> {
  const foldedPage = cached((records: readonly Item[]): FoldedPage => {
    const texts = records.map(record => fold(textOf(record)))
    let length = 0
    const ends = texts.map(text => (length += text.length + 1))
    return { text: texts.join("\n"), starts: [0].concat(ends) }
  })
  return {
    find(table, query, besides) {
      const terms = searchTerms(query).sort((a, b) => b.length - a.length)
      if (terms.length === 0) return table.all().slice()
      return joinLists(
        table.pages.map(({ records }) => {
          const found = findInPage(foldedPage(records), terms)
          return besides
            ? atPositions(records, found.concat(besides(records)))
            : found.map(at => records[at])
        })
      )
    },
    async prepare(table) {
      const pace = createPacer()
      for (const { records } of table.pages) {
        await pace()
        foldedPage(records)
        prepareMore?.(records)
      }
    },
  }
}
