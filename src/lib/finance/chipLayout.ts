import type { Category } from "@/lib/records/schemas/finance"

// Estimates in points. Measuring instead would make the form jump as it opens.
const CHIP_FRAME = 46
const CHIP_GAP = 6
const CHARACTER = 7.3
const ROWS = 2

function rowsFor(labels: string[], width: number, fontScale: number): number {
  let rows = 1
  let used = 0
  for (const label of labels) {
    const chip = CHIP_FRAME + label.length * CHARACTER * fontScale
    if (used > 0 && used + chip > width) [rows, used] = [rows + 1, 0]
    used += chip + CHIP_GAP
  }
  return rows
}

/** The leading categories that fit in two rows with a More chip, and the chosen one in any case. */
export function categoriesThatFit(
  offered: readonly Category[],
  chosen: Category | undefined,
  { width, fontScale }: { width: number; fontScale: number }
): Category[] {
  let fitting = chosen ? [chosen] : []
  for (let count = 1; count <= offered.length; count++) {
    const shown = [...new Set([...offered.slice(0, count), ...(chosen ? [chosen] : [])])]
    if (rowsFor([...shown.map(({ name }) => name), "More"], width, fontScale) > ROWS) break
    fitting = shown
  }
  return fitting
}
