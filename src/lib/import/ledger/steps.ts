import { inBatches } from "@/lib/lists"
import type { ReportProgress } from "@/lib/progress"

/** Long work that can pause at each `yield`. A number says what share of it is done. */
export type Steps<Result = void> = Generator<number | void, Result, void>

const ITEMS_PER_STEP = 500

export function* each<Item>(items: readonly Item[], visit: (item: Item) => unknown): Steps {
  for (const batch of inBatches(items, ITEMS_PER_STEP)) {
    for (const item of batch) visit(item)
    yield
  }
}

export function* grouped<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key
): Steps<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>()
  yield* each(items, item => {
    const key = keyOf(item)
    if (!groups.get(key)?.push(item)) groups.set(key, [item])
  })
  return groups
}

export async function inSlices<Result>(
  steps: Steps<Result>,
  report: ReportProgress
): Promise<Result> {
  for (let share = 0; ; await report(share)) {
    const step = steps.next()
    if (step.done) return step.value
    share = step.value ?? share
  }
}
