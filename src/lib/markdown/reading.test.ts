import fc from "fast-check"
import { expect, it } from "vitest"

import { checklistProgress, setTicked, withItem } from "./checklist"
import { createRowReader, endOfRow, opensForReading, spansOf, wordsAround } from "./reading"
import { readRows } from "./rows"
import { linksIn, wordsIn } from "./spans"

const linesOf = body => readRows(body).flatMap(row => wordsIn(spansOf(row)).split("\n"))
const boxesOf = body => readRows(body).filter(row => row.boxAt !== undefined)

const prefixes = ["", "", " ", "  ", "    ", "\t", "> ", "> > ", ">   ", "- ", "1. "]
const starts = ["- [ ] ", "- [x] ", "* [X] ", "2. [ ] ", "- ", "# ", "", "[ ] ", "`", "| a | "]
const wholeLines = ["", "```", "~~~", "---", "===", "<div>", "|-|-|", "|-|", "- [ ]", "- [ ] same"]
const bodies = fc
  .tuple(
    fc.array(
      fc.tuple(
        fc.constantFrom(...prefixes),
        fc.constantFrom(...starts.map(start => `${start}w@w`), ...wholeLines)
      ),
      { maxLength: 10 }
    ),
    fc.constantFrom("\n", "\r\n")
  )
  .map(([lines, end]) => lines.map((parts, at) => parts.join("").replace("@", at)).join(end))

it("gives each checkbox the place of its own line, and shows every word once", () => {
  fc.assert(
    fc.property(bodies, body => {
      const boxes = boxesOf(body)
      for (const { boxAt, source } of boxes) {
        const [, rest] = /^\[[ xX]\](.*)/.exec(body.slice(boxAt - 1))
        expect(source.split("\n")[0].trim()).toBe(rest.trim())
      }
      const places = boxes.map(row => row.boxAt)
      expect(places).toEqual([...new Set(places)].sort((a, b) => a - b))
      expect(checklistProgress(body).total).toBe(boxes.length)
      const shown = linesOf(body).join()
      expect(shown).not.toContain("\ufdd0")
      if (!body.includes("|-|")) expect(shown.match(/w\dw/g)).toEqual(body.match(/w\dw/g))
    }),
    { numRuns: 400 }
  )
})

it("ticks one of several equal lines and leaves look-alikes in code", () => {
  const lines = [
    "```",
    "- [ ] a",
    "```",
    "",
    "    - [ ] a",
    "",
    "- [ ] a",
    "  - [ ] a",
    "> - [ ] a",
  ]
  const body = lines.join("\r\n")
  expect(boxesOf(body).map(({ boxAt }) => setTicked(body, boxAt, true))).toEqual(
    [6, 7, 8].map(at => lines.with(at, lines[at].replace("[ ]", "[x]")).join("\r\n"))
  )
  expect(linesOf(body).filter(Boolean)).toEqual(["- [ ] a", "- [ ] a", "a", "a", "a"])
})

it("keeps its rows over a tick, and not over another change", () => {
  const read = createRowReader()
  const rows = read("- [ ] a b")
  expect(read("- [x] a b")).toBe(rows)
  expect(read("- [x] axb")[0].source).toBe("axb")
})

it.each([
  "one\ntwo\n  three",
  "<b>चाय & ₹</b> &amp; &#65;\n<script>alert(1)</script>\n<!-- kept -->",
  "[1]: see page 4\n[pin]: 4471",
  "about ~5~ or 2 * 3 * 4, snake_case_name",
  "Total\n--",
])("reads %j as typed", body => {
  expect(linesOf(body)).toEqual(body.split("\n"))
})

it("reads blocks, and emphasis across a line break", () => {
  const rows = readRows("## Plan\n7. **a\n   b** *c*\n3. ~~d~~\n\n| x | y |\n|-|-|\n| 1 | 2 |")
  expect(rows).toMatchObject([
    { kind: "heading", level: 2 },
    { bullet: "7." },
    { bullet: "3." },
    { kind: "gap" },
    { cells: ["x", "y"] },
    { cells: ["1", "2"] },
  ])
  expect(spansOf(rows[1])).toEqual([
    { text: "a", isBold: true },
    { text: "\n" },
    { text: "b", isBold: true },
    { text: " " },
    { text: "c", isItalic: true },
  ])
})

it("offers only web, mail and telephone links", () => {
  const [row] = readRows("[a](javascript:x) [b](file:///c) ![pic](https://example.com/p.png)")
  expect(linksIn(spansOf(row))).toEqual(["https://example.com/p.png"])
})

it.each(["> ", "- ", "*a ", "**a _b ", "[", "`a ``", "|a", "😀", " ", "1. "])(
  "gets to the end of a full note of %j",
  unit => {
    const lines = linesOf(`${unit.repeat(100_000 / unit.length)} end`)
    expect(lines.at(-1)).toMatch(/end$/)
    expect(lines.every(line => line.isWellFormed())).toBe(true)
  }
)

it.each([
  ["", "- [ ] new"],
  ["Shop", "Shop\n- [ ] new"],
  ["* [x] a\n  note\n\n#tag", "* [x] a\n  note\n* [ ] new\n\n#tag"],
  ["- [ ] a\r\n  - [ ] b\r\n", "- [ ] a\r\n  - [ ] b\r\n- [ ] new\r\n"],
  ["1. [ ] a\n```\n- [ ] b\n```", "1. [ ] a\n2. [ ] new\n```\n- [ ] b\n```"],
])("adds an item to %j", (body, expected) => {
  expect(withItem(body, " new ")).toBe(expected)
})

it("finds the end of the second of two equal lines", () => {
  const body = "# same\n\n- same\n- last"
  const rows = readRows(body)
  expect(body.slice(endOfRow(body, rows, rows[2]))).toBe("\n- last")
})

it("draws a long paragraph as joined rows, with emphasis running through them", () => {
  const body = `> **${"a\n> ".repeat(6)}b**\n\nlast`
  const rows = readRows(body)
  expect(rows).toMatchObject([
    { joinsBelow: true },
    { joinsAbove: true },
    {},
    { joinsAbove: false },
  ])
  expect(spansOf(rows[1])).toEqual([{ text: "b", isBold: true }])
  for (const row of rows.slice(0, 2)) expect(wordsAround(rows, row)).toBe(`${"a\n".repeat(6)}b`)
  expect(body.slice(endOfRow(body, rows, rows[1]))).toBe("\n\nlast")
})

it("opens formatted and long notes for reading", () => {
  const notes = ["- [ ] a", "x\n# a", "a **b**", "a\n".repeat(9000), "#tag - 2 ** 3", "- milk"]
  expect(notes.map(opensForReading)).toEqual([true, true, true, true, false, false])
})
