import { legacyHookDecode } from "@exodus/bytes/encoding.js"
import { analyse } from "chardet"

const SAMPLE_BYTES = 4096
// Bytes that UTF-8 can't explain, or the early zeros of UTF-16.
const NOT_UTF8 = /\ufffd|^[^\0]{0,15}\0/

/** A file's text, in whatever encoding it was saved. chardet is too slow to ask about every note. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes)
  return NOT_UTF8.test(text) ? legacyHookDecode(bytes, encodingOf(bytes)) : text
}

function encodingOf(bytes: Uint8Array): string {
  const asciiEnd = bytes.findIndex(byte => byte > 127) & ~1
  const sample = bytes.subarray(Math.max(0, asciiEnd - SAMPLE_BYTES), asciiEnd + SAMPLE_BYTES)
  // chardet scores 10 when it can't tell, and ranks Latin-1 over UTF-8 for English with few accents.
  const names = analyse(sample).flatMap(it => (it.confidence > 10 ? it.name : []))
  return names.includes("UTF-8") ? "UTF-8" : (names[0] ?? "windows-1252")
}
