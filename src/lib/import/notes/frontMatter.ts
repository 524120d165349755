import { FAILSAFE_SCHEMA, load } from "js-yaml"

import type { IncomingNote } from "./types"
import { readInstant } from "./values"

/** The value of `exporter` in the app's own files. */
export const EXPORTER = "Pocketfold"

type Fields = Partial<Omit<IncomingNote, "body" | "attachments">>
/** Gives nothing for a value that it can't take whole. */
type ValueReader = (value: unknown) => Fields[keyof Fields]

const ofText =
  (read: (text: string) => Fields[keyof Fields]): ValueReader =>
  value =>
    typeof value === "string" ? read(value) : null

const asText = ofText(text => text)
const asInstant = ofText(readInstant)
const asFlag = ofText(
  text => /^(true|yes|on|1)$/i.test(text) || (/^(false|no|off|0)$/i.test(text) ? false : null)
)

function asLabels(value: unknown): string[] | null {
  const list = typeof value === "string" ? value.split(value.includes(",") ? "," : " ") : value
  if (list === null) return []
  if (!Array.isArray(list) || list.some(item => item && typeof item !== "string")) return null
  return list.map(item => (item ?? "").trim().replace(/^#/, "")).filter(Boolean)
}

// Keys are compared by their letters alone. Of several for one field, the first listed wins.
const FIELDS: [keyof Fields, ValueReader, string[]][] = [
  ["title", asText, ["title"]],
  ["labels", asLabels, ["tags", "tag", "labels"]],
  ["folder", asText, ["folder"]],
  ["createdAt", asInstant, ["created", "createdat", "datecreated", "creationdate", "date"]],
  ["updatedAt", asInstant, ["updated", "updatedat", "modified", "datemodified", "lastmod"]],
  ["pinned", asFlag, ["pinned", "pin"]],
  ["archived", asFlag, ["archived"]],
  ["trashed", asFlag, ["trashed", "deleted"]],
  ["isOwn", value => value === EXPORTER || null, ["exporter"]],
]

const BLOCK = /^\s*---[ \t]*\n([^]*?\n)(?:---|\.\.\.)[ \t]*(?:\n\n?|$)/
const lettersOf = (key: string): string => key.toLowerCase().replace(/[\s_'"-]/g, "")

function parseMapping(yaml: string): Record<string, unknown> | null {
  try {
    const parsed = load(yaml, { schema: FAILSAFE_SCHEMA })
    return parsed instanceof Object && !Array.isArray(parsed) ? { ...parsed } : null
  } catch {
    return null
  }
}

export interface FrontMatter {
  fields: Fields
  /** The lines that no field took, as they were written. */
  unread: string
  body: string
}

/** Null if the text has none that reads, and so is all body. */
export function readFrontMatter(text: string): FrontMatter | null {
  const block = BLOCK.exec(text)
  const mapping = block && parseMapping(block[1])
  if (!mapping) return null

  const keys = Object.keys(mapping)
  const spellings = new Map(keys.map(key => [lettersOf(key), key]))
  const fields: Fields = {}
  const taken = new Set<string>()
  for (const [field, read, names] of FIELDS) {
    const key = spellings.get(names.find(name => spellings.has(name)) ?? names[0])
    const value = key && read(mapping[key])
    if (!key || value === null) continue
    Object.assign(fields, { [field]: value })
    taken.add(key)
  }
  // "Note: call Ana" between two rules is prose.
  if (taken.size === 0 && !keys.every(key => /^[a-z][\w-]*$/.test(key))) return null

  const unread = block[1].split(/\n(?=[^\s-])/).filter(lines => {
    const key = lines.split(":", 1)[0].replace(/['"]/g, "").trim()
    // YAML takes the end of "title: Flat #4" for a comment.
    return !taken.has(key) || (/\s#/.test(lines) && !String(mapping[key]).includes("#"))
  })
  return { fields, unread: unread.join("\n").trim(), body: text.slice(block[0].length) }
}
