import { expect, it } from "vitest"

import { fold, holdsAll, searchTerms } from "./fold"

it.each([
  ["cafe", "Café", true],
  ["ПРИВЕТ", "привет", true],
  ["会议", "明天开会议程", true],
  ["c++", "Learn C++", true],
  ["(50%", "Sale (50% off)", true],
  ["strasse", "Hauptstraße", true],
  ["don't", "Don’t", true],
  ["istanbul", "İSTANBUL", true],
  ["rice lemon", "Lemon rice", true],
  ["c++", "ccc", false],
  ["की", "का", false],
  ["rice bean", "Lemon rice", false],
])("searching %s in %s gives %s", (query, text, isFound) => {
  expect(holdsAll(fold(text), searchTerms(query))).toBe(isFound)
})
