import { useDeferredValue, useState } from "react"

import { createRowReader } from "@/lib/markdown/reading"
import type { Row } from "@/lib/markdown/rows"
import { startOf } from "@/lib/text"

const FIRST_SCREEN_LENGTH = 3000

/** A body's rows for reading. The start of a long one is drawn before the rest is read. */
export function useRows(body: string): Row[] {
  const [read] = useState(createRowReader)
  const isWhole = useDeferredValue(true, false)
  return read(isWhole ? body : startOf(body, FIRST_SCREEN_LENGTH))
}
