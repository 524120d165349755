import { expect, test } from "vitest"

import { importKeyOf } from "./importKey"

test("a key stays what earlier imports stored", () => {
  expect(importKeyOf("Bakery")).toMatchInlineSnapshot(`"1cv82u30964c5n"`)
})

test("texts that differ a little get different keys", () => {
  const texts = Array.from({ length: 150_000 }, (_, n) => `2027-03-${n % 31} ${n} Bakery`)
  texts.push("", "\0", "\0\0", "ab", "ba", "a", "a\0")
  expect(new Set(texts.map(importKeyOf)).size).toBe(texts.length)
})
