import type { MarkedToken, Token } from "marked"

import { startOf } from "@/lib/text"

import { lexInline } from "./lexer"

/** The most text that is read for emphasis at once. The work can grow with its square. */
export const PASSAGE_LIMIT = 2000

interface Look {
  isBold?: boolean
  isItalic?: boolean
  isStruck?: boolean
  isCode?: boolean
  href?: string
}

export interface Span extends Look {
  text: string
}

const TRAITS = ["isBold", "isItalic", "isStruck", "isCode", "href"] as const
const LOOKS = { strong: { isBold: true }, em: { isItalic: true }, del: { isStruck: true } }

/** The styled runs of each line of a passage. An image is only ever a link to its address. */
export function readSpans(passage: string): Span[][] {
  const lines: Span[][] = [[]]

  function add(text: string, look: Look): void {
    text.split("\n").forEach((part, index) => {
      if (index > 0) lines.push([])
      const spans = lines[lines.length - 1]
      const last = spans.at(-1)
      if (last && TRAITS.every(trait => last[trait] === look[trait])) last.text += part
      else if (part) spans.push({ ...look, text: part })
    })
  }

  function walk(tokens: Token[], look: Look): void {
    for (const token of tokens as MarkedToken[]) {
      if (token.type === "strong" || token.type === "em" || token.type === "del")
        walk(token.tokens, { ...look, ...LOOKS[token.type] })
      else if (token.type === "link" && token.text)
        walk(token.tokens, { ...look, href: token.href })
      else if (token.type === "link" || token.type === "image")
        add(token.text || token.href, { href: token.href, ...look })
      else if (token.type === "codespan") add(token.text, { ...look, isCode: true })
      else add(token.type === "escape" ? token.text : token.raw, look)
    }
  }

  walk(lexInline(passage), {})
  return lines
}

export const wordsIn = (spans: readonly Span[]): string => spans.map(span => span.text).join("")

/** The start of one line without its marks. */
export function plainWords(line: string): string {
  return wordsIn(readSpans(startOf(line, PASSAGE_LIMIT))[0]).trim()
}

/** The addresses that are safe to hand to the phone: web, mail and telephone. */
export function linksIn(spans: readonly Span[]): string[] {
  const addresses = spans.map(span => span.href ?? "")
  return [...new Set(addresses.filter(href => /^(https?:\/\/|mailto:|tel:)/i.test(href)))]
}
