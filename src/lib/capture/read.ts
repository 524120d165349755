import { countryOf } from "@/lib/money/country"
import { TITLE_LIMIT } from "@/lib/notes/limits"
import { isLongerThan, startOf } from "@/lib/text"

import { readLine } from "./line"
import { readMessage } from "./message/read"
import { GAP } from "./spans"
import type { Capture, CaptureContext, CaptureKind } from "./types"

/** Longer text doesn't fit a task's title, so it is kept whole as a note. */
const LINE_LIMIT = 500
const MESSAGE_LIMIT = 2000

const COMMANDS: [CaptureKind, RegExp][] = [
  ["note", /^(?:note(?: to self)?|notiz)\s?(?:[:：]|[–—-]\s)/i],
  ["task", /^(?:task|to-? ?do)\s?[:：]/i],
  ["expense", /^expense\s?[:：]/i],
  ["income", /^income\s?[:：]/i],
  [
    "reminder",
    /^(?:please )?(?:remind me\b|(?:(?:set|add) (?:a )?)?reminder\b|remind(?=:| to )|(?=wake me\b))/i,
  ],
]
const INVISIBLE = /[\0\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g
const AFTER_REMIND_ME = /^(?:to|about|that|of|for)(?: |$)/i

function readNote(text: string): Capture {
  const [firstLine] = text.split("\n", 1)
  return isLongerThan(firstLine, TITLE_LIMIT)
    ? { kind: "note", title: startOf(firstLine, TITLE_LIMIT).replace(/\s+\S*$/, ""), body: text }
    : { kind: "note", title: firstLine.trim(), body: text.slice(firstLine.length).trim() }
}

/** Reads a typed line or a pasted bank message as the record it most likely asks for. */
export function readCapture(text: string, context: CaptureContext): Capture {
  const whole = text.trim()
  const [commanded, command] = COMMANDS.find(([, pattern]) => pattern.test(whole)) ?? []
  const words = command ? whole.replace(command, "").trim() : whole
  const kind = context.kind ?? commanded
  if (kind === "note" || (!kind && words.length > MESSAGE_LIMIT)) return readNote(words)

  const country = countryOf(context.countryCode)
  const visible = startOf(words, MESSAGE_LIMIT).replace(INVISIBLE, "")
  const line = startOf(visible, LINE_LIMIT).replace(/[ \t\r\n]+/g, " ")
  const capture =
    (command ? undefined : readMessage(visible, country, context)) ??
    readLine(command ? GAP + line : line, country, { ...context, kind })

  const title =
    commanded === "reminder" ? capture.title.replace(AFTER_REMIND_ME, "") : capture.title
  const isMoney = capture.kind === "expense" || capture.kind === "income"
  if (words.length <= LINE_LIMIT || (isMoney && title.length <= TITLE_LIMIT))
    return { ...capture, title }
  if (!kind) return readNote(words)
  return {
    ...capture,
    title: startOf(title, LINE_LIMIT),
    notice: `Only the first ${LINE_LIMIT} characters fit. Save it as a note to keep them all.`,
  }
}
