import { useState } from "react"

/** Many screenfuls. A list places every row that it is given, even those that it doesn't draw. */
const FIRST_ROWS = 200

/** How many rows to list. It doubles on request, and starts again with each new `subject`. */
export function useGrowingLimit(
  subject: string,
  first: number = FIRST_ROWS
): [limit: number, grow: () => void] {
  const [grown, setGrown] = useState({ subject, limit: first })
  const limit = grown.subject === subject ? grown.limit : first
  return [limit, () => setGrown({ subject, limit: limit * 2 })]
}
