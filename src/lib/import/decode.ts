import { legacyHookDecode } from "@exodus/bytes/encoding.js"
import { analyse } from "chardet"

const SAMPLE_BYTES = 4096
// Bytes that UTF-8 can't explain, or the early zeros of UTF-16.
const NOT_UTF8 = /\ufffd|^[^\0]{0,15}\0/

/** A file's text, in whatever encoding it was saved. chardet is too slow to ask about every note. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes)
  return NOT_UTF8.test(text) ? legacyHookDecode(bytes, encodingOf(sampleOf(bytes))) : text
}

/** chardet gives flawless UTF-8 with a few accents only 80, which English prose beats as Latin-1. */
function encodingOf(sample: Uint8Array): string {
  // 10 is what it gives any encoding when a text is too short to tell.
  const matches = analyse(sample).filter(it => it.confidence > 10)
  const best = matches.find(it => it.name === "UTF-8" && it.confidence >= 80) ?? matches[0]
  return best?.name ?? "windows-1252"
}

/** chardet is slow on megabytes, so it gets the stretch where plain ASCII ends. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const first = bytes.findIndex(byte => byte > 127)
  const start = first - (first % SAMPLE_BYTES)
  let end = start + 2 * SAMPLE_BYTES
  // Half a character would count against its encoding.
  while (bytes[end] > 127 && end < start + 4 * SAMPLE_BYTES) end++
  return bytes.subarray(start, end)
}
