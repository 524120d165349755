import { isKeptIn } from "@/lib/backup/verify"
import { recordSchemas } from "@/lib/records/schemas"
import { settingsSchema } from "@/lib/records/schemas/settings"

function parsed(text: string) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/** Stored fields that their schema would drop or change, and that would so make a backup fail. */
export function undeclaredFields(dump: Record<string, string>) {
  const found = Object.entries(dump).flatMap(([key, text]) => {
    const [kind, name] = key.split("/")
    const [schema, records] =
      kind === "head"
        ? [settingsSchema, [parsed(text)?.settings]]
        : [recordSchemas[name], parsed(text)]
    return (records ?? []).flatMap(record => {
      // What a test has damaged on purpose doesn't parse at all.
      const { data } = schema.safeParse(record)
      const fields = data ? Object.keys(record) : []
      return fields
        .filter(field => !isKeptIn(record[field], data[field]))
        .map(field => `${kind}/${name}: ${field}`)
    })
  })
  return [...new Set(found)]
}
