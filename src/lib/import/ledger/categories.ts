import { blankCategory, categoriesOfType } from "@/lib/finance/categories"
import type { Ledger } from "@/lib/finance/ledger"
import { usualCategory } from "@/lib/finance/payees"
import { hueNames } from "@/lib/hues"
import { newId } from "@/lib/ids"
import type { Category } from "@/lib/records/schemas/finance"

import { isBlank } from "../statement/amounts"
import { oncePerText } from "../statement/tally"
import { typeOf, type Line } from "./lines"
import { createNameFinder } from "./named"
import type { Source } from "./source"

const NO_CATEGORY =
  /^(?:uncategori[sz]ed|no category|none|unknown|(?:ohne|keine|sans|sin|sem|senza|bez) [ck]at[eé]gor\S+)$/i
// A column with more different texts than this holds descriptions.
const MOST_CATEGORIES = 200

/** A line's category by the file, which may be a new one, or else by its payee's earlier entries. */
export function createCategoryFinder(
  ledger: Ledger,
  { rows, isOwn }: Source
): (line: Line) => Category | undefined {
  const { categories } = ledger
  let count = categories.size
  const finderFor = (type: Category["type"]): ((name: string) => Category) =>
    createNameFinder(categoriesOfType(categories, type), name => ({
      ...blankCategory(categories, newId(), type),
      name,
      hue: hueNames[count++ % hueNames.length],
    }))
  const named = { expense: finderFor("expense"), income: finderFor("income") }
  const isName = oncePerText(text => isOwn || !(isBlank(text) || NO_CATEGORY.test(text)))
  const mayCreate = isOwn || new Set(rows.map(({ row }) => row.category)).size <= MOST_CATEGORIES

  return line => {
    const type = typeOf(line)
    if (type === "transfer") return undefined
    const written = line.row.category
    const category = written && isName(written) ? named[type](written) : undefined
    if (isOwn || (category && (mayCreate || categories.get(category.id)))) return category
    return usualCategory(ledger, line.payee, type)
  }
}
