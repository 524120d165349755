import { splice, type Edit } from "./edit"
import { linesAround, prefixOf, splitLine, type Line } from "./lines"

export type LineStyle = "heading" | "quote" | "list" | "checklist"

const SMALLEST_HEADING = 3
const UNMARKED = { bullet: "", box: "", heading: "" }

export function hasLineStyle(line: Line, style: LineStyle): boolean {
  if (style === "list") return line.bullet !== "" && line.box === ""
  return line[style === "checklist" ? "box" : style] !== ""
}

function restyle(line: Line, style: LineStyle, isOn: boolean): Line {
  if (style === "quote") return { ...line, quote: isOn ? "" : line.quote || "> " }
  const plain = { ...line, ...UNMARKED, indent: "" }
  if (style === "heading") {
    const level = isOn ? line.heading.trim().length + 1 : 1
    return level > SMALLEST_HEADING ? plain : { ...plain, heading: `${"#".repeat(level)} ` }
  }
  const box = style === "checklist" ? line.box || "[ ] " : ""
  return isOn ? plain : { ...line, bullet: line.bullet || "- ", box, heading: "" }
}

/** Sets the style on the selected lines, or clears it if all have it. Headings step down in size first. */
export function toggleLineStyle(edit: Edit, style: LineStyle): Edit {
  const bounds = linesAround(edit)
  const lines = edit.text.slice(bounds.start, bounds.end).split("\n").map(splitLine)
  const counts = (line: Line): boolean =>
    lines.length === 1 || (prefixOf(line) + line.text).trim() !== ""
  const isOn = lines.filter(counts).every(line => hasLineStyle(line, style))
  const prefixes = lines.map(line => prefixOf(counts(line) ? restyle(line, style, isOn) : line))

  function moved(position: number): number {
    let [from, to] = [bounds.start, bounds.start]
    for (const [index, line] of lines.entries()) {
      from += prefixOf(line).length + line.text.length
      to += prefixes[index].length + line.text.length
      if (position <= from) return to - Math.min(from - position, line.text.length)
      from++
      to++
    }
    return position + to - from
  }

  const restyled = lines.map((line, index) => prefixes[index] + line.text).join("\n")
  return {
    text: splice(edit.text, bounds, restyled),
    selection: { start: moved(edit.selection.start), end: moved(edit.selection.end) },
  }
}
