import fc from "fast-check"
import { expect, it } from "vitest"

import { fold, searchTerms } from "./fold"
import { excerpt, highlight, passageOf } from "./highlight"

const marked = (text, query) =>
  highlight(text, searchTerms(query))
    .map(run => (run.isMatch ? `[${run.text}]` : run.text))
    .join("")

it.each([
  ["Große Straße 5", "strasse", "Große [Straße] 5"],
  ["Maß und Maß", "mas und", "[Maß] [und] [Maß]"],
  ["Cafe\u0301 de\u0301ja\u0300 vu", "deja", "Cafe\u0301 [de\u0301ja\u0300] vu"],
  ["İSTANBUL trip", "trip", "İSTANBUL [trip]"],
  ["한국어 회의 메모", "회의", "한국어 [회의] 메모"],
  ["किताब", "क", "[कि]ताब"],
  ["🙂 Sale (50% off)", "(50%", "🙂 Sale [(50%] off)"],
  ["notebook", "note teb", "[noteb]ook"],
])("in %s, %s marks %s", (text, query, expected) => {
  expect(marked(text, query)).toBe(expected)
})

it("shows a match at the end of a long body, from the start of a word", () => {
  const body = `${"Größe à Noël. ".repeat(7000)}the spare\nkey is here`
  expect(excerpt(passageOf(body), ["key"])).toBe("…the spare key is here")
})

it("marks the word, and loses no text, whatever comes before it", () => {
  const unit = fc.constantFrom(..."ßé\u0301İ한🙂æΣ \nकि")
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: "max" }), before => {
      const text = `${before}Würze${before.replace(/^\p{M}+/u, "")}`
      expect(marked(text, "wurze")).toBe(text.replace("Würze", "[Würze]"))
      expect(excerpt(passageOf(text), [fold("Würze")]).slice(0, 30)).toContain("Würze")
    })
  )
})
