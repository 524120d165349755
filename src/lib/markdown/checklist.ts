import { caretAt, splice } from "./edit"
import { lineAt, nextPrefix } from "./lines"
import { readRows } from "./rows"
import { POSSIBLE_BOX } from "./tags"

export interface Progress {
  done: number
  total: number
}

export const isTicked = (body: string, boxAt: number): boolean => body[boxAt] !== " "

export function setTicked(body: string, boxAt: number, ticked: boolean): string {
  return splice(body, { start: boxAt, end: boxAt + 1 }, ticked ? "x" : " ")
}

/** The position of every checkbox. Unindented items away from code need no parser to confirm them. */
function findBoxes(body: string): number[] {
  const possible = Array.from(body.matchAll(POSSIBLE_BOX))
  if (possible.length === 0) return []
  if (possible.every(([, prefix]) => prefix.length === 2) && !/```|~~~|[\u2028\u2029]/.test(body))
    return possible.map(({ index }) => index + "- [".length)
  return readRows(body).flatMap(row => row.boxAt ?? [])
}

export function checklistProgress(body: string): Progress {
  const boxes = findBoxes(body)
  return { done: boxes.filter(at => isTicked(body, at)).length, total: boxes.length }
}

/** Adds an item to the end of the last checklist, or starts one at the end of the body. */
export function withItem(body: string, item: string): string {
  const words = item.trim().replace(/\s+/g, " ")
  if (words === "") return body
  const lineEnd = body.includes("\r\n") ? "\r\n" : "\n"
  const lastBox = findBoxes(body).at(-1)
  if (lastBox === undefined)
    return `${body}${body === "" || body.endsWith("\n") ? "" : lineEnd}- [ ] ${words}`

  const last = lineAt(body, lastBox)
  const details = /^(?:\r?\n[ \t]+\S.*)*/.exec(body.slice(last.end))?.[0] ?? ""
  const prefix = nextPrefix({ ...last, indent: "", bullet: last.bullet || "- ", box: "[ ] " })
  return splice(body, caretAt(last.end + details.length), lineEnd + prefix + words)
}
