import { utf8fromStringLoose } from "@exodus/bytes/utf8.js"
import type { z } from "zod"

import { MAX_VALUE_BYTES } from "./json/scan"

/**
 * A stored record as a restore would accept it, or null if it is beyond help. A field that its
 * schema refuses takes the first of `spares` that fits.
 */
export function salvage<Stored extends object>(
  schema: z.ZodObject,
  record: Stored,
  spares: (field: string) => unknown[]
): Stored | null {
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => [
    name,
    [record[name as keyof Stored], ...spares(name)].find(value => field.safeParse(value).success),
  ])
  const { data } = schema.safeParse(Object.fromEntries(fields))
  const fits = data && utf8fromStringLoose(JSON.stringify(data)).length <= MAX_VALUE_BYTES
  return fits ? (data as Stored) : null
}
