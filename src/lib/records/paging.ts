import { joinLists } from "@/lib/lists"
import { forEachPaced, type Pacer } from "@/lib/scheduling"

import type { Arrival, Identified, Page, Table } from "./table"

const PAGE_LENGTH = 64_000
// The slack keeps a small edit to a full page from moving its record.
const OVERGROWN_LENGTH = PAGE_LENGTH * 1.25
// Fewer land on a page or two, in whatever order.
const WORTH_GROUPING = 500

/** The new value for each id, or null to delete it. */
export type Edits<Item> = Map<string, Item | null>

export interface EditedTable<Item extends Identified> {
  table: Table<Item>
  /** The JSON of each page that changed, by position. */
  texts: Map<number, string>
}

/** New records go at the end. Many at once are first put in the order of `groupOf`, if given. */
export async function editTable<Item extends Identified>(
  table: Table<Item>,
  edits: Edits<Item>,
  pace: Pacer,
  groupOf?: (record: Item) => string
): Promise<EditedTable<Item>> {
  const pages = [...table.pages]
  const texts = new Map<number, string>()
  const setPage = (position: number, records: readonly Item[], text: string): void => {
    pages[position] = { records, length: text.length }
    texts.set(position, text)
  }

  const touched = new Set<number>()
  const unplaced: Item[] = []
  await forEachPaced([...edits.keys()], pace, id => {
    const record = edits.get(id)
    const found = table.locate(id)
    if (found) touched.add(found.position)
    else if (record) unplaced.push(record)
  })

  for (const position of touched) {
    let records = applyEdits(pages[position], edits)
    let text = JSON.stringify(records)
    if (text.length > OVERGROWN_LENGTH && records.length > 1) {
      unplaced.push(...records.filter(record => edits.has(record.id)))
      records = records.filter(record => !edits.has(record.id))
      text = JSON.stringify(records)
    }
    setPage(position, records, text)
    await pace()
  }

  const isGrouped = groupOf && unplaced.length > WORTH_GROUPING
  const ordered = isGrouped ? await inGroups(unplaced, groupOf, pace) : unplaced
  const arrivals: Arrival[] = []
  const last = pages.at(-1)
  const [topUp, ...fresh] = await pack(ordered, last ? PAGE_LENGTH - last.length : 0, pace)
  if (last && topUp.records.length > 0) {
    const records = [...last.records, ...topUp.records]
    arrivals.push([pages.length - 1, topUp.records])
    setPage(pages.length - 1, records, JSON.stringify(records))
  }
  for (const { records, parts } of fresh) {
    arrivals.push([pages.length, records])
    setPage(pages.length, records, `[${parts.join(",")}]`)
    await pace()
  }
  const edited = table.withPages(pages, arrivals)
  await edited.prepare(pace)
  return { table: edited, texts }
}

async function inGroups<Item>(
  records: readonly Item[],
  groupOf: (record: Item) => string,
  pace: Pacer
): Promise<Item[]> {
  const groups: Record<string, Item[]> = {}
  await forEachPaced(records, pace, record => (groups[groupOf(record)] ??= []).push(record))
  const names = Object.keys(groups).sort()
  return joinLists(names.map(name => groups[name]))
}

function applyEdits<Item extends Identified>(page: Page<Item>, edits: Edits<Item>): Item[] {
  const records: Item[] = []
  for (const record of page.records) {
    const edit = edits.get(record.id)
    if (edit !== null) records.push(edit ?? record)
  }
  return records
}

interface Load<Item> {
  records: Item[]
  parts: string[]
}

/** Splits records into page loads. The first, possibly empty, fits in `firstRoom`. */
async function pack<Item>(
  records: readonly Item[],
  firstRoom: number,
  pace: Pacer
): Promise<Load<Item>[]> {
  let load: Load<Item> = { records: [], parts: [] }
  const loads = [load]
  let room = firstRoom
  await forEachPaced(records, pace, record => {
    const part = JSON.stringify(record)
    if (part.length >= room) {
      load = { records: [], parts: [] }
      loads.push(load)
      room = PAGE_LENGTH
    }
    load.records.push(record)
    load.parts.push(part)
    room -= part.length + 1
  })
  return loads
}
