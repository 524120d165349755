import fc from "fast-check"
import { expect, it } from "vitest"

import { difference } from "./edit"
import { continueList, restoreMarker } from "./lines"
import { hasStyle, toggleStyle } from "./styles"

// One bar marks the caret, and two a selection.
function read(marked) {
  const [start, last] = [marked.indexOf("|"), marked.lastIndexOf("|")]
  return { text: marked.replaceAll("|", ""), selection: { start, end: Math.max(start, last - 1) } }
}

function write({ text, selection: { start, end } }) {
  const selected = start === end ? "" : `${text.slice(start, end)}|`
  return `${text.slice(0, start)}|${selected}${text.slice(end)}`
}

it.each([
  ["bold", "a |big |cat", "a **|big|** cat"],
  ["bold", "a bi|g cat", "a **bi|g** cat"],
  ["bold", "a |**big**| cat", "a |big| cat"],
  ["bold", "**two wo|rds**", "two wo|rds"],
  ["bold", "a |", "a **|**"],
  ["bold", "a **|**", "a |"],
  ["bold", "**typed |**", "**typed** |"],
  ["bold", "|a **b** c|", "**|a b c|**"],
  ["bold", "|- a\r\n\r\n- [ ] b|", "- **|a**\r\n\r\n- [ ] **b|**"],
  ["italic", "**|a|**", "***|a|***"],
  ["italic", "***|a|***", "**|a|**"],
  ["italic", "* 2 * 3 |a|", "* 2 * 3 *|a|*"],
  ["strikethrough", "|- चाय", "- ~~|चाय~~"],
  ["heading", "a|", "# a|"],
  ["heading", "# a|", "## a|"],
  ["heading", "### a|", "a|"],
  ["quote", "|a\n> b|", "> |a\n> b|"],
  ["list", "|\nb", "- |\nb"],
  ["list", "|a\n\nb\n|c", "- |a\n\n- b\n|c"],
  ["list", "- [x] a|", "- a|"],
  ["checklist", "  1. a|", "  1. [ ] a|"],
  ["checklist", "> - [x] |a", "> |a"],
])("%s turns %j into %j", (style, before, after) => {
  expect(write(toggleStyle(read(before), style))).toBe(after)
})

it("sets a style on any selection of plain words, and a second tap clears it", () => {
  const styles = fc.constantFrom("bold", "italic", "strikethrough", "quote", "list", "checklist")
  const texts = fc.array(fc.constantFrom("tea", "a b", "चाय cup"), { minLength: 1 })
  fc.assert(
    fc.property(texts, fc.nat(), fc.nat(), styles, (lines, from, length, style) => {
      const text = lines.join("\n")
      const start = from % text.length
      fc.pre(/\S/.test(text[start]))
      const selection = { start, end: start + 1 + (length % (text.length - start)) }
      const styled = toggleStyle({ text, selection }, style)
      expect(hasStyle(styled, style)).toBe(true)
      expect(toggleStyle(styled, style).text).toBe(text)
    })
  )
})

it.each([
  ["- a|", "- a\n- |"],
  ["- a|\n- b", "- a\n- |\n- b"],
  ["- a|b", "- a\n- |b"],
  ["  9) [x] a|", "  9) [x] a\n  10) [ ] |"],
  ["> a|", "> a\n> |"],
  ["- a\n- [ ] |", "- a\n\n|"],
  ["- a\n  - |", "- a\n- |"],
  ["- a\n|", null],
  ["- a\n|- b", null],
  ["-5 degrees|", null],
])("Enter in %j gives %j", (before, after) => {
  const { text, selection } = read(before)
  const continued = continueList(text, before.replace("|", "\n"), selection.start + 1)
  expect(continued && write(continued)).toBe(after)
})

it("takes neither a paste nor a deletion for Enter", () => {
  expect(continueList("", "- a\n- b\n", 8)).toBeNull()
  expect(continueList("- a\n-", "- a\n", 4)).toBeNull()
})

it("finds a difference that leads from one text to the other", () => {
  const texts = fc.string({ unit: fc.constantFrom("a", "b", "\n") })
  fc.assert(
    fc.property(texts, texts, fc.nat(12), (before, after, caret) => {
      const { at, removed, inserted } = difference(before, after, caret)
      expect(before.slice(0, at) + inserted + before.slice(at + removed.length)).toBe(after)
    })
  )
})

it.each([
  ["- [x] a\n- [ ] |", "- [x] a\nb|", "- [x] a\n- [ ] b|"],
  ["1. a\n2. b|\nend", "1. a\nbc|\nend", "1. a\n2. bc|\nend"],
  ["- a\n- |", "- a\n- b|", null],
  ["- a\n- |", "- a\n-|", null],
  ["- a\n|- |", "- a\nb|", null],
  ["- a|\n- b", "- a\n|\n- b", null],
])("after %j, a field that reports %j is corrected to %j", (before, after, expected) => {
  const { text, selection } = read(after)
  const restored = restoreMarker(read(before), text, selection.end)
  expect(restored && write(restored)).toBe(expected)
})
