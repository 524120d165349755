import { fold, holdsAll, searchTerms } from "@/lib/search/fold"

import { countries, type Country } from "./country"

const OTHER_NAMES: Record<string, string> = {
  AE: "UAE",
  CZ: "Czechia Czech Republic",
  GB: "UK Great Britain England Scotland Wales",
  NL: "Holland",
  TR: "Turkey Türkiye",
  US: "USA America",
}

/** Countries by name, code, currency or symbol, with the likeliest first. */
export function findCountries(query: string): Country[] {
  const terms = searchTerms(query)
  const typed = terms.join(" ")
  return countries
    .flatMap(country => {
      const { name, code, currency, symbol } = country
      const text = fold(` ${name} ${OTHER_NAMES[code] ?? ""} ${code} ${currency} ${symbol} `)
      const fit = Number(text.includes(` ${typed} `)) * 2 + Number(text.startsWith(` ${typed}`))
      return holdsAll(text, terms) ? [{ country, fit: typed ? fit : 0 }] : []
    })
    .sort((a, b) => b.fit - a.fit)
    .map(({ country }) => country)
}
