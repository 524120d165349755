import { startOf } from "@/lib/text"

import { fold } from "./fold"

// Neither parts a letter from its accents or vowel signs, nor halves an emoji.
const BLOCKS = /[\s\S]{1,64}\p{M}*/gu
const LETTERS = /[\s\S]\p{M}*/gu

/** A match that starts later than this might fall outside a narrow row. */
const IN_VIEW = 24
const LEAD_IN = 16
const EXCERPT_LENGTH = 200

/** A text beside its folded form. Folding changes lengths, so places are matched block by block. */
export interface Passage {
  text: string
  folded: string
  blocks: string[]
  foldedLengths: number[]
}

export interface Run {
  text: string
  isMatch: boolean
}

type Range = [start: number, end: number]

export function passageOf(text: string): Passage {
  const blocks = text.match(BLOCKS) ?? []
  const folded = blocks.map(fold)
  return { text, folded: folded.join(""), blocks, foldedLengths: folded.map(each => each.length) }
}

/** The letter of the text that a place in the folded text came from. */
function letterAt({ blocks, foldedLengths }: Passage, place: number): Range {
  let [block, start, left] = [0, 0, place]
  for (; left >= foldedLengths[block]; block++) {
    left -= foldedLengths[block]
    start += blocks[block].length
  }
  for (const letter of blocks[block].match(LETTERS) ?? []) {
    left -= fold(letter).length
    if (left < 0) return [start, start + letter.length]
    start += letter.length
  }
  return [start, start]
}

function matchesIn(passage: Passage, term: string): Range[] {
  const { folded } = passage
  const ranges: Range[] = []
  for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length))
    ranges.push([letterAt(passage, at)[0], letterAt(passage, at + term.length - 1)[1]])
  return ranges
}

/** The whole text, cut where matches of the folded terms start and end. */
export function highlight(text: string, terms: readonly string[]): Run[] {
  const passage = passageOf(text)
  const marks = new Uint8Array(text.length)
  for (const term of terms) matchesIn(passage, term).forEach(range => marks.fill(1, ...range))
  const runs: Run[] = []
  for (let start = 0, end = 1; end <= text.length; end++) {
    if (marks[end] === marks[start]) continue
    runs.push({ text: text.slice(start, end), isMatch: marks[start] === 1 })
    start = end
  }
  return runs
}

/** Where in the text the earliest match starts. */
export function firstMatch(passage: Passage, terms: readonly string[]): number | undefined {
  const places = terms.map(term => passage.folded.indexOf(term)).filter(place => place >= 0)
  return places.length > 0 ? letterAt(passage, Math.min(...places))[0] : undefined
}

/** A line's worth of the text, starting shortly before its first match. */
export function excerpt(passage: Passage, terms: readonly string[]): string {
  const { text } = passage
  const at = firstMatch(passage, terms) ?? 0
  const before = text.slice(0, at).trimStart()
  // The lead-in starts at a word where there is one, and otherwise at a whole letter.
  const leadIn =
    before.length <= IN_VIEW
      ? before
      : `…${before.slice(-LEAD_IN).replace(/^\S*\s+|^[\udc00-\udfff\p{M}]+/u, "")}`
  return (leadIn + startOf(text.slice(at).trimStart(), EXCERPT_LENGTH)).replace(/\s+/g, " ").trim()
}
