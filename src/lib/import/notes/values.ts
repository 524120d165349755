import { casual, GB } from "chrono-node/en"

import { UserFacingError } from "@/lib/errors"

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (cause) {
    throw new UserFacingError("The JSON is damaged. Export it again.", { cause })
  }
}

export const withUnixLineEnds = (text: string): string => text.replace(/\r\n?/g, "\n")

/** Drops the blank lines around a text, but not its first line's indent. */
export const withoutMargins = (text: string): string => text.trimEnd().replace(/^\s*\n/, "")

export const joinParagraphs = (...parts: string[]): string => parts.filter(Boolean).join("\n\n")

const YEAR_10000_MS = Date.UTC(10_000, 0)
const WRITTEN_INSTANT =
  /^([12]\d{3})[-/.](\d\d?)[-/.](\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))? ?(Z|UTC|([+-])(\d\d?):?(\d\d)?)?)?$/i

export function fromEpoch(milliseconds: number): string | null {
  const isKnown = milliseconds >= 1 && milliseconds < YEAR_10000_MS
  return isKnown ? new Date(milliseconds).toISOString() : null
}

/** A full date in any other spelling, if it is the same whether the day or the month comes first. */
function readSpelledOut(text: string): string | null {
  const [dayFirst, monthFirst] = [GB, casual].map(parser => {
    const [found] = parser.parse(text)
    if (found?.text !== text || found.end || !found.start.isCertain("day")) return null
    const date = found.start.date()
    if (!found.start.isCertain("hour")) date.setHours(0)
    return found.start.isCertain("year") ? fromEpoch(date.getTime()) : null
  })
  return dayFirst === monthFirst ? dayFirst : null
}

/** A Unix time or a written date. Without a zone it is the phone's local time. */
export function readInstant(text: string): string | null {
  if (/^1\d{9}(\d{3})?$/.test(text)) return fromEpoch(Number(text.padEnd(13, "0")))
  const match = WRITTEN_INSTANT.exec(text.trim())
  if (!match) return /^.{0,50}\d{4}.{0,30}$/.test(text) ? readSpelledOut(text.trim()) : null
  const [, year, month, day, hour, minute, second, , , zoneHours, zoneMinutes] = match.map(part =>
    Number(part ?? 0)
  )
  const fields = [year, month - 1, day, hour, minute, 0, Math.round(second * 1000)] as const
  const asUtc = Date.UTC(...fields)
  if (new Date(asUtc).getUTCMonth() !== month - 1 || hour > 23 || minute > 59) return null
  const offset = (match[8] === "-" ? -1 : 1) * (zoneHours * 60 + zoneMinutes) * 60_000
  return (match[7] ? new Date(asUtc - offset) : new Date(...fields)).toISOString()
}
