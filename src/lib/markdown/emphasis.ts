import { caretAt, splice, type Edit, type Selection } from "./edit"
import { lineAt, linesAround, prefixOf } from "./lines"

export type Emphasis = "bold" | "italic" | "strikethrough"

const MARKS: Record<Emphasis, string> = { bold: "**", italic: "*", strikethrough: "~~" }
/** How far from the selection marks are looked for, which keeps typing in a huge line quick. */
const REACH = 2000
const WORD_BREAK = /[\s*~.,;:!?()[\]"“”]/

/** Where the emphasis has a mark in a stretch of text. Three stars are both bold and italic. */
function marksIn(text: string, start: number, end: number, emphasis: Emphasis): number[] {
  const mark = MARKS[emphasis]
  return Array.from(text.slice(start, end).matchAll(/\\.| \* |\*+|~+/g))
    .filter(([run]) => run === mark || (run === "***" && mark[0] === "*"))
    .map(({ index }) => start + index)
}

/** The selection in its first line's own words: no list marker, outer spaces or marks around it. */
function wordsOf({ text, selection }: Edit): Selection {
  const line = lineAt(text, selection.start)
  let start = Math.max(selection.start, line.start + prefixOf(line).length)
  let end = Math.max(start, Math.min(selection.end, line.end))
  while (start < end && /\s/.test(text[start])) start++
  while (start < end && /\s/.test(text[end - 1])) end--
  // A selection over several lines takes in only one of a line's two marks.
  const loneMark = /^([*~]+)[^*~]+$|^[^*~]+([*~]+)$/.exec(text.slice(start, end))
  start += loneMark?.[1]?.length ?? 0
  end -= loneMark?.[2]?.length ?? 0
  while (end - start > 2 && /[*~]/.test(text[start]) && text[start] === text[end - 1]) {
    start++
    end--
  }
  return { start, end }
}

/** Where the opening and closing marks around the words begin. */
function pairAround(text: string, words: Selection, emphasis: Emphasis): Selection | null {
  const line = lineAt(text, words.start)
  const from = Math.max(line.start + prefixOf(line).length, words.start - REACH)
  const before = marksIn(text, from, words.start, emphasis)
  const after = marksIn(text, words.end, Math.min(line.end, words.end + REACH), emphasis)
  const isInside = before.length % 2 === 1 && after.length > 0
  return isInside ? { start: before[before.length - 1], end: after[0] } : null
}

export function hasEmphasis(edit: Edit, emphasis: Emphasis): boolean {
  return pairAround(edit.text, wordsOf(edit), emphasis) !== null
}

function withoutMarks(edit: Edit, within: Selection, emphasis: Emphasis): Edit {
  const { length } = MARKS[emphasis]
  return marksIn(edit.text, within.start, within.end, emphasis).reduceRight(
    (rest, at) => cut(rest, at, length),
    edit
  )
}

function cut({ text, selection }: Edit, at: number, length: number): Edit {
  const moved = (position: number): number => Math.max(Math.min(position, at), position - length)
  return {
    text: splice(text, { start: at, end: at + length }, ""),
    selection: { start: moved(selection.start), end: moved(selection.end) },
  }
}

function clear(edit: Edit, emphasis: Emphasis): Edit {
  const words = wordsOf(edit)
  const pair = pairAround(edit.text, words, emphasis)
  if (!pair) return edit
  const { length } = MARKS[emphasis]
  const opened = cut({ text: edit.text, selection: words }, pair.end, length)
  return cut(withoutMarks(opened, words, emphasis), pair.start, length)
}

function wrap(edit: Edit, emphasis: Emphasis): Edit {
  if (hasEmphasis(edit, emphasis)) return edit
  const mark = MARKS[emphasis]
  const words = wordsOf(edit)
  const { text, selection } = withoutMarks({ text: edit.text, selection: words }, words, emphasis)
  return {
    text: splice(text, selection, mark + text.slice(selection.start, selection.end) + mark),
    selection: { start: selection.start + mark.length, end: selection.end + mark.length },
  }
}

function toggleAtCaret(edit: Edit, emphasis: Emphasis): Edit {
  const { text } = edit
  const mark = MARKS[emphasis]
  const caret = wordsOf(edit).start
  const pair = pairAround(text, caretAt(caret), emphasis)
  if (!pair) {
    let [start, end] = [caret, caret]
    while (start > 0 && !WORD_BREAK.test(text[start - 1])) start--
    while (end < text.length && !WORD_BREAK.test(text[end])) end++
    const wrapped = wrap({ text, selection: { start, end } }, emphasis)
    return { text: wrapped.text, selection: caretAt(caret + mark.length) }
  }
  const typed = text.slice(pair.start, caret)
  if (pair.end !== caret || !/[^\s*~]/.test(typed)) return clear(edit, emphasis)
  // At the end of what was just typed, the caret steps out. A closing mark can't follow a space.
  const words = typed.trimEnd()
  const end = caret + mark.length
  return {
    text: splice(text, { start: pair.start, end }, words + mark + typed.slice(words.length)),
    selection: caretAt(end),
  }
}

/** Sets or clears the emphasis of the selection, line by line, or of the word at the caret. */
export function toggleEmphasis(edit: Edit, emphasis: Emphasis): Edit {
  const { start, end } = edit.selection
  if (start === end) return toggleAtCaret(edit, emphasis)

  const bounds = linesAround(edit)
  let lineStart = bounds.start
  const lines = edit.text
    .slice(bounds.start, bounds.end)
    .split("\n")
    .map((text): Edit => {
      const within = (at: number): number => Math.max(0, Math.min(text.length, at - lineStart))
      const selection = { start: within(start), end: within(end) }
      lineStart += text.length + 1
      return { text, selection: wordsOf({ text, selection }) }
    })
  const hasWords = ({ selection }: Edit): boolean => selection.end > selection.start
  const isOn = lines.filter(hasWords).every(line => hasEmphasis(line, emphasis))
  const changed = lines.map(line => (hasWords(line) ? (isOn ? clear : wrap)(line, emphasis) : line))
  const joined = changed.map(line => line.text).join("\n")
  const last = changed[changed.length - 1]
  return {
    text: splice(edit.text, bounds, joined),
    selection: {
      start: bounds.start + changed[0].selection.start,
      end: bounds.start + joined.length - last.text.length + last.selection.end,
    },
  }
}
