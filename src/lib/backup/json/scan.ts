import { MEGABYTE } from "@/lib/files/size"

import { Refusal } from "../refusal"

// Above the longest note with every character escaped, and below the largest row Android can read.
export const MAX_VALUE_BYTES = 1.5 * MEGABYTE
const MAX_DEPTH = 16

export const UNFINISHED = -1

const MARK = /["[\]{}]/g
const AFTER_WORD = /[ \t\r\n,\]}]/g

/**
 * Where the JSON value at `start` ends, if it does so within the text. It jumps between quotes and
 * brackets with the engine's own searches, and leaves checking the syntax to `JSON.parse`.
 */
export function endOfValue(text: string, start: number): number {
  const first = text[start]
  const isNest = first === "{" || first === "["
  const end = (isNest ? endOfNest : first === '"' ? endOfString : endOfWord)(text, start)
  if ((end === UNFINISHED ? text.length : end) - start > MAX_VALUE_BYTES)
    throw new Refusal("oversized")
  return end
}

function endOfWord(text: string, start: number): number {
  AFTER_WORD.lastIndex = start + 1
  return AFTER_WORD.test(text) ? AFTER_WORD.lastIndex - 1 : UNFINISHED
}

function endOfString(text: string, start: number): number {
  for (let at = text.indexOf('"', start + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0
    while (text[at - backslashes - 1] === "\\") backslashes++
    if (backslashes % 2 === 0) return at + 1
  }
  return UNFINISHED
}

function endOfNest(text: string, start: number): number {
  let depth = 0
  for (let at = start; at !== UNFINISHED;) {
    MARK.lastIndex = at
    if (!MARK.test(text)) break
    at = MARK.lastIndex
    const mark = text[at - 1]
    if (mark === '"') at = endOfString(text, at - 1)
    else depth += mark === "{" || mark === "[" ? 1 : -1
    if (depth === 0) return at
    if (depth > MAX_DEPTH) throw new Refusal("tooDeep")
  }
  return UNFINISHED
}
