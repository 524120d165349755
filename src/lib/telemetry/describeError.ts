import type { LogEntry } from "@/lib/services/telemetry"

const MAX_FRAMES = 12
const MAX_LINE_LENGTH = 600
const ERROR_TYPE = /^[A-Z]\w{0,40}$/
const CALLER = /^\s+at (?:async |new )?([\w$.<>]{1,80}) /
const PLACE = /[/\\ (]([\w.-]{1,80})(?:(?:\?|\/\/&)[^\s:]*)?(:\d+:\d+)\)?$/

/** An error's type and frames. Its message can quote the owner's text, so none of it is kept. */
export function describeError(error: unknown): Required<Pick<LogEntry, "name" | "frames">> {
  if (!(error instanceof Error)) return { name: `Thrown ${typeof error}`, frames: [] }
  return { name: ERROR_TYPE.test(error.name) ? error.name : "Error", frames: framesOf(error) }
}

function framesOf(error: Error): string[] {
  const [stack, message] = [String(error.stack), String(error.message)]
  // A stack starts with the message, whose own lines could pass for frames.
  const messageAt = stack.indexOf(message)
  if (messageAt < 0) return []
  const [, ...lines] = stack.slice(messageAt + message.length).split("\n", MAX_FRAMES + 1)
  return lines.flatMap(line => {
    const place = line.length <= MAX_LINE_LENGTH && /^\s+at /.test(line) && PLACE.exec(line)
    return place ? [`${CALLER.exec(line)?.[1] ?? "anonymous"} (${place[1]}${place[2]})`] : []
  })
}
