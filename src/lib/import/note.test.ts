import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { UserFacingError } from "@/lib/errors"

import { keepNote, labelled } from "../../../test/support/noteFiles"
import { readNoteFile } from "./note"

const read = (text, name = "Trip.md") => readNoteFile(name, Buffer.from(text))

describe("Google Keep", () => {
  test("a checklist keeps its ticks, pin, labels and dates", () => {
    const listContent = [{ text: "Oat\nmilk", isChecked: true }, { text: "Rice" }]
    const json = keepNote({ title: "Shop", isPinned: true, listContent, ...labelled("A b", "C") })
    expect(read(json, "x.JSON")).toMatchObject({
      title: "Shop",
      body: "- [x] Oat milk\n- [ ] Rice",
      pinned: true,
      trashed: false,
      labels: ["A b", "C"],
      createdAt: "2024-05-01T08:00:00.123Z",
      updatedAt: "2024-06-02T09:30:00.000Z",
    })
  })

  test("a web link is added unless the text has it, and a zero time is no time", () => {
    const annotations = ["a", "b"].map(page => ({ title: page, url: `https://${page}.example` }))
    const fields = { textContent: "See https://a.example", annotations, userEditedTimestampUsec: 0 }
    expect(read(keepNote(fields), "x.json")).toMatchObject({
      body: "See https://a.example\n\nb\nhttps://b.example",
      updatedAt: null,
    })
  })
})

describe("Markdown", () => {
  const NOTE =
    "---\nTitle: 1.10\ntags: [2024, '#café']\npinned: Yes\n---\n\n  Crème brûlée\nfor two\n"

  test.each([
    ["UTF-8", Buffer.from(NOTE)],
    ["a mark and CRLF", Buffer.from(`\ufeff${NOTE.replaceAll("\n", "\r\n")}`)],
    ["CR", Buffer.from(NOTE.replaceAll("\n", "\r"))],
    ["UTF-16", Buffer.from(NOTE, "utf16le")],
    ["Windows-1252", Buffer.from(NOTE, "latin1")],
    ["blank lines around", Buffer.from(`\n\n${NOTE}\n\n`)],
  ])("reads the same when saved with %s", (_, bytes) => {
    expect(read(bytes)).toMatchObject({
      title: "1.10",
      body: "  Crème brûlée\nfor two",
      labels: ["2024", "café"],
      pinned: true,
    })
  })

  test.each([
    ["2021-05-01 16:40:00Z", new Date("2021-05-01T16:40Z")],
    ["2021-05-01T16:40:05.5+05:30", new Date("2021-05-01T11:10:05.500Z")],
    ["2021-05-01 20:00:00 -0400", new Date("2021-05-02T00:00Z")],
    ["2021-05-01", new Date(2021, 4, 1)],
    ["28/09/2021 20:57", new Date(2021, 8, 28, 20, 57)],
    ["09-28-2021 01:23 PM", new Date(2021, 8, 28, 13, 23)],
    ["Jul 08 2022", new Date(2022, 6, 8)],
    ["Saturday, May 1st 2021, 4:40:05 pm", new Date(2021, 4, 1, 16, 40, 5)],
    ["1619887200", new Date("2021-05-01T16:40Z")],
  ])("reads the date %s", (written, instant) => {
    expect(read(`---\ncreated: ${written}\n---\nx`).createdAt).toBe(instant.toISOString())
  })

  test.each([
    "---\nA thought\n---\nAnother",
    "---\nNote: call Ana\n---\nLater",
    "---\n\nNo second rule",
    "---\ntitle: Plans: [open\n---\nText",
    "---\n# Only a heading\n---\nText",
  ])("%j has no front matter that reads, and stays whole", text => {
    expect(read(text)).toMatchObject({ title: "Trip", body: text })
  })

  test.each(["Café", "20°C"])("%s alone reads in Windows-1252", text => {
    expect(read(Buffer.from(text, "latin1")).body).toBe(text)
  })

  test("front matter that no field takes ends the body", () => {
    const unread = "aliases:\n- Rome\ncreated: 2021-02-30\ntags: #a #b\ntitle: Flat #4"
    expect(read(`---\npinned: true\n${unread}\n---\nText`)).toMatchObject({
      body: `Text\n\n${unread}`,
      pinned: true,
      createdAt: null,
    })
  })

  test.each([
    ["Trip Rome (1).md", "Trip: Rome?", "Text"],
    ["Untitled.md", "Trip: Rome?", "Text"],
    ["summer-plans.md", "Trip: Rome?", "Text"],
    [`Trip Rome ${"0a".repeat(16)}.md`, "Trip: Rome?", "Text"],
    ["log-2024-05-01.md", "log-2024-05-01", "# Trip: Rome?\n\nText"],
    ["Monday.txt", "Monday", "# Trip: Rome?\n\nText"],
  ])("%s is titled %s", (name, title, body) => {
    expect(read("# Trip: Rome?\n\nText", name)).toMatchObject({ title, body })
  })

  test.each([
    ["Rome\n====\nText", "Rome"],
    ["# Rome #\n```\n# a comment\n```", "Rome"],
    ["# Rome\nText\n# Paris", "plans"],
  ])("%j in plans.md is titled %s", (text, title) => {
    expect(read(text, "plans.md").title).toBe(title)
  })

  test.each(["01/05/2021", "1 May", "May 2021", "yesterday", "1 May 2021 or so"])(
    "the unsettled date %s ends the body",
    written => {
      const note = read(`---\ncreated: ${written}\n---\nx`)
      expect(note).toMatchObject({ createdAt: null, body: `x\n\ncreated: ${written}` })
    }
  )

  test("no word is lost, whatever the lines look like", () => {
    const starts = ["", "title: ", "tags: ", "date: ", "pinned: ", "x: ", "- ", "  ", "# ", "x: ["]
    const line = fc.option(fc.constantFrom(...starts), { freq: 4 })
    const property = fc.property(fc.array(line), lines => {
      const text = ["---", ...lines.map((start, n) => (start === null ? "---" : `${start}w${n}w`))]
      const { title, body, labels } = read(text.join("\n"))
      for (const word of text.join().match(/w\d+w/g) ?? [])
        expect([title, body, labels].join()).toContain(word)
    })
    fc.assert(property, { numRuns: 2000 })
  })
})

test.each([
  ["a.json", '{"title": "x" "textContent": ""}', /damaged/],
  ["a.json", '{"title": "A package", "version": 1}', /isn’t a note from Google Keep/],
  ["a.json", "[]", /isn’t a note from Google Keep/],
  ["a.json", keepNote({ textContent: "" }), /empty/],
  ["a.md", " \n", /empty/],
  ["a.txt", "%PDF-1.7", /isn’t plain text/],
  ["a.enex", "<en-export>", /as Markdown/],
])("%s holding %s is refused with the reason", (name, text, reason) => {
  expect(() => read(text, name)).toThrow(UserFacingError)
  expect(() => read(text, name)).toThrow(reason)
})
