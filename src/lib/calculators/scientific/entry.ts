import { MAX_EXPRESSION_LENGTH } from "../limits"

/** The expression being typed, and its cursor or selection. */
export interface Entry {
  text: string
  selection: { start: number; end: number }
}

const CONTINUES_RESULT = /^[+−×÷^!%]/
const LAST_KEY = /(?:(?:a?(?:sin|cos|tan)|sqrt|ln|log|exp|abs|√)\(|ans|[^])$/iu

export function entryOf(before: string, after: string = ""): Entry {
  return { text: before + after, selection: { start: before.length, end: before.length } }
}

export function insert(entry: Entry, keyed: string): Entry {
  const { text, selection } = entry
  const before = text.slice(0, selection.start)
  const after = text.slice(selection.end)
  const next = entryOf(before + joint(before, keyed) + keyed, joint(keyed, after) + after)
  return next.text.length > MAX_EXPRESSION_LENGTH ? entry : next
}

// Keyed as 2, e, +, 3, the constant would read as the exponent of 2e+3.
function joint(left: string, right: string): string {
  return /[\d.,]$/.test(left) && right.startsWith("e") ? "×" : ""
}

/** The first key after a result: an operator carries on from it, anything else starts afresh. */
export function startAfterResult(keyed: string): Entry {
  return entryOf(CONTINUES_RESULT.test(keyed) ? `Ans${keyed}` : keyed)
}

/** Inserts a whole number, in brackets where it would run into its neighbours or lose its sign. */
export function insertNumber(entry: Entry, digits: string): Entry {
  const { text, selection } = entry
  const neighbours = text.charAt(selection.start - 1) + text.charAt(selection.end)
  return insert(entry, /[\d.,]/.test(neighbours) || digits.startsWith("-") ? `(${digits})` : digits)
}

/** Removes the selection, or else what one key put before the cursor. */
export function erase({ text, selection: { start, end } }: Entry): Entry {
  const before = text.slice(0, start)
  return entryOf(start === end ? before.replace(LAST_KEY, "") : before, text.slice(end))
}

export function withBracketsClosed(text: string): string {
  const unclosed = text.split("(").length - text.split(")").length
  return text.trim() + ")".repeat(Math.max(0, unclosed))
}
