const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" }

/** An element that holds plain text. All text reaches a statement through here. */
export function element(tag: string, text: string): string {
  return `<${tag}>${text.replace(/[&<>]/g, mark => ENTITIES[mark])}</${tag}>`
}

type Cells = readonly string[]

export function table(
  className: string,
  head: Cells,
  rows: readonly Cells[],
  total?: Cells
): string {
  const cells = (tag: string, texts: Cells): string =>
    texts.map(text => element(tag, text)).join("")
  const body = rows.map(row => `<tr>${cells("td", row)}</tr>`).join("")
  const last = total ? `<tr class="total">${cells("td", total)}</tr>` : ""
  return `<table class="${className}"><thead><tr>${cells("th", head)}</tr></thead><tbody>${body}${last}</tbody></table>`
}

const STYLE = `
@page { size: A4; margin: 40pt; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9px sans-serif; color: #63636e } }
body { margin: 0; color: #131318; font: 10px/14px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none }
header { padding-bottom: 12px; border-bottom: 2px solid #187f4c }
h1 { margin: 0; font-size: 24px; line-height: 32px }
h2 { margin: 22px 0 4px; font-size: 13px; line-height: 18px; break-after: avoid }
header h2 { margin: 0 0 8px; font-weight: 400 }
p { margin: 2px 0; color: #63636e; overflow-wrap: anywhere }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid }
th, td { padding: 3px 0 3px 8px; border-bottom: 1px solid #e3e3e8; text-align: right; vertical-align: top; white-space: pre-wrap; overflow-wrap: anywhere }
th { border-color: #8b8b96; color: #63636e; font-weight: 600 }
tr > :first-child { padding-left: 0; text-align: left }
.total td { border-bottom: 0; font-weight: 700 }
.totals { margin-top: 16px }
.totals th, .totals td { padding: 0; border: 0; text-align: left }
.totals td { font-size: 17px; line-height: 26px; font-weight: 700 }
.categories th + th { width: 19% }
section { page-break-before: always }
section h2 { margin-top: 0 }
.entries tr > :nth-child(-n + 4) { text-align: left }
.entries th:nth-child(1) { width: 11% }
.entries th:nth-child(3) { width: 14% }
.entries th:nth-child(4) { width: 20% }
.entries th:nth-child(5) { width: 17% }
`

export function htmlDocument(title: string, body: string): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">${element("title", title)}<style>${STYLE}</style></head><body>${body}</body></html>`
}
