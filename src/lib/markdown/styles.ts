import type { Edit } from "./edit"
import { hasEmphasis, toggleEmphasis, type Emphasis } from "./emphasis"
import { lineAt } from "./lines"
import { hasLineStyle, toggleLineStyle, type LineStyle } from "./lineStyles"

export type Style = Emphasis | LineStyle

const isEmphasis = (style: Style): style is Emphasis =>
  style === "bold" || style === "italic" || style === "strikethrough"

export function hasStyle(edit: Edit, style: Style): boolean {
  return isEmphasis(style)
    ? hasEmphasis(edit, style)
    : hasLineStyle(lineAt(edit.text, edit.selection.start), style)
}

export function toggleStyle(edit: Edit, style: Style): Edit {
  return isEmphasis(style) ? toggleEmphasis(edit, style) : toggleLineStyle(edit, style)
}
