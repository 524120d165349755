import fc from "fast-check"

import { mend } from "@/lib/backup/mend"
import { mapCollections } from "@/lib/records/collections"
import { links, targetOf, withTarget } from "@/lib/records/links"
import { recordSchemas } from "@/lib/records/schemas"
import { settingsSchema } from "@/lib/records/schemas/settings"

const AWKWARD = ['"', "\\", '\\"', "]}", "{[", ",\n", "\u0000", "\u2028", "\ud83d", "\ufeff", "😀"]
const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: "grapheme" })),
})
const INSTANT = "2027-03-31T23:30:00.000Z"
const FORMATTED = [
  ...[24, 16, 10, 7].map(length => INSTANT.slice(0, length)),
  ...["09:05", "12.5", ".pdf", "IN", "INR", "ab".repeat(16), "ab".repeat(32)],
]

/** Values that a schema accepts, so a new field is covered as soon as it is declared. */
function valuesOf(schema) {
  const { def } = schema
  const accepted = candidates => candidates.filter(value => schema.safeParse(value).success)
  switch (def.type) {
    case "object":
      return fc.record(
        Object.fromEntries(
          Object.entries(def.shape).map(([name, field]) => [name, valuesOf(field)])
        ),
        { noNullPrototype: true }
      )
    case "array":
      return fc.array(valuesOf(def.element), { maxLength: 2 })
    case "union":
      return fc.oneof(...def.options.map(valuesOf))
    case "nullable":
      return fc.option(valuesOf(def.innerType))
    case "optional":
      return fc.option(valuesOf(def.innerType), { nil: undefined })
    case "default":
      return valuesOf(def.innerType)
    case "enum":
      return fc.constantFrom(...schema.options)
    case "literal":
      return fc.constantFrom(...def.values)
    case "boolean":
      return fc.boolean()
    case "number":
      return fc.constantFrom(...accepted([-1e12, 0, 1, 2, 3, 4, 30, 1999, 1e12]))
    case "string":
      return def.format || def.checks?.length ? fc.constantFrom(...accepted(FORMATTED)) : text
  }
  throw new Error(`Add a generator for zod's ${def.type}`)
}

function linkUp(lists, picks) {
  for (const link of links) {
    const ids = links
      .filter(({ from, field }) => from === link.from && field === link.field)
      .flatMap(({ to }) => lists[to].map(record => record.id))
    const pick = () => ids[picks.next().value % ids.length] ?? "gone"
    lists[link.from] = lists[link.from].map(holder =>
      targetOf(holder, link) ? withTarget(holder, link, pick()) : holder
    )
  }
  return mend(lists).lists
}

/** Consistent records in every collection. Documents still need their files. */
export const randomRecords = fc
  .tuple(
    fc.record(mapCollections(name => fc.array(valuesOf(recordSchemas[name]), { maxLength: 6 }))),
    valuesOf(settingsSchema),
    fc.infiniteStream(fc.nat())
  )
  .map(([lists, settings, picks]) => {
    const named = mapCollections(name =>
      lists[name].map((record, index) => ({ ...record, id: `${name}-${index}` }))
    )
    return linkUp({ ...named, settings }, picks)
  })
