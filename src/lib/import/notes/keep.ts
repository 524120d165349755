import { z } from "zod"

import { UserFacingError } from "@/lib/errors"

import type { IncomingNote } from "./types"
import { fromEpoch, joinParagraphs, parseJson, withUnixLineEnds } from "./values"

const text = z.string().nullish()
const flag = z.boolean().nullish()
const microseconds = z.union([z.number(), z.string()]).nullish()

const keepSchema = z.object({
  title: text,
  textContent: text,
  listContent: z.array(z.object({ text, isChecked: flag })).nullish(),
  annotations: z.array(z.object({ title: text, url: text })).nullish(),
  attachments: z.array(z.object({ filePath: z.string() })).nullish(),
  labels: z.array(z.object({ name: z.string() })).nullish(),
  isPinned: flag,
  isTrashed: flag,
  isArchived: flag,
  createdTimestampUsec: microseconds,
  userEditedTimestampUsec: microseconds,
})

type KeepNote = z.infer<typeof keepSchema>

const TELLING_FIELDS = ["textContent", "listContent", "isTrashed", "createdTimestampUsec"]

const oneLine = (value?: string | null): string => (value ?? "").replace(/[\r\n]+/g, " ")

function bodyOf({ textContent, listContent, annotations }: KeepNote): string {
  const items = (listContent ?? []).map(
    item => `- [${item.isChecked ? "x" : " "}] ${oneLine(item.text)}`
  )
  const written = joinParagraphs(withUnixLineEnds(textContent ?? ""), items.join("\n"))
  // Keep also annotates each address that the text already holds.
  const links = (annotations ?? []).flatMap(({ title, url }) =>
    !url || written.includes(url) ? [] : [`${oneLine(title)}\n${url}`.trim()]
  )
  return joinParagraphs(written, ...links)
}

export function readKeepNote(json: string): IncomingNote {
  const { data } = keepSchema.safeParse(parseJson(json))
  if (!data || !TELLING_FIELDS.some(field => field in data))
    throw new UserFacingError("This JSON isn’t a note from Google Keep.")
  return {
    title: data.title ?? "",
    body: bodyOf(data),
    pinned: data.isPinned ?? false,
    trashed: data.isTrashed ?? false,
    archived: data.isArchived ?? false,
    labels: data.labels?.map(label => label.name) ?? [],
    createdAt: fromEpoch(Number(data.createdTimestampUsec) / 1000),
    updatedAt: fromEpoch(Number(data.userEditedTimestampUsec) / 1000),
    attachments: data.attachments?.map(attachment => attachment.filePath) ?? [],
  }
}
