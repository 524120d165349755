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

const SLICE_MS = 8

/** Await the result between steps of long work: it lets the screen draw once a slice is used up. */
export function createPacer(): () => Promise<void> {
  let sliceStart = performance.now()
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return
    await new Promise(resolve => setTimeout(resolve, 0))
    sliceStart = performance.now()
  }
}
