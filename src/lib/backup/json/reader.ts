import { utf8toString } from "@exodus/bytes/utf8.js"

import type { ReadBytes } from "@/lib/files/sources"
import type { Codec } from "@/lib/services/codec"

import { Refusal } from "../refusal"
import { endOfValue, UNFINISHED } from "./scan"

const BATCH_BYTES = 32_000
const BYTE_ORDER_MARK = "\xef\xbb\xbf"
const VISIBLE = /[^ \t\r\n]/g
const COMMA = /,[ \t\r\n]*/y

/** Walks JSON of any size, holding only a window of it. Each method consumes one value. */
export class JsonReader {
  private readonly read: ReadBytes
  private readonly codec: Codec
  private bytes = new Uint8Array()
  /** The same window with a character for each byte, since only text can be searched quickly. */
  private text = ""
  private at = 0

  constructor(read: ReadBytes, codec: Codec) {
    this.read = read
    this.codec = codec
  }

  async skipByteOrderMark(): Promise<void> {
    if ((await this.peek()) !== BYTE_ORDER_MARK[0]) return
    for (const byte of BYTE_ORDER_MARK) await this.expect(byte)
  }

  async value(): Promise<unknown> {
    return this.parseUpTo(await this.endOfNext())[0]
  }

  /** A string of base64. */
  async piece(): Promise<Uint8Array> {
    const end = await this.endOfNext()
    if (this.text[this.at] !== '"') throw new Refusal("damaged")
    const quoted = this.text.slice(this.at + 1, end - 1)
    const base64 = quoted.includes("\\") ? String(this.parseUpTo(end)[0]) : quoted
    this.at = end
    try {
      return this.codec.decodeBase64(base64)
    } catch {
      throw new Refusal("damaged")
    }
  }

  /** An object. `readMember` consumes each member's value, or returns "stop" to read no further. */
  members(readMember: (name: string) => Promise<"stop" | void>): Promise<void> {
    return this.sequence("{", "}", async () => {
      const name = await this.value()
      if (typeof name !== "string") throw new Refusal("broken")
      await this.expect(":")
      return readMember(name)
    })
  }

  /** An array. `readItem` consumes each item. */
  items(readItem: () => Promise<void>): Promise<void> {
    return this.sequence("[", "]", readItem)
  }

  /** An array of small items, parsed many at a time. */
  batches(take: (values: unknown[]) => Promise<void>): Promise<void> {
    return this.items(async () => {
      let end = await this.endOfNext()
      while (end - this.at < BATCH_BYTES) {
        COMMA.lastIndex = end
        const next = COMMA.test(this.text) ? endOfValue(this.text, COMMA.lastIndex) : UNFINISHED
        if (next === UNFINISHED) break
        end = next
      }
      await take(this.parseUpTo(end))
    })
  }

  async expectEnd(): Promise<void> {
    if ((await this.peek()) !== null) throw new Refusal("broken")
  }

  private async sequence(
    open: string,
    close: string,
    readPart: () => Promise<"stop" | void>
  ): Promise<void> {
    await this.expect(open)
    for (let isFirst = true; (await this.peek()) !== close; isFirst = false) {
      if (!isFirst) await this.expect(",")
      if ((await readPart()) === "stop") return
    }
    this.at++
  }

  private async expect(mark: string): Promise<void> {
    const found = await this.peek()
    if (found !== mark) throw new Refusal(found === null ? "cutOff" : "broken")
    this.at++
  }

  /** Moves to the next visible character and gives it, or null at the end. */
  private async peek(): Promise<string | null> {
    do {
      VISIBLE.lastIndex = this.at
      this.at = VISIBLE.test(this.text) ? VISIBLE.lastIndex - 1 : this.text.length
      if (this.at < this.text.length) return this.text[this.at]
    } while (await this.extend())
    return null
  }

  private async endOfNext(): Promise<number> {
    const first = await this.peek()
    if (first !== null && !/["[{\dtfn-]/.test(first)) throw new Refusal("broken")
    do {
      const end = endOfValue(this.text, this.at)
      if (end !== UNFINISHED) return end
    } while (await this.extend())
    // A lost quote or bracket leaves a value unfinished too, but then the last line is there.
    throw new Refusal(/\n\}\s*$/.test(this.text.slice(-8)) ? "broken" : "cutOff")
  }

  private parseUpTo(end: number): unknown[] {
    const bytes = this.bytes.subarray(this.at, end)
    this.at = end
    try {
      return JSON.parse(`[${utf8toString(bytes)}]`)
    } catch {
      throw new Refusal("broken")
    }
  }

  private async extend(): Promise<boolean> {
    const more = await this.read()
    if (!more) return false
    const unread = this.bytes.subarray(this.at)
    this.bytes = new Uint8Array(unread.length + more.length)
    this.bytes.set(unread)
    this.bytes.set(more, unread.length)
    this.text = this.codec.toLatin1(this.bytes)
    this.at = 0
    return true
  }
}
