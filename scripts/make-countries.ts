// Writes the country table from countries-list and Node's Unicode CLDR data, which the phone's
// engine doesn't expose. Run with `npx tsx scripts/make-countries.ts`.
import { writeFileSync } from "node:fs"

import { countries } from "countries-list"

import type { Country } from "@/lib/money/country"

// The app is in English, so right-to-left symbols give way to their usual Latin form.
const LATIN_SYMBOLS: Record<string, string> = {
  BHD: "BD",
  DZD: "DA",
  EGP: "E£",
  JOD: "JD",
  KWD: "KD",
  LYD: "LD",
  MAD: "DH",
  QAR: "QR",
  TND: "DT",
}
// CLDR rounds these to whole units, but ISO 4217 gives them two decimals and banks print them.
const BANKED_WITH_DECIMALS = ["AFN", "ALL", "PKR", "RSD"]
// Prices there have a decimal comma, which the likeliest language's data or its fallback lacks.
const PRICE_LANGUAGES: Record<string, string> = {
  CW: "nl",
  DZ: "fr",
  MA: "fr",
  MR: "fr",
  PY: "es",
  TN: "fr",
}
const RIGHT_TO_LEFT = /[\u0590-\u07bf\ufb1d-\ufdff]/

function describe(code: string, name: string, currency: string): Country {
  const language = PRICE_LANGUAGES[code] ?? new Intl.Locale(`und-${code}`).maximize().language
  const locales = [`${language}-${code}`, `en-${code}`].slice(
    /^(ar|fa|he|ps)$/.test(language) ? 1 : 0
  )
  const format = (options: Intl.NumberFormatOptions = {}): Intl.NumberFormat =>
    new Intl.NumberFormat(locales, {
      style: "currency",
      currency,
      numberingSystem: "latn",
      ...options,
    })
  const parts = format({ minimumFractionDigits: 2 }).formatToParts(12345678.5)
  const part = (type: string): string => parts.find(each => each.type === type)?.value ?? ""
  const order = parts.map(each => each.type)
  const local = part("currency")
    .replace(/\p{Cf}/gu, "")
    .replace("￥", "¥")
  const symbol = LATIN_SYMBOLS[currency] ?? (!local || RIGHT_TO_LEFT.test(local) ? currency : local)
  return {
    code,
    name,
    currency,
    decimals: BANKED_WITH_DECIMALS.includes(currency)
      ? 2
      : (format().resolvedOptions().maximumFractionDigits ?? 2),
    symbol: symbol.replace(/\s/g, " "),
    symbolAfter: order.indexOf("currency") > order.indexOf("integer"),
    symbolSpaced: order.includes("literal"),
    decimalMark: part("decimal") === "." ? "." : ",",
    groupMark: part("group").replace(/\s/g, "\u00a0"),
    lakhGrouping: part("integer") === "1",
  }
}

const rows = Object.entries(countries)
  .filter(([, { currency }]) => currency.length > 0)
  .map(([code, { name, currency }]) => describe(code, name, currency[0]))
  .sort((a, b) => a.name.localeCompare(b.name, "en"))

writeFileSync(
  "src/lib/money/countries.json",
  `[\n${rows.map(row => JSON.stringify(row)).join(",\n")}\n]\n`
)
