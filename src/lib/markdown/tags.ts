// The parser reports no positions. So each `[ ]` that might be a checkbox is swapped for a tag that
// holds its position, and the parser settles which of them start a list item.

/** A Unicode noncharacter, reserved for a program's own use. */
const EDGE = "\ufdd0"
const TAG = /\ufdd0(\d*)\ufdd0/g
const LEADING_TAG = /^\ufdd0(\d+)\ufdd0[ \t]*/

const MARKER = String.raw`(?:[-*+]|\d{1,9}[.)])[ \t]`
const CONTAINER = String.raw`[ \t]*(?:>|${MARKER})`

export const POSSIBLE_BOX = new RegExp(
  String.raw`^((?:${CONTAINER}){0,11}?[ \t]*${MARKER}+)\[[ xX]\](?=\s|$)`,
  "gm"
)

// Nesting or columns past all reason would stall the parser. An empty tag makes such a line text.
const EXCESSIVE = new RegExp(
  String.raw`^(?=(?:${CONTAINER}){13}|[ \t]{48}${CONTAINER}|(?:[^|\n]*\|){34})`,
  "gm"
)

export function withTags(body: string): string {
  return body
    .replaceAll(EDGE, "\ufffd")
    .replace(
      POSSIBLE_BOX,
      (_, prefix: string, at: number) => `${prefix}${EDGE}${at + prefix.length + 1}${EDGE}`
    )
    .replace(/\r\n?/g, "\n")
    .replace(EXCESSIVE, EDGE + EDGE)
}

/** Splits off the checkbox that starts a list item's text. */
export function takeBox(text: string): { boxAt?: number; rest: string } {
  const tag = LEADING_TAG.exec(text)
  return tag ? { boxAt: Number(tag[1]), rest: text.slice(tag[0].length) } : { rest: text }
}

export function withoutTags(text: string, body: string): string {
  return text.includes(EDGE)
    ? text.replace(TAG, (_, at: string) => at && `[${body[Number(at)]}]`)
    : text
}
