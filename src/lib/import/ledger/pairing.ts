import { groupBy } from "@/lib/lists"

import { each, grouped, type Steps } from "./steps"

/** Money into or out of one account: a statement's row, or one side of an entry. */
export interface Movement {
  accountId: string
  /** Negative for money out. */
  thousandths: number
  /** Days since 1970. */
  day: number
}

export interface Cluster<Row, Side> {
  rows: Row[]
  sides: Side[]
}

type Test<Row, Side> = (row: Row, side: Side) => boolean

const MOST_DAYS_APART = 3
// A bank books a payment after it was made, so the earlier day goes first.
const GAPS = [0, -1, 1, -2, 2, -3, 3]

const byDay = (a: Movement, b: Movement): number => a.day - b.day

/** The runs of rows and sides, oldest first, that share account and amount and lie days apart. */
export function* clustersOf<Row extends Movement, Side extends Movement>(
  rows: Row[],
  sides: Side[]
): Steps<Cluster<Row, Side>[]> {
  const clusters: Cluster<Row, Side>[] = []
  if (sides.length === 0) return clusters
  const sidesByAccount = yield* grouped(sides, side => side.accountId)
  for (const [accountId, ofAccount] of yield* grouped(rows, row => row.accountId)) {
    const sidesByAmount = yield* grouped(sidesByAccount.get(accountId) ?? [], it => it.thousandths)
    const rowsByAmount = yield* grouped(ofAccount, row => row.thousandths)
    yield* each([...rowsByAmount.values()], ofAmount => {
      const rivals = sidesByAmount.get(ofAmount[0].thousandths)
      if (rivals) addRuns(ofAmount.sort(byDay), rivals.sort(byDay), clusters)
    })
  }
  return clusters
}

function addRuns<Row extends Movement, Side extends Movement>(
  rows: Row[],
  sides: Side[],
  clusters: Cluster<Row, Side>[]
): void {
  let row = 0
  let side = 0
  while (row < rows.length && side < sides.length) {
    const firstRow = row
    const firstSide = side
    let reach = Math.min(rows[row].day, sides[side].day)
    for (;;) {
      const next =
        rows[row]?.day <= reach ? rows[row++] : sides[side]?.day <= reach ? sides[side++] : null
      if (!next) break
      reach = Math.max(reach, next.day + MOST_DAYS_APART)
    }
    if (row > firstRow && side > firstSide)
      clusters.push({ rows: rows.slice(firstRow, row), sides: sides.slice(firstSide, side) })
  }
}

/** Pairs one to one: by each test in turn, and under it by each gap in days in turn. */
export function pairClosest<Row extends Movement, Side extends Movement>(
  { rows, sides }: Cluster<Row, Side>,
  tests: Test<Row, Side>[],
  gaps: number[]
): Map<Row, Side> {
  const pairs = new Map<Row, Side>()
  const free = groupBy(sides, side => side.day)
  for (const test of tests) {
    for (const gap of gaps) {
      if (pairs.size === Math.min(rows.length, sides.length)) return pairs
      for (const row of rows) {
        const ofDay = free.get(row.day + gap)
        if (!ofDay || pairs.has(row)) continue
        const index = ofDay.findIndex(side => test(row, side))
        if (index >= 0) pairs.set(row, ofDay.splice(index, 1)[0])
      }
    }
  }
  return pairs
}

/** The closest pairs, unless taking each in date order leaves fewer over. The last test is the least. */
export function pairNearby<Row extends Movement, Side extends Movement>(
  cluster: Cluster<Row, Side>,
  tests: Test<Row, Side>[]
): Map<Row, Side> {
  const closest = pairClosest(cluster, tests, GAPS)
  if (closest.size === Math.min(cluster.rows.length, cluster.sides.length)) return closest

  const inOrder = new Map<Row, Side>()
  const free = groupBy(cluster.sides, side => side.day)
  for (const row of cluster.rows) {
    for (let gap = -MOST_DAYS_APART; gap <= MOST_DAYS_APART && !inOrder.has(row); gap++) {
      const ofDay = free.get(row.day + gap) ?? []
      const index = ofDay.findIndex(side => tests[tests.length - 1](row, side))
      if (index >= 0) inOrder.set(row, ofDay.splice(index, 1)[0])
    }
  }
  return inOrder.size > closest.size ? inOrder : closest
}
