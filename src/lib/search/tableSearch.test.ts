import fc from "fast-check"
import { expect, test } from "vitest"

import { tableOf } from "@/lib/records/table"

import { fold, holdsAll, searchTerms } from "./fold"
import { createTableSearch } from "./tableSearch"

const letter = fc.constantFrom(..."abcÉe \n")
const texts = fc.array(fc.string({ unit: letter, maxLength: 8 }), { maxLength: 40, size: "max" })
const keys = fc.array(fc.oneof(letter, letter, fc.constant("Backspace")), { maxLength: 12 })

test("each keystroke finds what reading every record finds, whatever was typed before", () => {
  fc.assert(
    fc.property(texts, keys, (written, pressed) => {
      const records = written.map((text, index) => ({ id: String(index), text }))
      const table = tableOf(records)
      const search = createTableSearch<(typeof records)[number]>(record => record.text)
      const picked = [...records.keys()].filter(at => at % 5 === 0).reverse()
      let query = ""
      for (const key of pressed) {
        query = key === "Backspace" ? query.slice(0, -1) : query + key
        const matches = records.filter(({ text }) => holdsAll(fold(text), searchTerms(query)))
        expect(search.find(table, query)).toEqual(matches)
        expect(search.find(table, query, () => picked)).toEqual(
          records.filter((record, at) => matches.includes(record) || picked.includes(at))
        )
      }
    }),
    { seed: 1, numRuns: 300 }
  )
})
