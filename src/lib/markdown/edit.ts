export interface Selection {
  start: number
  end: number
}

/** A text and what is selected in it. */
export interface Edit {
  text: string
  selection: Selection
}

export interface Difference {
  at: number
  removed: string
  inserted: string
}

export const caretAt = (at: number): Selection => ({ start: at, end: at })

export function splice(text: string, { start, end }: Selection, inserted: string): string {
  return text.slice(0, start) + inserted + text.slice(end)
}

/** The greatest length up to `limit` over which two texts agree, found by halving. */
function agreedLength(limit: number, agree: (from: number, to: number) => boolean): number {
  let [low, high] = [0, limit]
  while (low < high) {
    const middle = (low + high + 1) >>> 1
    if (agree(low, middle)) low = middle
    else high = middle - 1
  }
  return low
}

/** The one stretch that changed. Among repeated characters, the `caret` after the change settles where. */
export function difference(before: string, after: string, caret: number = 0): Difference {
  const shorter = Math.min(before.length, after.length)
  const tail = agreedLength(Math.min(shorter, after.length - caret), (from, to) =>
    before.endsWith(after.slice(after.length - to, after.length - from), before.length - from)
  )
  const at = agreedLength(shorter - tail, (from, to) =>
    before.startsWith(after.slice(from, to), from)
  )
  return {
    at,
    removed: before.slice(at, before.length - tail),
    inserted: after.slice(at, after.length - tail),
  }
}
