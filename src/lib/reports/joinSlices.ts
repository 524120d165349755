import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js"
import { unzipSync, Zip, ZipDeflate } from "fflate"

import type { WriteBytes } from "@/lib/files/streams"
import type { ReportProgress } from "@/lib/progress"

const SHEET = "xl/worksheets/sheet2.xml"
const TEXTS = "xl/sharedStrings.xml"
// A text cell holds its text's place in the workbook's list.
const TEXT_CELL = / t="s"><v>(\d+)/g

/** XML cut into what leads up to an element's content, that content, and the rest. */
function around(tag: string, bytes: Uint8Array): { head: string; content: string; tail: string } {
  const xml = utf8toString(bytes)
  const start = xml.indexOf(">", xml.indexOf(`<${tag}`)) + 1
  const end = xml.lastIndexOf(`</${tag}>`)
  return { head: xml.slice(0, start), content: xml.slice(start, end), tail: xml.slice(end) }
}

interface SliceJoiner {
  add(slice: Uint8Array): Promise<void>
  finish(report: ReportProgress): Promise<void>
}

/**
 * Writes the workbook `frame`, with its second sheet continued by the second sheet of each slice.
 * xlsx makes a workbook in one call that can't pause, so a long sheet is made as many short ones.
 */
export function joinSlices(frame: Uint8Array, write: WriteBytes): SliceJoiner {
  const { [SHEET]: sheetBytes, [TEXTS]: textBytes, ...otherParts } = unzipSync(frame)
  const sheet = around("sheetData", sheetBytes)
  const list = around("sst", textBytes)
  const pieces: Uint8Array[] = []
  const texts: string[] = []
  let textCount = 0
  const zip = new Zip((error, piece) => {
    if (error) throw error
    pieces.push(piece)
  })

  function startPart(name: string): ZipDeflate {
    const part = new ZipDeflate(name, { level: 1 })
    zip.add(part)
    return part
  }

  async function flush(): Promise<void> {
    for (const piece of pieces.splice(0)) await write(piece)
  }

  function append(part: ZipDeflate, xml: string, isLast = false): Promise<void> {
    part.push(utf8fromString(xml), isLast)
    return flush()
  }

  function keepTexts(xml: string): void {
    texts.push(xml)
    textCount += xml.split("<si>").length - 1
  }

  for (const [name, bytes] of Object.entries(otherParts)) startPart(name).push(bytes, true)
  const sheetPart = startPart(SHEET)
  sheetPart.push(utf8fromString(sheet.head + sheet.content))
  keepTexts(list.content)

  return {
    add(slice) {
      const parts = unzipSync(slice, { filter: ({ name }) => name === SHEET || name === TEXTS })
      const rows = around("sheetData", parts[SHEET]).content.replace(
        TEXT_CELL,
        (_, place: string) => ` t="s"><v>${textCount + Number(place)}`
      )
      keepTexts(around("sst", parts[TEXTS]).content)
      return append(sheetPart, rows)
    },
    async finish(report) {
      await append(sheetPart, sheet.tail, true)
      const listPart = startPart(TEXTS)
      await append(listPart, list.head.replace(/ (?:count|uniqueCount)="\d+"/g, ""))
      for (const [index, xml] of texts.entries()) {
        await append(listPart, xml)
        await report((index + 1) / texts.length)
      }
      await append(listPart, list.tail, true)
      zip.end()
      await flush()
    },
  }
}
