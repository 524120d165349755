import { DAY_MS, MINUTE_MS } from "./days"

const STEP_MS = 14 * DAY_MS
const YEAR_MS = 366 * DAY_MS

const offsetAt = (instant: number): number => -new Date(instant).getTimezoneOffset() * MINUTE_MS

/** Tells whether a clock change in the coming year skips or repeats a time of day (`HH:mm`). */
export function findUnsteadyTimes(now: Date): (time: string) => boolean {
  const spans: { start: number; length: number }[] = []
  const first = now.getTime() - (now.getTime() % DAY_MS) - DAY_MS
  for (let from = first; from < first + YEAR_MS; from += STEP_MS) {
    const [before, after] = [offsetAt(from), offsetAt(from + STEP_MS)]
    if (before === after) continue
    const start = (changeBetween(from, from + STEP_MS) + Math.min(before, after)) % DAY_MS
    spans.push({ start, length: Math.abs(after - before) })
  }
  return time => {
    const sinceMidnight = Date.parse(`1970-01-01T${time}:00Z`)
    return spans.some(({ start, length }) => (sinceMidnight - start + DAY_MS) % DAY_MS < length)
  }
}

function changeBetween(from: number, to: number): number {
  if (to - from <= MINUTE_MS) return to
  const middle = from + Math.floor((to - from) / MINUTE_MS / 2) * MINUTE_MS
  return offsetAt(middle) === offsetAt(from)
    ? changeBetween(middle, to)
    : changeBetween(from, middle)
}
