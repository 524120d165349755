import { inBatches } from "./lists"

export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>

/** Runs jobs one at a time, in order. A failed job doesn't stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve()
  return job => {
    const result = last.then(job)
    last = result.catch(() => undefined)
    return result
  }
}

/** Long work awaits this between its steps, and now and then the screen gets to draw. */
export type Pacer = () => Promise<void>

const SLICE_MS = 8

/** Pauses once a slice of time is used up. Timers stop in the background, and so does the work. */
export function createPacer(): Pacer {
  let sliceStart = performance.now()
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return
    await new Promise(resolve => setTimeout(resolve, 0))
    sliceStart = performance.now()
  }
}

const STEPS_PER_SLICE = 8

/** Awaits `pause` after every few steps. It needs no timer, so the work goes on in the background. */
export function createStepPacer(pause: () => Promise<unknown>): Pacer {
  let steps = 0
  return async () => {
    if (++steps % STEPS_PER_SLICE === 0) await pause()
  }
}

const ITEMS_PER_STEP = 250

export async function forEachPaced<Item>(
  items: readonly Item[],
  pace: Pacer,
  visit: (item: Item) => void
): Promise<void> {
  for (const batch of inBatches(items, ITEMS_PER_STEP)) {
    batch.forEach(visit)
    if (batch.length === ITEMS_PER_STEP) await pace()
  }
}
