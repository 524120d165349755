import type { z } from "zod"

import { parsedText } from "@/lib/forms"
import { categorySchema, type Category } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"

import { categoriesOfType } from "./categories"
import { distinctName } from "./names"

export function categoryFormSchema(
  { id, type }: Category,
  categories: Table<Category>
): z.ZodType<Category, Category> {
  return categorySchema.extend({
    name: parsedText(name => distinctName({ id, name }, categoriesOfType(categories, type))),
  })
}
