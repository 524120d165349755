import { joinLists } from "@/lib/lists"
import type { Pacer } from "@/lib/scheduling"

export interface Identified {
  readonly id: string
}

export interface Page<Item> {
  readonly records: readonly Item[]
  /** The length of the page as JSON. */
  readonly length: number
}

/** For each id, every page position it has had. It only grows, so all snapshots can share it. */
type Positions = Map<string, readonly number[]>

/** Records that are new to a page. */
export type Arrival = [position: number, records: readonly Identified[]]

/** What a table shares with every snapshot edited from it. */
interface Lineage {
  positions: Positions
  /** What `positions` has yet to take in. */
  arrivals: Arrival[]
}

/**
 * One collection, immutable and split into the same pages as in storage. An edit shares every
 * page it didn't touch, so work cached per page (see `views.ts`) is redone for one page only.
 */
export class Table<Item extends Identified> {
  readonly pages: readonly Page<Item>[]
  readonly size: number
  readonly lineage: Lineage
  private joined: readonly Item[] | undefined

  constructor(pages: readonly Page<Item>[] = [], lineage?: Lineage) {
    this.pages = pages
    this.size = pages.reduce((count, page) => count + page.records.length, 0)
    this.lineage = lineage ?? {
      positions: new Map(),
      arrivals: pages.map(({ records }, position) => [position, records]),
    }
  }

  /** Every record, oldest addition first. */
  all(): readonly Item[] {
    return (this.joined ??= joinLists(this.pages.map(page => page.records)))
  }

  get(id: string | null | undefined): Item | undefined {
    return id ? this.locate(id)?.record : undefined
  }

  locate(id: string): { record: Item; position: number } | undefined {
    while (this.lineage.arrivals.length > 0) indexOnePage(this.lineage)
    const positions = this.lineage.positions.get(id)
    if (!positions) return undefined
    for (const position of positions) {
      const record = position < this.pages.length && recordsById(this.pages[position]).get(id)
      if (record) return { record, position }
    }
    return undefined
  }

  /** The next snapshot. */
  withPages(pages: readonly Page<Item>[], arrivals: readonly Arrival[]): Table<Item> {
    this.lineage.arrivals.push(...arrivals)
    return new Table(pages, this.lineage)
  }

  /** Indexes the ids ahead of the next look-up, a page at a time. */
  async prepare(pace: Pacer): Promise<void> {
    while (this.lineage.arrivals.length > 0) {
      indexOnePage(this.lineage)
      await pace()
    }
  }
}

/** Some records as a table of their own, for reading only. */
export function tableOf<Item extends Identified>(records: readonly Item[]): Table<Item> {
  return new Table([{ records, length: 0 }])
}

function indexOnePage({ positions, arrivals }: Lineage): void {
  const [position, records] = arrivals.pop() ?? [0, []]
  const onlyHere = [position]
  for (const { id } of records) {
    const earlier = positions.get(id)
    if (!earlier) positions.set(id, onlyHere)
    else if (!earlier.includes(position)) positions.set(id, [position, ...earlier])
  }
}

const pageLookups = new WeakMap<Page<Identified>, Map<string, Identified>>()

function recordsById<Item extends Identified>(page: Page<Item>): Map<string, Item> {
  let lookup = pageLookups.get(page)
  if (!lookup) {
    lookup = new Map(page.records.map(record => [record.id, record]))
    pageLookups.set(page, lookup)
  }
  return lookup as Map<string, Item>
}
