import { expect, test } from "vitest"

import { decodeText } from "./decode"

const PROSE = "The meeting is in the morning and the rest of the team will be there at the café."

test.each([
  ["UTF-8", Buffer.from(PROSE)],
  ["UTF-8 with a byte-order mark", Buffer.from(`\ufeff${PROSE}`)],
  ["UTF-16", Buffer.from(`\ufeff${PROSE}`, "utf16le")],
  ["UTF-16 without a mark", Buffer.from(PROSE, "utf16le")],
  ["Windows-1252", Buffer.from(PROSE, "latin1")],
])("reads %s", (_, bytes) => {
  expect(decodeText(bytes)).toBe(PROSE)
})

test("a first accent far into the file still names the encoding", () => {
  const text = `${"2026-01-05,Bread,-3.20\n".repeat(5000)}2026-01-06,Café,-2.00\n`
  expect(decodeText(Buffer.from(text))).toBe(text)
  expect(decodeText(Buffer.from(text, "latin1"))).toBe(text)
})

test.each(["", "a", "ab"])("long text without ASCII survives after %j", start => {
  const text = start + "明天开会议程".repeat(2000)
  expect(decodeText(Buffer.from(text)) === text).toBe(true)
})

test("one bad byte in UTF-8 costs one character", () => {
  const text = PROSE.repeat(20)
  const bytes = Buffer.concat([Buffer.from(text), Buffer.of(0xff)])
  expect(decodeText(bytes)).toBe(`${text}\ufffd`)
})
