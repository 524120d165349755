import { expect, it } from "vitest"

import { findCountries } from "./countrySearch"

it.each([
  ["india", "IN"],
  ["ind", "IN"],
  ["UK", "GB"],
  ["usa", "US"],
  ["jpy", "JP"],
  ["türkiye", "TR"],
  ["atlantis", undefined],
])("%s finds %s first", (query, code) => {
  expect(findCountries(query)[0]?.code).toBe(code)
})
