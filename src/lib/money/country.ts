import table from "./countries.json"

export type DecimalMark = "." | ","

/** A country, its currency and the way amounts are written there. */
export interface Country {
  code: string
  name: string
  currency: string
  decimals: number
  symbol: string
  symbolAfter: boolean
  symbolSpaced: boolean
  decimalMark: DecimalMark
  groupMark: string
  /** 1,23,456 rather than 123,456. */
  lakhGrouping: boolean
}

const FALLBACK_CODE = "US"

/** Every country, by name. */
export const countries = table as readonly Country[]

const byCode = new Map(countries.map(country => [country.code, country]))

/** An unknown or missing region counts as the United States. */
export function countryOf(code: string | null): Country {
  return byCode.get(code?.toUpperCase() ?? FALLBACK_CODE) ?? countryOf(FALLBACK_CODE)
}

export function currencySettings(country: Country): {
  countryCode: string
  currencyCode: string
  currencyDecimals: number
} {
  return {
    countryCode: country.code,
    currencyCode: country.currency,
    currencyDecimals: country.decimals,
  }
}
