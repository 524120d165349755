import { caretAt, difference, splice, type Edit, type Selection } from "./edit"

/** A line in the order of its parts. Each is empty where the line lacks it. */
export interface Line {
  quote: string
  indent: string
  /** A list's dash or number. */
  bullet: string
  box: string
  heading: string
  text: string
}

const PREFIX =
  /^((?: {0,3}> ?){0,20})([ \t]*)(?:((?:[-*+]|\d{1,9}[.)])[ \t]+)(\[[ xX]\](?: |(?=\r?$)))?)?(#{1,6} +)?/

export function splitLine(line: string): Line {
  const [prefix = "", quote = "", indent = "", bullet = "", box = "", heading = ""] =
    PREFIX.exec(line) ?? []
  return { quote, indent, bullet, box, heading, text: line.slice(prefix.length) }
}

export function prefixOf({ quote, indent, bullet, box, heading }: Line): string {
  return quote + indent + bullet + box + heading
}

/** The whole lines that a selection touches, without the last one's line end. */
export function linesAround({ text, selection: { start, end } }: Edit): Selection {
  const lineEnd = text.indexOf("\n", end > start ? end - 1 : end)
  return {
    start: start === 0 ? 0 : text.lastIndexOf("\n", start - 1) + 1,
    end: lineEnd < 0 ? text.length : lineEnd - Number(text[lineEnd - 1] === "\r"),
  }
}

export function lineAt(text: string, at: number): Line & Selection {
  const bounds = linesAround({ text, selection: caretAt(at) })
  return { ...splitLine(text.slice(bounds.start, bounds.end)), ...bounds }
}

/** What starts the item after this one. */
export function nextPrefix({ quote, indent, bullet, box }: Line): string {
  const next = bullet.replace(/\d+/, number => String(Number(number) + 1))
  return quote + indent + next + (box && "[ ] ")
}

/** If the change was Enter in a list or quote: the next item begun, or an empty one ended. */
export function continueList(before: string, typed: string, caret: number): Edit | null {
  if (typed[caret - 1] !== "\n") return null
  // A keyboard may correct the last word in the same change.
  if (!/^\S*\n$/.test(difference(before, typed, caret).inserted)) return null
  const line = lineAt(typed, caret - 1)
  if (!line.bullet && !line.quote) return null

  const rest = lineAt(typed, caret)
  if (line.text.trim() !== "" || rest.end > rest.start) {
    const prefix = nextPrefix(line)
    return {
      text: splice(typed, caretAt(caret), prefix),
      selection: caretAt(caret + prefix.length),
    }
  }
  const isNested = line.bullet !== "" && line.indent !== ""
  // Without a blank line, Markdown would count what follows as part of the last item.
  const exit = isNested ? prefixOf({ ...line, indent: "" }) : line.start > 0 ? "\n" : ""
  return {
    text: splice(typed, { start: line.start, end: caret }, exit),
    selection: caretAt(line.start + exit.length),
  }
}

/**
 * A phone ignores the app's change to a field if another key got there first. If that key shows
 * the line's new marker to be missing, this puts it back.
 */
export function restoreMarker(
  { text, selection }: Edit,
  typed: string,
  caret: number
): Edit | null {
  if (selection.start !== selection.end || difference(text, typed, caret).inserted === "")
    return null
  const line = lineAt(text, lineAt(typed, caret).start)
  const marker = prefixOf(line)
  const marked = splice(typed, caretAt(line.start), marker)
  const end = caret + marker.length
  const isOneKeyOn = marker !== "" && splice(marked, { start: end - 1, end }, "") === text
  return isOneKeyOn ? { text: marked, selection: caretAt(end) } : null
}
