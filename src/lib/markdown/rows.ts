import type { MarkedToken, Token, Tokens } from "marked"

import { startOf } from "@/lib/text"

import { lexBlocks } from "./lexer"
import { PASSAGE_LIMIT } from "./spans"
import { takeBox, withoutTags, withTags } from "./tags"

interface Nesting {
  quotes: number
  lists: number
}

/** Neighbouring lines, read together because emphasis can run from one into the next. */
export type Passage = string[]

/** A paragraph, item or the like. A flat list of them can be drawn a screenful at a time. */
export interface Row extends Nesting {
  id: string
  kind: "text" | "heading" | "code" | "cells" | "rule" | "gap"
  /** Its Markdown, without what marks the block. */
  source: string
  passage?: Passage
  firstLine?: number
  /** A long paragraph takes several rows, with no space between them. */
  joinsAbove?: boolean
  joinsBelow?: boolean
  /** A heading's level. A table's header row has one too. */
  level?: number
  cells?: string[]
  /** On a list item's first row: a bullet or the number as typed. */
  bullet?: string
  /** On a checklist item's first row: where in the body the space or x of its box is. */
  boxAt?: number
}

/** Few enough that editing starts near the line that was tapped. */
const MOST_LINES = 6

/** A line in pieces that fit a passage, broken after a space where there is one. */
function inPieces(line: string): string[] {
  const pieces: string[] = []
  let rest = line
  while (rest.length > PASSAGE_LIMIT) {
    const most = startOf(rest, PASSAGE_LIMIT)
    const length = most.lastIndexOf(" ") + 1 || most.length
    pieces.push(rest.slice(0, length))
    rest = rest.slice(length)
  }
  pieces.push(rest)
  return pieces
}

function inPassages(lines: string[]): Passage[] {
  const passages: Passage[] = []
  let length = Infinity
  for (const line of lines) {
    if (length + line.length > PASSAGE_LIMIT) {
      passages.push([])
      length = 0
    }
    length += line.length + 1
    passages[passages.length - 1].push(line)
  }
  return passages
}

export function readRows(body: string): Row[] {
  const rows: Row[] = []

  function add(kind: Row["kind"], source: string, { quotes, lists }: Nesting): Row {
    const row = { id: String(rows.length), kind, source, quotes, lists }
    rows.push(row)
    return row
  }

  function addLines(kind: Row["kind"], text: string, nesting: Nesting, level?: number): void {
    const first = rows.length
    for (const passage of inPassages(withoutTags(text, body).split("\n").flatMap(inPieces))) {
      for (let firstLine = 0; firstLine < passage.length; firstLine += MOST_LINES) {
        const joinsAbove = rows.length > first
        if (joinsAbove) rows[rows.length - 1].joinsBelow = true
        const source = passage.slice(firstLine, firstLine + MOST_LINES).join("\n")
        Object.assign(add(kind, source, nesting), { passage, firstLine, level, joinsAbove })
      }
    }
  }

  function addItem({ raw, tokens }: Tokens.ListItem, nesting: Nesting): void {
    const first = tokens[0] as MarkedToken | undefined
    const { boxAt, rest } = takeBox(first?.raw ?? "")
    const startsWithText = first?.type === "text" || first?.type === "paragraph"
    const position = rows.length
    if (startsWithText) addLines("text", takeBox(first.text).rest, nesting)
    else if (boxAt !== undefined) addLines("text", rest.trimEnd(), nesting)
    else if (first?.type !== "heading") addLines("text", "", nesting)
    addBlocks(startsWithText || boxAt !== undefined ? tokens.slice(1) : tokens, nesting)
    Object.assign(rows[position], { boxAt, bullet: /^\s*(\d+[.)])/.exec(raw)?.[1] ?? "•" })
  }

  function addTable(table: Tokens.Table, nesting: Nesting): void {
    for (const line of [table.header, ...table.rows]) {
      const cells = line.map(cell => withoutTags(cell.text, body))
      const level = line === table.header ? 1 : undefined
      Object.assign(add("cells", cells[0], nesting), { cells, level })
    }
  }

  function addBlocks(tokens: Token[], nesting: Nesting): void {
    const { quotes, lists } = nesting
    for (const token of tokens as MarkedToken[]) {
      if (token.type === "space") add("gap", "", nesting)
      else if (token.type === "hr") add("rule", "", nesting)
      else if (token.type === "heading") addLines("heading", token.text, nesting, token.depth)
      else if (token.type === "code") addLines("code", token.text.replace(/\n$/, ""), nesting)
      else if (token.type === "table") addTable(token, nesting)
      else if (token.type === "blockquote") addBlocks(token.tokens, { quotes: quotes + 1, lists })
      else if (token.type === "list")
        for (const item of token.items) addItem(item, { quotes, lists: lists + 1 })
      else if ("text" in token && quotes + lists > 0) addLines("text", token.text, nesting)
      // Only the raw text keeps the indents of a plain paragraph's lines.
      else addLines("text", token.raw.trimEnd(), nesting)
    }
  }

  addBlocks(lexBlocks(withTags(body)), { quotes: 0, lists: 0 })
  return rows
}
