import { DAY_MS } from "./days"

/** Calendar days from one `YYYY-MM-DD` to another; below zero if that one is earlier. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}
